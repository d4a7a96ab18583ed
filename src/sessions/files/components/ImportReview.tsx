import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { Icon } from '../../../components/Icon';
import { ListScreen } from '../../../components/ListScreen';
import { SectionTitle } from '../../../components/SectionTitle';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatClock } from '../../../formatting/formatClock';
import {
  MediaRow,
  ROW_ARTWORK_SIZE,
  ROW_INSET,
} from '../../../library/components/MediaRow';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import { getTrackArtist, getTrackTitle } from '../../../library/models/track';
import type { SessionContent } from '../../models/sessionContent';
import { matchSessionFile } from '../models/matchSessionFile';
import type { FileTrack, SessionFile } from '../models/sessionFile';
import { ImportOverview } from './ImportOverview';

interface ImportReviewProps {
  file: SessionFile;
  onImport: (content: SessionContent) => void;
}

function renderMissingTrack({ item }: { item: FileTrack }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <MediaRow
        artwork={
          <View style={styles.tile}>
            <Icon name="music-note-off" color={colors.secondaryText} />
          </View>
        }
        detail={formatClock(item.durationSec)}
        subtitle={getTrackArtist(item)}
        title={getTrackTitle(item)}
      />
    </View>
  );
}

/** Matches `file` again after each change of the library. */
export function ImportReview({
  file,
  onImport,
}: ImportReviewProps): ReactElement {
  const { library } = useAppModules();
  const lookup = useLibraryLookup();
  const isSyncing = useStore(
    library.store,
    state => state.syncStatus === 'syncing',
  );
  const match = useMemo(() => {
    const { findPlaylist, findTrack } = library;
    return matchSessionFile(file, { ...lookup, findPlaylist, findTrack });
  }, [file, library, lookup]);

  return (
    <ListScreen
      largeTitle={file.session.name}
      leading={<BackButton icon="close" label="Close" />}
      title="Import"
      header={
        <>
          <ImportOverview match={match} />
          {match.missingTracks.length > 0 && (
            <SectionTitle
              title="Not found"
              trailing={
                <Button
                  isCompact
                  isLoading={isSyncing}
                  label="Check again"
                  onPress={library.syncLibrary}
                  variant="plain"
                />
              }
            />
          )}
        </>
      }
      footer={
        <FloatingPanel>
          <Button
            icon="tray-arrow-down"
            label="Import session"
            onPress={() => onImport(match.content)}
          />
        </FloatingPanel>
      }
      list={{
        data: match.missingTracks,
        keyExtractor: track => track.id,
        renderItem: renderMissingTrack,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: ROW_INSET },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: 10,
    height: ROW_ARTWORK_SIZE,
    justifyContent: 'center',
    width: ROW_ARTWORK_SIZE,
  },
});
