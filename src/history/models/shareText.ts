import { format } from 'date-fns/format';

import { formatClock } from '../../formatting/formatClock';
import { formatCount } from '../../formatting/formatCount';
import { getTrackArtist, getTrackTitle } from '../../library/models/track';
import type { PlayEvent, RunRecord } from './runRecord';
import {
  getPlayEventMark,
  summarizeRun,
  type BlockSummary,
} from './runSummary';

function formatTrackLine(event: PlayEvent, eventIndex: number): string {
  const { track } = event;
  const line = `${eventIndex + 1}. ${getTrackTitle(track)} – ${getTrackArtist(track)}`;
  const mark = getPlayEventMark(event);
  return mark ? `${line} (${mark.toLowerCase()})` : line;
}

function formatBlock(block: BlockSummary): string {
  return [
    `${block.name} · ${formatClock(block.durationSec)}`,
    ...block.playEvents.map(formatTrackLine),
  ].join('\n');
}

export function formatShareText(run: RunRecord): string {
  const { blocks, durationSec, playedTrackCount } = summarizeRun(run);
  const heading = [
    run.replayOfRunId === null
      ? run.sessionName
      : `${run.sessionName} (replay)`,
    format(run.startedAt, 'EEEE d MMMM yyyy, HH:mm'),
    `${formatClock(durationSec)} · ${formatCount(playedTrackCount, 'song')}`,
  ].join('\n');
  return [
    heading,
    ...blocks.filter(block => block.playEvents.length > 0).map(formatBlock),
    'Played with Splitbeat',
  ].join('\n\n');
}
