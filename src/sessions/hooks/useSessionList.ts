import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';

import { useScreenStore } from '../../components/useScreenStore';
import { useAppModules } from '../../contexts/AppModulesContext';
import {
  createSessionRows,
  filterSessionRows,
  type SessionRow,
} from '../models/sessionRows';
import type { SessionSummary } from '../models/sessionSummary';

const MIN_COMPACT_ROW_COUNT = 7;

interface SessionList {
  /** A long list has compact rows and a search field. */
  isCompact: boolean;
  listRef: RefObject<FlashListRef<SessionRow> | null>;
  query: string;
  rows: SessionRow[];
  setQuery(query: string): void;
}

/** The rows that match the search. Keeps a new session and a new first row in view. */
export function useSessionList(): SessionList {
  const { sessions } = useAppModules();
  const summaries = useScreenStore(sessions.store, state => state.summaries);
  const unreadableIds = useScreenStore(
    sessions.store,
    state => state.unreadableIds,
  );
  const [query, setQuery] = useState('');
  const [scrollTarget, setScrollTarget] = useState<SessionSummary>();
  const listRef = useRef<FlashListRef<SessionRow>>(null);

  const allRows = useMemo(
    () => createSessionRows(summaries, unreadableIds),
    [summaries, unreadableIds],
  );
  const isCompact = allRows.length >= MIN_COMPACT_ROW_COUNT;
  const rows = useMemo(
    () => (isCompact ? filterSessionRows(allRows, query) : allRows),
    [allRows, isCompact, query],
  );

  useEffect(
    () =>
      sessions.store.subscribe((state, previousState) => {
        if (previousState.status !== 'loaded') return;
        const previousIds = new Set(
          previousState.summaries.map(({ id }) => id),
        );
        const addedSummary = state.summaries.find(
          ({ id }) => !previousIds.has(id),
        );
        const [firstSummary] = state.summaries;
        if (addedSummary) {
          setQuery('');
          setScrollTarget(addedSummary);
        } else if (firstSummary?.id !== previousState.summaries[0]?.id) {
          setScrollTarget(firstSummary);
        }
      }),
    [sessions],
  );

  useEffect(() => {
    const index = sessions.store
      .getState()
      .summaries.findIndex(({ id }) => id === scrollTarget?.id);
    if (index === 0) listRef.current?.scrollToTop({ animated: true });
    if (index > 0) {
      void listRef.current?.scrollToIndex({
        animated: true,
        index,
        viewPosition: 0.5,
      });
    }
  }, [scrollTarget, sessions]);

  return { isCompact, listRef, query, rows, setQuery };
}
