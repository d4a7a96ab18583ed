import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../../components/useIsOnline';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import type { SearchResults } from '../../hooks/useSearchResults';
import { nounsBySection, type PickerSection } from '../../models/pickerResults';
import { EmptyList } from './EmptyList';
import { RowSkeletons } from './RowSkeletons';

export function ServiceError({
  onRetry,
}: {
  onRetry: () => unknown;
}): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyList
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      illustration="libraryNotLoaded"
      message={
        isOnline
          ? 'Apple Music didn’t answer. Try again in a moment.'
          : 'Connect to the internet once, and your music is listed offline too.'
      }
      tint={colors.warning}
      title={isOnline ? 'Couldn’t load your music' : 'Not loaded yet'}
    />
  );
}

interface EmptyResultsProps {
  isSearching: boolean;
  onClearSearch: () => void;
  results: SearchResults;
  section: PickerSection;
}

/** Says why the list has no row. */
export function EmptyResults({
  isSearching,
  onClearSearch,
  results,
  section,
}: EmptyResultsProps): ReactElement {
  const { library } = useAppModules();
  const isOnline = useIsOnline();
  const syncStatus = useStore(library.store, state => state.syncStatus);
  const hasSynced = useStore(library.store, state => state.hasSynced);
  const isIndexing = useStore(library.store, state => state.isIndexing);
  const pluralNoun = `${nounsBySection[section]}s`;
  const isIndexPending = !results.isIndexReady && syncStatus !== 'failed';

  if (results.serviceStatus === 'loading' || isIndexPending) {
    return <RowSkeletons label={`Loading ${pluralNoun}`} />;
  }
  if (results.serviceStatus === 'failed') {
    return <ServiceError onRetry={results.retryService} />;
  }
  if (isSearching && results.isPartial) {
    return (
      <EmptyList
        icon="magnify"
        illustration="noMatchesYet"
        message="Your library is still being read. Matches appear as they load."
        title={`No ${pluralNoun} found yet`}
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyList
        action={{ label: `Show all ${pluralNoun}`, onPress: onClearSearch }}
        icon="magnify"
        illustration="noMatches"
        message={
          isOnline
            ? 'Check the spelling, or try fewer words.'
            : `While you’re offline, only ${pluralNoun} loaded earlier are searched.`
        }
        title={`No ${pluralNoun} found`}
      />
    );
  }
  if (syncStatus === 'syncing' || isIndexing)
    return <RowSkeletons label={`Loading ${pluralNoun}`} />;
  if (syncStatus === 'failed' && !hasSynced) {
    return <ServiceError onRetry={library.syncLibrary} />;
  }
  return (
    <EmptyList
      action={{
        label: 'Refresh',
        icon: 'refresh',
        onPress: library.syncLibrary,
      }}
      icon={section === 'playlists' ? 'playlist-music' : 'music-box-multiple'}
      illustration="emptyLibrary"
      message={`Add ${pluralNoun} to your library in the Music app, and they appear here.`}
      title={`No ${pluralNoun} in your library`}
    />
  );
}
