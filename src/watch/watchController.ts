import type { WatchRequest } from '../services/watchBridge';
import type { Unsubscribe } from '../utils/emitter';
import { getErrorMessage } from '../utils/getErrorMessage';
import { createTaskDeferrer } from '../utils/taskDeferrer';
import { createCommandExecutor } from './commandExecutor';
import { ACCEPTED } from './models/commandRules';
import {
  decodeCommand,
  encodePhoneMessage,
  ProtocolVersionError,
  type WatchCommand,
} from './models/watchProtocol';
import { observeRun } from './observeRun';
import { createStatePublisher, type StatePublisher } from './statePublisher';
import type { WatchDependencies } from './watchDependencies';

/** Keeps the watch up to date and executes its commands. */
export interface WatchController {
  start(): void;
  stop(): void;
}

export function createWatchController(
  dependencies: WatchDependencies,
): WatchController {
  const { services, logEvent, playback, sessions } = dependencies;
  const { clock, lifecycle, watchBridge } = services;
  const { cancelTask, deferTask } = createTaskDeferrer(
    clock,
    lifecycle.isForeground,
  );
  const executor = createCommandExecutor(dependencies);
  let unsubscribers: Unsubscribe[] = [];

  function readCommand(json: string): WatchCommand | null {
    try {
      return decodeCommand(json);
    } catch (error) {
      const cause =
        error instanceof ProtocolVersionError ? 'another version' : 'malformed';
      logEvent('watch', `Watch message ignored: ${cause}`, {
        error: getErrorMessage(error),
      });
      return null;
    }
  }

  async function answerRequest(
    { json, isPhoneLocked, sendReply }: WatchRequest,
    { createSnapshot }: StatePublisher,
  ): Promise<void> {
    const command = readCommand(json);
    // The reply tells a watch app of another version which one the phone has.
    if (!command) return sendReply(encodePhoneMessage(createSnapshot(0), null));
    const { commandId, knownRevision, watchTimeMs } = command;
    let outcome = ACCEPTED;
    if (command.action === 'requestState') await observeRun(dependencies);
    else outcome = await executor.executeCommand(command, isPhoneLocked);
    const isStopped = unsubscribers.length === 0;
    if (isStopped) return;
    await sendReply(
      encodePhoneMessage(createSnapshot(knownRevision), {
        commandId,
        watchTimeMs,
        ...outcome,
      }),
    );
  }

  return {
    start() {
      const publisher = createStatePublisher(dependencies);
      publisher.publishChanges();
      unsubscribers = [
        playback.store.subscribe(() => deferTask(publisher.publishChanges)),
        cancelTask,
        sessions.store.subscribe(publisher.publishChanges),
        watchBridge.subscribeToStatus(status =>
          logEvent('watch', `Watch status changed to ${status}`),
        ),
        watchBridge.subscribeToUnlock(executor.releaseQueuedStarts),
        watchBridge.subscribeToRequests(request => {
          answerRequest(request, publisher).catch((error: unknown) =>
            logEvent('watch', 'A watch request could not be answered', {
              error: getErrorMessage(error),
            }),
          );
        }),
      ];
    },
    stop() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    },
  };
}
