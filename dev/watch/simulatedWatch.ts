import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimeout, Clock } from '../../src/utils/clock';
import {
  phoneMessageSchema,
  type WatchCommand,
} from '../../src/watch/models/watchProtocol';
import type { PhoneConnection } from '../fakeWatchBridge';
import {
  getScreen,
  type WatchEvent,
  type WatchHaptic,
  type WatchScreen,
} from './watchState';
import { createWatchStateMachine } from './watchStateMachine';

interface SimulatedWatch {
  store: StoreApi<{ screen: WatchScreen; playedHaptics: WatchHaptic[] }>;
  sendEvent(event: WatchEvent): void;
  /** Launches the watch app in the foreground and returns a function that terminates it. */
  launch(): () => void;
}

// Command ids must differ between launches, as they do with the watch's UUID.
let launchCount = 0;

/** Executes the state machine's effects, as `targets/watch/App/WatchModel.swift` does. */
export function createSimulatedWatch(
  connection: PhoneConnection,
  clock: Clock,
): SimulatedWatch {
  const machine = createWatchStateMachine(`simulator${++launchCount}`);
  const store: SimulatedWatch['store'] = createStore(() => ({
    screen: getScreen(machine.getState()),
    playedHaptics: [] as WatchHaptic[],
  }));
  let isRunning = false;
  let cancelDeadline: CancelTimeout | null = null;

  function receiveMessage(json: string): void {
    const message = phoneMessageSchema.parse(JSON.parse(json));
    sendEvent({ type: 'messageReceived', message });
  }

  function readReachability(): void {
    const isReachable = connection.isReachable();
    sendEvent({ type: 'reachabilityChanged', isReachable });
  }

  async function sendCommand(command: WatchCommand): Promise<void> {
    const reply = await connection.sendRequest(JSON.stringify(command));
    if (reply === null) sendEvent({ type: 'deliveryFailed' });
    else receiveMessage(reply);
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
    store.setState({ screen: getScreen(machine.getState()), playedHaptics });
    scheduleDeadline();
  }

  return {
    store,
    sendEvent,
    launch() {
      isRunning = true;
      const subscriptions = [
        connection.subscribeToState(receiveMessage),
        connection.subscribeToReachability(readReachability),
      ];
      const receivedState = connection.getReceivedState();
      if (receivedState !== null) receiveMessage(receivedState);
      readReachability();
      sendEvent({ type: 'sceneChanged', isActive: true });
      return () => {
        isRunning = false;
        cancelDeadline?.();
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
