/** @jest-environment ./dev/testing/berlinEnvironment.js */
import { createTestRun } from '../../../dev/testing/testRuns';
import { createHistoryEntry } from '../models/historyEntry';
import { groupEntriesByMonth } from '../models/historyRows';
import { formatMonth } from '../models/runDates';
import { getWeekActivity } from '../models/weekActivity';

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

const getMinutesByDay = (isoTimes: string[], nowIsoTime: string) =>
  getWeekActivity(isoTimes.map(createEntry), Date.parse(nowIsoTime)).days.map(
    day => day.durationSec / 60,
  );

it('runs in a time zone whose offset changes on 28 March 2027', () => {
  expect(new Date('2027-03-27T12:00Z').getTimezoneOffset()).toBe(-60);
  expect(new Date('2027-03-28T12:00Z').getTimezoneOffset()).toBe(-120);
});

describe('groupEntriesByMonth', () => {
  it('splits the years at local midnight', () => {
    expect(
      getRowTexts(['2027-01-01T00:00+01:00', '2026-12-31T23:59+01:00']),
    ).toEqual([
      'January 2027',
      '2027-01-01T00:00+01:00',
      'December 2026',
      '2026-12-31T23:59+01:00',
    ]);
  });

  it('separates the same month of different years', () => {
    expect(
      getRowTexts(['2027-01-05T07:00+01:00', '2026-01-05T07:00+01:00']),
    ).toEqual([
      'January 2027',
      '2027-01-05T07:00+01:00',
      'January 2026',
      '2026-01-05T07:00+01:00',
    ]);
  });

  it('keeps a month together across a daylight-saving change', () => {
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

describe('getWeekActivity', () => {
  it('counts a run that crosses midnight on the day of its start', () => {
    expect(
      getMinutesByDay(['2027-01-05T23:58+01:00'], '2027-01-06T12:00+01:00'),
    ).toEqual([0, 4, 0, 0, 0, 0, 0]);
  });

  it('includes the days of a week that began in the previous year', () => {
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

  it('ends a week with a 23-hour Sunday at local midnight', () => {
    expect(
      getMinutesByDay(
        ['2027-03-29T00:30+02:00', '2027-03-28T23:30+02:00'],
        '2027-03-28T12:00+02:00',
      ),
    ).toEqual([0, 0, 0, 0, 0, 0, 4]);
  });

  it('includes the last hour of a 25-hour Sunday', () => {
    expect(
      getMinutesByDay(
        ['2026-10-25T23:30+01:00', '2026-10-25T00:30+02:00'],
        '2026-10-25T23:45+01:00',
      ),
    ).toEqual([0, 0, 0, 0, 0, 0, 8]);
  });
});
