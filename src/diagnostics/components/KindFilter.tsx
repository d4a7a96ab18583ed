import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import {
  diagnosticKinds,
  type DiagnosticKind,
} from '../models/diagnosticEvent';
import { kindStyles } from './kindStyles';

interface KindFilterProps {
  onSelect: (kind: DiagnosticKind | null) => void;
  /** Null selects every kind. */
  selectedKind: DiagnosticKind | null;
}

export function KindFilter({
  onSelect,
  selectedKind,
}: KindFilterProps): ReactElement {
  return (
    <View style={styles.chips}>
      <Chip
        isSelected={selectedKind === null}
        label="All"
        onPress={() => onSelect(null)}
      />
      {diagnosticKinds.map(kind => (
        <Chip
          key={kind}
          isSelected={kind === selectedKind}
          label={kindStyles[kind].label}
          onPress={() => onSelect(kind === selectedKind ? null : kind)}
          tint={kindStyles[kind].color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
