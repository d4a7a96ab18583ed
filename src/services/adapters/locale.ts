import type { Day } from 'date-fns';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { createEmitter } from '../../utils/emitter';
import type { DateConventions, Locale } from '../locale';
import type { AppLifecycle } from '../services';

/** expo-localization reports no date order, so it follows from the region. */
const monthFirstRegionCodes = new Set(
  'AS CA CN FM GU HU JP KR LT MH MN MP PH PR PW TW UM US VI'.split(' '),
);

// The calendar's fields are null only in browsers.
function readDateConventions(): DateConventions {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const [{ regionCode }] = getLocales();
  return {
    uses24HourClock: uses24hourClock ?? true,
    isMonthFirst: monthFirstRegionCodes.has(regionCode ?? ''),
    weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
  };
}

/** The user leaves the app to change these settings, so they are read on each return. */
export function createLocale(lifecycle: AppLifecycle): Locale {
  const changes = createEmitter<void>();
  let conventions = readDateConventions();
  lifecycle.subscribe(isForeground => {
    if (!isForeground) return;
    conventions = readDateConventions();
    changes.emit();
  });
  return {
    getDateConventions: () => conventions,
    subscribe: changes.subscribe,
  };
}
