import type { FailureReason } from './runRecord';

interface FailureDescription {
  title: string;
  remedy: string;
}

const titlesByReason: Record<FailureReason, string> = {
  subscriptionLost: 'Your Apple Music subscription stopped',
  // The cause is either several tracks in a row, or a run with no playable track.
  unplayableTracks: 'Songs couldn’t be played',
};

/** A replay plays recorded tracks, so an edit of the session does not repair it. */
const remediesByReason: Record<
  FailureReason,
  { session: string; replay: string }
> = {
  subscriptionLost: {
    session: 'Renew it in the Music app, then run the session again.',
    replay: 'Renew it in the Music app, then replay the original run.',
  },
  unplayableTracks: {
    session:
      'They may have left your library or Apple Music. Replace them in the session, then run it again.',
    replay:
      'They may have left your library or Apple Music. Add them back in the Music app, or save the original run as a session and replace them there.',
  },
};

const sharedTextsByReason: Record<FailureReason, string> = {
  subscriptionLost: 'Failed: the Apple Music subscription stopped',
  unplayableTracks: 'Failed: songs couldn’t be played',
};

export function describeFailure(
  reason: FailureReason,
  isReplay: boolean,
): FailureDescription {
  return {
    title: titlesByReason[reason],
    remedy: remediesByReason[reason][isReplay ? 'replay' : 'session'],
  };
}

/** One line for readers other than the athlete, so it has no remedy. */
export function formatSharedFailure(reason: FailureReason): string {
  return sharedTextsByReason[reason];
}
