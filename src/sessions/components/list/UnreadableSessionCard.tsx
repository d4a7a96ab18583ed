import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { PressHandler } from '../../../components/PressableSurface';
import { colors, radii } from '../../../constants/theme';

interface UnreadableSessionCardProps {
  name: string;
  onDelete: PressHandler;
  onRetry: PressHandler;
}

export function UnreadableSessionCard({
  name,
  onDelete,
  onRetry,
}: UnreadableSessionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="file-alert-outline" size={28} color={colors.warning} />
        <AppText variant="section" style={styles.fill}>
          {name}
        </AppText>
      </View>
      <AppText variant="callout" color={colors.secondaryTextOnTint}>
        This session can’t be read right now. It stays on your iPhone until you
        delete it or restore a backup.
      </AppText>
      <View style={styles.row}>
        <Button
          isCompact
          aria-label={`Retry ${name}`}
          label="Retry"
          onPress={onRetry}
          style={styles.fill}
          variant="secondary"
        />
        <Button
          isCompact
          aria-label={`Delete ${name}`}
          label="Delete"
          onPress={onDelete}
          style={styles.fill}
          variant="destructive"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sessionCard, gap: 12, padding: 20 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
});
