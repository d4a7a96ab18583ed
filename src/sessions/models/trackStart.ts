import type { LibraryLookup } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import type { Block } from './session';

export const INTRO_SEC = 30;
/** A shorter track keeps its intro. */
export const MIN_DURATION_WITH_INTRO_SEC = 90;

export type StartSettings = Pick<Block, 'skipsIntros' | 'startSecByTrackId'>;

/** Changes the key of each start position. An id that maps to undefined is left out. */
export function mapStartPositionIds(
  startSecByTrackId: Record<string, number>,
  mapTrackId: (trackId: string) => string | undefined,
): Record<string, number> {
  return Object.fromEntries(
    Object.entries(startSecByTrackId).flatMap(([trackId, startSec]) => {
      const mappedId = mapTrackId(trackId);
      return mappedId === undefined ? [] : [[mappedId, startSec]];
    }),
  );
}

/** Keys the start positions by the ids of `lookup.getTrack`, which differ from the stored ones after a restore. */
export function resolveStartSettings(
  { skipsIntros, startSecByTrackId }: StartSettings,
  lookup: LibraryLookup,
): StartSettings {
  return {
    skipsIntros,
    startSecByTrackId: mapStartPositionIds(
      startSecByTrackId,
      trackId => lookup.getTrack(trackId)?.id ?? trackId,
    ),
  };
}

/** The position at which `track` starts. A position past its end counts as none. */
export function getTrackStartSec(
  { skipsIntros, startSecByTrackId }: StartSettings,
  { id, durationSec }: Pick<Track, 'id' | 'durationSec'>,
): number {
  const startSec = startSecByTrackId[id];
  if (startSec !== undefined && startSec < durationSec) return startSec;
  return skipsIntros && durationSec >= MIN_DURATION_WITH_INTRO_SEC
    ? INTRO_SEC
    : 0;
}
