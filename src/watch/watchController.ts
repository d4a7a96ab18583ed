import type { Unsubscribe } from '../utils/emitter';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { WatchRequest } from '../services/watchBridge';
import { createCommandExecutor } from './commandExecutor';
import {
  decodeCommand,
  encodePhoneMessage,
  type WatchCommand,
} from './models/watchProtocol';
import { loadRevisionCounter } from './revisionCounter';
import { createStatePublisher, type PublishChanges } from './statePublisher';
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
  const { watchBridge } = services;
  const executor = createCommandExecutor(dependencies);
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;

  function readCommand(json: string): WatchCommand | null {
    try {
      return decodeCommand(json);
    } catch (error) {
      logEvent('watch', 'Watch message ignored: malformed', {
        error: getErrorMessage(error),
      });
      return null;
    }
  }

  async function answerRequest(
    { json, isPhoneLocked, sendReply }: WatchRequest,
    publishChanges: PublishChanges,
  ): Promise<void> {
    const command = readCommand(json);
    if (command === null) {
      return sendReply(encodePhoneMessage(publishChanges(), null));
    }
    const { commandId, knownRevision } = command;
    const snapshot = publishChanges(knownRevision);
    if (command.action === 'requestState') {
      // The reply does not wait for the player, because the watch takes a late
      // reply for a lost connection. A change that follows is published.
      await sendReply(
        encodePhoneMessage(snapshot, { commandId, result: 'accepted' }),
      );
      return playback.reconcileRun();
    }
    const result = await executor.executeCommand(command, isPhoneLocked);
    if (!isStarted) return;
    await sendReply(
      encodePhoneMessage(publishChanges(), { commandId, result }),
    );
  }

  async function connectToWatch(): Promise<void> {
    const createRevision = await loadRevisionCounter(dependencies);
    if (!isStarted) return;
    const publishChanges = createStatePublisher(dependencies, createRevision);
    publishChanges();
    subscriptions = [
      playback.store.subscribe(() => publishChanges()),
      sessions.store.subscribe(() => publishChanges()),
      watchBridge.subscribeToStatus(status =>
        logEvent('watch', `Watch status changed to ${status}`),
      ),
      watchBridge.subscribeToUnlock(executor.releaseQueuedStarts),
      watchBridge.subscribeToRequests(request => {
        answerRequest(request, publishChanges).catch((error: unknown) =>
          logEvent('watch', 'A watch request could not be answered', {
            error: getErrorMessage(error),
          }),
        );
      }),
    ];
  }

  return {
    start() {
      isStarted = true;
      void connectToWatch();
    },
    stop() {
      isStarted = false;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    },
  };
}
