import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useIsOnline } from '../../../components/useIsOnline';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatCount } from '../../../formatting/formatCount';
import type { SyncProgress } from '../../librarySync';
import { ROW_INSET } from '../MediaRow';

function describeProgress(progress: SyncProgress): string {
  if (progress.phase === 'playlists') {
    return `Playlist ${progress.playlistIndex + 1} of ${progress.playlistCount}`;
  }
  return progress.trackCount === 0
    ? 'You can search while it loads.'
    : `${formatCount(progress.trackCount, 'song')} so far`;
}

function FirstSyncProgress(): ReactElement {
  const { library } = useAppModules();
  const progress = useStore(library.store, state => state.syncProgress);
  return (
    <Card color={colors.accentCard} style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View accessible style={styles.text}>
        <AppText variant="label" color={colors.accent}>
          Reading your library
        </AppText>
        <AppText variant="secondary" color={colors.secondaryTextOnTint}>
          {describeProgress(progress)}
        </AppText>
        {progress.phase === 'playlists' && (
          <ProgressBar
            fraction={(progress.playlistIndex + 1) / progress.playlistCount}
          />
        )}
      </View>
    </Card>
  );
}

interface SyncStatusProps {
  hasResults: boolean;
  isSearching: boolean;
}

/** The progress of the first sync, or a failure that leaves the results incomplete. */
export function SyncStatus({
  hasResults,
  isSearching,
}: SyncStatusProps): ReactNode {
  const { library } = useAppModules();
  const isOnline = useIsOnline();
  const syncStatus = useStore(library.store, state => state.syncStatus);
  const hasSynced = useStore(library.store, state => state.hasSynced);

  if (syncStatus === 'syncing' && !hasSynced) {
    // Above the keyboard, the card would leave no room for the results.
    return isSearching ? (
      hasResults && (
        <AppText variant="secondary" color={colors.accent} style={styles.note}>
          Still reading your library. More may appear.
        </AppText>
      )
    ) : (
      <FirstSyncProgress />
    );
  }
  if (syncStatus !== 'failed' || !isOnline || !hasResults) return null;
  return (
    <Banner
      action={{ label: 'Retry', onPress: library.syncLibrary }}
      icon="sync-alert"
      message="Some music may be missing."
      title="Library not updated"
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  note: { paddingHorizontal: ROW_INSET },
  text: { flex: 1, gap: 3 },
});
