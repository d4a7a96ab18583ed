import type { Scenario } from '../../dev/preview/scenario';
import {
  createTestSession,
  createTestTrack,
  testTracks,
} from '../../dev/testing/testData';
import { expect, test, type PreviewDriver } from '../preview';

const LONG_NAME =
  'Sunday long run along the river and back over the four hills';
const catalog = {
  tracks: [
    createTestTrack('crest', { title: 'Over the Crest' }),
    createTestTrack('long', { title: LONG_NAME }),
    ...testTracks,
  ],
  playlists: [],
};
const trackIds = ['crest', 'A'];
const tempoSession = createTestSession([
  {
    name: 'Warm-up',
    effort: 'easy',
    endRule: 'songCount',
    endValue: 2,
    trackIds: ['A', 'crest'],
  },
  { name: 'Tempo', endRule: 'duration', endValue: 1200, trackIds },
  { name: 'Hill finish', effort: 'max', endRule: 'finishSignal', trackIds },
  { name: 'Cool-down', effort: 'easy', endRule: 'manual', trackIds },
]);
const exactBlock = { endRule: 'duration' as const, isExact: true, trackIds };
const intervalSession = createTestSession(
  [
    { ...exactBlock, name: 'Warm-up', effort: 'easy', endValue: 600 },
    { ...exactBlock, id: 'hard', name: 'Hard', effort: 'hard', endValue: 60 },
    {
      ...exactBlock,
      id: 'recover',
      name: 'Recover',
      effort: 'easy',
      endValue: 90,
    },
    {
      ...exactBlock,
      name: 'Tabata',
      effort: 'max',
      endValue: 240,
      intervalTimer: { workSec: 20, restSec: 10 },
    },
  ],
  {
    id: 'intervals',
    name: 'Track Night',
    repeatGroups: [
      {
        id: 'group',
        blockIds: ['hard', 'recover'],
        roundCount: 8,
        skipsLastBlock: true,
      },
    ],
  },
);
const incompleteSession = createTestSession([{ trackIds: [] }], {
  id: 'incomplete',
  name: 'Leg Day',
  createdAt: 1,
});
const longSession = createTestSession(
  Array.from({ length: 50 }, () => ({
    name: LONG_NAME,
    endRule: 'duration' as const,
    endValue: 14_400,
    trackIds: ['long'],
  })),
  { id: 'long', name: LONG_NAME, createdAt: 2 },
);

function openWatch(preview: PreviewDriver, scenario: Scenario = {}) {
  return preview.openWorkbench({
    catalog,
    sessions: [tempoSession, intervalSession, longSession, incompleteSession],
    ...scenario,
    settings: { clockSpeed: 0, ...scenario.settings },
  });
}

function pressButton(preview: PreviewDriver, name: string) {
  return preview.watch.getByRole('button', { name }).click();
}

async function captureWatch(
  preview: PreviewDriver,
  name: string,
  expectedText: string,
) {
  await expect(preview.watch.getByText(expectedText).first()).toBeVisible();
  await preview.captureElement(`watch-${name}`, preview.watch);
}

test('before the first sync', async ({ preview }) => {
  await openWatch(preview, { settings: { isPhoneReachable: false } });
  await captureWatch(preview, 'not-synced', 'Your sessions appear here.');
});

test('a phone app of another version', async ({ preview }) => {
  await openWatch(preview, { settings: { isWristLowered: true } });
  await expect(preview.watch.getByText('Tuesday Tempo')).toBeVisible();
  await preview.evaluate(({ watchBridge }) => {
    watchBridge.subscribeToRequests(({ sendReply }) =>
      sendReply('{"version":1}'),
    );
  });
  await pressButton(preview, 'Raise wrist');
  await captureWatch(preview, 'other-version', 'Update Splitbeat');
});

test('session list', async ({ preview }) => {
  await openWatch(preview);
  await captureWatch(preview, 'sessions', 'Tuesday Tempo');

  await preview.configure({ isPhoneReachable: false });
  await preview.advanceClock(1000);
  await captureWatch(preview, 'sessions-unreachable', 'Open the app');

  await openWatch(preview, { sessions: [] });
  await captureWatch(preview, 'sessions-empty', 'No sessions yet');
});

