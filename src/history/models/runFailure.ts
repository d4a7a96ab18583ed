import type { FailureReason } from './runRecord';

interface FailureDescription {
  title: string;
  remedy: string;
}

const textsByReason = {
  subscriptionLost: {
    title: 'Your Apple Music subscription stopped',
    sessionRemedy: 'Renew it in the Music app, then run the session again.',
    replayRemedy: 'Renew it in the Music app, then replay the original run.',
    sharedText: 'Failed: the Apple Music subscription stopped',
  },
  // The cause is either several tracks in a row, or a run with no playable track.
  unplayableTracks: {
    title: 'Songs couldn’t be played',
    sessionRemedy:
      'They may have left your library or Apple Music. Replace them in the session, then run it again.',
    replayRemedy:
      'They may have left your library or Apple Music. Add them back in the Music app, or save the original run as a session and replace them there.',
    sharedText: 'Failed: songs couldn’t be played',
  },
};

/** A replay has its own remedy, because no edit of the session changes its tracks. */
export function describeFailure(
  reason: FailureReason,
  isReplay: boolean,
): FailureDescription {
  const { title, replayRemedy, sessionRemedy } = textsByReason[reason];
  return { title, remedy: isReplay ? replayRemedy : sessionRemedy };
}

/** One line for readers other than the athlete, so it has no remedy. */
export function formatSharedFailure(reason: FailureReason): string {
  return textsByReason[reason].sharedText;
}
