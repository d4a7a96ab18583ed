import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { createTestTrack } from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRun,
} from '../../../dev/testing/testRuns';
import { formatShareText } from '../models/shareText';
import { openSummary } from './openSummary';
import { tempoRun } from './tempoRun';

const TRACK_DURATION_MS = 240_000;

describe('keeping a run', () => {
  test('keeps a star after a relaunch', async () => {
    const { relaunch } = await openSummary(tempoRun);

    await pressButton('Star');
    await relaunch();
    await pressButton('History');

    expect(
      screen.getByRole('button', { name: /^Tuesday Tempo, Starred/ }),
    ).toBeOnTheScreen();
  });

  test('removes a star', async () => {
    await openSummary({ ...tempoRun, isStarred: true });

    await pressButton('Starred');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /^Tuesday Tempo, Tuesday/ }),
    ).toBeOnTheScreen();
  });

  test('saves a session that plays the tracks that were not skipped', async () => {
    const { advanceClock, services } = await openSummary(tempoRun);

    await pressButton('Save as session');
    await pressButton('Run');
    await advanceClock(4 * TRACK_DURATION_MS);

    expect(services.music.getPlayLog().map(play => play.trackId)).toEqual([
      ...'ABE',
    ]);
  });

  test('saves the recorded track when its id names another one', async () => {
    const track = { ...createTestTrack('B'), id: 'A' };
    const { services } = await openSummary(
      createTestRun([{ plays: [{ track }] }]),
    );

    await pressButton('Save as session');
    await pressButton('Run');

    expect(services.music.getPlayLog().map(play => play.trackId)).toEqual([
      'B',
    ]);
  });

  test('says that it leaves out a block of skipped tracks', async () => {
    await openSummary(
      createTestRun([{ plays: ['A'] }, { plays: [createSkippedPlay('B', 9)] }]),
    );

    await pressButton('Save as session');

    expect(
      screen.getByText('Saved. 1 block had no song to keep.'),
    ).toBeOnTheScreen();
  });

  test('says why a run of skipped tracks makes no session', async () => {
    await openSummary(createTestRun([{ plays: [createSkippedPlay('A', 9)] }]));

    await pressButton('Save as session');

    expect(screen.getByText(/^Every song was skipped/)).toBeOnTheScreen();
  });
});

describe('replay', () => {
  test('acceptance check 8: Replay plays the same 7 tracks in the same order', async () => {
    const { advanceClock, services } = await openSummary(
      createTestRun([
        { plays: ['G', createSkippedPlay('C', 42), 'A'] },
        { plays: ['A', 'Z', 'B', 'G'] },
      ]),
    );

    await pressButton('Replay');
    await advanceClock(8 * TRACK_DURATION_MS);

    expect(services.music.getPlayLog().map(play => play.trackId)).toEqual([
      ...'GCAAZBG',
    ]);
    expect(await screen.findByLabelText('Total time: 28:00')).toBeOnTheScreen();
  });

  test('is disabled for a run with no tracks', async () => {
    await openSummary(createTestRun([{ plays: [] }]));

    expect(screen.getByText('No songs played')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replay' })).toBeDisabled();
  });

  test('is disabled without a subscription', async () => {
    const { services } = await openSummary(tempoRun);

    services.music.configure({ subscriptionStatus: 'inactive' });
    await act(() => services.clock.advanceBy(1000));

    expect(screen.getByRole('button', { name: 'Replay' })).toBeDisabled();
  });
});

describe('sharing', () => {
  test('shares the run as text', async () => {
    const { services } = await openSummary(tempoRun);

    await pressButton('Share');

    const content = formatShareText(
      tempoRun,
      services.locale.getDateConventions(),
    );
    expect(services.shareSheet.sharedItems).toEqual([
      { kind: 'text', content },
    ]);
  });

  test('shows an error when the share sheet fails', async () => {
    const { services } = await openSummary(tempoRun);
    services.shareSheet.shareText = () => Promise.reject(new Error('Busy'));

    await pressButton('Share');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});
