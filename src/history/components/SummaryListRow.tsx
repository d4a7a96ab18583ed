import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { endRules } from '../../constants/endRules';
import { colors, radii, spacing } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import { TrackRow } from '../../library/components/TrackRow';
import type { PlayEvent } from '../models/runRecord';
import { getPlayEventMark, type BlockSummary } from '../models/runSummary';
import type { SummaryRow } from '../models/summaryRows';

function BlockHeading({ block }: { block: BlockSummary }): ReactElement {
  const { color, icon, label } = endRules[block.endRule];
  const result = block.isReached
    ? formatClock(block.durationSec)
    : 'Not reached';
  return (
    <View
      accessible
      role="heading"
      aria-label={`${block.name}, ${label}, ${result}`}
      style={styles.heading}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="headline"
        color={block.isReached ? colors.text : colors.secondaryText}
        style={styles.name}
      >
        {block.name}
      </AppText>
      <AppText
        variant={block.isReached ? 'headline' : 'secondary'}
        color={block.isReached ? color : colors.secondaryText}
        maxFontSizeMultiplier={1.4}
      >
        {result}
      </AppText>
    </View>
  );
}

function PlayedTime({ event }: { event: PlayEvent }): ReactElement {
  if (event.unavailable) {
    return <Icon name="cancel" size={18} color={colors.warning} />;
  }
  const time = formatClock(event.playedSec);
  return (
    <AppText
      variant="secondary"
      isTabular
      maxFontSizeMultiplier={1.4}
      aria-label={event.estimated ? `Estimated ${time}` : time}
    >
      {event.estimated ? `≈ ${time}` : time}
    </AppText>
  );
}

/** A heading and the tracks after it together draw one card. */
export const SummaryListRow = memo(function SummaryListRow({
  row,
}: {
  row: SummaryRow;
}): ReactElement {
  const isLastInBlock =
    row.type === 'block'
      ? row.block.playEvents.length === 0
      : row.isLastInBlock;
  return (
    <View
      style={[
        styles.row,
        row.type === 'block' && styles.firstRow,
        isLastInBlock && styles.lastRow,
      ]}
    >
      {row.type === 'block' ? (
        <BlockHeading block={row.block} />
      ) : (
        <View accessible>
          <TrackRow
            track={row.event.track}
            detail={getPlayEventMark(row.event)}
            isDimmed={row.event.unavailable}
            trailing={<PlayedTime event={row.event} />}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.card,
    borderCurve: 'continuous',
    paddingHorizontal: 16,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.cardGap,
    paddingBottom: 9,
  },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingBottom: 5,
    paddingTop: 15,
  },
  name: { flex: 1 },
});
