import fc from 'fast-check';

import { createCatalogLookup, draftSession } from '../../../dev/draftSession';
import {
  createTestSession,
  createTestTrack,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import type { Track } from '../../services/musicProvider';
import type { Session } from '../../sessions/models/session';
import { createSeededRandom } from '../../utils/seededRandom';
import { listPlannedEntries, type RunDraft } from '../models/planning/runDraft';

export const createRange = (length: number) =>
  Array.from({ length }, (_, index) => index);

export const listIds = (tracks: Track[]) => tracks.map(({ id }) => id);

/** Tracks of 2:30 to 5:30 with the ids 0, 1 and so on, which `artistCount` artists share evenly. */
export function createVariedTracks(
  seed: number,
  trackCount = 30,
  artistCount = trackCount,
) {
  const random = createSeededRandom(seed);
  return createRange(trackCount).map(index =>
    createTestTrack(`${index}`, {
      artist: `Artist ${index % artistCount}`,
      durationSec: 150 + Math.floor(random() * 180),
    }),
  );
}

/** Holds the playlist `all`. */
export const createCatalog = (tracks: Track[]) => ({
  tracks,
  playlists: [{ id: 'all', name: 'All', trackIds: listIds(tracks) }],
});

export const shuffledSource: TestBlockFields = {
  type: 'playlist',
  playlistId: 'all',
  shuffle: true,
  trackIds: [],
};
export const orderedSource = { ...shuffledSource, shuffle: false };

export const endAfterTracks = (endValue: number): TestBlockFields => ({
  endRule: 'songCount',
  endValue,
});

export const endAfterSec = (endValue: number): TestBlockFields => ({
  endRule: 'duration',
  endValue,
});

export const endingArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 4 }).map(endAfterTracks),
  fc.constantFrom(60, 120, 420, 600, 900).map(endAfterSec),
  fc.constant<TestBlockFields>({ endRule: 'manual' }),
);

/** Repeats all of a test session's `blockCount` blocks. */
export const repeatBlocks = (blockCount: number, roundCount: number) => ({
  repeatGroups: [
    {
      id: 'group',
      blockIds: createRange(blockCount).map(
        index => `session-block-${index + 1}`,
      ),
      roundCount,
      skipsLastBlock: false,
    },
  ],
});

export function draftBlocks(
  blocks: TestBlockFields[],
  tracks: Track[],
  seed: number,
  {
    session,
    ...options
  }: Parameters<typeof draftSession>[3] & { session?: Partial<Session> } = {},
) {
  return draftSession(
    createTestSession(blocks, session),
    createCatalogLookup(createCatalog(tracks)),
    seed,
    options,
  );
}

export const listPlannedTracks = (draft: RunDraft) =>
  draft.plan.blocks
    .flatMap((_, blockIndex) => listPlannedEntries(draft, blockIndex))
    .map(({ track }) => track);

export const listDuplicates = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) < index);

export const listAdjacentDuplicates = (values: string[]) =>
  values.filter((value, index) => value === values[index - 1]);

/** The duplicates within each consecutive group of `cycleLength` values. */
export const listEarlyRepeats = (values: string[], cycleLength: number) =>
  createRange(Math.ceil(values.length / cycleLength)).flatMap(index =>
    listDuplicates(
      values.slice(index * cycleLength, (index + 1) * cycleLength),
    ),
  );
