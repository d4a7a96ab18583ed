import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../constants/theme';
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
    <ScrollView
      horizontal
      contentContainerStyle={styles.chips}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <Chip
        isSelected={selectedKind === null}
        label="All"
        onPress={() => onSelect(null)}
      />
      {diagnosticKinds.map(kind => (
        <Chip
          key={kind}
          icon={kindStyles[kind].icon}
          isSelected={kind === selectedKind}
          label={kindStyles[kind].label}
          onPress={() => onSelect(kind === selectedKind ? null : kind)}
          tint={kindStyles[kind].color}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, past the inset of the content.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.cardInset },
  chips: { gap: 8, paddingHorizontal: spacing.cardInset },
});
