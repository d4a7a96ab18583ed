import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { endRules } from '../../../constants/endRules';
import { colors, sizes } from '../../../constants/theme';
import { endingDescriptions } from '../../models/blockLabels';
import { endRuleSchema, type EndRule } from '../../models/session';

const TILE_HEIGHT = 60;

interface EndingPickerProps {
  onSelect: (endRule: EndRule) => void;
  selectedRule: EndRule;
}

export const EndingPicker = memo(function EndingPicker({
  onSelect,
  selectedRule,
}: EndingPickerProps): ReactElement {
  const minHeight = useIsShortScreen() ? sizes.touchTarget : TILE_HEIGHT;
  return (
    <View role="radiogroup" aria-label="Ends by" style={styles.grid}>
      {endRuleSchema.options.map(endRule => {
        const { card, color, icon, label } = endRules[endRule];
        const isSelected = endRule === selectedRule;
        return (
          <PressableSurface
            key={endRule}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            accessibilityHint={endingDescriptions[endRule]}
            onPress={() => onSelect(endRule)}
            style={[
              styles.tile,
              { backgroundColor: isSelected ? color : card, minHeight },
            ]}
          >
            <Icon
              name={icon}
              color={isSelected ? colors.textOnAccent : color}
            />
            <AppText
              variant="label"
              color={isSelected ? colors.textOnAccent : colors.text}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: 24,
    flexBasis: '40%',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 9,

    paddingHorizontal: 15,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});
