import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../components/useIsOnline';
import { useAppModules } from '../../contexts/AppModulesContext';
import { getErrorMessage } from '../../utils/getErrorMessage';
import type { Page } from '../../services/musicProvider';
import { withTimeout } from '../../utils/withTimeout';
import {
  appendNewItems,
  type PickerItem,
  type PickerTab,
} from '../models/pickerResults';
import type { SearchIndex } from '../search/searchIndex';

const PAGE_SIZE = 50;
const DEBOUNCE_MS = 250;
const REQUEST_TIMEOUT_MS = 15_000;

export interface SearchResults {
  /** The pages so far: the local results, and then those of the music service. */
  items: readonly PickerItem[];
  /** Includes the results that no page shows yet, as far as they are known. */
  totalCount: number;
  serviceStatus: 'idle' | 'loading' | 'failed';
  isIndexReady: boolean;
  /** The first `count` known results, whether or not a page shows them. */
  listItems(count: number): readonly PickerItem[];
  showNextPage(): void;
  retryService(): void;
}

interface Search {
  tab: PickerTab;
  query: string;
  index: SearchIndex<PickerItem> | null;
  pageCount: number;
  serviceItems: readonly PickerItem[];
  serviceOffset: number;
  serviceState: 'hasMore' | 'exhausted' | 'failed';
}

function createSearch(
  tab: PickerTab,
  query: string,
  index: Search['index'],
): Search {
  return {
    tab,
    query,
    index,
    pageCount: 1,
    serviceItems: [],
    serviceOffset: 0,
    serviceState: query === '' ? 'exhausted' : 'hasMore',
  };
}

function findItems(
  { index, query, serviceItems }: Search,
  count: number,
): { items: readonly PickerItem[]; totalCount: number } {
  const local = index?.searchTracks(query, 0, count);
  const items = appendNewItems(local?.tracks ?? [], serviceItems);
  return {
    items: items.slice(0, count),
    totalCount: Math.max(local?.totalCount ?? 0, items.length),
  };
}

/** Asks the music service only once the local results run out, so no row ever moves. */
export function useSearchResults(tab: PickerTab, text: string): SearchResults {
  const { diagnostics, library, services } = useAppModules();
  const isOnline = useIsOnline();
  const latestIndex = useStore(library.store, state =>
    tab === 'songs' ? state.trackIndex : state.playlistIndex,
  );
  const query = text.trim();
  const [storedSearch, setSearch] = useState(() =>
    createSearch(tab, query, latestIndex),
  );
  const search =
    storedSearch.tab === tab && storedSearch.query === query
      ? storedSearch
      : createSearch(tab, query, latestIndex);
  const { pageCount, serviceOffset, serviceState } = search;
  const { items, totalCount } = useMemo(
    () => findItems(search, search.pageCount * PAGE_SIZE),
    [search],
  );

  // A newer index would reorder the results on screen, so it waits for the next query.
  const takesLatestIndex =
    search.index !== latestIndex && (query === '' || items.length === 0);
  if (takesLatestIndex) setSearch({ ...search, index: latestIndex });
  else if (search !== storedSearch) setSearch(search);

  const isPageFull = items.length === pageCount * PAGE_SIZE;
  const isLoading = isOnline && serviceState === 'hasMore' && !isPageFull;

  useEffect(() => {
    if (!isLoading) return;
    const { clock, music } = services;

    /** Drops the answer to a request that the current search did not make. */
    function updateSearch(
      getChanges: (current: Search) => Partial<Search>,
    ): void {
      setSearch(current =>
        current.tab === tab &&
        current.query === query &&
        current.serviceOffset === serviceOffset
          ? { ...current, ...getChanges(current) }
          : current,
      );
    }

    async function requestPage(): Promise<void> {
      const request: Promise<Page<PickerItem>> =
        tab === 'songs'
          ? music.searchSongs(query, serviceOffset, PAGE_SIZE)
          : music.searchPlaylists(query, serviceOffset, PAGE_SIZE);
      try {
        const page = await withTimeout(clock, request, REQUEST_TIMEOUT_MS);
        updateSearch(current => ({
          serviceItems: [...current.serviceItems, ...page.items],
          serviceOffset: serviceOffset + PAGE_SIZE,
          serviceState: page.hasMore ? 'hasMore' : 'exhausted',
        }));
      } catch (error) {
        diagnostics.logEvent('sync', 'Library search failed', {
          error: getErrorMessage(error),
        });
        updateSearch(() => ({ serviceState: 'failed' }));
      }
    }

    const delayMs = serviceOffset === 0 ? DEBOUNCE_MS : 0;
    const timerId = setTimeout(() => void requestPage(), delayMs);
    return () => clearTimeout(timerId);
  }, [diagnostics, isLoading, query, serviceOffset, services, tab]);

  const hasFailed = isOnline && serviceState === 'failed';
  return {
    items,
    totalCount,
    serviceStatus: isLoading ? 'loading' : hasFailed ? 'failed' : 'idle',
    isIndexReady: latestIndex !== null,
    listItems: count => findItems(search, count).items,
    showNextPage() {
      if (isPageFull) setSearch({ ...search, pageCount: pageCount + 1 });
    },
    retryService: () => setSearch({ ...search, serviceState: 'hasMore' }),
  };
}
