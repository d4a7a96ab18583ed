import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { getControlColors, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type ControlProps } from './PressableSurface';
import { useIsLargeText } from './useIsLargeText';

interface ButtonProps extends ControlProps {
  label: string;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
  /** Truncates a label that holds a name of the user's. */
  numberOfLines?: number;
  /** For layout only, such as `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  tint?: string;
  variant?: ControlVariant;
}

export function Button({
  label,
  onPress,
  'aria-label': ariaLabel = label,
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  maxFontSizeMultiplier = 1.5,
  meaning,
  numberOfLines,
  style,
  tint,
  variant = 'primary',
}: ButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { fill, content } = getControlColors(variant, isDisabled, tint);
  return (
    <PressableSurface
      aria-label={ariaLabel}
      aria-busy={isLoading}
      haptic="impact"
      isDisabled={isDisabled || isLoading}
      meaning={meaning}
      onPress={onPress}
      pressedScale={0.97}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'plain' && styles.plain,
        { backgroundColor: fill },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        icon &&
        !isLargeText && (
          <Icon name={icon} size={isCompact ? 18 : 21} color={content} />
        )
      )}
      <AppText
        variant={isCompact ? 'label' : 'headline'}
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  compact: { minHeight: sizes.touchTarget },
  plain: { minWidth: sizes.touchTarget, paddingHorizontal: 7 },
  label: { flexShrink: 1, textAlign: 'center' },
});
