import { getTrackIdentity } from '../../library/models/trackIdentity';
import type { Track } from '../../services/musicProvider';
import { isAudible } from './playEvents';
import type { PlayEvent } from './runRecord';

/** One key for each skip that the app observed of a track that made sound. */
export function listSkippedTrackKeys(events: readonly PlayEvent[]): string[] {
  return events
    .filter(event => event.skipped && !event.estimated && isAudible(event))
    .map(event => getTrackIdentity(event.track));
}

/** The observed skips of each of `tracks` in the History `entries`. Reads no run record. */
export function countSkipsByTrackId(
  entries: readonly { skippedTrackKeys: readonly string[] }[],
  tracks: readonly Track[],
): Map<string, number> {
  const countsByKey = new Map(
    tracks.map(track => [getTrackIdentity(track), 0]),
  );
  for (const { skippedTrackKeys } of entries) {
    for (const key of skippedTrackKeys) {
      const count = countsByKey.get(key);
      if (count !== undefined) countsByKey.set(key, count + 1);
    }
  }
  return new Map(
    tracks.map(track => [
      track.id,
      countsByKey.get(getTrackIdentity(track)) ?? 0,
    ]),
  );
}

/** `countSkipsByTrackId` by the last of `events` for each track, so that a list shows a count once. */
export function countSkipsAtLastPlays(
  entries: readonly { skippedTrackKeys: readonly string[] }[],
  events: readonly PlayEvent[],
): Map<PlayEvent, number> {
  const counts = countSkipsByTrackId(
    entries,
    events.map(({ track }) => track),
  );
  const lastEvents = new Map(events.map(event => [event.track.id, event]));
  return new Map(
    [...lastEvents].map(([trackId, event]) => [
      event,
      counts.get(trackId) ?? 0,
    ]),
  );
}
