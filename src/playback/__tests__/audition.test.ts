import { createTestTrack } from '../../../dev/testing/testData';
import {
  createManualBlock,
  prepareTestRun,
  startTestRun,
} from './startTestRun';

const track = createTestTrack('B');

async function startAudition(startSec = 0) {
  const driver = await prepareTestRun([createManualBlock('A')]);
  const { audition } = driver.modules.playback;
  await audition.playTrack(track, startSec);
  await driver.advanceClock(1);
  return { audition, driver };
}

test('plays a track from its start position', async () => {
  const { driver } = await startAudition(48);

  expect(driver.music.getPlayLog()).toEqual([
    { trackId: 'B', startSec: 48, playedSec: 1 },
  ]);
});

test('stops on request', async () => {
  const { audition, driver } = await startAudition();

  await audition.stopTrack();

  expect(driver.music.getStatus()).toBe('stopped');
});

test('is over when the track ends', async () => {
  const { audition, driver } = await startAudition(230);

  await driver.advanceClock(11);

  expect(audition.store.getState().trackId).toBeNull();
});

test('stays silent if it is stopped while it loads', async () => {
  const driver = await prepareTestRun([createManualBlock('A')]);
  const { audition } = driver.modules.playback;
  driver.music.configure({ responseDelayMs: 2000 });

  void audition.playTrack(track);
  await driver.advanceClock(1);
  await driver.runToCompletion(audition.stopTrack());

  expect(driver.getPlayedTrackIds()).toEqual([]);
});

test('reports a track that cannot play', async () => {
  const driver = await prepareTestRun([createManualBlock('A')], {
    musicSettings: { unplayableTrackIds: ['B'] },
  });

  await driver.modules.playback.audition.playTrack(track);

  expect(driver.modules.toasts.store.getState().toast?.text).toBe(
    'This song can’t play right now.',
  );
});

test('gives way to a run', async () => {
  const { audition, driver } = await startAudition();

  await driver.modules.playback.startSession('session');
  await driver.advanceClock(1);

  expect([
    audition.store.getState().trackId,
    driver.music.getCurrentTrack()?.id,
  ]).toEqual([null, 'A']);
});

test('does not touch a run', async () => {
  const driver = await startTestRun([createManualBlock('A')]);
  const { audition } = driver.modules.playback;

  await audition.playTrack(track);
  await audition.stopTrack();

  expect([driver.music.getStatus(), driver.getPlayedTrackIds()]).toEqual([
    'playing',
    ['A'],
  ]);
});
