import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useMenu } from '../../components/useMenu';
import { colors } from '../../constants/theme';
import type { HistoryEntry } from '../models/historyEntry';
import { listSessionNames, type HistoryFilter } from '../models/historyFilter';

interface HistoryFilterBarProps {
  /** Unfiltered. */
  entries: readonly HistoryEntry[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

const formatChoice = (sessionName: string | null): string =>
  sessionName ?? 'All sessions';

export function HistoryFilterBar({
  entries,
  filter,
  onChange,
}: HistoryFilterBarProps): ReactElement {
  const showMenu = useMenu();
  const { isStarredOnly } = filter;

  const chooseSession = (): void =>
    showMenu({
      title: 'Show runs of',
      items: [null, ...listSessionNames(entries)].map(sessionName => ({
        label: formatChoice(sessionName),
        isSelected: sessionName === filter.sessionName,
        onPress: () => onChange({ ...filter, sessionName }),
      })),
    });

  return (
    <View style={styles.chips}>
      <Chip
        icon="star"
        isSelected={isStarredOnly}
        label="Starred"
        onPress={() => onChange({ ...filter, isStarredOnly: !isStarredOnly })}
        tint={colors.elapsedTime}
      />
      <Chip
        icon="filter-variant"
        isSelected={filter.sessionName !== null}
        label={formatChoice(filter.sessionName)}
        onPress={chooseSession}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -4,
  },
});
