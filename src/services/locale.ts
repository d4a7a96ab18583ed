import type { Day } from 'date-fns';

import type { Unsubscribe } from '../utils/emitter';

/** How the phone's settings write dates and times. The words stay English. */
export interface DateConventions {
  uses24HourClock: boolean;
  /** `Jan 2` instead of `2 Jan`. */
  isMonthFirst: boolean;
  /** 0 is Sunday. */
  weekStartsOn: Day;
}

export interface Locale {
  /** Returns the same object until `subscribe` reports a change. */
  getDateConventions(): DateConventions;
  subscribe(listener: () => void): Unsubscribe;
}
