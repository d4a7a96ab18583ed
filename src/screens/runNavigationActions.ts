import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { RootStackParamList } from '../contexts/routes';

type RouteName = keyof RootStackParamList;
type ActionCreator = (state: NavigationState) => NavigationAction;

/** The screens of a run and those that start one. None holds unsaved input. */
const runRouteNames: string[] = [
  'NowPlaying',
  'Preview',
  'SessionEditor',
  'Summary',
] satisfies RouteName[];

/** Closes the run screens at the top of the stack, and opens `route` there. */
function replaceRunRoutes(
  state: NavigationState,
  route: { name: RouteName; params?: object },
): NavigationAction {
  const keptCount =
    state.routes.findLastIndex(({ name }) => !runRouteNames.includes(name)) + 1;
  return CommonActions.reset({
    index: keptCount,
    routes: [
      ...state.routes
        .slice(0, keptCount)
        .map(({ key, name, params }) => ({ key, name, params })),
      route,
    ],
  });
}

export function isNowPlayingOpen(state: NavigationState | undefined): boolean {
  return state?.routes.at(-1)?.name === 'NowPlaying';
}

export function createNowPlayingAction(): ActionCreator {
  return state => replaceRunRoutes(state, { name: 'NowPlaying' });
}

/** A run that ends while minimized leaves the open screens below its Summary. */
export function createSummaryAction(runId: string): ActionCreator {
  return state =>
    isNowPlayingOpen(state)
      ? replaceRunRoutes(state, { name: 'Summary', params: { runId } })
      : CommonActions.navigate('Summary', { runId });
}
