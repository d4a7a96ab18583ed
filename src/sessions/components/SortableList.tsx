import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Icon } from '../../components/Icon';
import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';

const FIRST_BATCH_SIZE = 8;
const BATCH_SIZE = 3;
const BATCH_DELAY_MS = 16;

interface SortableListProps<Item> {
  items: Item[];
  keyExtractor: (item: Item) => string;
  /** Returns false to refuse the move. */
  onMove: (fromIndex: number, toIndex: number) => boolean | void;
  /** An item that can be dragged contains a `DragHandle`. */
  renderItem: SortableGridRenderItem<Item>;
  /** The scroll view that a drag to the edge scrolls. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** A sortable grid cannot recycle, so the rows below the fold mount in batches. */
function useMountedItems<Item>(items: Item[]): Item[] {
  const [mountedCount, setMountedCount] = useState(FIRST_BATCH_SIZE);
  const isComplete = mountedCount >= items.length;
  // From then on, an inserted row must not unmount the last one.
  if (isComplete && mountedCount !== Infinity) setMountedCount(Infinity);
  useEffect(() => {
    if (isComplete) return;
    const timerId = setTimeout(
      () => setMountedCount(mountedCount + BATCH_SIZE),
      BATCH_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [isComplete, mountedCount]);
  return useMemo(() => items.slice(0, mountedCount), [items, mountedCount]);
}

export function SortableList<Item>({
  items,
  keyExtractor,
  onMove,
  renderItem,
  scrollRef,
}: SortableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  // The grid keeps its own order until its items change, so a refusal remounts it.
  const [refusalCount, setRefusalCount] = useState(0);
  return (
    <Sortable.Grid
      key={refusalCount}
      customHandle
      activeItemScale={1.03}
      data={useMountedItems(items)}
      dragActivationDelay={0}
      // A drag activates on the next frame, and by default a move of 5 pt before that cancels it.
      dragActivationFailOffset={sizes.touchTarget}
      enableActiveItemSnap={false}
      inactiveItemOpacity={0.7}
      keyExtractor={keyExtractor}
      onDragEnd={({ fromIndex, toIndex }) => {
        if (onMove(fromIndex, toIndex) === false)
          setRefusalCount(refusalCount + 1);
      }}
      onDragStart={() => haptics.triggerHaptic('impact')}
      onOrderChange={() => haptics.triggerHaptic('selection')}
      overDrag="vertical"
      renderItem={renderItem}
      scrollableRef={scrollRef}
    />
  );
}

/** Hidden from screen readers, which use the row's move actions. */
export function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <Icon name="drag-horizontal-variant" color={colors.secondaryText} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
