import fc from 'fast-check';

import { getCursorTrack } from '../../../../playback/models/cursor';
import { isRunActive } from '../../../../playback/models/runState';
import { createCountBlock, startAdapterSession } from './startAdapterSession';

type App = Awaited<ReturnType<typeof startAdapterSession>>;

const actions = {
  wait: (app: App) => app.advanceSec(17),
  suspend: (app: App) => app.suspendForSec(47),
  systemNext: (app: App) => app.system.pressSystemNext(),
  systemPrevious: (app: App) => app.system.pressSystemPrevious(),
  skip: (app: App) => app.sendCommand({ action: 'skip' }),
  previous: (app: App) => app.sendCommand({ action: 'previous' }),
  pause: (app: App) => app.sendCommand({ action: 'pause' }),
  play: (app: App) => app.sendCommand({ action: 'play' }),
};

it('shows the song that the player holds after any sequence of controls', async () => {
  const actionName = fc.constantFrom(
    ...(Object.keys(actions) as (keyof typeof actions)[]),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionName, { minLength: 6, maxLength: 12 }),
      fc.record({
        dropsOnLoad: fc.boolean(),
        hasEntryGap: fc.boolean(),
        unplayableTrackIds: fc.subarray(['B', 'E']),
      }),
      async (names, settings) => {
        const app = await startAdapterSession(
          [
            createCountBlock('A', 'B', 'C'),
            {
              type: 'pool',
              endRule: 'duration',
              endValue: 100,
              trackIds: [...'DEFL'],
            },
            { trackIds: [...'GH'] },
          ],
          settings,
        );

        for (const name of names) {
          await actions[name](app);
          await app.advanceSec(2.3);
          await app.reconcileRun();

          const { cursor, pauseReason } = app.getRun();
          const { currentEntry } = app.nativeModule.player;
          expect(pauseReason).toBeNull();
          // The engine unloads the player when "previous" moves a paused run.
          if (currentEntry)
            expect(getCursorTrack(cursor).id).toBe(currentEntry.song.id);
        }
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

it('plays and records an undisturbed run from one queue load', async () => {
  const block = fc
    .tuple(
      fc.record({
        type: fc.constantFrom('fixed' as const, 'pool' as const),
        trackIds: fc.array(fc.constantFrom(...'ABLS'), {
          minLength: 1,
          maxLength: 4,
        }),
      }),
      fc.constantFrom(
        { endRule: 'songCount' as const, endValue: 2 },
        { endRule: 'duration' as const, endValue: 70 },
      ),
    )
    .map(([source, ending]) => ({ ...source, ...ending }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(block, { minLength: 1, maxLength: 3 }),
      fc.record({
        queueEnd: fc.constantFrom('rewind', 'stopped', 'noEntry'),
        hasEntryGap: fc.boolean(),
      }),
      fc.integer({ min: 6, max: 200 }),
      async (blocks, settings, suspensionSec) => {
        const app = await startAdapterSession(blocks, settings);

        while (isRunActive(app.getRun())) {
          await app.advanceSec(4);
          await app.suspendForSec(suspensionSec);
        }

        expect(app.listRecordedIds()).toEqual(app.listStartedSongIds());
        expect(app.getLoadCount()).toBe(1);
        expect(app.audioSession.isDucked).toBe(false);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});
