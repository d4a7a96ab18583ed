import { createContext, use } from 'react';

import type { AppModules } from '../appModules';

export const AppModulesContext = createContext<AppModules | null>(null);

export function useAppModules(): AppModules {
  const appModules = use(AppModulesContext);
  if (appModules === null) {
    throw new Error('useAppModules must be called below AppModulesContext');
  }
  return appModules;
}
