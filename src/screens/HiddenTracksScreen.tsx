import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/ListScreen';
import { spacing } from '../constants/theme';
import { useAppModules } from '../contexts/AppModulesContext';
import { useTrackMenu } from '../hiddenTracks/hooks/useTrackMenu';
import type { HiddenTrack } from '../hiddenTracks/models/hiddenTrack';
import { TrackRow } from '../library/components/TrackRow';
import { getTrackTitle } from '../library/models/track';
import { getTrackIdentity } from '../library/models/trackIdentity';

export function HiddenTracksScreen(): ReactElement {
  const { hiddenTracks, library } = useAppModules();
  const records = useStore(hiddenTracks.store, state => state.records);
  const { unhideTrack } = useTrackMenu();

  function renderItem({ item }: { item: HiddenTrack }): ReactElement {
    const { track } = item;
    return (
      <View style={styles.inset}>
        <TrackRow
          // After a restore, the stored id can name another track's artwork.
          track={library.resolveTrack(track)}
          trailing={
            <Button
              aria-label={`Unhide ${getTrackTitle(track)}`}
              isCompact
              label="Unhide"
              meaning={getTrackIdentity(track)}
              onPress={() => unhideTrack(track)}
              variant="tinted"
            />
          }
        />
      </View>
    );
  }

  return (
    <ListScreen
      largeTitle="Hidden songs"
      header={
        records.length > 0 && (
          <AppText variant="secondary" style={styles.inset}>
            Pools and playlists leave these out. A song that you picked for a
            Fixed block still plays.
          </AppText>
        )
      }
      list={{
        data: records,
        keyExtractor: ({ track }) => getTrackIdentity(track),
        renderItem,
        ListEmptyComponent: (
          <EmptyState
            icon="eye-off-outline"
            illustration="noHiddenTracks"
            title="No hidden songs"
            message="Choose “Don’t play again” in a song’s menu, and pools and playlists leave it out."
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.textInset - spacing.cardInset },
});
