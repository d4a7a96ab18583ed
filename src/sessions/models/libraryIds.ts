import { replaceIds, type IdChanges } from '../../library/models/idChanges';
import type { Block, Session } from './session';
import { mapStartPositionIds } from './trackStart';

function isAffected(block: Block, changes: IdChanges): boolean {
  return (
    changes.playlistIds.has(block.playlistId ?? '') ||
    block.trackIds.some(trackId => changes.trackIds.has(trackId))
  );
}

function replaceBlockIds(
  block: Block,
  { trackIds, playlistIds }: IdChanges,
): Block {
  return {
    ...block,
    playlistId: playlistIds.get(block.playlistId ?? '') ?? block.playlistId,
    trackIds: replaceIds(block.trackIds, trackIds),
    startSecByTrackId: mapStartPositionIds(
      block.startSecByTrackId,
      trackId => trackIds.get(trackId) ?? trackId,
    ),
  };
}

/** Returns `session` itself if it has none of the changed ids. */
export function replaceLibraryIds(
  session: Session,
  changes: IdChanges,
): Session {
  if (!session.blocks.some(block => isAffected(block, changes))) return session;
  const blocks = session.blocks.map(block => replaceBlockIds(block, changes));
  return { ...session, blocks };
}
