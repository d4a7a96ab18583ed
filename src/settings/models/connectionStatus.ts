import type {
  AuthorizationStatus,
  SubscriptionStatus,
} from '../../services/musicProvider';
import type { WatchStatus } from '../../services/watchBridge';

type RemedyAction =
  | 'requestAuthorization'
  | 'openAppSettings'
  | 'openMusicApp'
  | 'checkSubscription';

interface Remedy {
  title: string;
  detail: string;
  /** Absent if the app cannot take the user there. */
  action?: RemedyAction;
}

export interface ConnectionStatus {
  value: string;
  /** `neutral` is a state that does not keep a session from running. */
  tone: 'ready' | 'neutral' | 'blocked';
  remedy?: Remedy;
}

const accessStatuses = {
  notDetermined: {
    value: 'No access',
    tone: 'blocked',
    remedy: {
      title: 'Allow library access',
      detail: 'Splitbeat needs it to find and play your songs.',
      action: 'requestAuthorization',
    },
  },
  denied: {
    value: 'No access',
    tone: 'blocked',
    remedy: {
      title: 'Open iPhone Settings',
      detail: 'Turn on Media & Apple Music for Splitbeat.',
      action: 'openAppSettings',
    },
  },
} satisfies Partial<Record<AuthorizationStatus, ConnectionStatus>>;

const subscriptionStatuses: Record<SubscriptionStatus, ConnectionStatus> = {
  active: { value: 'Active', tone: 'ready' },
  inactive: {
    value: 'Not active',
    tone: 'blocked',
    remedy: {
      title: 'Subscribe in Music',
      detail: 'Running a session needs Apple Music. You can plan without it.',
      action: 'openMusicApp',
    },
  },
  unknown: {
    value: 'Unknown',
    tone: 'neutral',
    remedy: {
      title: 'Check again',
      detail: 'Apple Music hasn’t answered. You can still start a run.',
      action: 'checkSubscription',
    },
  },
};

const watchStatuses: Record<WatchStatus, ConnectionStatus> = {
  connected: { value: 'Connected', tone: 'ready' },
  notReachable: {
    value: 'Not reachable',
    tone: 'neutral',
    remedy: {
      title: 'Open Splitbeat on your watch',
      detail: 'Keep it nearby, with Bluetooth on.',
    },
  },
  appNotInstalled: {
    value: 'Not installed',
    tone: 'neutral',
    remedy: {
      title: 'Install Splitbeat on your watch',
      detail: 'In the Watch app on this iPhone, look under Available Apps.',
    },
  },
  notPaired: {
    value: 'Not paired',
    tone: 'neutral',
    remedy: {
      title: 'Pair an Apple Watch',
      detail:
        'Use the Watch app on this iPhone, then run sessions from your wrist.',
    },
  },
};

export function describeSubscription(
  authorization: AuthorizationStatus,
  subscription: SubscriptionStatus,
): ConnectionStatus {
  return authorization === 'authorized'
    ? subscriptionStatuses[subscription]
    : accessStatuses[authorization];
}

export function describeWatch(status: WatchStatus): ConnectionStatus {
  return watchStatuses[status];
}
