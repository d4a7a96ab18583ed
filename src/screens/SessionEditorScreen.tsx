import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { EffortProfile } from '../components/EffortProfile';
import { Screen } from '../components/Screen';
import { useAppModules } from '../contexts/AppModulesContext';
import type { ScreenProps } from '../contexts/routes';
import { MusicAccessBanner } from '../library/access/MusicAccessBanner';
import { useStartRun } from '../playback/hooks/useStartRun';
import { EditableTitle } from '../sessions/components/EditableTitle';
import { BlockList } from '../sessions/components/editor/BlockList';
import { SessionFooter } from '../sessions/components/editor/SessionFooter';
import { SessionMenuButton } from '../sessions/components/editor/SessionMenuButton';
import { SessionOptions } from '../sessions/components/editor/SessionOptions';
import { FailedWriteBanner } from '../sessions/components/FailedWriteBanner';
import { SessionLoader } from '../sessions/components/SessionLoader';
import { useLibrarySnapshot } from '../sessions/hooks/useLibrarySnapshot';
import { useSessionName } from '../sessions/hooks/useSessionName';
import type { Session } from '../sessions/models/session';
import { summarizeSession } from '../sessions/models/sessionSummary';

function SessionEditor({ session }: { session: Session }): ReactElement {
  const { canRun, startSession } = useStartRun();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const nameInput = useSessionName(session);
  const library = useLibrarySnapshot();
  const summary = useMemo(
    () => summarizeSession(session, library),
    [library, session],
  );
  const hasBlocks = session.blocks.length > 0;

  function runSession(): unknown {
    nameInput.saveName();
    return startSession(session.id);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      trailing={
        <SessionMenuButton
          onDeleted={nameInput.leaveScreen}
          session={session}
        />
      }
      largeTitle={session.name}
      largeTitleContent={
        <EditableTitle
          error={nameInput.error}
          label="Session name"
          onChangeText={nameInput.changeText}
          onEndEditing={nameInput.saveName}
          placeholder={session.name}
          text={nameInput.text}
        />
      }
      footer={
        <SessionFooter canRun={canRun} onRun={runSession} summary={summary} />
      }
    >
      <FailedWriteBanner />
      <MusicAccessBanner />
      {hasBlocks && (
        <View style={styles.profile}>
          <EffortProfile height={36} segments={summary.segments} />
        </View>
      )}
      <BlockList scrollRef={scrollRef} session={session} />
      {hasBlocks && (
        <SessionOptions
          continuesAfterEnd={session.continuesAfterEnd}
          cueMode={session.cueMode}
          sessionId={session.id}
        />
      )}
    </Screen>
  );
}

export function SessionEditorScreen({
  route,
}: ScreenProps<'SessionEditor'>): ReactElement {
  const { sessionId } = route.params;
  const { sessions } = useAppModules();

  useEffect(
    () => () => sessions.discardDraft(sessionId),
    [sessionId, sessions],
  );

  return (
    <SessionLoader sessionId={sessionId}>
      {session => <SessionEditor session={session} />}
    </SessionLoader>
  );
}

const styles = StyleSheet.create({
  profile: { paddingBottom: 2, paddingHorizontal: 6 },
});
