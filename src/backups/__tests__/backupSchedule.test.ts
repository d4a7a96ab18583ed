import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { TEST_START_MS } from '../../../dev/testing/testData';
import {
  computeDataChecksum,
  isAutomaticBackupDue,
} from '../models/backupSchedule';
import { defaultBackupSettings } from '../models/backupSettings';

const session = { updatedAt: 100, isPinned: false };
const sessions = [session, { updatedAt: 200, isPinned: false }];
const run = { startedAt: 300, isStarred: false };
const runs = [run];
const settings = {
  ...defaultBackupSettings,
  backupsEnabled: true,
  lastBackupAt: TEST_START_MS,
  lastBackupChecksum: computeDataChecksum({ sessions, runs }),
};
const changedData = { sessions, runs: [] };
const NEXT_DAY_MS = TEST_START_MS + millisecondsInDay;

test.each([
  [
    'an edited session',
    { sessions: [{ ...session, updatedAt: 101 }, sessions[1]!], runs },
  ],
  [
    'a pinned session',
    { sessions: [{ ...session, isPinned: true }, sessions[1]!], runs },
  ],
  ['a deleted session', { sessions: [session], runs }],
  ['a new run', { sessions, runs: [run, { ...run, startedAt: 400 }] }],
  ['a starred run', { sessions, runs: [{ ...run, isStarred: true }] }],
  [
    'one run deleted and one added',
    { sessions, runs: [{ ...run, startedAt: 400 }] },
  ],
])('a backup is due a day after the last one for %s', (_description, data) => {
  expect(isAutomaticBackupDue(settings, data, NEXT_DAY_MS)).toBe(true);
});

test.each([
  ['backups are off', { backupsEnabled: false }],
  ['less than a day has passed', { lastBackupAt: TEST_START_MS + 1 }],
  [
    'one failed within the hour',
    { failure: { at: NEXT_DAY_MS - millisecondsInHour + 1, userMessage: '' } },
  ],
])('no backup is due if %s', (_description, overrides) => {
  expect(
    isAutomaticBackupDue(
      { ...settings, ...overrides },
      changedData,
      NEXT_DAY_MS,
    ),
  ).toBe(false);
});

test.each([
  ['nothing changed', { sessions: [...sessions].reverse(), runs }],
  ['the phone has no sessions and no runs', { sessions: [], runs: [] }],
])('no backup is due if %s', (_description, data) => {
  expect(isAutomaticBackupDue(settings, data, NEXT_DAY_MS)).toBe(false);
});

test('a last backup dated in the far future does not suspend backups', () => {
  const nowMs = TEST_START_MS - 365 * millisecondsInDay;

  expect(isAutomaticBackupDue(settings, changedData, nowMs)).toBe(true);
});
