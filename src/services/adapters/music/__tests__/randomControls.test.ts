import fc from 'fast-check';

import { createAdapterHarness } from './musicHarness';

type Harness = ReturnType<typeof createAdapterHarness>;

const actions = {
  wait: (harness: Harness) => harness.advanceSec(12),
  systemNext: ({ system }: Harness) => system.pressSystemNext(),
  systemPrevious: ({ system }: Harness) => system.pressSystemPrevious(),
  systemPause: ({ system }: Harness) => system.pressSystemPause(),
  systemPlay: ({ system }: Harness) => system.pressSystemPlay(),
  skip: ({ music, runToCompletion }: Harness) =>
    runToCompletion(music.skipTrack()),
  pause: ({ music, runToCompletion }: Harness) =>
    runToCompletion(music.pausePlayback()),
  resume: ({ music, runToCompletion }: Harness) =>
    runToCompletion(music.resumePlayback()),
  async suspend({ system, advanceSec }: Harness) {
    system.setSuspended(true);
    await advanceSec(25);
    system.setSuspended(false);
  },
};

const actionNames = Object.keys(actions) as (keyof typeof actions)[];
// More entries than the actions can pass, so the queue never ends.
const keys = Array.from(
  { length: 40 },
  (_, index) => `${'ABCAD'[index % 5]}${index}`,
);

it('reports the entry and status of the player after any sequence of controls', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...actionNames), {
        minLength: 6,
        maxLength: 12,
      }),
      fc.record({
        dropsOnLoad: fc.boolean(),
        hasEntryGap: fc.boolean(),
        unplayableTrackIds: fc.subarray(['B', 'D']),
      }),
      async (names, settings) => {
        const harness = createAdapterHarness(settings);
        const { player } = harness.nativeModule;
        const setQueue = jest.spyOn(player, 'replaceQueue');
        await harness.playKeys(...keys);
        const [[queuedEntries]] = setQueue.mock.calls;

        for (const name of names) {
          await actions[name](harness);
          await harness.advanceSec(0.7);

          expect(await harness.getSnapshot()).toMatchObject({
            status: player.getState().status,
            entryKey: keys[queuedEntries.indexOf(player.currentEntry!)],
          });
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
