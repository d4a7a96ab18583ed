import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import {
  testTracks,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  doubleTapButton,
  getButton,
  getButtonTitles,
  openBlockEditor,
  openSessionEditor,
  performAccessibilityAction,
  pressControl,
  typeName,
} from './editorSteps';

const TRACK_LABEL = /^\d+\. /;

async function openTrackList(trackIds: string[]): Promise<void> {
  await openBlockEditor({ trackIds });
  await pressButton(/^\d+ songs,/);
}

describe('music', () => {
  test('a new block plays each picked track once by default', async () => {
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

    await pressButton('Save');

    expect(getButton(/Playlist · Climb, shuffled$/)).toBeOnTheScreen();
  });

  test('tracks added to a saved Fixed block all play', async () => {
    await openBlockEditor({
      endRule: 'songCount',
      endValue: 2,
      trackIds: ['A', 'B'],
    });
    await pressButton(/^2 songs,/);
    await pressButton('Add songs');
    await pressControl('checkbox', /^Song C,/);
    await pressControl('checkbox', /^Song D,/);
    await pressButton('Done');

    await pressButton('Save');

    expect(getButton('Block 1, 4 songs, Fixed · 4 songs')).toBeOnTheScreen();
  });

  test('Skip intros shortens the estimate', async () => {
    await openBlockEditor({ endRule: 'songCount', endValue: 4 });

    await pressControl('switch', 'Skip intros');

    expect(screen.getByText('≈ 14 min')).toBeOnTheScreen();
  });

  test('a pool saves Allow repeats', async () => {
    await openBlockEditor({ type: 'pool' });
    await pressControl('switch', 'Allow repeats');

    await pressButton('Save');
    await pressButton(/^Block 1,/);

    expect(screen.getByRole('switch', { name: 'Allow repeats' })).toBeChecked();
  });

  test('switching to Playlist warns that saving removes the picked tracks', async () => {
    await openBlockEditor({ trackIds: ['A', 'B'] });

    await pressControl('tab', 'Playlist');

    expect(
      screen.getByText(/removes the 2 songs you picked/),
    ).toBeOnTheScreen();
  });

  test('switching the type and back keeps every picked track', async () => {
    await openBlockEditor({ trackIds: ['A', 'B', 'A'] });

    await pressControl('tab', 'Random Pool');
    await pressControl('tab', 'Playlist');
    await pressControl('tab', 'Fixed');

    expect(getButton(/^3 songs,/)).toBeOnTheScreen();
  });
});

describe('the track list', () => {
  test('removing the second A of A, B, A, C leaves A, B, C', async () => {
    await openTrackList(['A', 'B', 'A', 'C']);

    fireEvent.press(
      screen.getAllByRole('button', { name: 'Remove Song A' })[1],
    );

    expect(getButtonTitles(TRACK_LABEL)).toEqual([
      '1. Song A',
      '2. Song B',
      '3. Song C',
    ]);
  });

  test('the Move up accessibility action reorders the tracks', async () => {
    await openTrackList(['A', 'B']);

    await performAccessibilityAction(/^2\. Song B/, 'moveUp');

    expect(getButtonTitles(TRACK_LABEL)).toEqual(['1. Song B', '2. Song A']);
  });

  test('"Move to…" moves a song of a long list to the tapped position', async () => {
    await openTrackList(['A', 'B', 'C', ...Array(497).fill('D')]);
    await pressButton(/^3\. Song C/);
    await pressButton('Move to…');

    await pressButton(/^1\. Song A/);

    expect(getButton(/^1\. Song C/)).toBeOnTheScreen();
    expect(getButton(/^2\. Song A/)).toBeOnTheScreen();
  });

  test('a list of 500 tracks renders only the rows in view', async () => {
    await openTrackList(Array(500).fill('A'));

    expect(getButtonTitles(TRACK_LABEL).length).toBeLessThan(30);
  });

  test('at 500 tracks, Add songs is disabled and the limit is explained', async () => {
    await openTrackList(Array(500).fill('A'));

    expect(getButton('Add songs')).toBeDisabled();
    expect(screen.getByText(/A block holds up to 500 songs/)).toBeOnTheScreen();
  });
});

describe('a start position', () => {
  async function openStartSheet(block: TestBlockFields = {}): Promise<void> {
    await openBlockEditor(block);
    await pressButton(/Edit$/);
    await pressButton(/Song A, Artist A/);
    await pressButton('Start position…');
  }

  const typeStart = (text: string): void =>
    fireEvent.changeText(
      screen.getByLabelText('Start position in minutes and seconds'),
      text,
    );

  test.each(['fixed', 'pool'] as const)(
    'is saved in a %s block',
    async type => {
      await openStartSheet({ type });
      typeStart('48');
      await pressButton('Set start');
      await pressButton('Done');

      await pressButton('Save');

      expect(getButton(/^Block 1,.* Song A, from 0:48$/)).toBeOnTheScreen();
    },
  );

  test('past the track is refused with the range', async () => {
    await openStartSheet();

    typeStart('4:00');

    expect(screen.getByText('Enter 0:00 to 3:55')).toBeOnTheScreen();
    expect(getButton('Set start')).toBeDisabled();
  });

  test('returns to 0:30 on Reset while intros are skipped', async () => {
    await openStartSheet({ skipsIntros: true, startSecByTrackId: { A: 48 } });

    await pressButton('Reset');

    expect(getButton('1. Song A, Artist A, from 0:30')).toBeOnTheScreen();
  });
});

test('the effort is saved', async () => {
  await openBlockEditor({});
  await pressControl('radio', 'Max');

  await pressButton('Save');
  await pressButton(/^Block 1,/);

  expect(screen.getByRole('radio', { name: 'Max' })).toBeChecked();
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
  test('says that a new block has no tracks', async () => {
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
