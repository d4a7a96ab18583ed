import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { Track } from '../../services/musicProvider';
import type { LibraryState } from '../libraryStore';
import {
  appendNewItems,
  PAGE_SIZE,
  type PickerGroup,
  type PickerItem,
  type PickerSection,
} from '../models/pickerResults';
import { isTextMatch } from '../search/matchQuery';
import type { SearchIndex } from '../search/searchIndex';
import { findTopGroups } from '../search/trackGroups';
import { useServiceSearch } from './useServiceSearch';

export interface SearchResults {
  /** The pages so far: the local results, and then those of the music service. */
  items: readonly PickerItem[];
  /** The artists and albums that a search for tracks also finds. */
  topGroups: readonly PickerGroup[];
  /** Includes the results that no page shows yet, as far as they are known. */
  totalCount: number;
  serviceStatus: 'idle' | 'loading' | 'failed';
  isIndexReady: boolean;
  /** The first sync is still adding results. */
  isPartial: boolean;
  /** The first `count` known results, whether or not a page shows them. */
  listItems(count: number): readonly PickerItem[];
  /** Whether `track` is a result, however far down the list. */
  hasTrack(track: Track): boolean;
  showNextPage(): void;
  retryService(): void;
}

function selectIndex(
  { groupIndexes, playlistIndex, trackIndex }: LibraryState,
  section: PickerSection,
): SearchIndex<PickerItem> | null {
  if (section === 'tracks') return trackIndex;
  if (section === 'playlists') return playlistIndex;
  return groupIndexes?.[section] ?? null;
}

function selectIsPartial(state: LibraryState): boolean {
  const isWorking = state.syncStatus === 'syncing' || state.isIndexing;
  return isWorking && !state.isIndexComplete;
}

/** Asks the music service only once the local results run out, so that its answer moves no row. */
export function useSearchResults(
  section: PickerSection,
  text: string,
): SearchResults {
  const { store } = useAppModules().library;
  const index = useStore(store, state => selectIndex(state, section));
  const groupIndexes = useStore(store, state => state.groupIndexes);
  const isPartial = useStore(store, selectIsPartial);
  const query = text.trim();
  const searchKey = `${section}/${query}`;
  const [paging, setPaging] = useState({ searchKey, itemCount: PAGE_SIZE });
  if (paging.searchKey !== searchKey)
    setPaging({ searchKey, itemCount: PAGE_SIZE });
  const itemCount =
    paging.searchKey === searchKey ? paging.itemCount : PAGE_SIZE;

  const local = useMemo(
    () => index?.searchTracks(query, 0, itemCount),
    [index, itemCount, query],
  );
  const topGroups = useMemo(
    () =>
      section === 'tracks' && groupIndexes && local?.variants
        ? findTopGroups(groupIndexes, local.variants)
        : [],
    [groupIndexes, local, section],
  );
  const service = useServiceSearch(
    section,
    query,
    serviceItems =>
      appendNewItems(local?.tracks ?? [], serviceItems).length < itemCount,
  );
  const knownItems = useMemo(
    () => appendNewItems(local?.tracks ?? [], service.items),
    [local, service.items],
  );
  const items = useMemo(
    () => knownItems.slice(0, itemCount),
    [itemCount, knownItems],
  );

  return {
    items,
    topGroups,
    totalCount: Math.max(local?.totalCount ?? 0, knownItems.length),
    serviceStatus: service.status,
    isIndexReady: index !== null,
    isPartial,
    listItems: count =>
      appendNewItems(
        index?.searchTracks(query, 0, count).tracks ?? [],
        service.items,
      ),
    hasTrack: ({ id, title, artist, album }) =>
      query === '' ||
      service.items.some(item => item.id === id) ||
      isTextMatch(`${title} ${artist} ${album}`, local?.variants ?? []),
    showNextPage() {
      if (items.length < itemCount) return;
      setPaging({ searchKey, itemCount: itemCount + PAGE_SIZE });
    },
    retryService: service.retry,
  };
}
