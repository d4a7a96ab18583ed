import type { DateConventions, Locale } from '../src/services/locale';
import { createEmitter } from '../src/utils/emitter';

export const dateConventionsByRegion = {
  GB: { uses24HourClock: true, isMonthFirst: false, weekStartsOn: 1 },
  US: { uses24HourClock: false, isMonthFirst: true, weekStartsOn: 0 },
} satisfies Record<string, DateConventions>;

type RegionCode = keyof typeof dateConventionsByRegion;

export interface FakeLocale extends Locale {
  setRegion(regionCode: RegionCode): void;
}

/** Starts in region `GB`. */
export function createFakeLocale(): FakeLocale {
  const changes = createEmitter<void>();
  let conventions: DateConventions = dateConventionsByRegion.GB;
  return {
    getDateConventions: () => conventions,
    subscribe: changes.subscribe,
    setRegion(regionCode) {
      conventions = dateConventionsByRegion[regionCode];
      changes.emit();
    },
  };
}
