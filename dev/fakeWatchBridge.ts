import type { Clock } from '../src/utils/clock';
import { createEmitter, type Unsubscribe } from '../src/utils/emitter';
import type {
  WatchBridge,
  WatchRequest,
  WatchStatus,
} from '../src/services/watchBridge';
import type { SuspendableClock } from './suspendableClock';

/** Equals `requestLifetimeSec` in the native module. */
const REQUEST_LIFETIME_MS = 15_000;

export interface FakeWatchSettings {
  isPhoneLocked: boolean;
  isPhoneReachable: boolean;
  /** The watch app is then inactive. It still receives the published state, and can send nothing. */
  isWristLowered: boolean;
  /** Applies to each direction. */
  messageDelayMs: number;
  status: WatchStatus;
}

type RequestResult =
  { json: string } | { failure: 'undelivered' | 'unanswered' };

/** The watch's end of the connection, as `WCSession` and the scene phase present it. */
export interface PhoneConnection {
  isReachable(): boolean;
  isWristRaised(): boolean;
  /** Follows `isReachable` and `isWristRaised`. */
  subscribeToConditions(listener: () => void): Unsubscribe;
  /** A request that arrives wakes the phone app for the request's lifetime. */
  sendRequest(json: string): Promise<RequestResult>;
  /** The last state that reached the watch. It survives a relaunch of the watch app. */
  getReceivedState(): string | null;
  subscribeToState(listener: (json: string) => void): Unsubscribe;
}

export interface FakeWatchBridge extends WatchBridge {
  configure(changes: Partial<FakeWatchSettings>): void;
  getSettings(): FakeWatchSettings;
  phoneConnection: PhoneConnection;
  /** Every argument of `publishState`, oldest first. */
  publishedStates: string[];
}

export function createFakeWatchBridge({
  clock,
  appClock,
}: {
  clock: Clock;
  appClock: SuspendableClock;
}): FakeWatchBridge {
  let settings: FakeWatchSettings = {
    isPhoneLocked: false,
    isPhoneReachable: true,
    isWristLowered: false,
    messageDelayMs: 0,
    status: 'connected',
  };
  let requestListener: ((request: WatchRequest) => void) | null = null;
  let receivedState: string | null = null;
  const bufferedRequests = new Set<Omit<WatchRequest, 'isPhoneLocked'>>();
  const publishedStates: string[] = [];
  const statusEmitter = createEmitter<WatchStatus>();
  const unlockEmitter = createEmitter<void>();
  const stateEmitter = createEmitter<string>();
  const conditionEmitter = createEmitter<void>();

  const isLinked = (): boolean =>
    settings.status === 'connected' && settings.isPhoneReachable;
  const isReachable = (): boolean => isLinked() && !settings.isWristLowered;
  const getStatus = (): WatchStatus =>
    settings.status === 'connected' && !isReachable()
      ? 'notReachable'
      : settings.status;

  /** Resolves after the message delay, to whether the message arrived. */
  async function transmitMessage(): Promise<boolean> {
    if (!isLinked()) return false;
    if (settings.messageDelayMs > 0) {
      await new Promise<void>(resolve =>
        clock.setTimeout(resolve, settings.messageDelayMs),
      );
    }
    return isLinked();
  }

  async function deliverNewestState(): Promise<void> {
    const json = publishedStates.at(-1);
    if (json === undefined || !(await transmitMessage())) return;
    receivedState = json;
    stateEmitter.emit(json);
  }

  function deliverBufferedRequests(): void {
    if (requestListener === null) return;
    for (const request of bufferedRequests) {
      bufferedRequests.delete(request);
      requestListener({ ...request, isPhoneLocked: settings.isPhoneLocked });
    }
  }

  function waitForReply(json: string): Promise<string | null> {
    return new Promise(resolve => {
      const request = {
        json,
        sendReply: async (reply: string) => resolve(reply),
      };
      const allowSuspension = appClock.preventSuspension();
      clock.setTimeout(() => {
        bufferedRequests.delete(request);
        resolve(null);
        allowSuspension();
      }, REQUEST_LIFETIME_MS);
      bufferedRequests.add(request);
      deliverBufferedRequests();
    });
  }

  return {
    getStatus,
    subscribeToStatus: statusEmitter.subscribe,
    subscribeToUnlock: unlockEmitter.subscribe,
    subscribeToRequests(listener) {
      requestListener = listener;
      deliverBufferedRequests();
      return () => {
        if (requestListener === listener) requestListener = null;
      };
    },
    async publishState(json) {
      publishedStates.push(json);
      void deliverNewestState();
    },

    publishedStates,
    getSettings: () => settings,
    configure(changes) {
      const previousStatus = getStatus();
      const wasLinked = isLinked();
      const wasLocked = settings.isPhoneLocked;
      settings = { ...settings, ...changes };
      const status = getStatus();
      if (wasLocked && !settings.isPhoneLocked)
        appClock.runWhenAwake(unlockEmitter.emit);
      if (status !== previousStatus)
        appClock.runWhenAwake(() => statusEmitter.emit(status));
      if (!wasLinked) void deliverNewestState();
      conditionEmitter.emit();
    },

    phoneConnection: {
      isReachable,
      isWristRaised: () => !settings.isWristLowered,
      subscribeToConditions: conditionEmitter.subscribe,
      getReceivedState: () => receivedState,
      subscribeToState: stateEmitter.subscribe,
      async sendRequest(json) {
        if (!isReachable() || !(await transmitMessage()))
          return { failure: 'undelivered' };
        const reply = await waitForReply(json);
        if (!(await transmitMessage())) return { failure: 'undelivered' };
        return reply === null ? { failure: 'unanswered' } : { json: reply };
      },
    },
  };
}
