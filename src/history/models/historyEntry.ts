import { z } from 'zod';

import {
  createPlayedSegment,
  profileSegmentSchema,
} from '../../sessions/models/profile';
import { coverTrackSchema, selectCoverTracks } from '../../utils/coverTracks';
import { sumPlayedTimes } from './playedTime';
import type { RunRecord } from './runRecord';
import { listSkippedTrackKeys } from './skipCounts';
import { listVisits } from './visits';

/** What the History list shows of a run, so that it needs no PlayEvents. */
export const historyEntrySchema = z.object({
  id: z.string(),
  sessionId: z.string().nullable(),
  sessionName: z.string(),
  startedAt: z.number(),
  durationSec: z.number(),
  isEstimated: z.boolean(),
  isStarred: z.boolean(),
  isReplay: z.boolean(),
  isFailed: z.boolean(),
  /** One for each visit, in playing order. */
  segments: z.array(profileSegmentSchema),
  coverTracks: z.array(coverTrackSchema),
  /** The `getTrackIdentity` of the track of each observed skip. */
  skippedTrackKeys: z.array(z.string()),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export function createHistoryEntry(run: RunRecord): HistoryEntry {
  const visits = listVisits(run);
  return {
    id: run.id,
    sessionId: run.sessionId,
    sessionName: run.sessionName,
    startedAt: run.startedAt,
    ...sumPlayedTimes(visits),
    isStarred: run.isStarred,
    isReplay: run.replayOfRunId !== null,
    isFailed: run.state === 'failed',
    segments: visits
      .filter(visit => visit.durationSec > 0)
      .map(visit => createPlayedSegment(visit.block, visit.durationSec)),
    coverTracks: selectCoverTracks(run.playEvents.map(event => event.track)),
    skippedTrackKeys: listSkippedTrackKeys(run.playEvents),
  };
}

/** Of two entries with the same start time, the later one in `entries` comes first. */
export function sortNewestFirst(
  entries: readonly HistoryEntry[],
): HistoryEntry[] {
  return [...entries]
    .reverse()
    .sort((first, second) => second.startedAt - first.startedAt);
}

/** Adds `entry` to a newest-first list, replacing any entry with the same id. */
export function insertEntry(
  entries: readonly HistoryEntry[],
  entry: HistoryEntry,
): HistoryEntry[] {
  const result = entries.filter(other => other.id !== entry.id);
  const index = result.findIndex(other => other.startedAt <= entry.startedAt);
  result.splice(index === -1 ? result.length : index, 0, entry);
  return result;
}
