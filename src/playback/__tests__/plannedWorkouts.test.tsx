import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestTrack } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  openBackups,
  returnToSessions,
  toggleBackups,
} from '../../backups/__tests__/backupsScreenActions';
import { createTestBackupService } from '../../backups/__tests__/testBackupService';
import {
  openEditorOfSession,
  pressControl,
} from '../../sessions/__tests__/editorSteps';
import { createGroupedSession } from '../../sessions/__tests__/testGroups';
import {
  findButton,
  findHeading,
  suspendApp,
  unlockPhone,
  type RenderedApp,
} from './playbackScreens';
import {
  createDurationBlock,
  createFinishSignalBlock,
  createManualBlock,
} from './startTestRun';

const MINUTE_MS = 60_000;

describe('a template', () => {
  const tracks = Array.from({ length: 60 }, (_, index) =>
    createTestTrack(`t${index}`, { durationSec: 150 + ((index * 37) % 180) }),
  );
  const trackIds = tracks.map(({ id }) => id);
  const playlists = [
    { id: 'calm', name: 'Calm', trackIds: trackIds.slice(0, 30) },
    { id: 'loud', name: 'Loud', trackIds: trackIds.slice(30) },
  ];

  async function runTemplate(name: string) {
    const app = await renderApp({
      services: createTestServices({ catalog: { tracks, playlists } }),
    });
    await pressButton('Create');
    await pressButton(new RegExp(`^${name},`));
    await pressButton(/^Easy parts,/);
    await pressControl('radio', /^Calm,/);
    await pressButton(/^Hard parts,/);
    await pressControl('radio', /^Loud,/);
    await pressButton('Create session');
    await pressButton('Run');
    await screen.findByText('0:00 elapsed');
    return app;
  }

  async function suspendFor(app: RenderedApp, durationMs: number) {
    await suspendApp(app);
    await app.advanceClock(durationMs);
    await unlockPhone(app);
  }

  test.each([
    ['awake', (app: RenderedApp, ms: number) => app.advanceClock(ms)],
    ['suspended', suspendFor],
  ])(
    'Intervals plays 17 blocks in 38:30 with no track twice, %s',
    async (_name, passTime) => {
      const app = await runTemplate('Intervals');

      await passTime(app, 38 * MINUTE_MS);
      expect(await screen.findByText('Block 17 of 17')).toBeOnTheScreen();
      await passTime(app, MINUTE_MS);

      expect(
        await screen.findByLabelText(/^Total time: (≈ )?38:30$/),
      ).toBeOnTheScreen();
      const playedIds = app.services.music
        .getPlayLog()
        .map(play => play.trackId);
      expect(playedIds).toEqual([...new Set(playedIds)]);
    },
  );

  test('Spin class ends at 45:00 after two skips and a pause', async () => {
    const { advanceClock } = await runTemplate('Spin class');
    await advanceClock(77_000);
    await pressButton('Skip song');
    await advanceClock(700_000);
    await pressButton('Skip song');
    await pressButton('Pause');
    await advanceClock(95_000);
    await pressButton('Play');

    await advanceClock(33 * MINUTE_MS);

    expect(await screen.findByLabelText('Total time: 45:00')).toBeOnTheScreen();
  });
});

test('each of five sets starts at 0:48, and the rest music moves on', async () => {
  const session = createGroupedSession(
    [
      {
        ...createFinishSignalBlock('A'),
        name: 'Set',
        startSecByTrackId: { A: 48 },
      },
      { ...createManualBlock('BCDEFG'), name: 'Rest' },
    ],
    [{ blockNumbers: [1, 2], roundCount: 5 }],
  );
  const { advanceClock, services } = await renderApp({ sessions: [session] });
  await pressButton('Run Tuesday Tempo');

  for (let round = 1; round <= 5; round += 1) {
    if (round > 1) await pressButton('Next: Set');
    await screen.findByText(
      `Block ${2 * round - 1} of 10 · Round ${round} of 5`,
    );
    await advanceClock(30_000);
    await pressButton('Finish');
    await advanceClock(90_000);
  }

  expect(services.music.getPlayLog()).toMatchObject(
    [...'BCDEF'].flatMap(trackId => [
      { trackId: 'A', startSec: 48 },
      { trackId, startSec: 0 },
    ]),
  );
});

describe('three exact rounds whose first track starts at 0:48', () => {
  const session = createGroupedSession(
    [
      createDurationBlock('ABC', 60, {
        name: 'Hard',
        effort: 'hard',
        isExact: true,
        startSecByTrackId: { A: 48 },
      }),
    ],
    [{ blockNumbers: [1], roundCount: 3 }],
  );

  async function playToSummary({ advanceClock }: RenderedApp, button: string) {
    await pressButton(button);
    await findButton('Pause');
    await advanceClock(5 * MINUTE_MS);
    await findButton('Replay');
  }

  test('a time that is edited between two runs changes every round', async () => {
    const app = await openEditorOfSession(session);
    await playToSummary(app, 'Run');
    await pressButton(/^(Back|Close|Done)$/);
    await pressButton(/^Tuesday Tempo,/);
    await pressButton(/^Hard,/);
    fireEvent.changeText(
      screen.getByLabelText('Duration in minutes and seconds'),
      '1:15',
    );
    await pressButton('Save');

    await playToSummary(app, 'Run');

    expect(app.services.music.getPlayLog().map(play => play.playedSec)).toEqual(
      [60, 60, 60, 75, 75, 75],
    );
  });

  test('a replay keeps the round and the start position', async () => {
    const app = await renderApp({ sessions: [session] });
    await playToSummary(app, 'Run Tuesday Tempo');

    await pressButton('Replay');

    await findHeading('Tuesday Tempo · Replay');
    expect(screen.getByText('Block 1 of 3 · Round 1 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Song at 0:48/)).toBeOnTheScreen();
  });

  test('Resume keeps the round and the exact time', async () => {
    const app = await renderApp({ sessions: [session] });
    await pressButton('Run Tuesday Tempo');
    await app.advanceClock(80_000);
    await app.relaunch();
    await screen.findByText('Block 2 of 3 · Round 2 of 3');

    await playToSummary(app, 'Resume');

    expect(screen.getByLabelText('3 rounds, 3:00')).toBeOnTheScreen();
  });

  test('a restored session plays as it was planned', async () => {
    const services = createTestBackupService().createPhoneServices();
    const app = await renderApp({ services, sessions: [session] });
    await openBackups();
    await toggleBackups();
    await pressButton('Back up now');
    await screen.findByText('Backup complete');
    await returnToSessions();
    await pressButton('Options for Tuesday Tempo');
    await pressButton('Delete');
    await pressButton('Delete session');
    await openBackups();
    await pressButton(/^Restore backup from/);
    await pressButton('Replace and restore');
    await screen.findByText('Backup restored');
    await returnToSessions();

    await playToSummary(app, 'Run Tuesday Tempo');

    expect(services.music.getPlayLog()).toMatchObject([
      { trackId: 'A', startSec: 48, playedSec: 60 },
      { trackId: 'B', startSec: 0, playedSec: 60 },
      { trackId: 'C', startSec: 0, playedSec: 60 },
    ]);
  });
});
