import { describeFailure } from '../../history/models/runFailure';
import type { LibraryLookup } from '../../library/models/track';
import { getPlanBlock } from '../../playback/models/planning/runPlan';
import {
  isRunActive,
  type PauseReason,
  type RunState,
} from '../../playback/models/runState';
import {
  applyStopChoice,
  getDefaultStopChoice,
} from '../../playback/models/unobservedStop';
import type { Session } from '../../sessions/models/session';
import {
  validateBlock,
  validateSessionStructure,
} from '../../sessions/models/validation';
import type { Notice } from './watchProtocol';

// The Remote has room for a title of one line and a detail of two.

const pauseNotices: Record<Exclude<PauseReason, 'unknownStop'>, Notice> = {
  offline: {
    title: 'Phone is offline',
    detail: 'Resume once it’s online, or skip this song.',
  },
  externalTrack: {
    title: 'Another song took over',
    detail: 'Resume to return to your session.',
  },
  playerError: {
    title: 'Player not responding',
    detail: 'Resume to try again, or skip this song.',
  },
  stoppedInBackground: {
    title: 'The music stopped',
    detail: 'Splitbeat was in the background. Resume to go on.',
  },
  terminated: {
    title: 'Splitbeat was closed',
    detail: 'Resume to continue from the same spot.',
  },
};

const awaitingConnectionNotice: Notice = {
  ...pauseNotices.offline,
  detail: 'This song needs a connection. Wait, or skip it.',
};

/** Each follows a title of the watch's own, such as "Didn’t skip". */
export const refusalTexts = {
  noLibraryAccess: 'Allow library access in Splitbeat on your phone.',
  noSubscription: 'You need an Apple Music subscription.',
  runActive: 'Another session is still running.',
  sessionNotFound: 'This session is no longer on your phone.',
  unreadableSession:
    'This session can’t be read right now. Retry it on your phone.',
  runChanged: 'That session had already ended.',
  trackChanged: 'The song had already changed.',
  blockChanged: 'The block had already changed.',
  positionUnknown: 'The music had already stopped.',
  undoExpired: 'It’s too late to undo that.',
  unexpectedError: 'Something went wrong. Try it on your phone.',
};

function describeUnknownStop(run: RunState): Notice {
  const locatedRun = applyStopChoice(run, getDefaultStopChoice(run));
  const { name } = getPlanBlock(run.plan, locatedRun.cursor.blockIndex);
  return {
    title: 'Where did you stop?',
    detail: isRunActive(locatedRun)
      ? `Choose on your phone, or resume in ${name}.`
      : 'Choose on your phone, or end it as finished.',
  };
}

/** Why `run` failed, or paused without a command. */
export function describeInterruption(run: RunState): Notice | null {
  const { failureReason, pauseReason, plan } = run;
  if (failureReason !== null) {
    const isReplay = plan.replayOfRunId !== null;
    const { title, remedy } = describeFailure(failureReason, isReplay);
    return { title, detail: remedy };
  }
  if (run.isAwaitingConnection) return awaitingConnectionNotice;
  if (pauseReason === null) return null;
  return pauseReason === 'unknownStop'
    ? describeUnknownStop(run)
    : pauseNotices[pauseReason];
}

/** Names the first reason for which the phone marks `session` or one of its blocks. */
export function describeInvalidSession(
  session: Session,
  lookup: LibraryLookup,
): string {
  const blockReasons = session.blocks.flatMap(block => {
    const reason = validateBlock(block, lookup);
    return reason === null ? [] : [`${block.name}: ${reason}`];
  });
  const reason =
    validateSessionStructure(session) ??
    blockReasons[0] ??
    'It has nothing to play';
  return `${reason}. Fix it on your phone.`;
}
