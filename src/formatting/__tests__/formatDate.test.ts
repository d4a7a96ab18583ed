import { dateConventionsByRegion } from '../../../dev/fakeLocale';
import {
  formatDate,
  formatDayAndTime,
  formatRelativeDay,
  formatTimeOfDay,
  formatTimeWithSeconds,
} from '../formatDate';

const { GB, US } = dateConventionsByRegion;
const nowMs = new Date(2027, 0, 12, 0, 5).getTime();

test.each([
  [new Date(2027, 0, 12, 0, 1), 'Today', 'Today'],
  [new Date(2027, 0, 11, 23, 59), 'Yesterday', 'Yesterday'],
  [new Date(2027, 0, 6), 'Wed', 'Wed'],
  [new Date(2027, 0, 2), '2 Jan', 'Jan 2'],
  [new Date(2027, 0, 13), '13 Jan', 'Jan 13'],
  [new Date(2026, 11, 26), '26 Dec 2026', 'Dec 26, 2026'],
])('formatRelativeDay shows %p as %s or %s', (date, ...expectedTexts) => {
  expect(
    [GB, US].map(conventions =>
      formatRelativeDay(date.getTime(), nowMs, conventions),
    ),
  ).toEqual(expectedTexts);
});

test.each([
  [6, '06:42', '6:42 AM'],
  [0, '00:42', '12:42 AM'],
  [12, '12:42', '12:42 PM'],
  [23, '23:42', '11:42 PM'],
])('formatTimeOfDay shows hour %d as %s or %s', (hour, ...expectedTexts) => {
  const atMs = new Date(2027, 0, 5, hour, 42).getTime();

  expect(
    [GB, US].map(conventions => formatTimeOfDay(atMs, conventions)),
  ).toEqual(expectedTexts);
});

test('formatTimeWithSeconds follows the clock style', () => {
  const atMs = new Date(2027, 0, 5, 18, 42, 9).getTime();

  expect(formatTimeWithSeconds(atMs, GB)).toBe('18:42:09');
  expect(formatTimeWithSeconds(atMs, US)).toBe('6:42:09 PM');
});

test('formatDate follows the date order', () => {
  expect(formatDate(nowMs, 'long', GB)).toBe('Tuesday 12 January');
  expect(formatDate(nowMs, 'long', US)).toBe('Tuesday, January 12');
});

test('formatDayAndTime adds the time of day', () => {
  const atMs = new Date(2027, 0, 11, 7, 32).getTime();

  expect(formatDayAndTime(atMs, nowMs, GB)).toBe('Yesterday, 07:32');
});
