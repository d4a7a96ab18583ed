import { createTestRun } from '../../../dev/testing/testRuns';
import { createHistoryEntry } from '../models/historyEntry';
import {
  filterEntries,
  listSessionNames,
  type HistoryFilter,
} from '../models/historyFilter';

const entries = [
  {
    id: 'replay',
    sessionId: 'tempo',
    sessionName: 'Old name',
    replayOfRunId: 'old',
  },
  { id: 'legs', sessionId: 'legs', sessionName: 'Leg Day', isStarred: true },
  { id: 'new', sessionId: 'tempo', sessionName: 'Tempo' },
  { id: 'old', sessionId: 'tempo', sessionName: 'Old name', isStarred: true },
  { id: 'deleted', sessionId: 'deleted', sessionName: 'Leg Day' },
].map(fields => createHistoryEntry(createTestRun(undefined, fields)));

const getMatchingIds = (filter: HistoryFilter) =>
  filterEntries(entries, filter).map(entry => entry.id);

test('lists each session name once, the last used first', () => {
  expect(listSessionNames(entries)).toEqual(['Tempo', 'Leg Day']);
});

test('keeps the runs of a renamed session together', () => {
  expect(
    getMatchingIds({ isStarredOnly: false, sessionName: 'Tempo' }),
  ).toEqual(['replay', 'new', 'old']);
});

test('combines the star and the session', () => {
  expect(getMatchingIds({ isStarredOnly: true, sessionName: 'Tempo' })).toEqual(
    ['old'],
  );
});
