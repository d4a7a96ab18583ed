import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { useSongActions } from '../../hooks/useSongActions';
import type { DraftEdit, PickedSong } from '../../models/blockDraft';
import { SortableList } from '../SortableList';
import { SongRow } from './SongRow';

/** A longer list recycles its rows, which rules out dragging. Its songs move by menu. */
const MAX_DRAGGABLE_SONG_COUNT = 40;

interface SongListProps {
  isFull: boolean;
  isOrdered: boolean;
  onEdit: (edit: DraftEdit) => void;
  songs: PickedSong[];
}

const getSongKey = (song: PickedSong): string => String(song.key);
// With the default, the viewport would follow the first visible song when it moves.
const fixedScrollOffset = { disabled: true };

export function SongList({
  isFull,
  isOrdered,
  onEdit,
  songs,
}: SongListProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const songCount = songs.length;
  const actions = useSongActions(onEdit, songCount, isFull);
  // Decided once, because changing the kind of list would reset its scroll offset.
  const [isDraggable] = useState(
    isOrdered && songCount <= MAX_DRAGGABLE_SONG_COUNT,
  );
  const renderSong = useCallback(
    ({ item, index }: { item: PickedSong; index: number }) => (
      <SongRow
        actions={actions}
        index={index}
        isDraggable={isDraggable}
        isLast={index === songCount - 1}
        isOrdered={isOrdered}
        song={item}
      />
    ),
    [actions, isDraggable, isOrdered, songCount],
  );

  if (songCount === 0) {
    return (
      <EmptyState
        icon="music-note-plus"
        illustration="tracks"
        message="Add at least one song to run this block."
        title="No songs"
      />
    );
  }

  return (
    <View style={styles.container}>
      {actions.movingIndex !== null && (
        <Banner
          action={{ label: 'Cancel', onPress: actions.cancelMove }}
          icon="swap-vertical"
          title="Tap its new position"
          tone="info"
        />
      )}
      {isDraggable ? (
        <Animated.ScrollView ref={scrollRef} indicatorStyle="white">
          <SortableList
            items={songs}
            keyExtractor={getSongKey}
            onMove={actions.moveSong}
            renderItem={renderSong}
            scrollRef={scrollRef}
          />
        </Animated.ScrollView>
      ) : (
        <FlashList
          data={songs}
          // FlashList does not render a row again when only its index changes.
          extraData={songs}
          indicatorStyle="white"
          keyExtractor={getSongKey}
          maintainVisibleContentPosition={fixedScrollOffset}
          renderItem={renderSong}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 6, paddingTop: 10 },
});
