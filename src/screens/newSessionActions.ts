import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { RootStackParamList } from '../contexts/routes';

const creationRouteNames: string[] = [
  'NewSession',
  'Template',
] satisfies (keyof RootStackParamList)[];

/** Replaces the screens that created a session with its editor, so that Back does not return to them. */
export function createEditorAction(
  sessionId: string,
): (state: NavigationState) => NavigationAction {
  return ({ routes }) => {
    const keptCount =
      routes.findLastIndex(({ name }) => !creationRouteNames.includes(name)) +
      1;
    return CommonActions.reset({
      index: keptCount,
      routes: [
        ...routes
          .slice(0, keptCount)
          .map(({ key, name, params }) => ({ key, name, params })),
        { name: 'SessionEditor', params: { sessionId } },
      ],
    });
  };
}
