import {
  closeToSec,
  createEntries,
  harnessCases,
  TRACK_SEC,
} from './musicHarness';

const exhaustedSnapshot = {
  status: 'stopped',
  entryKey: null,
  isQueueExhausted: true,
};

describe.each(harnessCases)(
  'MusicPlayer contract: %s',
  (_name, createHarness) => {
    let harness: ReturnType<typeof createHarness>;
    beforeEach(() => {
      harness = createHarness();
    });

    describe('playTracks', () => {
      it('plays the first entry from startPositionSec', async () => {
        await harness.runToCompletion(
          harness.music.playTracks(createEntries('A', 'B'), 12),
        );

        expect(await harness.getSnapshot()).toEqual({
          status: 'playing',
          entryKey: 'A',
          positionSec: closeToSec(12),
          playedSec: closeToSec(12),
          isQueueExhausted: false,
        });
      });

      it('emits only the new entry when it replaces a playing queue', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(10);
        harness.events.length = 0;

        await harness.playKeys('C');
        await harness.advanceSec(2);

        expect(harness.events).toEqual([
          { type: 'trackStarted', entryKey: 'C' },
        ]);
      });

      it('reports a natural end with the full length', async () => {
        await harness.playKeys('A', 'B');
        harness.events.length = 0;

        await harness.advanceSec(TRACK_SEC + 1);

        expect(harness.events).toEqual([
          {
            type: 'trackEnded',
            entryKey: 'A',
            playedSec: TRACK_SEC,
            skipped: false,
          },
          { type: 'trackStarted', entryKey: 'B' },
        ]);
      });

      it('reports a cut at endTimeSec as a natural end', async () => {
        const [first, second] = createEntries('A', 'B');
        await harness.runToCompletion(
          harness.music.playTracks([{ ...first, endTimeSec: 10 }, second], 0),
        );

        await harness.advanceSec(11);

        expect(harness.events).toContainEqual({
          type: 'trackEnded',
          entryKey: 'A',
          playedSec: 10,
          skipped: false,
        });
      });

      it('P10: distinguishes the entries of a repeated track', async () => {
        await harness.playKeys('A', 'B', 'A2', 'C');

        await harness.advanceSec(4 * TRACK_SEC + 2);

        expect(harness.listOutcomes()).toEqual([
          'ended A',
          'ended B',
          'ended A2',
          'ended C',
        ]);
      });

      it.each([[['A']], [['A', 'B']], [['A', 'B', 'C']]])(
        'is exhausted after the entries %j',
        async keys => {
          await harness.playKeys(...keys);

          await harness.advanceSec(keys.length * TRACK_SEC + 2);

          expect(await harness.getSnapshot()).toMatchObject(exhaustedSnapshot);
          expect(harness.listOutcomes()).toEqual(
            keys.map(key => `ended ${key}`),
          );
        },
      );

      it('rejects without a subscription', async () => {
        harness.system.configure({ subscriptionStatus: 'inactive' });

        await expect(harness.playKeys('A', 'B')).rejects.toThrow();
        expect(harness.listOutcomes()).toEqual([]);
      });
    });

    describe('unplayable entries', () => {
      it('passes over an unplayable first entry and starts the next one at 0', async () => {
        harness.system.configure({ unplayableTrackIds: ['A'] });

        await harness.runToCompletion(
          harness.music.playTracks(createEntries('A', 'B'), 12),
        );

        expect(harness.listOutcomes()).toEqual(['unplayable A']);
        expect(await harness.getSnapshot()).toMatchObject({
          entryKey: 'B',
          positionSec: closeToSec(0),
        });
      });

      it('reports each entry when the player passes it, and not before', async () => {
        harness.system.configure({ unplayableTrackIds: ['B'] });
        await harness.playKeys('A', 'B', 'C', 'B2', 'D');

        await harness.advanceSec(TRACK_SEC + 1);

        expect(harness.listOutcomes()).toEqual(['ended A', 'unplayable B']);
        expect(await harness.getSnapshot()).toMatchObject({ entryKey: 'C' });
      });

      it('reports a track that is not in the library', async () => {
        await harness.playKeys('A', 'Z', 'B');

        await harness.advanceSec(TRACK_SEC + 1);

        expect(harness.listOutcomes()).toEqual(['ended A', 'unplayable Z']);
      });

      it('is exhausted after unplayable last entries', async () => {
        harness.system.configure({ unplayableTrackIds: ['B', 'C'] });
        await harness.playKeys('A', 'B', 'C');

        await harness.advanceSec(TRACK_SEC + 2);

        expect(harness.listOutcomes()).toEqual([
          'ended A',
          'unplayable B',
          'unplayable C',
        ]);
        expect(await harness.getSnapshot()).toMatchObject(exhaustedSnapshot);
      });

      it('is exhausted if no entry plays', async () => {
        harness.system.configure({ unplayableTrackIds: ['A', 'B'] });

        await harness.playKeys('A', 'B');

        expect(harness.listOutcomes()).toEqual([
          'unplayable A',
          'unplayable B',
        ]);
        expect(await harness.getSnapshot()).toMatchObject(exhaustedSnapshot);
      });

      it('reports every entry of an offline load', async () => {
        harness.network.setOnline(false);

        await harness.playKeys('A', 'B');

        expect(harness.listOutcomes()).toEqual([
          'unplayable A',
          'unplayable B',
        ]);
        expect(await harness.getSnapshot()).toMatchObject(exhaustedSnapshot);
      });
    });

    describe('commands', () => {
      it('holds the position while paused', async () => {
        await harness.playKeys('A', 'B');
        await harness.advanceSec(10);

        await harness.runToCompletion(harness.music.pausePlayback());
        await harness.advanceSec(60);

        expect(await harness.getSnapshot()).toMatchObject({
          status: 'paused',
          entryKey: 'A',
          playedSec: closeToSec(10),
        });
      });

      it('resumes a queue that was paused at its very start', async () => {
        await harness.playKeys('A');
        await harness.runToCompletion(harness.music.pausePlayback());
        await harness.advanceSec(60);

        await harness.runToCompletion(harness.music.resumePlayback());

        expect(await harness.getSnapshot()).toMatchObject({
          status: 'playing',
          entryKey: 'A',
        });
      });

      it.each([10, TRACK_SEC - 1])(
        'reports skipTrack after %d s as a skip',
        async playedSec => {
          await harness.playKeys('A', 'B');
          await harness.advanceSec(playedSec);

          await harness.runToCompletion(harness.music.skipTrack());

          expect(harness.events).toContainEqual({
            type: 'trackEnded',
            entryKey: 'A',
            playedSec: closeToSec(playedSec),
            skipped: true,
          });
          expect(await harness.getSnapshot()).toMatchObject({
            status: 'playing',
            entryKey: 'B',
          });
        },
      );

      it('stays paused after skipTrack', async () => {
        await harness.playKeys('A', 'B');
        await harness.runToCompletion(harness.music.pausePlayback());

        await harness.runToCompletion(harness.music.skipTrack());

        expect(await harness.getSnapshot()).toMatchObject({
          status: 'paused',
          entryKey: 'B',
        });
      });

      it('advances once for each of two concurrent skipTrack calls', async () => {
        await harness.playKeys('A', 'B', 'C', 'D');

        await harness.runToCompletion(
          Promise.all([harness.music.skipTrack(), harness.music.skipTrack()]),
        );

        expect(await harness.getSnapshot()).toMatchObject({ entryKey: 'C' });
      });

      it('is exhausted after skipTrack on the last entry', async () => {
        await harness.playKeys('A');

        await harness.runToCompletion(harness.music.skipTrack());

        expect(harness.listOutcomes()).toEqual(['skipped A']);
        expect(await harness.getSnapshot()).toMatchObject(exhaustedSnapshot);
      });

      it('ends no entry on stopPlayback', async () => {
        await harness.playKeys('A', 'B');

        await harness.runToCompletion(harness.music.stopPlayback());
        await harness.advanceSec(TRACK_SEC + 1);

        expect(harness.listOutcomes()).toEqual([]);
        expect(await harness.getSnapshot()).toMatchObject({
          status: 'stopped',
          entryKey: null,
        });
      });
    });

    describe('replaceUpcomingTracks', () => {
      it.each([[['B', 'C', 'D']], [['B', 'D']], [['D', 'E']], [[]]])(
        'replaces B and C with %j and leaves the current entry playing',
        async keys => {
          await harness.playKeys('A', 'B', 'C');
          await harness.advanceSec(10);

          await harness.replaceUpcoming('A', ...keys);
          await harness.advanceSec(4 * TRACK_SEC);

          expect(harness.listStartedSongIds()).toEqual(['A', ...keys]);
          expect(harness.listOutcomes()).toEqual(
            ['A', ...keys].map(key => `ended ${key}`),
          );
        },
      );

      it('keeps the order of two extensions in direct succession', async () => {
        await harness.playKeys('A');

        await harness.replaceUpcoming('A', 'B');
        await harness.replaceUpcoming('A', 'B', 'C');
        await harness.advanceSec(3 * TRACK_SEC);

        expect(harness.listStartedSongIds()).toEqual(['A', 'B', 'C']);
      });

      it('replaces the right entries after the player dropped one', async () => {
        harness.system.configure({ unplayableTrackIds: ['B'] });
        await harness.playKeys('A', 'B', 'C', 'D', 'E');
        await harness.advanceSec(TRACK_SEC + 1);

        await harness.replaceUpcoming('C', 'D', 'F');
        await harness.advanceSec(3 * TRACK_SEC);

        expect(harness.listStartedSongIds()).toEqual(['A', 'C', 'D', 'F']);
      });

      it('rejects and changes nothing if currentEntryKey is stale', async () => {
        await harness.playKeys('A', 'B', 'C');
        harness.system.pressSystemNext();

        await expect(harness.replaceUpcoming('A', 'D')).rejects.toThrow(
          'currentEntryKey is "A"',
        );
        await harness.advanceSec(2 * TRACK_SEC);

        expect(harness.listStartedSongIds()).toEqual(['A', 'B', 'C']);
      });
    });
  },
);
