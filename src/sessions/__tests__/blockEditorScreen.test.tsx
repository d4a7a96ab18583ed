import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { testTracks } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  doubleTapButton,
  getButton,
  getButtonTitles,
  openBlockEditor,
  openSessionEditor,
  performAccessibilityAction,
  typeName,
} from './editorSteps';

const SONG_LABEL = /^\d+\. /;

async function pressControl(
  role: 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openSongList(trackIds: string[]): Promise<void> {
  await openBlockEditor({ trackIds });
  await pressButton(/^\d+ songs,/);
}

describe('music', () => {
  test('a new block plays each picked song once by default', async () => {
    await openSessionEditor([]);
    await pressButton('Add Block');
    await pressButton(/^Add songs/);
    await pressControl('checkbox', /^Song B,/);
    await pressControl('checkbox', /^Song A,/);
    await pressButton('Done');

    await pressButton('Save');

    expect(getButton('Block 1, 2 songs, Fixed · 2 songs')).toBeOnTheScreen();
  });

  test('a Playlist block saves its playlist and shuffle', async () => {
    const playlists = [{ id: 'climb', name: 'Climb', trackIds: ['A', 'B'] }];
    await openBlockEditor(
      {},
      createTestServices({ catalog: { tracks: testTracks, playlists } }),
    );
    await pressControl('tab', 'Playlist');
    await pressControl('switch', 'Shuffle');
    await pressButton(/^Choose a playlist/);
    await pressControl('radio', /^Climb,/);
    await pressButton('Done');

    await pressButton('Save');

    expect(getButton(/Playlist · Climb, shuffled$/)).toBeOnTheScreen();
  });

  test('a pool saves Allow repeats', async () => {
    await openBlockEditor({ type: 'pool' });
    await pressControl('switch', 'Allow repeats');

    await pressButton('Save');
    await pressButton(/^Block 1,/);

    expect(screen.getByRole('switch', { name: 'Allow repeats' })).toBeChecked();
  });

  test('switching to Playlist warns that saving removes the picked songs', async () => {
    await openBlockEditor({ trackIds: ['A', 'B'] });

    await pressControl('tab', 'Playlist');

    expect(
      screen.getByText(/removes the 2 songs you picked/),
    ).toBeOnTheScreen();
  });

  test('switching the type and back keeps every picked song', async () => {
    await openBlockEditor({ trackIds: ['A', 'B', 'A'] });

    await pressControl('tab', 'Random Pool');
    await pressControl('tab', 'Playlist');
    await pressControl('tab', 'Fixed');

    expect(getButton(/^3 songs,/)).toBeOnTheScreen();
  });
});

describe('the song list', () => {
  test('P10: removing the second A of A, B, A, C leaves A, B, C', async () => {
    await openSongList(['A', 'B', 'A', 'C']);

    fireEvent.press(
      screen.getAllByRole('button', { name: 'Remove Song A' })[1],
    );

    expect(getButtonTitles(SONG_LABEL)).toEqual([
      '1. Song A',
      '2. Song B',
      '3. Song C',
    ]);
  });

  test('the Move up accessibility action reorders the songs', async () => {
    await openSongList(['A', 'B']);

    await performAccessibilityAction(/^2\. Song B/, 'moveUp');

    expect(getButtonTitles(SONG_LABEL)).toEqual(['1. Song B', '2. Song A']);
  });

  test('"Move to…" moves a song of a long list to the tapped position', async () => {
    await openSongList(['A', 'B', 'C', ...Array(497).fill('D')]);
    await pressButton(/^3\. Song C/);
    await pressButton('Move to…');

    await pressButton(/^1\. Song A/);

    expect(getButton(/^1\. Song C/)).toBeOnTheScreen();
    expect(getButton(/^2\. Song A/)).toBeOnTheScreen();
  });

  test('a list of 500 songs renders only the rows in view', async () => {
    await openSongList(Array(500).fill('A'));

    expect(getButtonTitles(SONG_LABEL).length).toBeLessThan(30);
  });

  test('at 500 songs, Add songs is disabled and the limit is explained', async () => {
    await openSongList(Array(500).fill('A'));

    expect(getButton('Add songs')).toBeDisabled();
    expect(screen.getByText(/A block holds up to 500 songs/)).toBeOnTheScreen();
  });
});

describe('the ending', () => {
  test('the chosen ending is explained', async () => {
    await openBlockEditor({});

    await pressControl('radio', 'Finish Signal');

    expect(screen.getByText(/until you tap Finish/)).toBeOnTheScreen();
  });

  test('a tap on the stepper changes the value by 1', async () => {
    await openBlockEditor({ endRule: 'duration', endValue: 600 });

    await pressButton('Fewer minutes');

    expect(screen.getByLabelText('Number of minutes')).toHaveDisplayValue('9');
  });

  test('holding the stepper repeats up to the limit', async () => {
    await openBlockEditor({ endRule: 'songCount', endValue: 197 });
    const button = getButton('More songs');

    fireEvent(button, 'longPress');
    await waitFor(() =>
      expect(screen.getByLabelText('Number of songs')).toHaveDisplayValue(
        '200',
      ),
    );
    fireEvent(button, 'pressOut');

    expect(getButton('More songs')).toBeDisabled();
  });

  test('a typed value out of range shows the range and disables Save', async () => {
    await openBlockEditor({ endRule: 'duration', endValue: 600 });

    fireEvent.changeText(screen.getByLabelText('Number of minutes'), '241');

    expect(
      screen.getByRole('alert', { name: 'Enter 1 to 240 minutes' }),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    await openBlockEditor({});

    await pressButton('Close');

    expect(getButton('Add Block')).toBeOnTheScreen();
  });

  test('with changes asks first, and Keep editing keeps them', async () => {
    await openBlockEditor({});
    await typeName('Block name', 'Sprint');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Block name')).toHaveDisplayValue('Sprint');
  });

  test('after Discard changes leaves the block as it was', async () => {
    await openBlockEditor({});
    await typeName('Block name', 'Sprint');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(getButton(/^Block 1,/)).toBeOnTheScreen();
  });

  test('by double taps on Add Block and Save adds one block', async () => {
    await openSessionEditor([]);

    await doubleTapButton('Add Block');
    await doubleTapButton('Save');

    expect(getButtonTitles(/^Block \d.*,/)).toEqual(['Block 1']);
  });
});

describe('footer', () => {
  test('says that a new block has no songs', async () => {
    await openSessionEditor([]);

    await pressButton('Add Block');

    expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  });

  test('says why Save is disabled', async () => {
    await openBlockEditor({});

    await typeName('Block name', 'x'.repeat(61));

    expect(screen.getByText('The name is too long')).toBeOnTheScreen();
  });
});
