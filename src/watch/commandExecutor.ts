import { isRunActive } from '../playback/models/runState';
import { getErrorMessage } from '../utils/getErrorMessage';
import {
  ACCEPTED,
  createRefusal,
  decideControlOutcome,
  EXPIRED,
  isCommandExpired,
} from './models/commandRules';
import { describeInvalidSession, refusalTexts } from './models/watchNotices';
import type {
  CommandOutcome,
  ControlCommand,
  StartCommand,
} from './models/watchProtocol';
import { observeRun } from './observeRun';
import type { WatchDependencies } from './watchDependencies';

/** More than a user can send before the first of them expires. */
const MAX_CACHED_OUTCOME_COUNT = 100;

type PlaybackCommand = StartCommand | ControlCommand;

interface CommandExecutor {
  /** Executes and logs `command` at most once for its `commandId`. Never rejects. */
  executeCommand(
    command: PlaybackCommand,
    isPhoneLocked: boolean,
  ): Promise<CommandOutcome>;
  /** Lets each start that waits for an unlock continue. */
  releaseQueuedStarts(): void;
}

export function createCommandExecutor(
  dependencies: WatchDependencies,
): CommandExecutor {
  const { services, library, logEvent, playback, sessions } = dependencies;
  const { clock, lifecycle } = services;
  const unlockCallbacks = new Set<() => void>();
  const outcomesById = new Map<string, Promise<CommandOutcome>>();

  /** Resolves to false if the phone is still locked at `deadlineMs`. */
  function waitForUnlock(deadlineMs: number): Promise<boolean> {
    return new Promise(resolve => {
      const handleUnlock = (): void => {
        cancelTimeout();
        resolve(true);
      };
      const cancelTimeout = clock.setTimeout(() => {
        unlockCallbacks.delete(handleUnlock);
        resolve(false);
      }, deadlineMs - clock.getNowMs());
      unlockCallbacks.add(handleUnlock);
    });
  }

  async function describeSessionProblem(sessionId: string): Promise<string> {
    const session = await sessions.getSession(sessionId);
    if (session)
      return describeInvalidSession(session, library.store.getState().lookup);
    return sessions.store.getState().unreadableIds.includes(sessionId)
      ? refusalTexts.unreadableSession
      : refusalTexts.sessionNotFound;
  }

  async function executeStart(
    command: StartCommand,
    isPhoneLocked: boolean,
  ): Promise<CommandOutcome> {
    const { expiresAtMs, sessionId } = command;
    if (isCommandExpired(command, clock.getNowMs())) return EXPIRED;
    // The wait begins first, so that it cannot miss an unlock.
    const unlock = isPhoneLocked ? waitForUnlock(expiresAtMs) : true;
    await observeRun(dependencies);
    if (isRunActive(playback.store.getState().run))
      return createRefusal(refusalTexts.runActive);
    // The timeout does not fire while the app is suspended.
    if (!(await unlock) || isCommandExpired(command, clock.getNowMs()))
      return EXPIRED;
    const result = await playback.startSession(sessionId, {
      deadlineMs: expiresAtMs,
    });
    if (result === 'started') return ACCEPTED;
    if (result === 'expired') return EXPIRED;
    return createRefusal(
      result === 'invalidSession'
        ? await describeSessionProblem(sessionId)
        : refusalTexts[result],
    );
  }

  async function executeControl(
    command: ControlCommand,
  ): Promise<CommandOutcome> {
    const { action, blockIndex } = command;
    let outcome = createRefusal(refusalTexts.runChanged);
    await playback.submitCommand({ action, blockIndex }, run => {
      outcome = decideControlOutcome(command, run, clock.getNowMs());
      return outcome.result === 'accepted';
    });
    return outcome;
  }

  async function executeAndLog(
    command: PlaybackCommand,
    isPhoneLocked: boolean,
  ): Promise<CommandOutcome> {
    const receivedAtMs = clock.getNowMs();
    const isForeground = lifecycle.isForeground();
    let outcome: CommandOutcome;
    let error: string | null = null;
    try {
      outcome = await (command.action === 'startSession'
        ? executeStart(command, isPhoneLocked)
        : executeControl(command));
    } catch (cause) {
      outcome = createRefusal(refusalTexts.unexpectedError);
      error = getErrorMessage(cause);
    }
    logEvent('watch', `Watch command ${command.action} ${outcome.result}`, {
      ...command,
      refusal: outcome.refusal,
      isPhoneLocked,
      isForeground,
      durationMs: clock.getNowMs() - receivedAtMs,
      error,
    });
    // The watch sends an expired command again if a changed clock was the cause.
    if (outcome.result === 'expired') outcomesById.delete(command.commandId);
    return outcome;
  }

  return {
    executeCommand(command, isPhoneLocked) {
      const { action, commandId } = command;
      const earlierOutcome = outcomesById.get(commandId);
      if (earlierOutcome) {
        logEvent(
          'watch',
          `Watch command ${action} ignored: duplicate`,
          command,
        );
        return earlierOutcome;
      }
      const outcome = executeAndLog(command, isPhoneLocked);
      outcomesById.set(commandId, outcome);
      [...outcomesById.keys()]
        .slice(0, -MAX_CACHED_OUTCOME_COUNT)
        .forEach(id => outcomesById.delete(id));
      return outcome;
    },

    releaseQueuedStarts() {
      unlockCallbacks.forEach(handleUnlock => handleUnlock());
      unlockCallbacks.clear();
    },
  };
}
