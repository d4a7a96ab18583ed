import { useEffect, useState } from 'react';

import { useIsOnline } from '../../components/useIsOnline';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { Page } from '../../services/musicProvider';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { withTimeout } from '../../utils/withTimeout';
import {
  PAGE_SIZE,
  type PickerItem,
  type PickerSection,
} from '../models/pickerResults';

const DEBOUNCE_MS = 250;
const REQUEST_TIMEOUT_MS = 15_000;
const NO_ITEMS: readonly PickerItem[] = [];

interface ServiceSearch {
  items: readonly PickerItem[];
  status: 'idle' | 'loading' | 'failed';
  retry(): void;
}

interface SearchState {
  searchKey: string;
  items: readonly PickerItem[];
  offset: number;
  progress: 'hasMore' | 'exhausted' | 'failed';
}

/** Requests pages of tracks or playlists while `needsMore` returns true for those received. */
export function useServiceSearch(
  section: PickerSection,
  query: string,
  needsMore: (items: readonly PickerItem[]) => boolean,
): ServiceSearch {
  const { diagnostics, services } = useAppModules();
  const isOnline = useIsOnline();
  const searchKey = `${section}/${query}`;
  const [storedState, setState] = useState<SearchState | null>(null);
  if (storedState && storedState.searchKey !== searchKey) setState(null);
  const state: SearchState =
    storedState?.searchKey === searchKey
      ? storedState
      : { searchKey, items: NO_ITEMS, offset: 0, progress: 'hasMore' };
  const { items, offset, progress } = state;

  const canRequest =
    isOnline &&
    query !== '' &&
    (section === 'tracks' || section === 'playlists');
  const isLoading = canRequest && progress === 'hasMore' && needsMore(items);

  useEffect(() => {
    if (!isLoading) return;
    const { clock, music } = services;
    let isCurrent = true;

    async function requestPage(): Promise<SearchState> {
      const request: Promise<Page<PickerItem>> =
        section === 'tracks'
          ? music.searchSongs(query, offset, PAGE_SIZE)
          : music.searchPlaylists(query, offset, PAGE_SIZE);
      try {
        const page = await withTimeout(clock, request, REQUEST_TIMEOUT_MS);
        return {
          searchKey,
          items: [...items, ...page.items],
          offset: offset + PAGE_SIZE,
          progress: page.hasMore ? 'hasMore' : 'exhausted',
        };
      } catch (error) {
        diagnostics.logEvent('sync', 'Library search failed', {
          error: getErrorMessage(error),
        });
        return { searchKey, items, offset, progress: 'failed' };
      }
    }

    const timerId = setTimeout(
      async () => {
        const nextState = await requestPage();
        if (isCurrent) setState(nextState);
      },
      offset === 0 ? DEBOUNCE_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timerId);
    };
  }, [
    diagnostics,
    isLoading,
    items,
    offset,
    query,
    searchKey,
    section,
    services,
  ]);

  const hasFailed = canRequest && progress === 'failed';
  return {
    items,
    status: isLoading ? 'loading' : hasFailed ? 'failed' : 'idle',
    retry: () => setState({ ...state, progress: 'hasMore' }),
  };
}
