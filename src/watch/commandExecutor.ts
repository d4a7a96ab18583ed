import { isRunActive } from '../playback/models/runState';
import { getErrorMessage } from '../utils/getErrorMessage';
import { createTaskQueue } from '../utils/taskQueue';
import type {
  CommandResult,
  ControlCommand,
  StartCommand,
} from './models/watchProtocol';
import { isCommandStale } from './models/watchRun';
import type { WatchDependencies } from './watchDependencies';

type PlaybackCommand = StartCommand | ControlCommand;

interface CommandExecutor {
  /** Executes and logs `command` at most once for its `commandId`. Never rejects. */
  executeCommand(
    command: PlaybackCommand,
    isPhoneLocked: boolean,
  ): Promise<CommandResult>;
  /** Lets each start that waits for an unlock continue. */
  releaseQueuedStarts(): void;
}

function describeResult(result: CommandResult): string {
  switch (result) {
    case 'accepted':
    case 'failed':
      return result;
    case 'expired':
    case 'stale':
      return `ignored: ${result}`;
    default:
      return `refused: ${result}`;
  }
}

export function createCommandExecutor({
  services: { clock, lifecycle },
  logEvent,
  playback,
  sessions,
}: WatchDependencies): CommandExecutor {
  const enqueueControl = createTaskQueue();
  const unlockCallbacks = new Set<() => void>();
  const executionsById = new Map<
    string,
    { expiresAtMs: number; result: Promise<CommandResult> }
  >();

  const isExpired = ({ expiresAtMs }: { expiresAtMs: number }): boolean =>
    clock.getNowMs() >= expiresAtMs;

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

  async function executeStart(
    command: StartCommand,
    isPhoneLocked: boolean,
  ): Promise<CommandResult> {
    // The wait begins first, so that it cannot miss an unlock.
    const unlock = isPhoneLocked
      ? waitForUnlock(command.expiresAtMs)
      : Promise.resolve(true);
    await playback.reconcileRun();
    if (isRunActive(playback.store.getState().run)) return 'runActive';
    const isUnlocked = await unlock;
    // The timeout does not fire while the app is suspended.
    if (!isUnlocked || isExpired(command)) return 'expired';
    const { summaries } = sessions.store.getState();
    if (!summaries.some(({ id }) => id === command.sessionId)) {
      return 'sessionNotFound';
    }
    const result = await playback.startSession(command.sessionId, {
      deadlineMs: command.expiresAtMs,
    });
    return result === 'started' ? 'accepted' : result;
  }

  async function executeControl(
    command: ControlCommand,
  ): Promise<CommandResult> {
    // The player may have entered another block while the app was suspended.
    await playback.reconcileRun();
    if (isCommandStale(command, playback.store.getState().run)) return 'stale';
    const { action, blockIndex } = command;
    await playback.sendCommand(
      action === 'nextBlock' || action === 'finish'
        ? { action, blockIndex }
        : { action },
    );
    return 'accepted';
  }

  async function executeAndLog(
    command: PlaybackCommand,
    isPhoneLocked: boolean,
  ): Promise<CommandResult> {
    const receivedAtMs = clock.getNowMs();
    const isForeground = lifecycle.isForeground();
    let result: CommandResult;
    let error: string | null = null;
    try {
      if (isExpired(command)) result = 'expired';
      else if (command.action === 'startSession') {
        result = await executeStart(command, isPhoneLocked);
      } else result = await enqueueControl(() => executeControl(command));
    } catch (cause) {
      result = 'failed';
      error = getErrorMessage(cause);
    }
    logEvent(
      'watch',
      `Watch command ${command.action} ${describeResult(result)}`,
      {
        ...command,
        isPhoneLocked,
        isForeground,
        durationMs: clock.getNowMs() - receivedAtMs,
        error,
      },
    );
    return result;
  }

  return {
    executeCommand(command, isPhoneLocked) {
      const { action, commandId, expiresAtMs } = command;
      const earlierExecution = executionsById.get(commandId);
      if (earlierExecution) {
        logEvent(
          'watch',
          `Watch command ${action} ignored: duplicate`,
          command,
        );
        return earlierExecution.result;
      }
      // A duplicate of an expired command is rejected as expired.
      executionsById.forEach((execution, id) => {
        if (isExpired(execution)) executionsById.delete(id);
      });
      const result = executeAndLog(command, isPhoneLocked);
      executionsById.set(commandId, { expiresAtMs, result });
      return result;
    },

    releaseQueuedStarts() {
      unlockCallbacks.forEach(handleUnlock => handleUnlock());
      unlockCallbacks.clear();
    },
  };
}
