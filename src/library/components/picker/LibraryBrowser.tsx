import type { FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { BackButton } from '../../../components/BackButton';
import { Banner } from '../../../components/Banner';
import { ListScreen } from '../../../components/ListScreen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsKeyboardVisible } from '../../../components/useIsKeyboardVisible';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import type { Playlist } from '../../../services/musicProvider';
import { useSearchResults } from '../../hooks/useSearchResults';
import type { SongSelection } from '../../hooks/useSongSelection';
import {
  isTrack,
  type PickerItem,
  type PickerTab,
} from '../../models/pickerResults';
import { EmptyResults } from './EmptyResults';
import { ResultsBar } from './ResultsBar';
import { SelectAllButton } from './SelectAllButton';
import { SongOption } from './SongOption';
import { SyncStatus } from './SyncStatus';

/** Enough to fill a block after leaving out added, selected and unavailable songs. */
const SELECT_ALL_RESULT_COUNT = 2_000;

const tabOptions = [
  { value: 'songs', label: 'Songs' },
  { value: 'playlists', label: 'Playlists' },
] as const;

interface LibraryBrowserProps {
  footer: ReactNode;
  renderPlaylist: (playlist: Playlist) => ReactElement;
  /** Null lists only playlists. */
  selection: SongSelection | null;
  title: string;
}

/** The tabs, search field and results of the Library Picker. */
export function LibraryBrowser({
  footer,
  renderPlaylist,
  selection,
  title,
}: LibraryBrowserProps): ReactElement {
  const listRef = useRef<FlashListRef<PickerItem>>(null);
  const [tab, setTab] = useState<PickerTab>(selection ? 'songs' : 'playlists');
  const [typedQuery, setTypedQuery] = useState('');
  // The field shows a keystroke at once, and the rows follow in a later render.
  const query = useDeferredValue(typedQuery);
  const results = useSearchResults(tab, query);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const hasResults = results.items.length > 0;
  const noun = tab === 'songs' ? 'song' : 'playlist';
  const syncStatus = query === '' && <SyncStatus hasResults={hasResults} />;

  function changeSearch(nextTab: PickerTab, nextQuery: string): void {
    setTab(nextTab);
    setTypedQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ListScreen
      // On a small phone, the panel above the keyboard would leave room for one row.
      footer={isKeyboardVisible ? null : footer}
      // With large text, a pinned status would leave no room for the rows.
      header={isLargeText && syncStatus}
      leading={<BackButton icon="close" label="Close" />}
      list={{
        data: results.items,
        getItemType: item => (isTrack(item) ? 'song' : 'playlist'),
        keyExtractor: item => item.id,
        ListEmptyComponent: (
          <EmptyResults
            isSearching={query.trim() !== ''}
            onClearSearch={() => changeSearch(tab, '')}
            results={results}
            tab={tab}
          />
        ),
        ListFooterComponent:
          hasResults && results.serviceStatus === 'failed' ? (
            <Banner
              action={{ label: 'Retry', onPress: results.retryService }}
              icon="cloud-alert-outline"
              message="There may be more results."
              title="Apple Music didn’t answer"
            />
          ) : null,
        ListFooterComponentStyle: { paddingTop: spacing.cardGap },
        onEndReached: results.showNextPage,
        onEndReachedThreshold: 2,
        renderItem: ({ item }) =>
          isTrack(item)
            ? selection && <SongOption selection={selection} track={item} />
            : renderPlaylist(item),
      }}
      listRef={listRef}
      pinnedContent={
        <>
          {selection && (
            <SegmentedControl
              label="Library section"
              onChange={nextTab => changeSearch(nextTab, typedQuery)}
              options={tabOptions}
              value={tab}
            />
          )}
          <SearchField
            label={`Search ${tab}`}
            onChangeText={nextQuery => changeSearch(tab, nextQuery)}
            value={typedQuery}
          />
          {!isLargeText && syncStatus}
          <ResultsBar
            action={
              selection && (
                <SelectAllButton
                  listAllTracks={() =>
                    results.listItems(SELECT_ALL_RESULT_COUNT).filter(isTrack)
                  }
                  selection={selection}
                  shownTracks={results.items.filter(isTrack)}
                />
              )
            }
            isSearching={hasResults && results.serviceStatus === 'loading'}
            summary={hasResults ? formatCount(results.totalCount, noun) : ''}
          />
        </>
      }
      title={title}
    />
  );
}
