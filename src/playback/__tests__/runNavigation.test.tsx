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

const oneSongBlock = { endRule: 'songCount' as const, endValue: 1 };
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
    const { advanceClock } = await startRun([oneSongBlock]);
    await pressButton('End session');

    await advanceClock(240_000);

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('opens when a minimized run ends', async () => {
    const { advanceClock } = await startRun([oneSongBlock]);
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
    const { advanceClock } = await startRun([oneSongBlock]);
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

  test('opens Now Playing', async () => {
    await startRun([{}]);
    await pressButton('Minimize');

    await pressButton(/^Now Playing/);

    expect(await findButton('Next block')).toBeOnTheScreen();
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
  async function terminateInThirdSongOfBlockTwo() {
    const app = await startRun([oneSongBlock, { trackIds: [...'BCDE'] }]);
    await app.advanceClock(3 * 240_000 + 30_000);
    await app.relaunch();
    return app;
  }

  test('P4: offers to resume the same song on each launch', async () => {
    const { relaunch } = await terminateInThirdSongOfBlockTwo();

    await relaunch();

    expect(await findButton('Resume')).toBeOnTheScreen();
    expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Song D')).toBeOnTheScreen();
  });

  test('P4: Resume continues at the same position', async () => {
    const { services } = await terminateInThirdSongOfBlockTwo();

    await pressButton('Resume');

    expect(await findButton('Pause')).toBeEnabled();
    expect(screen.getByLabelText(/^Song at 0:30/)).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('D');
  });

  test('End session opens the Summary', async () => {
    await terminateInThirdSongOfBlockTwo();

    await pressButton('End session');

    expect(await findSummary()).toBeOnTheScreen();
  });

  test('dismissing the offer leaves the run in the mini player', async () => {
    await terminateInThirdSongOfBlockTwo();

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
