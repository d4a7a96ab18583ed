import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { colors } from '../../constants/theme';

interface PrivacyCardProps {
  icon: IconName;
  iconColor: string;
  title: string;
  text: string;
}

export function PrivacyCard({
  icon,
  iconColor,
  title,
  text,
}: PrivacyCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={22} color={iconColor} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="callout" color={colors.secondaryTextOnTint}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  title: { flex: 1 },
});
