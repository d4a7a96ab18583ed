import { CommonActions, useNavigation } from '@react-navigation/native';

import { useAppModules } from '../contexts/AppModulesContext';
import type { RootStackParamList } from '../contexts/routes';
import type { SessionContent } from '../sessions/models/sessionContent';

const creationRouteNames: string[] = [
  'Import',
  'NewSession',
  'Template',
] satisfies (keyof RootStackParamList)[];

interface SessionAdder {
  addSession(content: SessionContent): void;
  addEmptySession(): void;
}

/** The new session's editor replaces the screens that created it, so that Back does not return to them. */
export function useAddSession(): SessionAdder {
  const navigation = useNavigation();
  const { sessions } = useAppModules();

  function openEditor(sessionId: string): void {
    const editorRoute = {
      name: 'SessionEditor',
      params: { sessionId },
    };
    navigation.dispatch(({ routes }) => {
      const keptCount =
        routes.findLastIndex(({ name }) => !creationRouteNames.includes(name)) +
        1;
      const keptRoutes = routes
        .slice(0, keptCount)
        .map(({ key, name, params }) => ({ key, name, params }));
      return CommonActions.reset({
        index: keptCount,
        routes: [...keptRoutes, editorRoute],
      });
    });
  }

  return {
    addSession: content => openEditor(sessions.addSession(content).id),
    addEmptySession: () => openEditor(sessions.createDraft()),
  };
}
