import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors, radii, sizes } from '../../../constants/theme';

interface ChoicePillProps {
  isChecked: boolean;
  label: string;
  onPress: () => void;
  role: 'radio' | 'switch';
  /** Fills the pill while it is checked. */
  tint: string;
  accessibilityHint?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  uncheckedColors?: { fill: string; content: string };
}

const defaultUncheckedColors = { fill: colors.card, content: colors.text };

export function ChoicePill({
  isChecked,
  label,
  tint,
  icon,
  style,
  uncheckedColors = defaultUncheckedColors,
  ...pressableProps
}: ChoicePillProps): ReactElement {
  const { fill, content } = isChecked
    ? { fill: tint, content: colors.textOnAccent }
    : uncheckedColors;
  return (
    <PressableSurface
      aria-checked={isChecked}
      aria-label={label}
      style={[styles.pill, { backgroundColor: fill }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={19} color={content} />}
      <AppText
        variant="label"
        color={content}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radii.full,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
