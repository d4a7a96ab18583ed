import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRun,
  createUnavailablePlay,
} from '../../../dev/testing/testRuns';
import { createTestServices } from '../../../dev/testing/testServices';
import type { RunRecord } from '../models/runRecord';

const TRACK_DURATION_MS = 240_000;
const RUN_BUTTON_NAME = /^Tuesday Tempo,.* January/;

const tempoRun = createTestRun([
  { name: 'Warm-up', endRule: 'songCount', endValue: 2, plays: ['A', 'B'] },
  {
    name: 'Tempo',
    endRule: 'duration',
    endValue: 600,
    plays: [
      createSkippedPlay('C', 42),
      createUnavailablePlay('D'),
      { track: createTestTrack('E'), estimated: true },
    ],
  },
]);

async function openSummary(run: RunRecord, services = createTestServices()) {
  const app = await renderApp({ services, runs: [run] });
  await pressButton('History');
  await pressButton(RUN_BUTTON_NAME);
  return app;
}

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
  it('shows the totals, without unavailable tracks in the count', async () => {
    await openSummary(tempoRun);

    expect(screen.getByLabelText('Total time: 12:42')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tracks played: 4')).toBeOnTheScreen();
  });

  it('shows the time of each block', async () => {
    await openSummary(tempoRun);

    expect(
      screen.getByLabelText('Warm-up, Song Count, 8:00'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Tempo, Duration, 4:42')).toBeOnTheScreen();
  });

  it('lists the tracks in order with their marks', async () => {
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

  it('marks an estimated time and explains the mark', async () => {
    await openSummary(tempoRun);

    expect(screen.getByLabelText('Estimated 4:00')).toHaveTextContent('≈ 4:00');
    expect(screen.getByText(/^≈ marks an estimate/)).toBeOnTheScreen();
  });

  it('marks a block that the run did not reach', async () => {
    await openSummary(
      createTestRun([{ plays: ['A'] }, { plays: [] }], {
        currentBlockIndex: 0,
      }),
    );

    expect(
      screen.getByLabelText('Block 2, Manual, Not reached'),
    ).toBeOnTheScreen();
  });

  it('shows a run as it was after its session and library change', async () => {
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

    expect(screen.getByLabelText('Warm-up, Manual, 4:05')).toBeOnTheScreen();
    expect(screen.getByText('Song A')).toBeOnTheScreen();
    expect(screen.getByText('Artist A')).toBeOnTheScreen();
  });

  it('shows the tracks, cause and remedy of a failed run from History', async () => {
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

describe('replay', () => {
  it('acceptance check 8: Replay plays the same 7 tracks in the same order', async () => {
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

  it('is disabled for a run with no songs', async () => {
    await openSummary(createTestRun([{ plays: [] }]));

    expect(screen.getByText('No songs played')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replay' })).toBeDisabled();
  });

  it('is disabled without a subscription', async () => {
    const { services } = await openSummary(tempoRun);

    await act(async () =>
      services.music.configure({ subscriptionStatus: 'inactive' }),
    );

    expect(screen.getByRole('button', { name: 'Replay' })).toBeDisabled();
  });
});

describe('sharing', () => {
  it('shares the name, date, total, blocks and songs as text', async () => {
    const { services } = await openSummary(tempoRun);

    await pressButton('Share');

    const expectedLines = [
      'Tuesday Tempo',
      'Tuesday 5 January 2027, 06:42',
      '12:42 · 4 songs',
      '',
      'Warm-up · 8:00',
      '1. Song A – Artist A',
      '2. Song B – Artist B',
      '',
      'Tempo · 4:42',
      '1. Song C – Artist C (skipped)',
      '2. Song D – Artist D (unavailable)',
      '3. Song E – Artist E',
      '',
      'Played with Splitbeat',
    ];
    expect(services.shareSheet.sharedItems).toEqual([
      { kind: 'text', content: expectedLines.join('\n') },
    ]);
  });

  it('shows an error when the share sheet fails', async () => {
    const { services } = await openSummary(tempoRun);
    services.shareSheet.shareText = () => Promise.reject(new Error('Busy'));

    await pressButton('Share');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('missing and unreadable runs', () => {
  it('returns to History after the run is deleted', async () => {
    await openSummary(tempoRun);

    await pressButton('Delete run');
    await pressButton('Delete');

    expect(
      await screen.findByText('Run a session to see it here'),
    ).toBeOnTheScreen();
  });

  it('explains a run whose record no longer exists', async () => {
    const { services } = await renderApp({ runs: [tempoRun] });
    await pressButton('History');
    services.keyValueStore.items.clear();

    await pressButton(RUN_BUTTON_NAME);

    expect(screen.getByText('This run is no longer here')).toBeOnTheScreen();
  });

  it('D1: shows a failed read, and the run after a retry', async () => {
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
