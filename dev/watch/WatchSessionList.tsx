import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { colors, radii } from '../../src/constants/theme';
import type {
  WatchSession,
  WatchSnapshot,
} from '../../src/watch/models/watchProtocol';
import { phoneUnavailableNotice } from './core/watchTexts';
import { WatchButton, type SendEvent } from './WatchButton';
import { WatchProfile } from './WatchProfile';

interface WatchSessionListProps {
  snapshot: WatchSnapshot;
  isPhoneUnavailable: boolean;
  sendEvent: SendEvent;
}

function SessionButton({
  session: { canStart, detail, id, name, profile },
  sendEvent,
}: {
  session: WatchSession;
  sendEvent: SendEvent;
}): ReactElement {
  const color = canStart ? colors.accent : colors.warning;
  return (
    <WatchButton
      label={`Start ${name}, ${detail}`}
      fill={canStart ? colors.accentCard : colors.card}
      press={{ kind: 'session', sessionId: id }}
      sendEvent={sendEvent}
      style={styles.session}
    >
      <View style={styles.row}>
        <View style={styles.flexible}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color={color} style={styles.detail}>
            {detail}
          </AppText>
        </View>
        <View style={[styles.badge, { backgroundColor: color }]}>
          <Icon
            name={canStart ? 'play' : 'exclamation-thick'}
            color={colors.textOnAccent}
            size={18}
          />
        </View>
      </View>
      {canStart && <WatchProfile profile={profile} height={16} />}
    </WatchButton>
  );
}

export function WatchSessionList({
  snapshot: { sessions, omittedSessionCount },
  isPhoneUnavailable,
  sendEvent,
}: WatchSessionListProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    >
      <AppText
        role="heading"
        variant="headline"
        color={colors.accent}
        style={styles.title}
      >
        Sessions
      </AppText>
      {isPhoneUnavailable && (
        <View role="alert" style={styles.banner}>
          <Icon name="cellphone" color={colors.warning} size={20} />
          <AppText
            variant="secondary"
            color={colors.warning}
            style={styles.flexible}
          >
            {phoneUnavailableNotice.title}
          </AppText>
        </View>
      )}
      {sessions.map(session => (
        <SessionButton
          key={session.id}
          session={session}
          sendEvent={sendEvent}
        />
      ))}
      {omittedSessionCount > 0 && (
        <AppText variant="caption" style={styles.footer}>
          {omittedSessionCount} more on your phone
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 5, paddingHorizontal: 12, paddingVertical: 16 },
  title: { marginBottom: 2, marginLeft: 8 },
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingBottom: 3,
    paddingHorizontal: 5,
  },
  flexible: { flex: 1 },
  session: { gap: 6, padding: 11 },
  row: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 4,
  },
  name: { fontSize: 14, textAlign: 'left' },
  detail: { fontSize: 13, fontWeight: '600', textAlign: 'left' },
  badge: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
  footer: { paddingVertical: 4, textAlign: 'center' },
});
