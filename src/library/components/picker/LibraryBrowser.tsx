import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { BackButton } from '../../../components/BackButton';
import { Banner } from '../../../components/Banner';
import { ListScreen } from '../../../components/ListScreen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsKeyboardVisible } from '../../../components/useIsKeyboardVisible';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import type { Playlist } from '../../../services/musicProvider';
import { useDelayedQuery } from '../../hooks/useDelayedQuery';
import { useSearchResults } from '../../hooks/useSearchResults';
import type { TrackSelection } from '../../hooks/useTrackSelection';
import {
  isGroup,
  isTrack,
  nounsBySection,
  type PickerGroup,
  type PickerItem,
  type PickerSection,
} from '../../models/pickerResults';
import { EmptyResults } from './EmptyResults';
import { GroupOption } from './GroupOption';
import { ResultsBar } from './ResultsBar';
import { SectionChips } from './SectionChips';
import { SelectAllButton } from './SelectAllButton';
import { SyncStatus } from './SyncStatus';
import { TopGroups } from './TopGroups';
import { TrackOption } from './TrackOption';

/** Enough to fill a block after leaving out added, selected and unavailable tracks. */
const SELECT_ALL_RESULT_COUNT = 2_000;

const tabOptions = [
  { value: 'tracks', label: 'Songs' },
  { value: 'playlists', label: 'Playlists' },
] as const;

interface LibraryBrowserProps {
  renderPlaylist: (playlist: Playlist) => ReactElement;
  title: string;
  footer?: ReactNode;
  /** Without it, the browser lists only playlists. */
  tracksTab?: {
    selection: TrackSelection;
    onOpenGroup: (group: PickerGroup) => void;
  };
}

/** The tabs, search field and results of the Library Picker. */
export function LibraryBrowser({
  renderPlaylist,
  title,
  footer,
  tracksTab,
}: LibraryBrowserProps): ReactElement {
  const listRef = useRef<FlashListRef<PickerItem>>(null);
  const [section, setSection] = useState<PickerSection>(
    tracksTab ? 'tracks' : 'playlists',
  );
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDelayedQuery(typedQuery);
  const results = useSearchResults(section, query);
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasResults = results.items.length > 0;
  const isSearching = query.trim() !== '';
  const noun = nounsBySection[section];
  const countText = formatCount(results.totalCount, noun);

  function changeSearch(nextSection: PickerSection, nextQuery: string): void {
    setSection(nextSection);
    setTypedQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const changeSection = (next: PickerSection): void =>
    changeSearch(next, typedQuery);

  function renderItem(item: PickerItem): ReactElement | null {
    if (!isTrack(item) && !isGroup(item)) return renderPlaylist(item);
    if (!tracksTab) return null;
    return isTrack(item) ? (
      <TrackOption selection={tracksTab.selection} track={item} />
    ) : (
      <GroupOption group={item} onOpen={tracksTab.onOpenGroup} />
    );
  }

  function renderGroupLinks(): ReactNode {
    if (!tracksTab || section === 'playlists') return null;
    return section === 'tracks' && isSearching ? (
      <TopGroups groups={results.topGroups} onOpen={tracksTab.onOpenGroup} />
    ) : (
      (hasResults || section !== 'tracks') && (
        <SectionChips onChange={changeSection} value={section} />
      )
    );
  }

  return (
    <ListScreen
      // On a small phone, the panel above the keyboard would leave room for one row.
      footer={isKeyboardVisible ? null : footer}
      header={
        <>
          <SyncStatus hasResults={hasResults} isSearching={isSearching} />
          {renderGroupLinks()}
          <ResultsBar
            action={
              tracksTab && (
                <SelectAllButton
                  hasTrack={results.hasTrack}
                  listAllTracks={() =>
                    results.listItems(SELECT_ALL_RESULT_COUNT).filter(isTrack)
                  }
                  selection={tracksTab.selection}
                  shownTracks={results.items.filter(isTrack)}
                />
              )
            }
            isSearching={hasResults && results.serviceStatus === 'loading'}
            summary={
              hasResults
                ? `${countText}${results.isPartial ? ' so far' : ''}`
                : ''
            }
          />
        </>
      }
      leading={<BackButton icon="close" label="Close" />}
      list={{
        data: results.items,
        getItemType: () => section,
        keyExtractor: item => item.id,
        ListEmptyComponent: (
          <EmptyResults
            isSearching={isSearching}
            onClearSearch={() => changeSearch(section, '')}
            results={results}
            section={section}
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
        renderItem: ({ item }) => renderItem(item),
      }}
      listRef={listRef}
      pinnedContent={
        <>
          {tracksTab && (
            <SegmentedControl
              label="Library section"
              onChange={changeSection}
              options={tabOptions}
              value={section === 'playlists' ? 'playlists' : 'tracks'}
            />
          )}
          <SearchField
            label={`Search ${noun}s`}
            onChangeText={nextQuery => changeSearch(section, nextQuery)}
            value={typedQuery}
          />
        </>
      }
      title={title}
    />
  );
}
