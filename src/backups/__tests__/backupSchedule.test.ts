import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { TEST_START_MS } from '../../../dev/testing/testData';
import {
  computeDataChecksum,
  isAutomaticBackupDue,
} from '../models/backupSchedule';

const sessions = [{ updatedAt: 100 }, { updatedAt: 200 }];
const runs = [{ startedAt: 300 }];
const settings = {
  backupsEnabled: true,
  lastBackupAt: TEST_START_MS,
  lastBackupChecksum: computeDataChecksum({ sessions, runs }),
};
const dueInput = {
  settings,
  data: { sessions, runs: [] },
  lastFailureAt: null,
  nowMs: TEST_START_MS + millisecondsInDay,
};

test.each([
  ['an edited session', { sessions: [sessions[0]!, { updatedAt: 201 }], runs }],
  ['a deleted session', { sessions: sessions.slice(1), runs }],
  ['a new run', { sessions, runs: [...runs, { startedAt: 400 }] }],
  ['one run deleted and one added', { sessions, runs: [{ startedAt: 400 }] }],
])('a backup is due a day after the last one for %s', (_description, data) => {
  expect(isAutomaticBackupDue({ ...dueInput, data })).toBe(true);
});

test.each([
  ['backups are off', { settings: { ...settings, backupsEnabled: false } }],
  ['less than a day has passed', { nowMs: dueInput.nowMs - 1 }],
  ['nothing changed', { data: { sessions: [...sessions].reverse(), runs } }],
  ['the phone is empty', { data: { sessions: [], runs: [] } }],
  [
    'one failed within the hour',
    { lastFailureAt: dueInput.nowMs - millisecondsInHour + 1 },
  ],
])('no backup is due if %s', (_description, overrides) => {
  expect(isAutomaticBackupDue({ ...dueInput, ...overrides })).toBe(false);
});

test('a last backup dated in the far future does not suspend backups', () => {
  const nowMs = TEST_START_MS - 365 * millisecondsInDay;

  expect(isAutomaticBackupDue({ ...dueInput, nowMs })).toBe(true);
});
