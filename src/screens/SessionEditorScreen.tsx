import { useEffect, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { Screen } from '../components/Screen';
import { useAppModules } from '../contexts/AppModulesContext';
import { MusicAccessBanner } from '../library/access/MusicAccessBanner';
import type { ScreenProps } from '../contexts/routes';
import { useStartRun } from '../playback/hooks/useStartRun';
import { BlockList } from '../sessions/components/editor/BlockList';
import { SessionFooter } from '../sessions/components/editor/SessionFooter';
import { SessionMenuButton } from '../sessions/components/editor/SessionMenuButton';
import { SessionNameField } from '../sessions/components/editor/SessionNameField';
import { FailedWriteBanner } from '../sessions/components/FailedWriteBanner';
import { SessionLoader } from '../sessions/components/SessionLoader';

export function SessionEditorScreen({
  navigation,
  route,
}: ScreenProps<'SessionEditor'>): ReactElement {
  const { sessionId } = route.params;
  const { sessions } = useAppModules();
  const { canRun, startSession } = useStartRun();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        sessions.discardDraft(sessionId),
      ),
    [navigation, sessionId, sessions],
  );

  return (
    <SessionLoader sessionId={sessionId}>
      {session => (
        <Screen
          scrollRef={scrollRef}
          trailing={<SessionMenuButton session={session} />}
          largeTitle={session.name}
          largeTitleContent={<SessionNameField session={session} />}
          footer={
            <SessionFooter
              canRun={canRun}
              onRun={() => startSession(sessionId)}
              session={session}
            />
          }
        >
          <FailedWriteBanner />
          <MusicAccessBanner />
          <BlockList
            blocks={session.blocks}
            scrollRef={scrollRef}
            sessionId={sessionId}
          />
        </Screen>
      )}
    </SessionLoader>
  );
}
