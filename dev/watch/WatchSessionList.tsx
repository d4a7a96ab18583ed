import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { colors, radii } from '../../src/constants/theme';
import type {
  WatchSession,
  WatchSnapshot,
} from '../../src/watch/models/watchProtocol';
import { WatchButton } from './WatchButton';
import { startFailureTexts } from './watchDisplay';

interface WatchSessionListProps {
  snapshot: WatchSnapshot;
  isPhoneUnavailable: boolean;
  onStart(sessionId: string): void;
}

function SessionButton({
  session,
  onPress,
}: {
  session: WatchSession;
  onPress(): void;
}): ReactElement {
  const isComplete = session.estimate !== null;
  const detail = session.estimate ?? 'Incomplete';
  const color = isComplete ? colors.accent : colors.warning;
  return (
    <WatchButton
      label={`Start ${session.name}, ${detail}`}
      fill={isComplete ? colors.accentCard : colors.separator}
      onPress={onPress}
      style={styles.session}
    >
      <View style={styles.flexible}>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {session.name}
        </AppText>
        <AppText variant="caption" color={color} style={styles.detail}>
          {detail}
        </AppText>
      </View>
      <View style={[styles.badge, { backgroundColor: color }]}>
        <Icon
          name={isComplete ? 'play' : 'exclamation-thick'}
          color={colors.textOnAccent}
          size={18}
        />
      </View>
    </WatchButton>
  );
}

export function WatchSessionList({
  snapshot: { sessions, omittedSessionCount },
  isPhoneUnavailable,
  onStart,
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
            {startFailureTexts.phoneUnavailable.title}
          </AppText>
        </View>
      )}
      {sessions.map(session => (
        <SessionButton
          key={session.id}
          session={session}
          onPress={() => onStart(session.id)}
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
  session: { borderRadius: 20, flexDirection: 'row', gap: 4, padding: 11 },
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
