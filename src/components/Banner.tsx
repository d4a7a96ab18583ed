import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import type { PressHandler } from './PressableSurface';
import { useIsLargeText } from './useIsLargeText';

const tones = {
  warning: { color: colors.warning, card: colors.warningCard },
  error: { color: colors.destructive, card: colors.destructiveCard },
  info: { color: colors.accent, card: colors.accentCard },
};

interface BannerProps {
  icon: IconName;
  title: string;
  action?: { label: string; onPress: PressHandler };
  message?: string;
  tone?: keyof typeof tones;
}

/** A lasting condition, such as a missing subscription. Results use a toast. */
export function Banner({
  icon,
  title,
  action,
  message,
  tone = 'warning',
}: BannerProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { color, card } = tones[tone];
  return (
    <Card color={card} style={[styles.banner, !isLargeText && styles.row]}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View
        accessible
        role="alert"
        style={[styles.text, !isLargeText && styles.rowText]}
      >
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color={colors.secondaryTextOnTint}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          {...action}
          isCompact
          variant="glass"
          style={!isLargeText && styles.rowAction}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 12, paddingHorizontal: 16, paddingVertical: 13 },
  text: { gap: 2 },
  row: { alignItems: 'center', flexDirection: 'row' },
  rowText: { flex: 1 },
  rowAction: { maxWidth: '40%', paddingHorizontal: 14 },
});
