import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../../components/useIsLargeText';
import { efforts } from '../../../constants/efforts';
import type { DraftEdit } from '../../models/blockDraft';
import { effortSchema, type Effort } from '../../models/session';
import { ChoicePill } from './ChoicePill';

interface EffortPickerProps {
  onEdit: (edit: DraftEdit) => void;
  selectedEffort: Effort;
}

export const EffortPicker = memo(function EffortPicker({
  onEdit,
  selectedEffort,
}: EffortPickerProps): ReactElement {
  const flexBasis = useIsLargeText() ? '40%' : '20%';
  return (
    <View role="radiogroup" aria-label="Effort" style={styles.row}>
      {effortSchema.options.map(effort => {
        const { card, color, label } = efforts[effort];
        return (
          <ChoicePill
            key={effort}
            role="radio"
            isChecked={effort === selectedEffort}
            label={label}
            onPress={() => onEdit(draft => ({ ...draft, effort }))}
            style={{ flexBasis }}
            tint={color}
            uncheckedColors={{ fill: card, content: color }}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
