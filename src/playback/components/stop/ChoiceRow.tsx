import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors } from '../../../constants/theme';

interface ChoiceRowProps {
  detail: string;
  isChecked: boolean;
  onPress: () => void;
  title: string;
}

export function ChoiceRow({
  detail,
  isChecked,
  onPress,
  title,
}: ChoiceRowProps): ReactElement {
  return (
    <PressableSurface
      role="radio"
      aria-checked={isChecked}
      aria-label={`${title}. ${detail}`}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checked]}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? colors.accent : colors.secondaryText}
      />
      <View style={styles.lines}>
        <AppText variant="headline" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={colors.secondaryTextOnTint}
          maxFontSizeMultiplier={1.5}
        >
          {detail}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: colors.separator,
    borderColor: 'transparent',
    borderCurve: 'continuous',
    borderRadius: 24,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  checked: { borderColor: colors.accent },
  lines: { flex: 1, gap: 1 },
});
