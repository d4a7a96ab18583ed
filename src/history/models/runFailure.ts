import type { FailureReason } from './runRecord';

interface FailureDescription {
  title: string;
  remedy: string;
}

const descriptions: Record<FailureReason, FailureDescription> = {
  subscriptionLost: {
    title: 'Your Apple Music subscription stopped',
    remedy: 'Renew it in the Music app, then run the session again.',
  },
  unplayableTracks: {
    title: 'Three songs in a row couldn’t play',
    remedy:
      'They may have left your library or Apple Music. Replace them in the session, then run it again.',
  },
};

export function describeFailure(reason: FailureReason): FailureDescription {
  return descriptions[reason];
}
