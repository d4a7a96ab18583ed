import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/theme';
import { formatRecoveryCode } from '../models/recoveryCode';
import { RecoveryCode } from './RecoveryCode';

export function RecoveryCodeCard({
  secret,
}: {
  secret: Uint8Array;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="key-variant" size={22} color={colors.elapsedTime} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          Recovery code
        </AppText>
      </View>
      <AppText variant="secondary" style={styles.note}>
        If you lose this phone, only this code opens your backups. Keep a copy
        somewhere else.
      </AppText>
      <RecoveryCode code={formatRecoveryCode(secret)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  title: { flex: 1 },
  note: { paddingBottom: 6 },
});
