import type { Clock } from '../src/utils/clock';
import { createEmitter, type Unsubscribe } from '../src/utils/emitter';
import type {
  WatchBridge,
  WatchRequest,
  WatchStatus,
} from '../src/services/watchBridge';

/** Equals `requestLifetimeSec` in the native module. */
const REPLY_TIMEOUT_MS = 15_000;

export interface FakeWatchSettings {
  isPhoneLocked: boolean;
  isPhoneReachable: boolean;
  /** Applies to each direction. */
  messageDelayMs: number;
  status: WatchStatus;
}

/** The watch's end of the connection, as `WCSession` presents it. */
export interface PhoneConnection {
  isReachable(): boolean;
  subscribeToReachability(listener: () => void): Unsubscribe;
  /** Resolves to the reply, or to null if the delivery failed or the phone app did not answer. */
  sendRequest(json: string): Promise<string | null>;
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
}: {
  clock: Clock;
}): FakeWatchBridge {
  let settings: FakeWatchSettings = {
    isPhoneLocked: false,
    isPhoneReachable: true,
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

  const getStatus = (): WatchStatus =>
    settings.status === 'connected' && !settings.isPhoneReachable
      ? 'notReachable'
      : settings.status;
  const isReachable = (): boolean => getStatus() === 'connected';

  /** Resolves after the message delay, to whether the message arrived. */
  async function transmitMessage(): Promise<boolean> {
    if (!isReachable()) return false;
    if (settings.messageDelayMs > 0) {
      await new Promise<void>(resolve =>
        clock.setTimeout(resolve, settings.messageDelayMs),
      );
    }
    return isReachable();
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
        async sendReply(reply: string) {
          cancelTimeout();
          resolve(reply);
        },
      };
      const cancelTimeout = clock.setTimeout(() => {
        bufferedRequests.delete(request);
        resolve(null);
      }, REPLY_TIMEOUT_MS);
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
      const wasLocked = settings.isPhoneLocked;
      settings = { ...settings, ...changes };
      if (wasLocked && !settings.isPhoneLocked) unlockEmitter.emit();
      if (getStatus() !== previousStatus) {
        statusEmitter.emit(getStatus());
        void deliverNewestState();
      }
    },

    phoneConnection: {
      isReachable,
      subscribeToReachability: statusEmitter.subscribe,
      getReceivedState: () => receivedState,
      subscribeToState: stateEmitter.subscribe,
      async sendRequest(json) {
        if (!(await transmitMessage())) return null;
        const reply = await waitForReply(json);
        return (await transmitMessage()) ? reply : null;
      },
    },
  };
}
