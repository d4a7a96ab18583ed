import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { DateConventions } from '../services/locale';

/** The `conventions` argument of the functions in `formatDate.ts`. */
export function useDateConventions(): DateConventions {
  const { locale } = useServices();
  return useSyncExternalStore(locale.subscribe, locale.getDateConventions);
}
