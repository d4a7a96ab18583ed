import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import {
  Illustration,
  type IllustrationName,
} from './illustrations/Illustration';
import type { PressHandler } from './PressableSurface';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps {
  /** Drawn in a badge on the illustration, to show the cause or the next step. */
  icon: IconName;
  /** A miniature of what the screen would hold. Each state has its own. */
  illustration: IllustrationName;
  message: string;
  title: string;
  action?: { label: string; icon?: IconName; onPress: PressHandler };
  /** For an error, use `colors.warning` or `colors.destructive`. */
  tint?: string;
}

export function EmptyState({
  icon,
  illustration,
  message,
  title,
  action,
  tint = colors.accent,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.largeTextContainer]}>
      {!isLargeText && (
        <View aria-hidden style={styles.figure}>
          <Illustration name={illustration} />
          <View style={[styles.badge, { backgroundColor: tint }]}>
            <Icon name={icon} color={colors.textOnAccent} />
          </View>
        </View>
      )}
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
    paddingTop: 48,
  },
  // Wider lines and less padding keep the action above a floating panel.
  largeTextContainer: {
    paddingBottom: 16,
    paddingHorizontal: 7,
    paddingTop: 16,
  },
  figure: { marginBottom: 16 },
  badge: {
    alignItems: 'center',
    borderColor: colors.background,
    borderRadius: radii.full,
    borderWidth: 4,
    height: 52,
    justifyContent: 'center',
    position: 'absolute',
    right: -16,
    top: -16,
    width: 52,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: 16, minWidth: 180, paddingHorizontal: 28 },
});