test('start', async ({ preview }) => {
  await openWatch(preview, { settings: { isPhoneLocked: true } });
  await pressButton(preview, 'Start Sunday');
  await captureWatch(preview, 'starting', 'Starting');

  await preview.advanceClock(10_000);
  await captureWatch(preview, 'start-expired', 'Open the app');

  await preview.configure({ isPhoneLocked: false });
  await pressButton(preview, 'Done');
  await pressButton(preview, 'Start Leg Day');
  await captureWatch(preview, 'start-incomplete', 'Add at least one song');

  await preview.configure({ subscriptionStatus: 'inactive' });
  await pressButton(preview, 'Done');
  await pressButton(preview, 'Start Tuesday');
  await captureWatch(preview, 'start-no-subscription', 'subscription');

  await preview.configure({
    authorizationStatus: 'denied',
    refusesAuthorization: true,
  });
  await pressButton(preview, 'Done');
  await pressButton(preview, 'Start Tuesday');
  await captureWatch(preview, 'start-no-access', 'Allow library access');
});

test('remote', async ({ preview }) => {
  await openWatch(preview);
  await pressButton(preview, 'Start Tuesday');
  await preview.advanceClock(332_000);
  await captureWatch(preview, 'song-count', '5:32');

  await pressButton(preview, 'Next block');
  await captureWatch(preview, 'undo', 'Undo');

  await preview.advanceClock(522_000);
  await captureWatch(preview, 'duration', 'left');

  await pressButton(preview, 'Next block');
  await preview.advanceClock(41_000);
  await captureWatch(preview, 'finish-signal', 'Hill finish');

  await preview.configure({ isPhoneReachable: false });
  await preview.advanceClock(1000);
  await captureWatch(preview, 'reconnecting', 'Reconnecting');

  await preview.configure({ isPhoneReachable: true });
  await pressButton(preview, 'Finish');
  await pressButton(preview, 'Pause');
  await captureWatch(preview, 'manual-paused', 'Cool-down');

  await pressButton(preview, 'End session');
  await captureWatch(preview, 'confirm-end', 'End this session?');

  await pressButton(preview, 'End session');
  await captureWatch(preview, 'ended', 'Session ended');
});

test('rounds and an interval timer', async ({ preview }) => {
  await openWatch(preview);
  await pressButton(preview, 'Start Track Night');
  await preview.advanceClock(938_000);
  await captureWatch(preview, 'round', '3/8');

  await preview.advanceClock(837_000);
  await captureWatch(preview, 'interval-work', 'Work 3/8');

  await preview.advanceClock(20_000);
  await captureWatch(preview, 'interval-rest', 'Rest 3/8');
});

test('a slow or lost link', async ({ preview }) => {
  await openWatch(preview);
  await expect(preview.watch.getByText('Tuesday Tempo')).toBeVisible();
  await preview.configure({ messageDelayMs: 1000 });
  await pressButton(preview, 'Start Tuesday');
  await preview.advanceClock(1500);
  await preview.configure({ isPhoneReachable: false });
  await preview.advanceClock(12_000);
  await captureWatch(preview, 'start-unconfirmed', 'may have started');

  await preview.configure({ isPhoneReachable: true, messageDelayMs: 0 });
  await expect(preview.watch.getByText('Warm-up')).toBeVisible();
  await preview.configure({ messageDelayMs: 5000 });
  await pressButton(preview, 'Skip song');
  await preview.advanceClock(8000);
  await captureWatch(preview, 'control-unconfirmed', 'No answer');

  await preview.advanceClock(2000);
  await captureWatch(preview, 'control-too-late', 'Didn’t skip');
});

test('another song takes the player', async ({ preview }) => {
  const playExternalTrack = () =>
    preview.evaluate(({ music }) => music.playExternalTrack('Podcast'));
  await openWatch(preview);
  await pressButton(preview, 'Start Track Night');
  await preview.advanceClock(10_000);
  await playExternalTrack();
  await preview.advanceClock(2000);
  await captureWatch(preview, 'external-song', 'Another song took over');

  await pressButton(preview, 'Resume');
  await preview.configure({ isSuspended: true });
  await preview.advanceClock(700_000);
  await captureWatch(preview, 'wrist-lowered', 'Recover');

  await playExternalTrack();
  await pressButton(preview, 'Raise wrist');
  await preview.advanceClock(1000);
  await captureWatch(preview, 'unknown-stop', 'Where did you stop?');
});

test('long names and a failure', async ({ preview }) => {
  await openWatch(preview);
  await pressButton(preview, 'Start Sunday');
  await preview.advanceClock(4_080_000);
  await captureWatch(preview, 'long-names', '1:08:00');

  await preview.configure({ isOnline: false });
  await pressButton(preview, 'Skip song');
  await captureWatch(preview, 'offline', 'Phone is offline');
  await preview.advanceClock(130_000);
  await captureWatch(preview, 'offline-paused', 'Resume once it’s online');

  await preview.configure({ isOnline: true, subscriptionStatus: 'inactive' });
  await captureWatch(preview, 'failed', 'subscription stopped');
});
