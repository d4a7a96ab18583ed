import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Catalog } from '../../../dev/catalog';
import { pressButton } from '../../../dev/testing/pressButton';
import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { openBlockEditor } from '../../sessions/__tests__/editorSteps';
import type { Block } from '../../sessions/models/session';
import { createNumberedTracks, failAfterFirstPage } from './libraryTestSteps';

const climb = { id: 'climb', name: 'Climb', trackIds: ['C', 'A', 'B'] };
const sprint = { id: 'sprint', name: 'Sprint', trackIds: ['D'] };

function createServices({
  tracks = testTracks.slice(0, 4),
  playlists = [sprint, climb],
}: Partial<Catalog> = {}): TestServices {
  return createTestServices({ catalog: { tracks, playlists } });
}

async function openSongPicker(
  services = createServices(),
  block: Partial<Block> = { trackIds: [] },
) {
  const app = await openBlockEditor(block, services);
  if (block.trackIds?.length) await pressButton(/Edit$/);
  await pressButton(/^Add songs/i);
  await screen.findByRole('heading', { name: 'Library' });
  return app;
}

async function openPlaylistPicker(services = createServices()) {
  await openBlockEditor({ type: 'playlist', trackIds: [] }, services);
  await pressButton(/^Choose a playlist/);
}

async function pressOption(role: 'checkbox' | 'radio' | 'tab', title: string) {
  const option = await screen.findByRole(role, {
    name: new RegExp(`^${title}`),
  });
  await act(async () => fireEvent.press(option));
}

const typeQuery = (query: string): Promise<void> =>
  act(async () => fireEvent.changeText(screen.getByRole('searchbox'), query));

const getTitles = (role: 'checkbox' | 'radio'): string[] =>
  screen
    .queryAllByRole(role)
    .map(option => option.props.accessibilityLabel.split(',')[0]);

const expectTitles = (titles: string[]): Promise<void> =>
  waitFor(() => expect(getTitles('checkbox')).toEqual(titles));

const findSummary = (text: string) =>
  screen.findByRole('button', { name: `Review selection, ${text}` });

