import fc from 'fast-check';

import type { NativeEntry } from '../../../../../modules/splitbeat-music';
import type { QueueEntry } from '../../../musicProvider';
import { alignEntries } from '../queueAlignment';
import { createEntries } from './musicHarness';

function createNativeEntry(
  { track }: QueueEntry,
  overrides: Partial<NativeEntry> = {},
): NativeEntry {
  return {
    songId: `catalog.${track.id}`,
    title: track.title,
    artist: track.artist,
    isTransient: false,
    ...overrides,
  };
}

describe('alignEntries', () => {
  const [entryA, entryB, entryC] = createEntries('A', 'B', 'C');

  test('aligns by index while the counts match, whatever the names', () => {
    const nativeEntries = [entryA, entryB].map(entry =>
      createNativeEntry(entry, { title: 'Remastered' }),
    );

    expect(alignEntries([entryA, entryB], nativeEntries)).toEqual([
      entryA,
      entryB,
    ]);
  });

  test('aligns a renamed track that precedes a dropped one', () => {
    const nativeEntries = [
      createNativeEntry(entryA, { title: 'Remastered' }),
      createNativeEntry(entryC),
    ];

    expect(alignEntries([entryA, entryB, entryC], nativeEntries)).toEqual([
      entryA,
      entryC,
    ]);
  });

  test('distinguishes tracks of one title by artist', () => {
    const cover = {
      ...entryB,
      track: { ...entryB.track, title: entryA.track.title },
    };

    expect(alignEntries([entryA, cover], [createNativeEntry(cover)])).toEqual([
      cover,
    ]);
  });

  test('aligns no entry with another track by a queued artist', () => {
    const nativeEntries = [
      createNativeEntry(entryB, { songId: 'other', title: 'Other song' }),
    ];

    expect(alignEntries([entryA, entryB], nativeEntries)).toEqual([null]);
  });

  test('aligns no entry with a track that follows dropped ones', () => {
    const nativeEntries = createEntries('A', 'Z').map(entry =>
      createNativeEntry(entry),
    );

    expect(alignEntries([entryA, entryB, entryC], nativeEntries)).toEqual([
      entryA,
      null,
    ]);
  });

  test('aligns a renamed last track that the player has held all along', () => {
    const renamed = createNativeEntry(entryB, { title: '曲', artist: '歌手' });
    const nativeEntries = [createNativeEntry(entryA), renamed];

    expect(alignEntries([entryA, entryB], nativeEntries, renamed)).toEqual([
      entryA,
      entryB,
    ]);
  });

  test('aligns an inserted track with no entry', () => {
    const nativeEntries = [entryA, entryC, entryB].map(entry =>
      createNativeEntry(entry),
    );

    expect(alignEntries([entryA, entryB], nativeEntries)).toEqual([
      entryA,
      null,
      entryB,
    ]);
  });

  test('finds the remaining entries for any set of dropped tracks', () => {
    const trackId = fc.constantFrom(...'ABCDE');
    fc.assert(
      fc.property(
        fc.array(trackId, { maxLength: 40 }),
        fc.uniqueArray(trackId),
        (trackIds, droppedIds) => {
          const entries = createEntries(
            ...trackIds.map((id, index) => `${id}${index}`),
          );
          const expectedEntries = entries.filter(
            ({ track }) => !droppedIds.includes(track.id),
          );

          const alignedEntries = alignEntries(
            entries,
            expectedEntries.map(entry => createNativeEntry(entry)),
          );

          expect(alignedEntries).toEqual(expectedEntries);
        },
      ),
      { seed: 1 },
    );
  });
});
