import type { LibraryLookup } from '../../../library/models/track';
import { getBlockTracks } from '../../../sessions/models/blockTracks';
import type { Session } from '../../../sessions/models/session';
import type { RunPlan } from './runPlan';

/** Whether a block of `session` now has other tracks than when `plan` was made from it. */
export function hasLibraryChanged(
  plan: RunPlan,
  session: Session,
  lookup: LibraryLookup,
): boolean {
  return session.blocks.some(block => {
    const planTracks = plan.blocks.find(({ id }) => id === block.id)?.tracks;
    const tracks = getBlockTracks(block, lookup);
    return (
      tracks.length !== planTracks?.length ||
      planTracks.some(
        ({ track }, index) =>
          track.id !== tracks[index]?.id ||
          track.playable !== tracks[index].playable,
      )
    );
  });
}
