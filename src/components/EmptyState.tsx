import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { endRules } from '../constants/endRules';
import { applyOpacity, colors, radii } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { PressHandler } from './PressableSurface';
import { useIsLargeText } from './useIsLargeText';

const TILE_SIZE = 96;

interface EmptyStateProps {
  icon: IconName;
  message: string;
  title: string;
  action?: { label: string; icon?: IconName; onPress: PressHandler };
  /** Use `colors.warning` or `colors.destructive` for an error. */
  tint?: string;
}

function SideTile({ direction }: { direction: -1 | 1 }): ReactElement {
  const { card, color, icon } =
    direction < 0 ? endRules.songCount : endRules.finishSignal;
  const transform = [
    { translateX: direction * 72 },
    { translateY: 12 },
    { rotate: `${direction * 13}deg` },
    { scale: 0.78 },
  ];
  return (
    <View style={[styles.tile, { backgroundColor: card, transform }]}>
      <Icon name={icon} size={36} color={applyOpacity(color, 0.8)} />
    </View>
  );
}

function Illustration({
  icon,
  tint,
}: {
  icon: IconName;
  tint: string;
}): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <SideTile direction={-1} />
      <SideTile direction={1} />
      <View
        style={[
          styles.tile,
          {
            backgroundColor: tint,
            boxShadow: `0 8px 48px ${applyOpacity(tint, 0.3)}`,
          },
        ]}
      >
        <Icon name={icon} size={48} color={colors.textOnAccent} />
      </View>
    </View>
  );
}

export function EmptyState({
  icon,
  message,
  title,
  action,
  tint = colors.accent,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && <Illustration icon={icon} tint={tint} />}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} tint={tint} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    paddingBottom: 32,
    paddingHorizontal: 24,
    paddingTop: 64,
  },
  illustration: { height: TILE_SIZE, marginBottom: 30, width: TILE_SIZE },
  tile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: radii.card,
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
  action: { marginTop: 16, minWidth: 180, paddingHorizontal: 28 },
});
