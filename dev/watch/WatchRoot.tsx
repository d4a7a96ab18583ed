import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon, type IconName } from '../../src/components/Icon';
import { colors } from '../../src/constants/theme';
import { formatClock } from '../../src/formatting/formatClock';
import type { Clock } from '../../src/utils/clock';
import { startFailureTexts } from './watchDisplay';
import { WatchNotice } from './WatchNotice';
import { WatchRemote } from './WatchRemote';
import { WatchSessionList } from './WatchSessionList';
import type { WatchEvent, WatchScreen } from './watchState';

interface WatchRootProps {
  screen: WatchScreen;
  clock: Clock;
  sendEvent(event: WatchEvent): void;
}

const OPEN_APP_TEXT = startFailureTexts.phoneUnavailable.title;

function renderIcon(name: IconName, color: string): ReactElement {
  return <Icon name={name} color={color} size={38} />;
}

export function WatchRoot({
  screen,
  clock,
  sendEvent,
}: WatchRootProps): ReactElement {
  const dismiss = (): void => sendEvent({ type: 'dismissPressed' });

  switch (screen.kind) {
    case 'remote':
      return (
        <WatchRemote
          run={screen.run}
          isReconnecting={screen.isReconnecting}
          clock={clock}
          onControl={action => sendEvent({ type: 'controlPressed', action })}
        />
      );

    case 'starting':
      return (
        <WatchNotice
          header={<ActivityIndicator size="large" color={colors.accent} />}
          title={`Starting ${screen.sessionName}`}
          detail="Keep your phone unlocked and nearby."
        />
      );

    case 'startFailed':
      return (
        <WatchNotice
          header={renderIcon(
            screen.failure === 'phoneUnavailable'
              ? 'cellphone'
              : 'alert-circle-outline',
            colors.warning,
          )}
          title={startFailureTexts[screen.failure].title}
          detail={startFailureTexts[screen.failure].remedy}
          onDismiss={dismiss}
        />
      );

    case 'finished':
      return screen.run.status === 'failed' ? (
        <WatchNotice
          header={renderIcon('alert-circle-outline', colors.destructive)}
          title="Session stopped"
          detail="See why on your phone."
          onDismiss={dismiss}
        />
      ) : (
        <WatchNotice
          header={
            <AppText variant="largeTitle" color={colors.elapsedTime}>
              {formatClock(screen.run.elapsedMs / 1000)}
            </AppText>
          }
          title="Session ended"
          detail={screen.run.sessionName}
          onDismiss={dismiss}
        />
      );

    case 'notSynced':
      return (
        <WatchNotice
          header={renderIcon('cellphone', colors.accent)}
          title={OPEN_APP_TEXT}
          detail="Your sessions appear here."
        />
      );

    case 'sessions':
      return screen.snapshot.sessions.length === 0 ? (
        <WatchNotice
          header={renderIcon('playlist-music', colors.accent)}
          title="No sessions yet"
          detail={
            screen.isPhoneUnavailable
              ? OPEN_APP_TEXT
              : 'Create one on your phone.'
          }
        />
      ) : (
        <WatchSessionList
          snapshot={screen.snapshot}
          isPhoneUnavailable={screen.isPhoneUnavailable}
          onStart={sessionId =>
            sendEvent({ type: 'sessionPressed', sessionId })
          }
        />
      );
  }
}
