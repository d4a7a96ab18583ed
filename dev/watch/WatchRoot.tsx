import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon, type IconName } from '../../src/components/Icon';
import { colors } from '../../src/constants/theme';
import { formatClock } from '../../src/formatting/formatClock';
import type { Clock } from '../../src/utils/clock';
import { getScreen, type WatchState } from './core/watchState';
import { controlTexts, phoneUnavailableNotice } from './core/watchTexts';
import { WatchButton, type SendEvent } from './WatchButton';
import { WatchNotice } from './WatchNotice';
import { WatchRemote } from './WatchRemote';
import { WatchSessionList } from './WatchSessionList';

interface WatchRootProps {
  state: WatchState;
  clock: Clock;
  sendEvent: SendEvent;
}

function renderIcon(name: IconName, color: string): ReactElement {
  return <Icon name={name} color={color} size={34} />;
}

export function WatchRoot(props: WatchRootProps): ReactElement {
  const { sendEvent, state } = props;
  const screen = getScreen(state);

  const renderDismissButton = (label = 'Done'): ReactElement => (
    <WatchButton
      label={label}
      press={{ kind: 'dismiss' }}
      sendEvent={sendEvent}
    >
      <AppText variant="label">{label}</AppText>
    </WatchButton>
  );

  switch (screen.kind) {
    case 'otherVersion':
      return (
        <WatchNotice
          header={renderIcon('update', colors.warning)}
          title="Update Splitbeat"
          detail="Your phone and your watch have different versions."
        />
      );

    case 'remote':
      return <WatchRemote {...props} run={screen.run} />;

    case 'confirmEnd':
      return (
        <WatchNotice
          title="End this session?"
          detail="What has played is saved to History."
        >
          <WatchButton
            label={controlTexts.end.label}
            fill={colors.destructiveCard}
            press={{ kind: 'confirmEnd' }}
            sendEvent={sendEvent}
          >
            <AppText variant="label" color={colors.destructive}>
              {controlTexts.end.label}
            </AppText>
          </WatchButton>
          {renderDismissButton('Keep going')}
        </WatchNotice>
      );

    case 'starting':
      return (
        <WatchNotice
          header={<ActivityIndicator size="large" color={colors.accent} />}
          title={`Starting ${screen.sessionName}`}
          detail="Keep your phone unlocked and nearby."
        />
      );

    case 'startUnconfirmed':
      return (
        <WatchNotice
          header={<ActivityIndicator size="large" color={colors.warning} />}
          title="Reconnecting"
          detail={`${screen.sessionName} may have started on your phone.`}
        >
          {screen.canDismiss && renderDismissButton()}
        </WatchNotice>
      );

    case 'startFailed':
      return (
        <WatchNotice
          header={renderIcon('cellphone', colors.warning)}
          {...screen.notice}
        >
          {renderDismissButton()}
        </WatchNotice>
      );

    case 'finished':
      return screen.run.notice ? (
        <WatchNotice
          header={renderIcon('alert-circle-outline', colors.destructive)}
          {...screen.run.notice}
        >
          {renderDismissButton()}
        </WatchNotice>
      ) : (
        <WatchNotice
          header={
            <AppText variant="largeTitle" color={colors.elapsedTime}>
              {formatClock(screen.run.elapsedMs / 1000)}
            </AppText>
          }
          title="Session ended"
          detail={screen.run.sessionName}
        >
          {renderDismissButton()}
        </WatchNotice>
      );

    case 'notSynced':
      return (
        <WatchNotice
          header={renderIcon('cellphone', colors.accent)}
          title={phoneUnavailableNotice.title}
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
              ? phoneUnavailableNotice.title
              : 'Create one on your phone.'
          }
        />
      ) : (
        <WatchSessionList
          snapshot={screen.snapshot}
          isPhoneUnavailable={screen.isPhoneUnavailable}
          sendEvent={sendEvent}
        />
      );
  }
}
