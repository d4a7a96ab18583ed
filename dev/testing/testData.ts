import type { Track } from '../../src/services/musicProvider';
import {
  blockSchema,
  type Block,
  type Session,
} from '../../src/sessions/models/session';

export const TEST_START_MS = new Date(2027, 0, 5, 6, 42).getTime();

/** A 4-minute track titled `Song <id>`. */
export function createTestTrack(
  id: string,
  overrides: Partial<Track> = {},
): Track {
  return {
    id,
    title: `Song ${id}`,
    artist: `Artist ${id}`,
    album: `Album ${id}`,
    durationSec: 240,
    playable: true,
    ...overrides,
  };
}

/** Tracks with the ids A to Z. */
export const testTracks = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(id =>
  createTestTrack(id),
);

/** The fields of any block. A Duration block is not exact unless it says so. */
export type TestBlockFields = Partial<
  Omit<Extract<Block, { endRule: 'duration' }>, 'endRule' | 'endValue'> &
    Pick<Block, 'endRule' | 'endValue'>
>;

/** A Steady, Fixed, Manual block of track A. */
export function createTestBlock(overrides: TestBlockFields = {}): Block {
  return blockSchema.parse({
    id: 'block',
    name: 'Block',
    type: 'fixed',
    effort: 'steady',
    endRule: 'manual',
    endValue: null,
    isExact: false,
    intervalTimer: null,
    shuffle: false,
    allowRepeats: false,
    playlistId: null,
    trackIds: ['A'],
    skipsIntros: false,
    startSecByTrackId: {},
    ...overrides,
  });
}

/** Blocks default to the names `Block 1`, `Block 2` and so on. */
export function createTestSession(
  blocks: TestBlockFields[],
  overrides: Partial<Session> = {},
): Session {
  const id = overrides.id ?? 'session';
  return {
    id,
    name: 'Tuesday Tempo',
    createdAt: TEST_START_MS,
    updatedAt: TEST_START_MS,
    lastRunAt: null,
    repeatGroups: [],
    cueMode: 'off',
    continuesAfterEnd: false,
    isPinned: false,
    blocks: blocks.map((block, index) =>
      createTestBlock({
        id: `${id}-block-${index + 1}`,
        name: `Block ${index + 1}`,
        ...block,
      }),
    ),
    ...overrides,
  };
}
