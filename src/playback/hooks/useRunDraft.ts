import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { LibraryLookup } from '../../library/models/track';
import type { Session } from '../../sessions/models/session';
import { isSessionValid } from '../../sessions/models/validation';
import { hasLibraryChanged } from '../models/planning/libraryChanges';
import type { EntryPosition, RunDraft } from '../models/planning/runDraft';
import { updateScheduleFromBlockStart } from '../models/planning/schedule';
import { swapEntry } from '../models/planning/swapEntry';
import {
  createPreviewEstimates,
  type PreviewEstimates,
} from '../models/previewEstimates';
import { usePlaylistRefresh } from './usePlaylistRefresh';

interface Draw {
  draft: RunDraft;
  estimates: PreviewEstimates;
  /** The library at the time of the draw. */
  lookup: LibraryLookup;
  /** Undo of "Don't play again" returns to it. */
  draftBeforeHiding: RunDraft | null;
}

interface RunDraftState {
  /** Null until the first draw is ready, and if the session has become invalid before a draw. */
  draw: Draw | null;
  /** The first draw is under way. */
  isLoading: boolean;
  /** The library has changed since `draw`, which stays as it is until `drawAgain`. */
  isOutdated: boolean;
  drawAgain(): void;
  swapTrack(position: EntryPosition): void;
}

function applyHiddenIdentities(
  draw: Draw,
  hiddenIdentities: ReadonlySet<string>,
): Draw {
  const { draft, draftBeforeHiding } = draw;
  const isUndo =
    draftBeforeHiding?.hiddenIdentities.size === hiddenIdentities.size &&
    [...hiddenIdentities].every(identity =>
      draftBeforeHiding.hiddenIdentities.has(identity),
    );
  return {
    ...draw,
    draft: isUndo
      ? { ...draftBeforeHiding, hiddenIdentities }
      : updateScheduleFromBlockStart({ ...draft, hiddenIdentities }, draft),
    draftBeforeHiding: draft,
  };
}

/** The tracks that `session` will play. After the first draw, only the user changes them. */
export function useRunDraft(
  session: Session,
  lookup: LibraryLookup,
): RunDraftState {
  const { hiddenTracks, playback, services } = useAppModules();
  const identities = useStore(hiddenTracks.store, state => state.identities);
  const isRefreshed = usePlaylistRefresh(session.blocks);
  const [seed, setSeed] = useState(() => services.random.createSeed());
  const [draw, setDraw] = useState<Draw | null>(null);
  const isDrawn = draw?.draft.plan.seed === seed;
  const isValid = isSessionValid(session, lookup);
  const needsDraw = isRefreshed && isValid && !isDrawn;

  if (draw && draw.draft.hiddenIdentities !== identities)
    setDraw(applyHiddenIdentities(draw, identities));

  useEffect(() => {
    if (!needsDraw) return;
    let isCurrent = true;
    void playback.planner.draftSession(session, seed).then(draft => {
      if (!isCurrent) return;
      const estimates = createPreviewEstimates(session, lookup);
      setDraw({ draft, estimates, lookup, draftBeforeHiding: null });
    });
    return () => {
      isCurrent = false;
    };
  }, [lookup, needsDraw, playback, seed, session]);

  const isOutdated = useMemo(
    () =>
      draw !== null &&
      draw.lookup !== lookup &&
      hasLibraryChanged(draw.draft.plan, session, lookup),
    [draw, lookup, session],
  );

  return {
    draw: isDrawn || isValid ? draw : null,
    isLoading: isValid && draw === null,
    isOutdated: isDrawn && isOutdated,
    drawAgain: () => setSeed(services.random.createSeed()),
    swapTrack(position) {
      const swapSeed = services.random.createSeed();
      setDraw(
        current =>
          current && {
            ...current,
            draft: swapEntry(current.draft, position, swapSeed),
            draftBeforeHiding: null,
          },
      );
    },
  };
}
