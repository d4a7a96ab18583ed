import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { createTestTrack } from '../../../dev/testing/testData';
import { createNumberedTracks } from './libraryTestSteps';

import {
  createServices,
  expectTitles,
  findSummary,
  getTitles,
  openPlaylistPicker,
  openTrackPicker,
  pressOption,
  typeQuery,
} from './pickerSteps';

test('lists tracks alphabetically for an empty query', async () => {
  await openTrackPicker(
    createServices({
      tracks: ['C', 'A', 'B'].map(id => createTestTrack(id)),
    }),
  );

  await expectTitles(['Song A', 'Song B', 'Song C']);
});

test('shows local results while the service is slow', async () => {
  const { services } = await openTrackPicker();
  await screen.findByText('4 songs');
  services.music.configure({ responseDelayMs: 10_000 });

  await typeQuery('song c');

  expect(getTitles('checkbox')).toEqual(['Song C']);
});

test('appends the results that only the service has', async () => {
  const { services } = await openTrackPicker();
  const tracks = ['0', 'A', 'B'].map(id => createTestTrack(id));
  services.music.setCatalog({ tracks, playlists: [] });

  await typeQuery('song');

  await expectTitles(['Song A', 'Song B', 'Song C', 'Song D', 'Song 0']);
});

test('drops a late answer to an earlier query, and keeps the selection', async () => {
  const { advanceClock, services } = await openTrackPicker();
  await pressOption('checkbox', 'Song A');
  const tracks = ['Que Sera', 'Queen Bee'].map(title =>
    createTestTrack(title, { title }),
  );
  services.music.setCatalog({ tracks, playlists: [] });
  const searchSongs = jest.spyOn(services.music, 'searchSongs');

  for (const [query, responseDelayMs] of [
    ['que', 2_000],
    ['queen', 100],
  ] as const) {
    services.music.configure({ responseDelayMs });
    await typeQuery(query);
    await waitFor(() => expect(searchSongs).toHaveBeenCalledWith(query, 0, 50));
  }
  await advanceClock(2_000);

  expect(getTitles('checkbox')).toEqual(['Queen Bee']);
  expect(await findSummary('1 song, 4 min')).toBeOnTheScreen();
});

test('shows 50 more tracks at the end of the list', async () => {
  await openTrackPicker(createServices({ tracks: createNumberedTracks(120) }));
  const firstRow = await screen.findByRole('checkbox', {
    name: /^Song 0000/,
  });
  const getRowCount = (): number =>
    screen.UNSAFE_getByProps({
      indicatorStyle: 'white',
      onEndReachedThreshold: 2,
    }).props.data.length;
  expect(getRowCount()).toBe(50);

  await act(async () => fireEvent(firstRow, 'endReached'));

  expect(getRowCount()).toBe(100);
});

test('searches playlists by name', async () => {
  await openPlaylistPicker();

  await typeQuery('SPR');

  await waitFor(() => expect(getTitles('radio')).toEqual(['Sprint']));
});

test('marks an unavailable track', async () => {
  const services = createServices();
  services.music.configure({ unavailableTrackIds: ['B'] });

  await openTrackPicker(services);

  expect(
    await screen.findByRole('checkbox', {
      name: 'Song B, Artist B, Unavailable',
    }),
  ).toBeOnTheScreen();
});

describe('artists and albums', () => {
  const tracks = [
    createTestTrack('B', { artist: 'Halden', album: 'Harbor' }),
    createTestTrack('A', { artist: 'Halden', album: 'Signals' }),
    createTestTrack('C', { artist: 'Okto', album: 'Halden Covers' }),
  ];

  test('an artist opens their tracks by title', async () => {
    await openTrackPicker(createServices({ tracks }));
    await pressButton('Artists');

    await pressButton('Halden, artist, 2 songs');

    await expectTitles(['Song A', 'Song B']);
  });

  test('an album opens its tracks', async () => {
    await openTrackPicker(createServices({ tracks }));
    await pressButton('Albums');

    await pressButton('Harbor, album by Halden, 1 song');

    await expectTitles(['Song B']);
  });

  test('a search shows the matching ones above the tracks', async () => {
    await openTrackPicker(createServices({ tracks }));

    await typeQuery('okto');

    const groups = await screen.findAllByRole('button', {
      name: /, (artist|album)/,
    });
    expect(groups.map(group => group.props.accessibilityLabel)).toEqual([
      'Okto, artist, 1 song',
      'Halden Covers, album by Okto, 1 song',
    ]);
  });

  test('Select all in an artist takes only their tracks', async () => {
    await openTrackPicker(createServices({ tracks }));
    await typeQuery('halden');
    await pressButton('Halden, artist, 2 songs');

    await pressButton('Select all');

    expect(await findSummary('2 songs, 8 min')).toBeOnTheScreen();
  });
});
