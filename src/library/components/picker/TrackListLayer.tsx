import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import type { Track } from '../../../services/musicProvider';
import { useStopAuditionOnLeave } from '../../audition/useAudition';
import type { TrackSelection } from '../../hooks/useTrackSelection';
import { getTotalDurationSec } from '../../models/track';
import { ROW_INSET } from '../MediaRow';
import { ResultsBar } from './ResultsBar';
import { SelectAllButton } from './SelectAllButton';
import { TrackOption } from './TrackOption';

export const HEADING_ARTWORK_SIZE = 84;

export interface LayerProps {
  footer: ReactNode;
  onBack: () => void;
  /** Null only shows the tracks. */
  selection: TrackSelection | null;
}

interface TrackListLayerProps extends LayerProps {
  artwork: ReactNode;
  name: string;
  title: string;
  tracks: readonly Track[];
  emptyList?: ReactElement;
  subtitle?: string;
}

/** The tracks of one playlist, artist or album. */
export function TrackListLayer({
  artwork,
  footer,
  name,
  onBack,
  selection,
  title,
  tracks,
  emptyList,
  subtitle,
}: TrackListLayerProps): ReactElement {
  useStopAuditionOnLeave();
  const isLargeText = useIsLargeText();
  return (
    <ListScreen
      footer={footer}
      header={
        <>
          <View style={styles.heading}>
            {!isLargeText && artwork}
            <View style={styles.text}>
              <AppText role="heading" variant="title" numberOfLines={4}>
                {name}
              </AppText>
              {subtitle !== undefined && (
                <AppText color={colors.secondaryText} numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
          </View>
          <ResultsBar
            action={
              selection && (
                <SelectAllButton
                  hasTrack={({ id }) => tracks.some(track => track.id === id)}
                  listAllTracks={() => tracks}
                  selection={selection}
                  shownTracks={tracks}
                />
              )
            }
            summary={
              tracks.length > 0
                ? `${formatCount(tracks.length, 'song')} · ${formatDuration(getTotalDurationSec(tracks))}`
                : ''
            }
          />
        </>
      }
      leading={
        <IconButton
          icon="chevron-left"
          iconSize={28}
          label="Back to library"
          onPress={onBack}
        />
      }
      list={{
        data: tracks,
        ListEmptyComponent: emptyList,
        renderItem: ({ item }) => (
          <TrackOption selection={selection} track={item} />
        ),
      }}
      title={title}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: ROW_INSET,
    paddingTop: 4,
  },
  text: { flex: 1, gap: 2 },
});
