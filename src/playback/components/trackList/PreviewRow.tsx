import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import type { RunEntry } from '../../models/planning/runDraft';
import type { BlockLabels } from '../../models/previewEstimates';
import type { TrackListItem } from '../../models/trackListItems';
import { BlockLine, formatBlockLine } from './BlockLine';
import { EntryRow, NoteRow } from './EntryRow';

interface PreviewRowProps {
  blockLabels: readonly BlockLabels[];
  item: TrackListItem;
  onOpenMenu: (entry: RunEntry) => void;
}

function renderContent({
  blockLabels,
  item,
  onOpenMenu,
}: PreviewRowProps): ReactElement {
  if (item.type === 'note') return <NoteRow text={item.text} />;
  if (item.type === 'track') {
    const { block, entry, isAvailable } = item;
    return <EntryRow {...{ block, entry, isAvailable, onOpenMenu }} />;
  }
  const { detail = null, time = '' } = blockLabels[item.blockIndex] ?? {};
  const line = { block: item.block, detail, time };
  return (
    <View
      accessible
      role="heading"
      aria-label={formatBlockLine(line)}
      style={styles.heading}
    >
      <BlockLine {...line} />
    </View>
  );
}

/** A block and the rows after it together draw one card. */
export const PreviewRow = memo(function PreviewRow(
  props: PreviewRowProps,
): ReactElement {
  const { isLastInBlock, type } = props.item;
  return (
    <View
      style={[
        styles.row,
        type === 'block' && styles.cardTop,
        isLastInBlock && styles.cardBottom,
      ]}
    >
      {renderContent(props)}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.card,
    borderCurve: 'continuous',
    paddingHorizontal: spacing.cardPadding,
  },
  cardTop: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.cardGap,
    paddingBottom: 9,
  },
  heading: { flexDirection: 'row', paddingBottom: 5, paddingTop: 15 },
});
