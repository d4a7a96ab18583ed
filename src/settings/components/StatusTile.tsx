import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { colors } from '../../constants/theme';
import type { ConnectionStatus } from '../models/connectionStatus';

export const toneColors = {
  ready: { color: colors.accent, card: colors.accentCard },
  neutral: { color: colors.secondaryText, card: colors.card },
  blocked: { color: colors.warning, card: colors.warningCard },
};

export interface StatusTileProps {
  icon: IconName;
  label: string;
  status: ConnectionStatus;
}

export function StatusTile({
  icon,
  label,
  status,
}: StatusTileProps): ReactElement {
  const { card, color } = toneColors[status.tone];
  return (
    <Card
      accessible
      aria-label={`${label}: ${status.value}`}
      color={card}
      style={styles.tile}
    >
      <Icon name={icon} size={30} color={color} />
      <AppText
        variant="callout"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="section" color={color} maxFontSizeMultiplier={1.2}>
        {status.value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: 16 },
  label: { marginTop: 10 },
});
