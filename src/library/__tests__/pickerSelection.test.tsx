import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { createTestTrack } from '../../../dev/testing/testData';
import { createNumberedTracks } from './libraryTestSteps';

import {
  createServices,
  expectTitles,
  findSummary,
  openPlaylistPicker,
  openTrackPicker,
  pressOption,
  typeQuery,
} from './pickerSteps';

test('adds the tracks to the block in the order of selection', async () => {
  await openTrackPicker();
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
  await openTrackPicker();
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
  const { services } = await openTrackPicker();
  const tracks = [createTestTrack('new', { durationSec: 600 })];
  services.music.setCatalog({ tracks, playlists: [] });
  await typeQuery('new');
  await pressOption('checkbox', 'Song new');

  await pressButton('Done');

  expect(await screen.findByText('10 min of music')).toBeOnTheScreen();
});

test('Select all includes the results beyond the first page', async () => {
  await openTrackPicker(createServices({ tracks: createNumberedTracks(120) }));

  await pressButton('Select all');

  expect(await findSummary('120 songs, 8 h')).toBeOnTheScreen();
});

test('Select all leaves out unavailable tracks', async () => {
  const services = createServices();
  services.music.configure({ unavailableTrackIds: ['B'] });
  await openTrackPicker(services);

  await pressButton('Select all');

  expect(await findSummary('3 songs, 12 min')).toBeOnTheScreen();
});

test('Deselect all removes only the current results', async () => {
  await openTrackPicker();
  await pressButton('Select all');
  await typeQuery('song b');

  await pressButton('Deselect all');

  expect(await findSummary('3 songs, 12 min')).toBeOnTheScreen();
});

test('stops where the block reaches 500 tracks, and explains why', async () => {
  await openTrackPicker(createServices(), { trackIds: Array(498).fill('A') });

  await pressButton('Select all');

  expect(await findSummary('2 songs, 8 min')).toBeOnTheScreen();
  expect(screen.getByText(/fills this block.*500 songs/)).toBeOnTheScreen();
});

test('cannot select a track that the pool already has', async () => {
  await openTrackPicker(createServices(), { type: 'pool', trackIds: ['A'] });

  expect(
    await screen.findByRole('checkbox', { name: /^Song A.*already added$/ }),
  ).toBeDisabled();
});

test('removes a track in the review', async () => {
  await openTrackPicker();
  await pressButton('Select all');
  await pressButton(/^Review selection/);

  await pressButton('Remove Song B');

  expect(await screen.findByText('3 songs · 12 min')).toBeOnTheScreen();
});

test('selects all tracks of an opened playlist in its order', async () => {
  await openTrackPicker();
  await pressOption('tab', 'Playlists');
  await pressButton('Climb, 3 songs');

  await pressButton('Select all');

  expect(
    screen.getByRole('checkbox', { name: /^Song C.*number 1$/ }),
  ).toBeChecked();
  expect(await findSummary('3 songs, 12 min')).toBeOnTheScreen();
});

test('asks before closing with selected tracks', async () => {
  await openTrackPicker();
  await pressOption('checkbox', 'Song A');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('opens again after it was closed', async () => {
  await openTrackPicker();
  await pressButton('Close');

  await pressButton(/^Add songs/);

  await expectTitles(['Song A', 'Song B', 'Song C', 'Song D']);
});

test('Deselect all includes selected tracks far down the list', async () => {
  await openTrackPicker(
    createServices({ tracks: createNumberedTracks(2_100) }),
  );
  await typeQuery('209');
  await pressButton('Select all');
  await typeQuery('song');
  await pressButton('Select all');

  await pressButton('Deselect all');

  expect(screen.getByText('No songs')).toBeOnTheScreen();
});

test('Undo brings back the selection after Remove all, in its order', async () => {
  await openTrackPicker();
  await pressOption('checkbox', 'Song C');
  await pressOption('checkbox', 'Song A');
  await pressButton(/^Review selection/);
  await pressButton('Remove all');

  await pressButton('Undo');

  expect(
    await screen.findByRole('checkbox', { name: /^Song A.*number 2$/ }),
  ).toBeChecked();
});

test('keeps the selection while access is revoked', async () => {
  const { services } = await openTrackPicker();
  await pressOption('checkbox', 'Song A');

  for (const authorizationStatus of ['denied', 'authorized'] as const) {
    services.music.configure({ authorizationStatus });
    services.lifecycle.setForeground(false);
    await act(async () => services.lifecycle.setForeground(true));
  }

  expect(
    await screen.findByRole('checkbox', { name: /^Song A/ }),
  ).toBeChecked();
});

describe('a Playlist block', () => {
  const findChosenPlaylist = () =>
    screen.findByRole('button', { name: /^Climb, 3 songs.*Change$/ });

  test('takes a playlist with one tap', async () => {
    await openPlaylistPicker();

    await pressOption('radio', 'Climb');

    expect(await findChosenPlaylist()).toBeOnTheScreen();
  });

  test('takes a playlist from the list of its tracks', async () => {
    await openPlaylistPicker();
    await pressButton('Show songs in Climb');

    await pressButton('Use this playlist');

    expect(await findChosenPlaylist()).toBeOnTheScreen();
  });
});

describe('an empty playlist', () => {
  const playlist = { id: 'someday', name: 'Someday', trackIds: [] };

  test('disables Use this playlist', async () => {
    await openPlaylistPicker(createServices({ playlists: [playlist] }));

    await pressButton('Show songs in Someday');

    expect(
      await screen.findByRole('button', { name: 'Use this playlist' }),
    ).toBeDisabled();
  });

  test('is refused with the reason when its row is tapped', async () => {
    await openPlaylistPicker(createServices({ playlists: [playlist] }));

    await pressOption('radio', 'Someday');

    expect(
      await screen.findByRole('alert', { name: 'This playlist is empty' }),
    ).toBeOnTheScreen();
  });

  test('is taken if it was filled since the last sync', async () => {
    const services = createServices({ playlists: [playlist] });
    await openPlaylistPicker(services);
    await screen.findByRole('radio', { name: 'Someday, 0 songs' });
    services.music.setCatalog({
      tracks: [createTestTrack('A')],
      playlists: [{ ...playlist, trackIds: ['A'] }],
    });

    await pressOption('radio', 'Someday');

    expect(
      await screen.findByRole('button', { name: /^Someday, 1 song.*Change$/ }),
    ).toBeOnTheScreen();
  });
});
