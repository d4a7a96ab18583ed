/** @jest-environment ./dev/testing/berlinEnvironment.js */
import { dateConventionsByRegion } from '../../../dev/fakeLocale';
import { createTestRun, createTimedPlay } from '../../../dev/testing/testRuns';
import { createHistoryEntry } from '../models/historyEntry';
import { groupEntriesByMonth } from '../models/historyRows';
import { formatMonth, formatRunTimes } from '../models/runDates';
import { getWeekActivity } from '../models/weekActivity';

const { GB, US } = dateConventionsByRegion;

/** A 4-minute run whose id is its start time. */
const createEntry = (isoTime: string) =>
  createHistoryEntry(
    createTestRun([{ plays: ['A'] }], {
      id: isoTime,
      startedAt: Date.parse(isoTime),
    }),
  );

const getRowTexts = (isoTimes: string[]) =>
  groupEntriesByMonth(isoTimes.map(createEntry)).map(row =>
    row.type === 'month' ? formatMonth(row.monthStartMs) : row.entry.id,
  );

const getWeek = (isoTimes: string[], nowIsoTime: string, weeksAgo = 0) =>
  getWeekActivity(
    isoTimes.map(createEntry),
    weeksAgo,
    Date.parse(nowIsoTime),
    GB,
  );

const getMinutesByDay = (...args: Parameters<typeof getWeek>) =>
  getWeek(...args).days.map(day => day.minuteCount);

test('runs in a time zone whose offset changes on 28 March 2027', () => {
  expect(new Date('2027-03-27T12:00Z').getTimezoneOffset()).toBe(-60);
  expect(new Date('2027-03-28T12:00Z').getTimezoneOffset()).toBe(-120);
});

describe('groupEntriesByMonth', () => {
  test('splits the years at local midnight', () => {
    expect(
      getRowTexts(['2027-01-01T00:00+01:00', '2026-12-31T23:59+01:00']),
    ).toEqual([
      'January 2027',
      '2027-01-01T00:00+01:00',
      'December 2026',
      '2026-12-31T23:59+01:00',
    ]);
  });

  test('separates the same month of different years', () => {
    expect(
      getRowTexts(['2027-01-05T07:00+01:00', '2026-01-05T07:00+01:00']),
    ).toEqual([
      'January 2027',
      '2027-01-05T07:00+01:00',
      'January 2026',
      '2026-01-05T07:00+01:00',
    ]);
  });

  test('keeps a month together across a daylight-saving change', () => {
    expect(
      getRowTexts([
        '2027-04-01T00:30+02:00',
        '2027-03-31T23:30+02:00',
        '2027-03-01T00:30+01:00',
      ]),
    ).toEqual([
      'April 2027',
      '2027-04-01T00:30+02:00',
      'March 2027',
      '2027-03-31T23:30+02:00',
      '2027-03-01T00:30+01:00',
    ]);
  });
});

describe('formatRunTimes', () => {
  const startedAt = Date.parse('2027-01-05T09:53+01:00');

  test('shows only the times of a run within one day', () => {
    const endedAt = Date.parse('2027-01-05T13:05+01:00');

    expect(formatRunTimes({ startedAt, endedAt }, US)).toBe('9:53 AM–1:05 PM');
  });

  test('shows both dates of a run that ends the next day', () => {
    const endedAt = Date.parse('2027-01-06T08:55+01:00');

    expect(formatRunTimes({ startedAt, endedAt }, GB)).toBe(
      '5 Jan, 09:53 – 6 Jan, 08:55',
    );
  });
});

describe('getWeekActivity', () => {
  test('starts the week on Sunday with US conventions', () => {
    const entries = ['2027-01-03T10:00+01:00'].map(createEntry);

    const { days } = getWeekActivity(entries, 0, Date.parse('2027-01-05'), US);

    expect(days.map(day => day.minuteCount)).toEqual([4, 0, 0, 0, 0, 0, 0]);
  });

  test('goes back a week across a daylight-saving change', () => {
    expect(
      getMinutesByDay(['2027-03-22T00:10+01:00'], '2027-03-29T00:30+02:00', 1),
    ).toEqual([4, 0, 0, 0, 0, 0, 0]);
  });

  test.each([
    [0, 'This week'],
    [1, 'Last week'],
    [2, '28 Dec – 3 Jan'],
    [3, '21 Dec – 27 Dec 2026'],
  ])('titles weeksAgo %d as %s', (weeksAgo, expectedTitle) => {
    expect(getWeek([], '2027-01-12', weeksAgo).title).toBe(expectedTitle);
  });

  test('rounds the days so that they add up to the week', () => {
    const entries = [6, 5, 4].map(dayOfMonth =>
      createHistoryEntry(
        createTestRun([{ plays: [createTimedPlay('A', 100)] }], {
          startedAt: new Date(2027, 0, dayOfMonth).getTime(),
        }),
      ),
    );

    const week = getWeekActivity(entries, 0, Date.parse('2027-01-07'), GB);

    expect(week.minuteCount).toBe(5);
    expect(week.days.map(day => day.minuteCount)).toEqual([
      2, 2, 1, 0, 0, 0, 0,
    ]);
  });

  test('counts a run that crosses midnight on the day of its start', () => {
    expect(
      getMinutesByDay(['2027-01-05T23:58+01:00'], '2027-01-06T12:00+01:00'),
    ).toEqual([0, 4, 0, 0, 0, 0, 0]);
  });

  test('includes the days of a week that began in the previous year', () => {
    expect(
      getMinutesByDay(
        [
          '2027-01-01T00:00+01:00',
          '2026-12-28T00:00+01:00',
          '2026-12-27T23:59+01:00',
        ],
        '2027-01-02T12:00+01:00',
      ),
    ).toEqual([4, 0, 0, 0, 4, 0, 0]);
  });

  test('ends a week with a 23-hour Sunday at local midnight', () => {
    expect(
      getMinutesByDay(
        ['2027-03-29T00:30+02:00', '2027-03-28T23:30+02:00'],
        '2027-03-28T12:00+02:00',
      ),
    ).toEqual([0, 0, 0, 0, 0, 0, 4]);
  });

  test('includes the last hour of a 25-hour Sunday', () => {
    expect(
      getMinutesByDay(
        ['2026-10-25T23:30+01:00', '2026-10-25T00:30+02:00'],
        '2026-10-25T23:45+01:00',
      ),
    ).toEqual([0, 0, 0, 0, 0, 0, 8]);
  });
});
