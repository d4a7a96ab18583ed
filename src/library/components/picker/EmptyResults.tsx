import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../../components/useIsOnline';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import type { SearchResults } from '../../hooks/useSearchResults';
import type { PickerTab } from '../../models/pickerResults';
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
      illustration="tracks"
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
  tab: PickerTab;
}

/** Says why the list has no row. */
export function EmptyResults({
  isSearching,
  onClearSearch,
  results,
  tab,
}: EmptyResultsProps): ReactElement {
  const { library } = useAppModules();
  const isOnline = useIsOnline();
  const syncStatus = useStore(library.store, state => state.syncStatus);
  const hasSynced = useStore(library.store, state => state.hasSynced);
  const isIndexing = useStore(library.store, state => state.isIndexing);
  const isIndexPending = !results.isIndexReady && syncStatus !== 'failed';

  if (results.serviceStatus === 'loading' || isIndexPending) {
    return <RowSkeletons label={`Loading ${tab}`} />;
  }
  if (results.serviceStatus === 'failed') {
    return <ServiceError onRetry={results.retryService} />;
  }
  if (isSearching) {
    return (
      <EmptyList
        action={{ label: `Show all ${tab}`, onPress: onClearSearch }}
        icon="magnify"
        illustration="tracks"
        message={
          isOnline
            ? 'Check the spelling, or try fewer words.'
            : `While you’re offline, only ${tab} loaded earlier are searched.`
        }
        title={`No ${tab} found`}
      />
    );
  }
  if (syncStatus === 'syncing' || isIndexing)
    return <RowSkeletons label={`Loading ${tab}`} />;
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
      icon={tab === 'songs' ? 'music-box-multiple' : 'playlist-music'}
      illustration="covers"
      message={`Add ${tab} to your library in the Music app, and they appear here.`}
      title={`No ${tab} in your library`}
    />
  );
}
