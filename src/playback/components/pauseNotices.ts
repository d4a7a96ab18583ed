import type { IconName } from '../../components/Icon';
import type { RunView } from '../hooks/useRunView';
import type { PauseReason } from '../models/runState';

export interface PauseNotice {
  icon: IconName;
  message: string;
  title: string;
}

export const pauseNotices: Record<PauseReason, PauseNotice> = {
  offline: {
    icon: 'wifi-off',
    title: 'You’re offline',
    message: 'Press play when you’re back online, or skip this song.',
  },
  externalTrack: {
    icon: 'swap-horizontal',
    title: 'Another song took over',
    message: 'Press play to return to your session.',
  },
  playerError: {
    icon: 'alert-circle-outline',
    title: 'The player isn’t responding',
    message: 'Press play to try again, or skip this song.',
  },
  stoppedInBackground: {
    icon: 'pause-circle-outline',
    title: 'The music stopped here',
    message: 'Splitbeat was in the background. Press play to go on.',
  },
  unknownStop: {
    icon: 'help',
    title: 'The music stopped',
    message:
      'Splitbeat was in the background, so it can’t tell how far you got.',
  },
  terminated: {
    icon: 'history',
    title: 'Paused when Splitbeat closed',
    message: 'Press play to continue from the same spot.',
  },
};

const awaitingConnectionNotice: PauseNotice = {
  ...pauseNotices.offline,
  message: 'This song plays if you’re back online soon. You can also skip it.',
};

/** Null while the run plays, and after the user paused it. */
export function getPauseNotice({
  isAwaitingConnection,
  pauseReason,
}: RunView): PauseNotice | null {
  if (isAwaitingConnection) return awaitingConnectionNotice;
  return pauseReason && pauseNotices[pauseReason];
}
