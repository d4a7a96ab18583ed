import { useMemo } from 'react';

import type { MenuItem } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { Session } from '../models/session';
import type { SessionEdit } from '../models/sessionEdits';
import { validateSessionLimits } from '../models/validation';

interface SessionEditor {
  /** Saves the result of `edit`. Past a limit, shows the reason and returns false. */
  applyEdit(edit: SessionEdit): boolean;
  /** The part of a menu item that applies `edit`, or says which limit it would exceed. */
  createMenuAction(
    edit: SessionEdit,
  ): Pick<MenuItem, 'disabledReason' | 'onPress'>;
  getSession(): Session | undefined;
}

/** The result keeps its identity across edits. */
export function useSessionEdit(sessionId: string): SessionEditor {
  const { sessions, toasts } = useAppModules();

  return useMemo(() => {
    const getSession = (): Session | undefined =>
      sessions.store.getState().sessionsById[sessionId];

    function getRefusalReason(edit: SessionEdit): string | null {
      const session = getSession();
      return session ? validateSessionLimits(edit(session)) : null;
    }

    function applyEdit(edit: SessionEdit): boolean {
      const reason = getRefusalReason(edit);
      if (reason === null) sessions.editSession(sessionId, edit);
      else toasts.showToast({ kind: 'error', text: reason });
      return reason === null;
    }

    return {
      applyEdit,
      getSession,
      createMenuAction: edit => ({
        disabledReason: getRefusalReason(edit) ?? undefined,
        onPress: () => applyEdit(edit),
      }),
    };
  }, [sessionId, sessions, toasts]);
}
