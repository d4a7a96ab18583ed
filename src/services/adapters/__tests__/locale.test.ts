import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { createFakeDeviceServices } from '../../../../dev/fakeDeviceServices';
import { createLocale } from '../locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function setPhoneSettings(
  regionCode: string | null,
  uses24hourClock: boolean,
  firstWeekday: Weekday,
) {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);
  (getCalendars as jest.Mock).mockReturnValue([
    { uses24hourClock, firstWeekday },
  ]);
}

test.each([
  ['US', false, Weekday.SUNDAY, { isMonthFirst: true, weekStartsOn: 0 }],
  ['US', true, Weekday.MONDAY, { isMonthFirst: true, weekStartsOn: 1 }],
  ['DE', true, Weekday.MONDAY, { isMonthFirst: false, weekStartsOn: 1 }],
  ['EG', false, Weekday.SATURDAY, { isMonthFirst: false, weekStartsOn: 6 }],
  [null, true, Weekday.MONDAY, { isMonthFirst: false, weekStartsOn: 1 }],
])(
  'reads region %s with uses24hourClock %s and firstWeekday %d',
  (regionCode, uses24HourClock, firstWeekday, expectedConventions) => {
    setPhoneSettings(regionCode, uses24HourClock, firstWeekday);

    const locale = createLocale(createFakeDeviceServices(1).lifecycle);

    expect(locale.getDateConventions()).toEqual({
      uses24HourClock,
      ...expectedConventions,
    });
  },
);

test('reports settings that changed while the app was in the background', () => {
  const { lifecycle } = createFakeDeviceServices(1);
  setPhoneSettings('GB', true, Weekday.MONDAY);
  const locale = createLocale(lifecycle);
  const listener = jest.fn();
  locale.subscribe(listener);

  lifecycle.setForeground(false);
  setPhoneSettings('GB', false, Weekday.MONDAY);
  lifecycle.setForeground(true);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(locale.getDateConventions().uses24HourClock).toBe(false);
});
