import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../components/IconButton';
import { CardGap, ListScreen } from '../components/ListScreen';
import { useAppModules } from '../contexts/AppModulesContext';
import { MusicAccessBanner } from '../library/access/MusicAccessBanner';
import type { ScreenProps } from '../contexts/routes';
import { MiniPlayer } from '../playback/components/MiniPlayer';
import { useStartRun } from '../playback/hooks/useStartRun';
import { FailedWriteBanner } from '../sessions/components/FailedWriteBanner';
import { SessionCard } from '../sessions/components/list/SessionCard';
import { SessionListPlaceholder } from '../sessions/components/list/SessionListPlaceholder';
import { UnreadableSessionCard } from '../sessions/components/list/UnreadableSessionCard';
import { useSessionActions } from '../sessions/hooks/useSessionActions';
import {
  createSessionRows,
  type SessionRow,
} from '../sessions/models/sessionRows';

export function SessionsScreen({
  navigation,
}: ScreenProps<'Sessions'>): ReactElement {
  const { sessions } = useAppModules();
  const status = useStore(sessions.store, state => state.status);
  const summaries = useStore(sessions.store, state => state.summaries);
  const unreadableIds = useStore(sessions.store, state => state.unreadableIds);
  const rows = useMemo(
    () => createSessionRows(summaries, unreadableIds),
    [summaries, unreadableIds],
  );
  const actions = useSessionActions();
  const { canRun, startSession } = useStartRun();

  // A new session is inserted at the top, where it could be out of view.
  const listRef = useRef<FlashListRef<SessionRow>>(null);
  const newestId = summaries[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: true });
  }, [newestId]);

  const renderRow = useCallback(
    ({ item }: { item: SessionRow }) =>
      item.kind === 'readable' ? (
        <SessionCard
          canRun={canRun}
          onOpen={actions.openSession}
          onShowMenu={actions.showCardMenu}
          onStart={startSession}
          summary={item.summary}
        />
      ) : (
        <UnreadableSessionCard
          name={item.name}
          onDelete={() => actions.deleteSession(item)}
          onRetry={() => sessions.getSession(item.id)}
        />
      ),
    [actions, canRun, sessions, startSession],
  );

  return (
    <ListScreen
      largeTitle="Sessions"
      leading={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      trailing={
        <>
          <IconButton
            icon="history"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="plus"
            isDisabled={status !== 'loaded'}
            label="New session"
            onPress={actions.createSession}
            variant="primary"
          />
        </>
      }
      header={
        <>
          <FailedWriteBanner />
          <MusicAccessBanner />
        </>
      }
      footer={<MiniPlayer />}
      listRef={listRef}
      list={{
        data: rows,
        getItemType: row => row.kind,
        keyExtractor: row => row.id,
        renderItem: renderRow,
        ItemSeparatorComponent: CardGap,
        ListEmptyComponent: (
          <SessionListPlaceholder
            onCreate={actions.createSession}
            onRetry={sessions.load}
            status={status}
          />
        ),
      }}
    />
  );
}
