import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  findButton,
  openPreview,
  suspendApp,
  unlockPhone,
} from './playbackScreens';
import {
  createCatalog,
  endAfterTracks,
  orderedSource,
  repeatBlocks,
  shuffledSource,
} from './songOrderScenario';

const poolBlock = {
  type: 'pool' as const,
  endRule: 'songCount' as const,
  endValue: 4,
  trackIds: [...'ABCDEFGHIJKLMNOP'],
};

const getListedTitles = (): string[] =>
  screen.getAllByText(/^Song [A-Z]$/).map(element => element.props.children);

test('acceptance check 3: Song Count 5 and Duration 10 min estimate 30 min and 8 tracks', async () => {
  await openPreview([
    { endRule: 'songCount', endValue: 5, trackIds: ['A', 'B'] },
    { endRule: 'duration', endValue: 600, trackIds: ['C', 'D'] },
  ]);

  expect(screen.getByLabelText('Estimated time: ≈ 30 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracks: 8')).toBeOnTheScreen();
});

test('shows the estimate of each block', async () => {
  await openPreview([poolBlock, { trackIds: ['A', 'B', 'C'] }]);

  expect(screen.getByText('≈ 16 min')).toBeOnTheScreen();
  expect(screen.getByText('≈ 12 min+')).toBeOnTheScreen();
  expect(screen.getByText('3 tracks · open-ended')).toBeOnTheScreen();
});

test('marks the track count of a Duration block as an estimate', async () => {
  await openPreview([{ endRule: 'duration', endValue: 600 }]);

  expect(screen.getByText('≈ 3 tracks')).toBeOnTheScreen();
});

test('Reshuffle lists other songs', async () => {
  await openPreview([poolBlock]);
  const initialTitles = getListedTitles();

  await pressButton('Reshuffle');

  await waitFor(() => expect(getListedTitles()).not.toEqual(initialTitles));
});

test('offers no Reshuffle without a random block', async () => {
  await openPreview([{ trackIds: ['A', 'B'] }]);

  expect(screen.queryByRole('button', { name: 'Reshuffle' })).toBeNull();
});

test('Start plays the listed songs in order', async () => {
  const { services, advanceClock } = await openPreview([poolBlock]);
  await pressButton('Reshuffle');
  const expectedTitles = getListedTitles();

  await pressButton('Start');
  await findButton('Pause');
  await advanceClock(4 * 240_000);

  expect(
    services.music.getPlayLog().map(({ trackId }) => `Song ${trackId}`),
  ).toEqual(expectedTitles);
});

test('a double tap on Start starts one run', async () => {
  const { services } = await openPreview([poolBlock]);
  const button = await findButton('Start');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await findButton('Pause')).toBeEnabled();
  expect(services.music.getPlayLog()).toHaveLength(1);
});

test('flags an unavailable song', async () => {
  const services = createTestServices();
  services.music.configure({ unavailableTrackIds: ['B'] });

  await openPreview([{ trackIds: ['A', 'B'] }], services);

  expect(screen.getByText('1 song unavailable')).toBeOnTheScreen();
  expect(screen.getByText('· Unavailable')).toBeOnTheScreen();
});

test('marks the song that a Duration block fades out', async () => {
  await openPreview([{ endRule: 'duration', endValue: 120 }]);

  expect(screen.getByText(/Fades out/)).toBeOnTheScreen();
});

test('disables Start without a subscription', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'inactive' });

  await openPreview([poolBlock], services);

  expect(await findButton('Start')).toBeDisabled();
});

test('a session card’s menu opens Preview', async () => {
  await renderApp({ sessions: [createTestSession([poolBlock])] });
  await pressButton('Options for Tuesday Tempo');

  await pressButton('Preview');

  expect(await findButton('Start')).toBeEnabled();
});

test('shows a skeleton until the first sync has read the songs', async () => {
  const services = createTestServices();
  services.music.configure({ authorizationStatus: 'denied' });
  await renderApp({ services, sessions: [createTestSession([poolBlock])] });
  await pressButton('Continue without music');
  await pressButton('Options for Tuesday Tempo');

  await pressButton('Preview');

  expect(await screen.findByLabelText('Loading your songs')).toBeOnTheScreen();
});

