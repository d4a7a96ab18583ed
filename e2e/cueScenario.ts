import type { Scenario } from '../dev/preview/scenario';
import {
  createTestSession,
  TEST_START_MS,
  testTracks,
} from '../dev/testing/testData';

const exactBlock = { endRule: 'duration', isExact: true } as const;

/** Eight rounds of 1:00 and 1:30, on a phone that has not asked for notifications. */
export function createCueScenario({
  recoveryName = 'Recover',
  refusesNotifications = false,
} = {}): Scenario {
  const session = createTestSession(
    [
      { ...exactBlock, name: 'Hard', effort: 'hard', endValue: 60 },
      {
        ...exactBlock,
        name: recoveryName,
        effort: 'easy',
        endValue: 90,
        trackIds: ['B'],
      },
    ],
    { name: 'Track Night', cueMode: 'voice' },
  );
  const blockIds = session.blocks.map(({ id }) => id);
  const group = { id: 'group', blockIds, roundCount: 8, skipsLastBlock: false };
  return {
    catalog: { tracks: testTracks.slice(0, 3), playlists: [] },
    sessions: [{ ...session, repeatGroups: [group] }],
    nowMs: TEST_START_MS,
    settings: {
      clockSpeed: 0,
      notificationPermission: 'notDetermined',
      refusesNotifications,
    },
  };
}
