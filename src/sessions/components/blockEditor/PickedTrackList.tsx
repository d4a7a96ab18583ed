import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { RecyclingList } from '../../../components/RecyclingList';
import { useTrackActions } from '../../hooks/useTrackActions';
import type { DraftEdit, PickedTrack } from '../../models/blockDraft';
import type { StartSettings } from '../../models/trackStart';
import { SortableList } from '../SortableList';
import { PickedTrackRow } from './PickedTrackRow';

/** A longer list recycles its rows, which rules out dragging. Its tracks move by menu. */
const MAX_DRAGGABLE_TRACK_COUNT = 40;

interface PickedTrackListProps {
  isFull: boolean;
  isOrdered: boolean;
  onEdit: (edit: DraftEdit) => void;
  onEditStart: (trackId: string) => void;
  picks: PickedTrack[];
  startSettings: StartSettings;
}

const getPickKey = (pick: PickedTrack): string => String(pick.key);

export function PickedTrackList({
  isFull,
  isOrdered,
  onEdit,
  onEditStart,
  picks,
  startSettings: { skipsIntros, startSecByTrackId },
}: PickedTrackListProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const pickCount = picks.length;
  const actions = useTrackActions({
    isFull,
    isOrdered,
    onEdit,
    onEditStart,
    pickCount,
  });
  // Decided once, because changing the kind of list would reset its scroll offset.
  const [isDraggable] = useState(
    isOrdered && pickCount <= MAX_DRAGGABLE_TRACK_COUNT,
  );
  const renderTrack = useCallback(
    ({ item, index }: { item: PickedTrack; index: number }) => (
      <PickedTrackRow
        actions={actions}
        index={index}
        isDraggable={isDraggable}
        isLast={index === pickCount - 1}
        isOrdered={isOrdered}
        pick={item}
        skipsIntros={skipsIntros}
        startSecByTrackId={startSecByTrackId}
      />
    ),
    [
      actions,
      isDraggable,
      isOrdered,
      pickCount,
      skipsIntros,
      startSecByTrackId,
    ],
  );

  if (pickCount === 0) {
    return (
      <EmptyState
        icon="music-note-plus"
        illustration="noPickedTracks"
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
            items={picks}
            keyExtractor={getPickKey}
            onMove={actions.moveTrack}
            renderItem={renderTrack}
            scrollRef={scrollRef}
          />
        </Animated.ScrollView>
      ) : (
        <RecyclingList
          data={picks}
          // FlashList does not render a row again when only its index changes.
          extraData={picks}
          keyExtractor={getPickKey}
          renderItem={renderTrack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 6, paddingTop: 10 },
});
