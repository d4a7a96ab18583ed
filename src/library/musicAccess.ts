import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ModuleDependencies } from '../moduleDependencies';
import type { Unsubscribe } from '../utils/emitter';
import { getErrorMessage } from '../utils/getErrorMessage';
import type {
  AuthorizationStatus,
  SubscriptionStatus,
} from '../services/musicProvider';

interface MusicAccessState {
  authorization: AuthorizationStatus;
  subscription: SubscriptionStatus;
}

export interface MusicAccess {
  store: StoreApi<MusicAccessState>;
  /** Reads the authorization only, because the subscription needs the network. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Shows the system prompt if it was never answered. Never rejects. */
  requestAuthorization(): Promise<AuthorizationStatus>;
  /** Reads the authorization and the subscription. Never rejects. */
  refreshStatus(): Promise<void>;
}

const authorizationMessages: Record<AuthorizationStatus, string> = {
  notDetermined: 'Library access has not been requested',
  authorized: 'Library access allowed',
  denied: 'Library access denied',
};

export function createMusicAccess({
  services: { lifecycle, music, network },
  logEvent,
  reportError,
}: Omit<ModuleDependencies, 'storage'>): MusicAccess {
  const store = createStore<MusicAccessState>(() => ({
    authorization: 'notDetermined',
    subscription: 'unknown',
  }));
  let unsubscribers: Unsubscribe[] = [];
  let subscriptionRequestId = 0;

  function setAuthorization(authorization: AuthorizationStatus): void {
    if (authorization === store.getState().authorization) return;
    store.setState({ authorization });
    logEvent('auth', authorizationMessages[authorization], { authorization });
  }

  function setSubscription(subscription: SubscriptionStatus): void {
    // `unknown` means that the service was unreachable, so the last answer stands.
    if (subscription === 'unknown') return;
    if (subscription === store.getState().subscription) return;
    store.setState({ subscription });
    logEvent('auth', `Subscription is ${subscription}`, { subscription });
  }

  async function refreshSubscription(): Promise<void> {
    if (store.getState().authorization !== 'authorized') return;
    const requestId = ++subscriptionRequestId;
    try {
      const subscription = await music.getSubscriptionStatus();
      if (!network.isOnline()) {
        logEvent('auth', 'Subscription checked offline', { subscription });
      }
      if (requestId === subscriptionRequestId) setSubscription(subscription);
    } catch (error) {
      logEvent('auth', 'Subscription check failed', {
        error: getErrorMessage(error),
      });
    }
  }

  async function readAuthorization(): Promise<AuthorizationStatus> {
    try {
      return await music.getAuthorizationStatus();
    } catch (error) {
      reportError('Couldn’t check library access.', error, 'auth');
      return store.getState().authorization;
    }
  }

  async function refreshStatus(): Promise<void> {
    setAuthorization(await readAuthorization());
    await refreshSubscription();
  }

  function refreshStatusIf(shouldRefresh: boolean): void {
    if (shouldRefresh) void refreshStatus();
  }

  return {
    store,
    refreshStatus,

    async load() {
      store.setState({ authorization: await readAuthorization() });
    },

    start() {
      unsubscribers = [
        lifecycle.subscribe(refreshStatusIf),
        network.subscribe(refreshStatusIf),
        music.subscribe(event => {
          if (event.type !== 'subscriptionLost') return;
          // A request that is still in flight predates this event.
          subscriptionRequestId += 1;
          setSubscription('inactive');
        }),
      ];
      void refreshSubscription();
    },

    stop() {
      subscriptionRequestId += 1;
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    },

    async requestAuthorization() {
      try {
        setAuthorization(await music.requestAuthorization());
        void refreshSubscription();
      } catch (error) {
        reportError('Couldn’t ask for library access.', error, 'auth');
      }
      return store.getState().authorization;
    },
  };
}
