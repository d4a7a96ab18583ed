import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { Session } from '../models/session';

interface SessionQuery {
  /** Null while loading, and if the record is missing or unreadable. */
  session: Session | null;
  isLoading: boolean;
  reloadSession(): Promise<unknown>;
}

/** Follows the session's edits. `sessionId` must stay the same while mounted. */
export function useSession(sessionId: string): SessionQuery {
  const { sessions } = useAppModules();
  const storedSession = useStore(
    sessions.store,
    state => state.sessionsById[sessionId],
  );
  const [hasReadFailed, setHasReadFailed] = useState(false);

  // A screen still shows its deleted session while it slides out.
  const [session, setSession] = useState(storedSession ?? null);
  if (storedSession && storedSession !== session) setSession(storedSession);

  useEffect(() => {
    void sessions.getSession(sessionId).then(result => {
      if (result === null) setHasReadFailed(true);
    });
  }, [sessionId, sessions]);

  return {
    session,
    isLoading: session === null && !hasReadFailed,
    reloadSession: () => sessions.getSession(sessionId),
  };
}
