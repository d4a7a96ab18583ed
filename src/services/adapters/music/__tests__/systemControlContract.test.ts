import { closeToSec, harnessCases, TRACK_SEC } from './musicHarness';

describe.each(harnessCases)(
  'MusicPlayer contract: %s',
  (_name, createHarness) => {
    let harness: ReturnType<typeof createHarness>;
    beforeEach(() => {
      harness = createHarness();
    });

    describe('system controls', () => {
      it('reports next as a skip', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(10.6);

        harness.system.pressSystemNext();
        await harness.advanceSec(1);

        expect(harness.events.slice(-2)).toEqual([
          {
            type: 'trackEnded',
            entryKey: 'A',
            playedSec: closeToSec(10.6),
            skipped: true,
          },
          { type: 'trackStarted', entryKey: 'B' },
        ]);
      });

      it('reports two presses of next in direct succession', async () => {
        await harness.playKeys('A', 'B', 'C');

        harness.system.pressSystemNext();
        harness.system.pressSystemNext();
        await harness.advanceSec(1);

        expect(harness.listOutcomes()).toEqual(['skipped A', 'skipped B']);
      });

      it('is exhausted after next on the last entry', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(TRACK_SEC + 10);

        harness.system.pressSystemNext();
        await harness.advanceSec(1);

        expect(harness.listOutcomes()).toEqual(['ended A', 'skipped B']);
        expect(await harness.getSnapshot()).toMatchObject({
          isQueueExhausted: true,
        });
      });

      it('reports previous as the end of the entry that it left, then the earlier entry', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(TRACK_SEC + 2);

        harness.system.pressSystemPrevious();
        await harness.advanceSec(1);

        expect(harness.events.slice(-2)).toEqual([
          {
            type: 'trackEnded',
            entryKey: 'B',
            playedSec: closeToSec(2),
            skipped: true,
          },
          { type: 'trackStarted', entryKey: 'A' },
        ]);
      });

      it('does not mistake previous while paused for the end of the queue', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(TRACK_SEC + 1);
        harness.system.pressSystemPause();
        await harness.advanceSec(10);

        harness.system.pressSystemPrevious();

        expect(await harness.getSnapshot()).toMatchObject({
          status: 'paused',
          entryKey: 'A',
        });
      });

      it('keeps counting playedSec when previous restarts the entry', async () => {
        await harness.playKeys('A');
        await harness.advanceSec(10);
        harness.events.length = 0;

        harness.system.pressSystemPrevious();
        await harness.advanceSec(5);

        expect(harness.events).toEqual([
          { type: 'statusChanged', status: 'playing' },
        ]);
        expect(await harness.getSnapshot()).toMatchObject({
          positionSec: closeToSec(5),
          playedSec: closeToSec(15),
        });
      });

      it('leaves a forward seek out of playedSec', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(5);

        harness.system.seekTo(20);
        await harness.advanceSec(11);

        expect(harness.events).toContainEqual({
          type: 'trackEnded',
          entryKey: 'A',
          playedSec: closeToSec(15),
          skipped: false,
        });
      });

      it('mirrors pause and play', async () => {
        await harness.playKeys('A');
        await harness.advanceSec(5);
        harness.events.length = 0;

        harness.system.pressSystemPause();
        await harness.advanceSec(5);
        harness.system.pressSystemPlay();
        await harness.advanceSec(1);

        expect(harness.events).toEqual([
          { type: 'statusChanged', status: 'paused' },
          { type: 'statusChanged', status: 'playing' },
        ]);
      });

      it('reports a track from outside the queue', async () => {
        await harness.playKeys('A', 'B');

        harness.system.playExternalTrack('Podcast');
        await harness.advanceSec(1);

        expect(harness.events).toContainEqual({
          type: 'externalChange',
          title: 'Podcast',
        });
        expect(await harness.getSnapshot()).toMatchObject({
          status: 'playing',
          entryKey: null,
          isQueueExhausted: false,
        });
      });
    });

    describe('suspension', () => {
      async function suspendForSec(
        durationSec: number,
        onSuspended?: () => void,
      ) {
        harness.system.setSuspended(true);
        onSuspended?.();
        await harness.advanceSec(durationSec);
        harness.system.setSuspended(false);
        return harness.getSnapshot();
      }

      it('P8: finds the current entry and invents no outcome', async () => {
        await harness.playKeys('A', 'B', 'C');

        const snapshot = await suspendForSec(2 * TRACK_SEC + 10);

        expect(snapshot).toMatchObject({
          status: 'playing',
          entryKey: 'C',
          playedSec: closeToSec(10),
        });
        expect(harness.listOutcomes()).toEqual([]);
      });

      it('emits the entries that were dropped meanwhile before the snapshot resolves', async () => {
        harness.system.configure({ unplayableTrackIds: ['B'] });
        await harness.playKeys('A', 'B', 'C');

        await suspendForSec(TRACK_SEC + 10);

        expect(harness.listOutcomes()).toEqual(['unplayable B']);
      });

      it.each([0, 10, TRACK_SEC + 1, 2 * TRACK_SEC + 10])(
        'is exhausted after an end of the queue that it missed from %d s on',
        async awakeSec => {
          await harness.playKeys('A', 'B', 'C');
          await harness.advanceSec(awakeSec);

          const snapshot = await suspendForSec(3 * TRACK_SEC + 5);

          expect(snapshot).toMatchObject({
            status: 'stopped',
            entryKey: null,
            isQueueExhausted: true,
          });
        },
      );

      it('is exhausted after the last entries were skipped meanwhile', async () => {
        await harness.playKeys('A', 'B', 'C');
        await harness.advanceSec(TRACK_SEC + 5);

        const snapshot = await suspendForSec(10, () => {
          harness.system.pressSystemNext();
          harness.system.pressSystemNext();
        });

        expect(snapshot).toMatchObject({ isQueueExhausted: true });
      });

      it('stays on the entry that was paused meanwhile', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(10);

        const snapshot = await suspendForSec(
          600,
          harness.system.pressSystemPause,
        );

        expect(snapshot).toMatchObject({
          status: 'paused',
          entryKey: 'A',
          playedSec: closeToSec(10),
        });
      });

      it('finds the earlier entry after a previous that it missed', async () => {
        await harness.playKeys('A', 'B', 'C');
        await harness.advanceSec(TRACK_SEC + 1);

        const snapshot = await suspendForSec(
          10,
          harness.system.pressSystemPrevious,
        );

        expect(snapshot).toMatchObject({ status: 'playing', entryKey: 'A' });
      });
    });
  },
);
