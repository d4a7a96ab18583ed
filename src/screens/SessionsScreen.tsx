import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../components/IconButton';
import { CardGap, ListScreen } from '../components/ListScreen';
import { SearchField } from '../components/SearchField';
import { useAppModules } from '../contexts/AppModulesContext';
import { MusicAccessBanner } from '../library/access/MusicAccessBanner';
import type { ScreenProps } from '../contexts/routes';
import { useStartRun } from '../playback/hooks/useStartRun';
import { FailedWriteBanner } from '../sessions/components/FailedWriteBanner';
import { CompactSessionRow } from '../sessions/components/list/CompactSessionRow';
import { NoMatchingSessions } from '../sessions/components/list/NoMatchingSessions';
import { SessionCard } from '../sessions/components/list/SessionCard';
import { SessionListPlaceholder } from '../sessions/components/list/SessionListPlaceholder';
import { UnreadableSessionCard } from '../sessions/components/list/UnreadableSessionCard';
import { useSessionActions } from '../sessions/hooks/useSessionActions';
import { useSessionList } from '../sessions/hooks/useSessionList';
import type { SessionRow } from '../sessions/models/sessionRows';

export function SessionsScreen({
  navigation,
}: ScreenProps<'Sessions'>): ReactElement {
  const { sessions } = useAppModules();
  const status = useStore(sessions.store, state => state.status);
  const { isCompact, listRef, query, rows, setQuery } = useSessionList();
  const actions = useSessionActions();
  const { canRun, startSession } = useStartRun();

  const SessionItem = isCompact ? CompactSessionRow : SessionCard;
  const openNewSession = (): void => navigation.navigate('NewSession');

  const renderRow = useCallback(
    ({ item }: { item: SessionRow }) =>
      item.kind === 'readable' ? (
        <SessionItem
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
    [SessionItem, actions, canRun, sessions, startSession],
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
            onPress={openNewSession}
            variant="primary"
          />
        </>
      }
      header={
        <>
          <FailedWriteBanner />
          <MusicAccessBanner />
          {isCompact && (
            <SearchField
              label="Search sessions"
              onChangeText={setQuery}
              value={query}
            />
          )}
        </>
      }
      listRef={listRef}
      list={{
        data: rows,
        getItemType: row => row.kind,
        keyExtractor: row => row.id,
        renderItem: renderRow,
        ItemSeparatorComponent: CardGap,
        ListEmptyComponent: isCompact ? (
          <NoMatchingSessions onClear={() => setQuery('')} />
        ) : (
          <SessionListPlaceholder
            onCreate={openNewSession}
            onRetry={sessions.load}
            status={status}
          />
        ),
      }}
    />
  );
}
