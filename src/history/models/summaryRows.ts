import type { BlockTotal, SummarySection } from './runSummary';
import type { TrackPlay, Visit } from './visits';

type RowContent =
  | { type: 'heading'; section: SummarySection }
  | { type: 'blockTotal'; total: BlockTotal }
  | {
      type: 'toggle';
      sectionIndex: number;
      isExpanded: boolean;
      trackCount: number;
    }
  | { type: 'round'; visit: Visit }
  | { type: 'track'; play: TrackPlay };

export type SummaryRow = RowContent & { key: string; isLastInSection: boolean };

const listTrackRows = (visit: Visit): RowContent[] =>
  visit.plays.map(play => ({ type: 'track', play }));

function listBodyRows(
  { group, visits }: SummarySection,
  sectionIndex: number,
  isExpanded: boolean,
): RowContent[] {
  if (!group) return visits.flatMap(listTrackRows);
  const totalRows = group.blockTotals.map((total): RowContent => ({
    type: 'blockTotal',
    total,
  }));
  if (visits.length === 0) return totalRows;
  const trackCount = visits.reduce((sum, { plays }) => sum + plays.length, 0);
  return [
    ...totalRows,
    { type: 'toggle', sectionIndex, isExpanded, trackCount },
    ...(isExpanded ? visits : []).flatMap((visit): RowContent[] => [
      { type: 'round', visit },
      ...listTrackRows(visit),
    ]),
  ];
}

/**
 * Flattens `sections`, so that a long run needs one recycling list. A repeat
 * group lists its visits only if its index is in `expandedIndexes`.
 */
export function createSummaryRows(
  sections: readonly SummarySection[],
  expandedIndexes: readonly number[],
): SummaryRow[] {
  return sections.flatMap((section, sectionIndex) => {
    const isExpanded = expandedIndexes.includes(sectionIndex);
    const rows: RowContent[] = [
      { type: 'heading', section },
      ...listBodyRows(section, sectionIndex, isExpanded),
    ];
    return rows.map((row, rowIndex) => ({
      ...row,
      key: `${sectionIndex}-${rowIndex}`,
      isLastInSection: rowIndex === rows.length - 1,
    }));
  });
}
