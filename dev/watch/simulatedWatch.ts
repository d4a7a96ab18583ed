import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimeout, Clock } from '../../src/utils/clock';
import {
  decodePhoneMessage,
  ProtocolVersionError,
  type WatchCommand,
} from '../../src/watch/models/watchProtocol';
import type { PhoneConnection } from '../fakeWatchBridge';
import type {
  RequestFailure,
  WatchEvent,
  WatchHaptic,
  WatchState,
} from './core/watchState';
import { createWatchStateMachine } from './core/watchStateMachine';

interface SimulatedWatch {
  store: StoreApi<{ state: WatchState; playedHaptics: WatchHaptic[] }>;
  sendEvent(event: WatchEvent): void;
  /** Launches the watch app and returns a function that terminates it. */
  launch(): () => void;
}

// Command ids must differ between launches, as they do with the watch's UUID.
let launchCount = 0;

/** Executes the state machine's effects, as `targets/watch/App` does. */
export function createSimulatedWatch(
  connection: PhoneConnection,
  clock: Clock,
): SimulatedWatch {
  const machine = createWatchStateMachine(`simulator${++launchCount}`);
  const store: SimulatedWatch['store'] = createStore(() => ({
    state: machine.getState(),
    playedHaptics: [] as WatchHaptic[],
  }));
  let isRunning = false;
  let cancelDeadline: CancelTimeout | null = null;

  /** Returns null if `json` was a message of this version. */
  function receiveMessage(json: string): RequestFailure | null {
    try {
      sendEvent({ type: 'messageReceived', message: decodePhoneMessage(json) });
      return null;
    } catch (error) {
      if (error instanceof ProtocolVersionError) return 'otherVersion';
      throw error;
    }
  }

  function readConditions(): void {
    const isActive = connection.isWristRaised();
    const hasSceneChanged = isActive !== machine.getState().isActive;
    const isReachable = connection.isReachable();
    sendEvent({ type: 'reachabilityChanged', isReachable });
    if (hasSceneChanged) sendEvent({ type: 'sceneChanged', isActive });
  }

  async function sendCommand(command: WatchCommand): Promise<void> {
    const reply = await connection.sendRequest(JSON.stringify(command));
    const failure =
      'json' in reply ? receiveMessage(reply.json) : reply.failure;
    const { commandId } = command;
    if (failure) sendEvent({ type: 'requestFailed', commandId, failure });
  }

  function scheduleDeadline(): void {
    cancelDeadline?.();
    const deadlineMs = machine.getNextDeadlineMs();
    if (deadlineMs === null) return;
    cancelDeadline = clock.setTimeout(
      () => sendEvent({ type: 'deadlineReached' }),
      deadlineMs - clock.getNowMs(),
    );
  }

  function sendEvent(event: WatchEvent): void {
    if (!isRunning) return;
    const playedHaptics = [...store.getState().playedHaptics];
    for (const effect of machine.handleEvent(event, clock.getNowMs())) {
      if ('haptic' in effect) playedHaptics.push(effect.haptic);
      else void sendCommand(effect.command);
    }
    store.setState({ state: machine.getState(), playedHaptics });
    scheduleDeadline();
  }

  return {
    store,
    sendEvent,
    launch() {
      isRunning = true;
      const subscriptions = [
        connection.subscribeToState(receiveMessage),
        connection.subscribeToConditions(readConditions),
      ];
      const receivedState = connection.getReceivedState();
      if (receivedState !== null) receiveMessage(receivedState);
      readConditions();
      return () => {
        isRunning = false;
        cancelDeadline?.();
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
