import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../../components/useIsLargeText';
import { endRules } from '../../../constants/endRules';
import { endingDescriptions } from '../../models/blockLabels';
import { endRuleSchema, type EndRule } from '../../models/session';
import { ChoicePill } from './ChoicePill';

interface EndingPickerProps {
  onSelect: (endRule: EndRule) => void;
  selectedRule: EndRule;
  tint: string;
}

export const EndingPicker = memo(function EndingPicker({
  onSelect,
  selectedRule,
  tint,
}: EndingPickerProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Ends by" style={styles.grid}>
      {endRuleSchema.options.map(endRule => (
        <ChoicePill
          key={endRule}
          role="radio"
          accessibilityHint={endingDescriptions[endRule]}
          icon={isLargeText ? undefined : endRules[endRule].icon}
          isChecked={endRule === selectedRule}
          label={endRules[endRule].label}
          onPress={() => onSelect(endRule)}
          style={styles.pill}
          tint={tint}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { flexBasis: '40%' },
});
