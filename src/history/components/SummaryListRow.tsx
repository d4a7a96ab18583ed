import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { efforts } from '../../constants/efforts';
import { endRules } from '../../constants/endRules';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatCount } from '../../formatting/formatCount';
import type { TrackMenu } from '../../hiddenTracks/hooks/useTrackMenu';
import { formatRound } from '../../sessions/models/rounds';
import { formatPlayedTime } from '../models/playedTime';
import type { RunBlock } from '../models/runRecord';
import type { BlockTotal, SummarySection } from '../models/runSummary';
import type { SummaryRow } from '../models/summaryRows';
import type { Visit } from '../models/visits';
import { SummaryLine } from './SummaryLine';
import { SummaryTrackRow } from './SummaryTrackRow';

const outcomeLabels = { passed: 'Not played', notReached: 'Not reached' };

interface SummaryListRowProps {
  onToggleSection: (sectionIndex: number) => void;
  row: SummaryRow;
  /** Of the track in a `track` row. */
  skipCount: number;
  trackMenu: TrackMenu;
}

function EndingIcon({ block }: { block: RunBlock }): ReactElement {
  const { icon } = endRules[block.endRule];
  return <Icon name={icon} size={20} color={efforts[block.effort].color} />;
}

function SectionHeading({
  section,
}: {
  section: SummarySection;
}): ReactElement {
  const { block, group, outcome } = section;
  const isPlayed = outcome === 'played';
  const result = isPlayed ? formatPlayedTime(section) : outcomeLabels[outcome];
  if (group) {
    return (
      <SummaryLine
        isHeading
        marker={<Icon name="repeat" size={20} />}
        title={group.title}
        result={result}
        color={isPlayed ? colors.text : undefined}
      />
    );
  }
  const effort = efforts[block.effort];
  return (
    <SummaryLine
      isHeading
      marker={<EndingIcon block={block} />}
      markerLabel={endRules[block.endRule].label}
      title={block.name}
      detail={effort.label === block.name ? undefined : effort.label}
      result={result}
      color={isPlayed ? effort.color : undefined}
    />
  );
}

function BlockTotalLine({ total }: { total: BlockTotal }): ReactElement {
  const { block, playedRoundCount } = total;
  const effort = efforts[block.effort];
  return (
    <SummaryLine
      marker={<EndingIcon block={block} />}
      markerLabel={effort.label === block.name ? undefined : effort.label}
      title={block.name}
      {...(playedRoundCount > 0 && {
        detail: `× ${playedRoundCount}`,
        result: formatPlayedTime(total),
        color: effort.color,
      })}
    />
  );
}

function RoundLine({ visit }: { visit: Visit }): ReactElement {
  const { effort, name, round } = visit.block;
  const { color } = efforts[effort];
  return (
    <SummaryLine
      marker={<View style={[styles.effortBar, { backgroundColor: color }]} />}
      title={name}
      detail={round ? formatRound(round) : undefined}
      result={formatPlayedTime(visit)}
      color={color}
    />
  );
}

function RowContent({
  onToggleSection,
  row,
  skipCount,
  trackMenu,
}: SummaryListRowProps): ReactElement {
  switch (row.type) {
    case 'heading':
      return <SectionHeading section={row.section} />;
    case 'blockTotal':
      return <BlockTotalLine total={row.total} />;
    case 'round':
      return <RoundLine visit={row.visit} />;
    case 'track':
      return (
        <SummaryTrackRow
          play={row.play}
          skipCount={skipCount}
          trackMenu={trackMenu}
        />
      );
    case 'toggle': {
      const label = `${row.isExpanded ? 'Hide' : 'Show'} ${formatCount(row.trackCount, 'song')}`;
      return (
        <PressableSurface
          aria-expanded={row.isExpanded}
          aria-label={label}
          onPress={() => onToggleSection(row.sectionIndex)}
          style={styles.toggle}
        >
          <AppText variant="label" color={colors.accent} style={styles.label}>
            {label}
          </AppText>
          <Icon
            name={row.isExpanded ? 'chevron-up' : 'chevron-down'}
            size={22}
            color={colors.accent}
          />
        </PressableSurface>
      );
    }
  }
}

/** A heading and the rows after it together draw one card. */
export const SummaryListRow = memo(function SummaryListRow(
  props: SummaryListRowProps,
): ReactElement {
  const { isLastInSection, type } = props.row;
  return (
    <View
      style={[
        styles.row,
        type === 'heading' && styles.firstRow,
        isLastInSection && styles.lastRow,
        isLastInSection && type !== 'toggle' && styles.lastRowPadding,
      ]}
    >
      <RowContent {...props} />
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
  },
  lastRowPadding: { paddingBottom: 9 },
  effortBar: { borderRadius: radii.full, height: 18, width: 5 },
  toggle: {
    alignItems: 'center',
    borderTopColor: colors.separator,
    borderTopWidth: 1,
    flexDirection: 'row',
    marginTop: 6,
    minHeight: sizes.button,
  },
  label: { flex: 1 },
});
