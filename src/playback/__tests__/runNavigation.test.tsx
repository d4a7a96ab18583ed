import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  findButton,
  findHeading,
  openPreview,
  startRun,
} from './playbackScreens';

const oneTrackBlock = { endRule: 'songCount' as const, endValue: 1 };
const twoSessions = [
  createTestSession([{}]),
  createTestSession([{ trackIds: ['B'] }], { id: 'legs', name: 'Leg Day' }),
];

const findSummary = () => findButton('Replay');

describe('Summary', () => {
  test('opens after the end is confirmed', async () => {
    await startRun([{}]);

    await pressButton('End session');
    await pressButton('End session');

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('opens when the last block ends during the end confirmation', async () => {
    const { advanceClock } = await startRun([oneTrackBlock]);
    await pressButton('End session');

    await advanceClock(240_000);

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('opens when a minimized run ends', async () => {
    const { advanceClock } = await startRun([oneTrackBlock]);
    await pressButton('Minimize');

    await advanceClock(240_000);

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('opens from a failed run', async () => {
    const { services } = await startRun([{}]);
    await act(async () =>
      services.music.configure({ subscriptionStatus: 'inactive' }),
    );

    await pressButton('View summary');

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('Replay opens Now Playing, marked as a replay', async () => {
    const { advanceClock } = await startRun([oneTrackBlock]);
    await advanceClock(240_000);

    await pressButton('Replay');

    expect(await findHeading('Tuesday Tempo · Replay')).toBeOnTheScreen();
  });
});

describe('mini player', () => {
  test('shows on Sessions after a run from Preview is minimized', async () => {
    await openPreview([{}]);
    await pressButton('Start');

    await pressButton('Minimize');

    expect(await findButton('Now Playing: Song A, Block 1')).toBeOnTheScreen();
  });

  test('shows the progress of the block', async () => {
    const { advanceClock } = await startRun([
      { endRule: 'duration', endValue: 120 },
    ]);
    await pressButton('Minimize');

    await advanceClock(42_000);

    expect(screen.getByText('· 1:18 left')).toBeOnTheScreen();
  });

  test('names the reason of a pause', async () => {
    const { services } = await startRun([{}]);
    await pressButton('Minimize');

    await act(async () => services.music.playExternalTrack('Podcast'));

    expect(await screen.findByText('Another song took over')).toBeOnTheScreen();
  });

  test('opens Now Playing', async () => {
    await startRun([{}]);
    await pressButton('Minimize');

    await pressButton(/^Now Playing/);

    expect(await findButton('Previous block')).toBeOnTheScreen();
  });
});

describe('a start', () => {
  const playlistSession = createTestSession([
    { type: 'playlist', playlistId: 'mix', trackIds: [] },
  ]);
  const createCatalog = (trackIds: string[]) => ({
    tracks: testTracks,
    playlists: [{ id: 'mix', name: 'Mix', trackIds }],
  });
  const renderPlaylistSession = () =>
    renderApp({
      services: createTestServices({ catalog: createCatalog(['A']) }),
      sessions: [playlistSession],
    });

  test('says that it is waiting for a slow playlist', async () => {
    const { services } = await renderPlaylistSession();
    services.music.configure({ responseDelayMs: 2000 });

    await pressButton('Run Tuesday Tempo');

    expect(await screen.findByText(/^Getting your songs/)).toBeOnTheScreen();
  });

  test('is refused for a deleted playlist, and the active run goes on', async () => {
    const { services } = await renderApp({
      services: createTestServices({ catalog: createCatalog(['A']) }),
      sessions: [playlistSession, twoSessions[1]],
    });
    await pressButton('Run Leg Day');
    await pressButton('Minimize');
    services.music.setCatalog({ tracks: testTracks, playlists: [] });

    await pressButton('Run Tuesday Tempo');

    expect(await screen.findByText(/have nothing to play/)).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('B');
  });

  test('explains the refusal of a playlist that was emptied', async () => {
    const { services } = await renderPlaylistSession();
    services.music.setCatalog(createCatalog([]));

    await pressButton('Run Tuesday Tempo');

    expect(await screen.findByText(/have nothing to play/)).toBeOnTheScreen();
  });
});

describe('a second start', () => {
  async function requestSecondRun() {
    const app = await renderApp({ sessions: twoSessions });
    await pressButton('Run Tuesday Tempo');
    await pressButton('Minimize');
    await pressButton('Run Leg Day');
    return app;
  }

  test('replaces the active run once confirmed', async () => {
    await requestSecondRun();

    await pressButton('End and start');

    expect(await findButton('Pause')).toBeEnabled();
    expect(await screen.findByText('Song B')).toBeOnTheScreen();
  });

  test('keeps the active run when cancelled', async () => {
    const { services } = await requestSecondRun();

    await pressButton('Cancel');

    expect(services.music.getCurrentTrack()?.id).toBe('A');
  });

  test('is ignored while the first start is pending', async () => {
    const { services } = await renderApp({ sessions: twoSessions });
    const firstButton = await findButton('Run Tuesday Tempo');
    const secondButton = await findButton('Run Leg Day');

    await act(async () => {
      fireEvent.press(firstButton);
      fireEvent.press(secondButton);
    });

    expect(await findButton('Pause')).toBeEnabled();
    expect(services.music.getPlayLog()).toMatchObject([{ trackId: 'A' }]);
  });
});

describe('after termination', () => {
  async function terminateInThirdTrackOfBlockTwo() {
    const app = await startRun([oneTrackBlock, { trackIds: [...'BCDE'] }]);
    await app.advanceClock(3 * 240_000 + 30_000);
    await app.relaunch();
    return app;
  }

  test('offers to resume the same track on each launch', async () => {
    const { relaunch } = await terminateInThirdTrackOfBlockTwo();

    await relaunch();

    expect(await findButton('Resume')).toBeOnTheScreen();
    expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Song D')).toBeOnTheScreen();
  });

  test('Resume continues at the same position', async () => {
    const { services } = await terminateInThirdTrackOfBlockTwo();

    await pressButton('Resume');

    expect(await findButton('Pause')).toBeEnabled();
    expect(screen.getByLabelText(/^Song at 0:30/)).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('D');
  });

  test('declining the end returns to the offer', async () => {
    await terminateInThirdTrackOfBlockTwo();
    await pressButton('End session');

    await pressButton('Keep going');

    expect(await findButton('Resume')).toBeOnTheScreen();
  });

  test('End session opens the Summary once confirmed', async () => {
    await terminateInThirdTrackOfBlockTwo();
    await pressButton('End session');
    await findHeading('End this session?');

    await pressButton('End session');

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('dismissing the offer leaves the run in the mini player', async () => {
    await terminateInThirdTrackOfBlockTwo();

    await pressButton('Dismiss');

    expect(await findButton('Now Playing: Song D, Block 2')).toBeOnTheScreen();
  });
});

test('the end of a run closes a sheet that would cover its Summary', async () => {
  const { advanceClock } = await startRun([
    { endRule: 'songCount', endValue: 1 },
  ]);
  await pressButton('Minimize');
  await pressButton('Options for Tuesday Tempo');

  await advanceClock(241_000);

  expect(await findButton('Replay')).toBeOnTheScreen();
});

test('a run whose writes failed at its end is in History after a relaunch', async () => {
  const { advanceClock, relaunch, services } = await startRun([oneTrackBlock]);
  services.keyValueStore.failWrites(() => true);
  await advanceClock(241_000);
  services.keyValueStore.failWrites(() => false);
  await advanceClock(15_000);

  await relaunch();

  await pressButton('History');
  expect(await findButton(/^Tuesday Tempo, /)).toBeOnTheScreen();
});