describe('browsing and searching', () => {
  test('lists songs alphabetically for an empty query', async () => {
    await openSongPicker(
      createServices({
        tracks: ['C', 'A', 'B'].map(id => createTestTrack(id)),
      }),
    );

    await expectTitles(['Song A', 'Song B', 'Song C']);
  });

  test('shows local results while the service is slow', async () => {
    const { services } = await openSongPicker();
    await screen.findByText('4 songs');
    services.music.configure({ responseDelayMs: 10_000 });

    await typeQuery('song c');

    expect(getTitles('checkbox')).toEqual(['Song C']);
  });

  test('appends the results that only the service has', async () => {
    const { services } = await openSongPicker();
    const tracks = ['0', 'A', 'B'].map(id => createTestTrack(id));
    services.music.setCatalog({ tracks, playlists: [] });

    await typeQuery('song');

    await expectTitles(['Song A', 'Song B', 'Song C', 'Song D', 'Song 0']);
  });

  test('S4: drops a late answer to an earlier query, and keeps the selection', async () => {
    const { advanceClock, services } = await openSongPicker();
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
      await waitFor(() =>
        expect(searchSongs).toHaveBeenCalledWith(query, 0, 50),
      );
    }
    await advanceClock(2_000);

    expect(getTitles('checkbox')).toEqual(['Queen Bee']);
    expect(await findSummary('1 song, 4 min')).toBeOnTheScreen();
  });

  test('shows 50 more songs at the end of the list', async () => {
    await openSongPicker(createServices({ tracks: createNumberedTracks(120) }));
    const firstSong = await screen.findByRole('checkbox', {
      name: /^Song 0000/,
    });
    const getRowCount = (): number =>
      screen.UNSAFE_getByProps({
        indicatorStyle: 'white',
        onEndReachedThreshold: 2,
      }).props.data.length;
    expect(getRowCount()).toBe(50);

    await act(async () => fireEvent(firstSong, 'endReached'));

    expect(getRowCount()).toBe(100);
  });

  test('searches playlists by name', async () => {
    await openPlaylistPicker();

    await typeQuery('SPR');

    await waitFor(() => expect(getTitles('radio')).toEqual(['Sprint']));
  });

  test('marks an unavailable song', async () => {
    const services = createServices();
    services.music.configure({ unavailableTrackIds: ['B'] });

    await openSongPicker(services);

    expect(
      await screen.findByRole('checkbox', {
        name: 'Song B, Artist B, Unavailable',
      }),
    ).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('adds the songs to the block in the order of selection', async () => {
    await openSongPicker();
    await pressOption('checkbox', 'Song C');
    await pressOption('checkbox', 'Song A');

    await pressButton('Done');

    await pressButton(/^2 songs.*Edit$/);
    const removeLabels = (
      await screen.findAllByRole('button', { name: /^Remove Song/ })
    ).map(button => button.props.accessibilityLabel);
    expect(removeLabels).toEqual(['Remove Song C', 'Remove Song A']);
  });

  test('keeps its order across a search and a tab change', async () => {
    await openSongPicker();
    await pressOption('checkbox', 'Song D');
    await typeQuery('song b');
    await pressOption('checkbox', 'Song B');

    await pressOption('tab', 'Playlists');
    await pressOption('tab', 'Songs');

    expect(
      screen.getByRole('checkbox', { name: /^Song B.*number 2$/ }),
    ).toBeChecked();
  });

  test('caches a picked result that only the service has', async () => {
    const { services } = await openSongPicker();
    const tracks = [createTestTrack('new', { durationSec: 600 })];
    services.music.setCatalog({ tracks, playlists: [] });
    await typeQuery('new');
    await pressOption('checkbox', 'Song new');

    await pressButton('Done');

    expect(await screen.findByText('10 min of music')).toBeOnTheScreen();
  });

  test('Select all includes the results beyond the first page', async () => {
    await openSongPicker(createServices({ tracks: createNumberedTracks(120) }));

    await pressButton('Select all');

    expect(await findSummary('120 songs, 8 h')).toBeOnTheScreen();
  });

  test('Select all leaves out unavailable songs', async () => {
    const services = createServices();
    services.music.configure({ unavailableTrackIds: ['B'] });
    await openSongPicker(services);

    await pressButton('Select all');

    expect(await findSummary('3 songs, 12 min')).toBeOnTheScreen();
  });

  test('Deselect all removes only the current results', async () => {
    await openSongPicker();
    await pressButton('Select all');
    await typeQuery('song b');

    await pressButton('Deselect all');

    expect(await findSummary('3 songs, 12 min')).toBeOnTheScreen();
  });

  test('stops where the block reaches 500 songs, and explains why', async () => {
    await openSongPicker(createServices(), { trackIds: Array(498).fill('A') });

    await pressButton('Select all');

    expect(await findSummary('2 songs, 8 min')).toBeOnTheScreen();
    expect(screen.getByText(/fills this block.*500 songs/)).toBeOnTheScreen();
  });

  test('cannot select a song that the pool already has', async () => {
    await openSongPicker(createServices(), { type: 'pool', trackIds: ['A'] });

    expect(
      await screen.findByRole('checkbox', { name: /^Song A.*already added$/ }),
    ).toBeDisabled();
  });

  test('removes a song in the review', async () => {
    await openSongPicker();
    await pressButton('Select all');
    await pressButton(/^Review selection/);

    await pressButton('Remove Song B');

    expect(await screen.findByText('3 songs · 12 min')).toBeOnTheScreen();
  });

  test('selects all songs of an opened playlist in its order', async () => {
    await openSongPicker();
    await pressOption('tab', 'Playlists');
    await pressButton('Climb, 3 songs');

    await pressButton('Select all');

    expect(
      screen.getByRole('checkbox', { name: /^Song C.*number 1$/ }),
    ).toBeChecked();
    expect(await findSummary('3 songs, 12 min')).toBeOnTheScreen();
  });

  test('asks before closing with selected songs', async () => {
    await openSongPicker();
    await pressOption('checkbox', 'Song A');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('opens again after it was closed', async () => {
    await openSongPicker();
    await pressButton('Close');

    await pressButton(/^Add songs/);

    await expectTitles(['Song A', 'Song B', 'Song C', 'Song D']);
  });

  test('returns the chosen playlist to a Playlist block', async () => {
    await openPlaylistPicker();
    await pressOption('radio', 'Climb');

    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: /^Climb, 3 songs.*Change$/ }),
    ).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('offline, shows the label and searches only the cache', async () => {
    const { services } = await openSongPicker();
    await act(async () => services.network.setOnline(false));

    await typeQuery('song b');

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getTitles('checkbox')).toEqual(['Song B']);
    expect(screen.queryByLabelText('Searching Apple Music')).toBeNull();
  });

  test('shows the songs and the progress of an incomplete first sync', async () => {
    const services = createServices({ tracks: createNumberedTracks(600) });
    const failingRequests = failAfterFirstPage(services);
    const { advanceClock } = await openSongPicker(services);
    failingRequests.mockRestore();
    services.music.configure({ responseDelayMs: 1_000 });

    await pressButton('Retry');
    await advanceClock(1_000);

    expect(await screen.findByText(/^600 songs so far/)).toBeOnTheScreen();
    expect(getTitles('checkbox')).toContain('Song 0000');
  });

  test('says so when nothing matches', async () => {
    await openSongPicker();

    await typeQuery('xylophone');

    expect(await screen.findByText('No songs found')).toBeOnTheScreen();
  });

  test('says so when the library is empty', async () => {
    await openSongPicker(createServices({ tracks: [], playlists: [] }));

    expect(
      await screen.findByText('No songs in your library'),
    ).toBeOnTheScreen();
  });

  test('Retry loads the library after a service error', async () => {
    const services = createServices();
    services.music.configure({ failsRequests: true });
    await openSongPicker(services);
    await screen.findByText('Couldn’t load your music');
    services.music.configure({ failsRequests: false });

    await pressButton('Retry');

    await expectTitles(['Song A', 'Song B', 'Song C', 'Song D']);
  });

  test('Retry repeats a search that the service failed', async () => {
    const { services } = await openSongPicker();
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
    const { services } = await openSongPicker();
    await pressOption('tab', 'Playlists');
    services.music.setCatalog({ tracks: testTracks, playlists: [] });

    await pressButton('Climb, 3 songs');

    expect(
      await screen.findByText('This playlist was deleted'),
    ).toBeOnTheScreen();
  });

  test('leads to Settings when access was withdrawn', async () => {
    const { services } = await openSongPicker();
    services.music.configure({ authorizationStatus: 'denied' });
    services.lifecycle.setForeground(false);
    await act(async () => services.lifecycle.setForeground(true));

    await pressButton('Open Settings');

    expect(services.systemLinks.openedLinks).toEqual(['appSettings']);
  });
});
