import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import { createNumberedTracks, failAfterFirstPage } from './libraryTestSteps';

import {
  createServices,
  expectTitles,
  getTitles,
  openTrackPicker,
  pressOption,
  typeQuery,
} from './pickerSteps';

test('offline, shows the label and searches only the cache', async () => {
  const { services } = await openTrackPicker();
  await act(async () => services.network.setOnline(false));

  await typeQuery('song b');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getTitles('checkbox')).toEqual(['Song B']);
  expect(screen.queryByLabelText('Searching Apple Music')).toBeNull();
});

test('shows the tracks and the progress of an incomplete first sync', async () => {
  const services = createServices({ tracks: createNumberedTracks(600) });
  const failingRequests = failAfterFirstPage(services);
  const { advanceClock } = await openTrackPicker(services);
  failingRequests.mockRestore();
  services.music.configure({ responseDelayMs: 1_000 });

  await pressButton('Retry');
  await advanceClock(1_000);

  expect(await screen.findByText('Reading your library')).toBeOnTheScreen();
  expect(getTitles('checkbox')).toContain('Song 0000');
});

describe('a search during the first sync', () => {
  async function searchDuringFirstSync() {
    const services = createServices({
      tracks: createNumberedTracks(600),
      playlists: [],
    });
    const failingRequests = failAfterFirstPage(services);
    const app = await openTrackPicker(services);
    failingRequests.mockRestore();
    services.music.configure({ responseDelayMs: 1_000 });
    await pressButton('Retry');
    await typeQuery('song');
    return app;
  }

  test('says that it is partial', async () => {
    await searchDuringFirstSync();

    expect(await screen.findByText('500 songs so far')).toBeOnTheScreen();
  });

  test('completes with the sync', async () => {
    const { advanceClock, services } = await searchDuringFirstSync();
    services.music.configure({ responseDelayMs: 0 });

    await advanceClock(1_000);

    expect(await screen.findByText('600 songs')).toBeOnTheScreen();
  });
});

test('says so when nothing matches', async () => {
  await openTrackPicker();

  await typeQuery('xylophone');

  expect(await screen.findByText('No songs found')).toBeOnTheScreen();
});

test('says so when the library is empty', async () => {
  await openTrackPicker(createServices({ tracks: [], playlists: [] }));

  expect(await screen.findByText('No songs in your library')).toBeOnTheScreen();
});

test('Retry loads the library after a service error', async () => {
  const services = createServices();
  services.music.configure({ failsRequests: true });
  await openTrackPicker(services);
  await screen.findByText('Couldn’t load your music');
  services.music.configure({ failsRequests: false });

  await pressButton('Retry');

  await expectTitles(['Song A', 'Song B', 'Song C', 'Song D']);
});

test('Retry repeats a search that the service failed', async () => {
  const { services } = await openTrackPicker();
  services.music.setCatalog({
    tracks: [createTestTrack('new')],
    playlists: [],
  });
  services.music.configure({ failsRequests: true });
  await typeQuery('new');
  await screen.findByText('Couldn’t load your music');
  services.music.configure({ failsRequests: false });

  await pressButton('Retry');

  await expectTitles(['Song new']);
});

test('says so when an opened playlist was deleted', async () => {
  const { services } = await openTrackPicker();
  await pressOption('tab', 'Playlists');
  services.music.setCatalog({ tracks: testTracks, playlists: [] });

  await pressButton('Climb, 3 songs');

  expect(
    await screen.findByText('This playlist was deleted'),
  ).toBeOnTheScreen();
});

test('leads to Settings when access was withdrawn', async () => {
  const { services } = await openTrackPicker();
  services.music.configure({ authorizationStatus: 'denied' });
  services.lifecycle.setForeground(false);
  await act(async () => services.lifecycle.setForeground(true));

  await pressButton('Open Settings');

  expect(services.systemLinks.openedLinks).toEqual(['appSettings']);
});
