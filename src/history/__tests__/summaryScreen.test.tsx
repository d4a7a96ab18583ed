import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import {
  createTestRounds,
  createTestRun,
  createTimedPlay,
} from '../../../dev/testing/testRuns';
import { createTestServices } from '../../../dev/testing/testServices';
import { openSummary, RUN_BUTTON_NAME } from './openSummary';
import { tempoRun } from './tempoRun';

const TRACK_DURATION_MS = 240_000;

/** Starts a session of tracks A and B in an app without screens, and plays track A. */
async function playFirstTrack() {
  const services = createTestServices();
  const session = createTestSession([
    { name: 'Warm-up', trackIds: ['A', 'B'] },
  ]);
  const modules = await startTestModules(services, { sessions: [session] });
  await modules.playback.startSession(session.id);
  await services.clock.advanceBy(TRACK_DURATION_MS + 5000);
  return { modules, services, session };
}

describe('content', () => {
  test('shows the totals and the times, and marks the estimated ones', async () => {
    await openSummary(tempoRun);

    for (const label of [
      'Total time: ≈ 12:42',
      'Tracks played: 4',
      'Warm-up, Song Count, Steady, 8:00',
      'Tempo, Duration, Steady, ≈ 4:42',
    ])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated 4:00')).toHaveTextContent('≈ 4:00');
    expect(screen.getByText(/^≈ marks an estimate/)).toBeOnTheScreen();
  });

  test('lists the tracks in order with their marks', async () => {
    await openSummary(tempoRun);

    const texts = screen
      .getAllByText(/^Song [A-Z]$|Skipped$|Unavailable$/)
      .map(text => [text.props.children].flat().join('').replace(/^\W+/, ''));
    expect(texts).toEqual([
      'Song A',
      'Song B',
      'Song C',
      'Skipped',
      'Song D',
      'Unavailable',
      'Song E',
    ]);
  });

  test('marks a block that the run did not reach', async () => {
    await openSummary(
      createTestRun([{ plays: ['A'] }, { plays: [] }], {
        currentBlockIndex: 0,
      }),
    );

    expect(
      screen.getByLabelText('Block 2, Manual, Steady, Not reached'),
    ).toBeOnTheScreen();
  });

  test('shows a run as it was after its session and library change', async () => {
    const { modules, services, session } = await playFirstTrack();
    await modules.playback.sendCommand({ action: 'end' });
    await modules.sessions.saveSession(
      createTestSession([{ name: 'Renamed' }], { id: session.id, name: 'New' }),
    );
    services.music.setCatalog({ tracks: [], playlists: [] });
    await modules.library.syncLibrary();
    modules.stop();

    await renderApp({ services });
    await pressButton('History');
    await pressButton(RUN_BUTTON_NAME);

    expect(
      screen.getByLabelText('Warm-up, Manual, Steady, 4:05'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Song A')).toBeOnTheScreen();
    expect(screen.getByText('Artist A')).toBeOnTheScreen();
  });

  test('shows the tracks, cause and remedy of a failed run from History', async () => {
    const { modules, services } = await playFirstTrack();
    services.music.configure({ subscriptionStatus: 'inactive' });
    await services.clock.advanceBy(0);
    modules.stop();

    await renderApp({ services });
    await pressButton('History');
    await pressButton(/^Tuesday Tempo, Failed/);

    expect(screen.getByText('Song A')).toBeOnTheScreen();
    expect(
      screen.getByText('Your Apple Music subscription stopped'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Renew it in the Music app/)).toBeOnTheScreen();
  });
});

test('names a remedy for a failed replay that needs no session', async () => {
  await openSummary({
    ...tempoRun,
    state: 'failed',
    failureReason: 'unplayableTracks',
    replayOfRunId: 'source',
  });

  expect(screen.getByText(/Add them back in the Music app/)).toBeOnTheScreen();
});

describe('rounds', () => {
  const intervalRun = createTestRun(
    createTestRounds(
      2,
      [
        { name: 'Hard', effort: 'hard' },
        { name: 'Recover', effort: 'easy' },
      ],
      playedIndex => [createTimedPlay('ABCD'[playedIndex]!, 60)],
    ),
  );

  test('folds the rounds of a group into a total for each block', async () => {
    await openSummary(intervalRun);

    expect(screen.getByLabelText('2 rounds, 4:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recover, Easy, × 2, 2:00')).toBeOnTheScreen();
    expect(screen.queryByText('Song A')).toBeNull();
  });

  test('lists each round and its tracks on request', async () => {
    await openSummary(intervalRun);

    await pressButton('Show 4 songs');

    expect(screen.getByLabelText('Hard, Round 1 of 2, 1:00')).toBeOnTheScreen();
    expect(screen.getByText('Song A')).toBeOnTheScreen();
  });
});

describe('missing and unreadable runs', () => {
  test('returns to History after the run is deleted', async () => {
    await openSummary(tempoRun);

    await pressButton('Delete run');
    await pressButton('Delete');

    expect(
      await screen.findByText('Run a session to see it here'),
    ).toBeOnTheScreen();
  });

  test('explains a run whose record no longer exists', async () => {
    const { services } = await renderApp({ runs: [tempoRun] });
    await pressButton('History');
    services.keyValueStore.items.clear();

    await pressButton(RUN_BUTTON_NAME);

    expect(screen.getByText('This run is no longer here')).toBeOnTheScreen();
  });

  test('shows a failed read, and the run after a retry', async () => {
    const { services } = await renderApp({ runs: [tempoRun] });
    await pressButton('History');
    services.keyValueStore.failReads(key => key.includes('/runs/'));
    await pressButton(RUN_BUTTON_NAME);
    expect(screen.getByText('This run couldn’t be read')).toBeOnTheScreen();

    services.keyValueStore.failReads(() => false);
    await pressButton('Retry');

    expect(await screen.findByText('Song A')).toBeOnTheScreen();
  });
});
