import { useEffect, useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { LibraryLookup } from '../../library/models/track';
import type { Session } from '../../sessions/models/session';
import type { RunDraft } from '../models/planning/runDraft';

interface RunDraftState {
  /** Null until the first draft is ready. It then stays until the next one is. */
  draft: RunDraft | null;
  reshuffleTracks: () => void;
}

/** The tracks that `session` will play. Pass null while it is not valid. */
export function useRunDraft(
  session: Session | null,
  lookup: LibraryLookup,
): RunDraftState {
  const { playback, services } = useAppModules();
  const [seed, setSeed] = useState(() => services.random.createSeed());
  const [draft, setDraft] = useState<RunDraft | null>(null);

  useEffect(() => {
    if (session === null) return;
    let isCurrent = true;
    void playback.planner.draftSession(session, seed).then(nextDraft => {
      if (isCurrent) setDraft(nextDraft);
    });
    return () => {
      isCurrent = false;
    };
  }, [lookup, playback, seed, session]);

  return {
    draft: session && draft,
    reshuffleTracks: () => setSeed(services.random.createSeed()),
  };
}
