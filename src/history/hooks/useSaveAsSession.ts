import { useNavigation } from '@react-navigation/native';

import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';
import type { RunRecord } from '../models/runRecord';
import {
  countKeptTracks,
  countSkippedBlocks,
  createSessionContent,
} from '../models/sessionFromRun';

function formatResult(
  omittedTrackCount: number,
  skippedBlockCount: number,
): string {
  const notes = [
    skippedBlockCount > 0 &&
      `${formatCount(skippedBlockCount, 'block')} had no song to keep.`,
    omittedTrackCount > 0 &&
      `${formatCount(omittedTrackCount, 'song')} couldn’t be included.`,
  ].filter(Boolean);
  return notes.length === 0
    ? 'Saved as a session'
    : `Saved. ${notes.join(' ')}`;
}

/** Adds a session of the tracks of `run` and opens it, or says why there is none. */
export function useSaveAsSession(run: RunRecord): () => Promise<void> {
  const navigation = useNavigation();
  const { library, services, sessions, toasts } = useAppModules();

  return async () => {
    await library.waitForCache();
    const source =
      run.sessionId === null ? null : await sessions.getSession(run.sessionId);
    const { lookup } = library.store.getState();
    const keptCount = countKeptTracks(run);
    const content = createSessionContent(run, {
      conventions: services.locale.getDateConventions(),
      createId: services.random.createId,
      // A recorded id can name another track after a restore.
      findLibraryTrack: track =>
        lookup.getTrack(library.resolveTrack(track).id),
    });
    if (!content) {
      toasts.showToast({
        kind: 'info',
        text:
          keptCount === 0
            ? 'Every song was skipped, so there is nothing to save.'
            : 'These songs are no longer in your library.',
      });
      return;
    }
    const session = sessions.addSession({
      ...content,
      cueMode: source?.cueMode,
    });
    const omittedCount =
      keptCount - session.blocks.flatMap(block => block.trackIds).length;
    navigation.navigate('SessionEditor', { sessionId: session.id });
    toasts.showToast({
      kind: 'success',
      text: formatResult(omittedCount, countSkippedBlocks(run)),
    });
  };
}