test('shows each round with its time, and a song’s start position', async () => {
  const block = {
    endRule: 'duration',
    endValue: 60,
    isExact: true,
    skipsIntros: true,
  } as const;
  await openPreview([block], undefined, repeatBlocks(1, 2));

  expect(
    screen.getByRole('heading', {
      name: 'Block 1, Steady, Round 2 of 2, 1:00',
    }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('· from 0:30')).toHaveLength(2);
});

test('shows when a session ends', async () => {
  await openPreview([poolBlock]);

  expect(screen.getByLabelText(/^Ends at: 0?6:58/)).toBeOnTheScreen();
});

test('says that more songs follow in Overtime', async () => {
  await openPreview([poolBlock], undefined, { continuesAfterEnd: true });

  expect(screen.getByRole('heading', { name: /^Overtime/ })).toBeOnTheScreen();
  expect(
    screen.getByText('More songs follow until you end the session'),
  ).toBeOnTheScreen();
});

describe('the song menu', () => {
  async function openFirstMenu(...args: Parameters<typeof openPreview>) {
    await openPreview(...args);
    const initialTitles = getListedTitles();
    await pressButton(`Options for ${initialTitles[0]}`);
    return initialTitles;
  }

  test('Swap replaces only its song', async () => {
    const initialTitles = await openFirstMenu([poolBlock]);

    await pressButton('Swap');

    expect(
      getListedTitles().filter(title => initialTitles.includes(title)),
    ).toEqual(initialTitles.slice(1));
  });

  test.each([
    [{ trackIds: ['A', 'B'] }, 'A Fixed block plays the songs you picked.'],
    [
      { ...poolBlock, trackIds: [...'ABCD'] },
      'This block has no other song left to draw.',
    ],
  ])('a disabled Swap gives its reason (%#)', async (block, reason) => {
    await openFirstMenu([block]);

    expect(await findButton('Swap')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('Don’t play again removes the first song of an ordered playlist', async () => {
    const services = createTestServices({ catalog: createCatalog(testTracks) });
    await openFirstMenu([{ ...orderedSource, ...endAfterTracks(2) }], services);

    await pressButton('Don’t play again');

    await waitFor(() =>
      expect(getListedTitles()).toEqual(['Song B', 'Song C']),
    );
  });

  test('Undo puts a hidden song back in its position', async () => {
    const initialTitles = await openFirstMenu([poolBlock]);
    await pressButton('Don’t play again');
    await waitFor(() =>
      expect(getListedTitles()).not.toContain(initialTitles[0]),
    );

    await pressButton('Undo');

    await waitFor(() => expect(getListedTitles()).toEqual(initialTitles));
  });
});

describe('after the playlist changes while Preview is open', () => {
  async function changePlaylist(nextTracks = testTracks.slice(10)) {
    const services = createTestServices({
      catalog: createCatalog(testTracks.slice(0, 10)),
    });
    const app = await openPreview(
      [{ ...shuffledSource, ...endAfterTracks(3) }],
      services,
    );
    const initialTitles = getListedTitles();
    services.music.setCatalog({
      ...createCatalog(nextTracks),
      tracks: testTracks,
    });
    // The library syncs when the app returns after several minutes.
    await suspendApp(app);
    await app.advanceClock(6 * 60_000);
    await unlockPhone(app);
    await screen.findByText('Your library changed');
    return { ...app, initialTitles };
  }

  test('Start plays the songs that Preview showed', async () => {
    const { advanceClock, initialTitles, services } = await changePlaylist();

    await pressButton('Start');
    await findButton('Pause');
    await advanceClock(3 * 240_000);

    expect(
      services.music.getPlayLog().map(({ trackId }) => `Song ${trackId}`),
    ).toEqual(initialTitles);
  });

  test('Update draws from the changed playlist', async () => {
    await changePlaylist(testTracks.slice(23));

    await pressButton('Update');

    await waitFor(() =>
      expect(getListedTitles().sort()).toEqual(['Song X', 'Song Y', 'Song Z']),
    );
  });

  test('Update names a block whose playlist is now empty', async () => {
    await changePlaylist([]);

    await pressButton('Update');

    expect(await screen.findByText('“Block 1” can’t play')).toBeOnTheScreen();
  });
});
