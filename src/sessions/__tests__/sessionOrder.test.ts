import { subDays } from 'date-fns/subDays';

import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestSession,
  TEST_START_MS,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';

const getDaysAgoMs = (dayCount: number) =>
  subDays(TEST_START_MS, dayCount).getTime();

const createUsedSession = (name: string, daysSinceRun: number) =>
  createTestSession([{}], {
    id: name,
    name,
    createdAt: getDaysAgoMs(100),
    lastRunAt: getDaysAgoMs(daysSinceRun),
  });

async function startSessions() {
  const { sessions } = await startTestModules(createTestServices(), {
    sessions: [
      createUsedSession('Last month', 30),
      createUsedSession('Yesterday', 1),
      createUsedSession('This week', 4),
    ],
  });
  const getNames = () =>
    sessions.store.getState().summaries.map(({ name }) => name);
  return { sessions, getNames };
}

test('the most recently run session is first', async () => {
  const { getNames } = await startSessions();

  expect(getNames()).toEqual(['Yesterday', 'This week', 'Last month']);
});

test('a run moves its session to the top', async () => {
  const { getNames, sessions } = await startSessions();

  await sessions.setLastRunAt('Last month', TEST_START_MS);

  expect(getNames()[0]).toBe('Last month');
});

test('a pinned session precedes a more recently run one', async () => {
  const { getNames, sessions } = await startSessions();

  await sessions.setPinned('Last month', true);

  expect(getNames()).toEqual(['Last month', 'Yesterday', 'This week']);
});

test('an unused copy follows the workouts of the last week and precedes older ones', async () => {
  const { getNames, sessions } = await startSessions();

  await sessions.duplicateSession('Yesterday');

  expect(getNames()).toEqual([
    'Yesterday',
    'This week',
    expect.stringMatching(/^Yesterday ./),
    'Last month',
  ]);
});
