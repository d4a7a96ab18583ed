import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { useIsLargeText } from './useIsLargeText';

interface ChipProps {
  isSelected: boolean;
  label: string;
  onPress: () => void;
  icon?: IconName;
  tint?: string;
}

export function Chip({
  isSelected,
  label,
  onPress,
  icon,
  tint = colors.accent,
}: ChipProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <PressableSurface
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      pressedScale={0.95}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && { backgroundColor: tint }]}>
        {icon && !isLargeText && (
          <Icon
            name={icon}
            size={17}
            color={isSelected ? colors.textOnAccent : tint}
          />
        )}
        <AppText
          variant="callout"
          color={isSelected ? colors.textOnAccent : colors.text}
          maxFontSizeMultiplier={1.5}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: 4,
  },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 15,
    paddingVertical: 9,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
