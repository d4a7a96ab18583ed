import { formatCount } from '../../formatting/formatCount';
import { getTrackArtist, getTrackTitle } from '../../library/models/track';
import type { DateConventions } from '../../services/locale';
import { formatPlayedTime } from './playedTime';
import { getPlayEventMark } from './playEvents';
import { formatRunDateAndTimes } from './runDates';
import { formatSharedFailure } from './runFailure';
import type { RunRecord } from './runRecord';
import {
  summarizeRun,
  type BlockTotal,
  type SummarySection,
} from './runSummary';
import type { TrackPlay } from './visits';

function formatTrackLine({ event }: TrackPlay, playIndex: number): string {
  const { track } = event;
  const line = `${playIndex + 1}. ${getTrackTitle(track)} – ${getTrackArtist(track)}`;
  const mark = getPlayEventMark(event);
  return mark ? `${line} (${mark.toLowerCase()})` : line;
}

function formatBlockTotalLine(total: BlockTotal): string {
  return `• ${total.block.name} × ${total.playedRoundCount} · ${formatPlayedTime(total)}`;
}

function formatSection(section: SummarySection): string {
  const { block, group, visits } = section;
  return [
    `${group?.title ?? block.name} · ${formatPlayedTime(section)}`,
    ...(group?.blockTotals ?? [])
      .filter(total => total.playedRoundCount > 0)
      .map(formatBlockTotalLine),
    ...visits.flatMap(visit => visit.plays).map(formatTrackLine),
  ].join('\n');
}

export function formatShareText(
  run: RunRecord,
  conventions: DateConventions,
): string {
  const summary = summarizeRun(run);
  const headingLines = [
    run.replayOfRunId === null
      ? run.sessionName
      : `${run.sessionName} (replay)`,
    formatRunDateAndTimes(run, conventions),
    `${formatPlayedTime(summary)} · ${formatCount(summary.playedTrackCount, 'song')}`,
    ...(run.failureReason ? [formatSharedFailure(run.failureReason)] : []),
  ];
  return [
    headingLines.join('\n'),
    ...summary.sections
      .filter(section => section.outcome === 'played')
      .map(formatSection),
    'Played with Splitbeat',
  ].join('\n\n');
}
