import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Icon } from '../../components/Icon';
import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { MoveHandler } from './moveActions';

const FIRST_BATCH_SIZE = 8;
const BATCH_SIZE = 3;
const BATCH_DELAY_MS = 16;

interface SortableListProps<Item> {
  items: Item[];
  keyExtractor: (item: Item) => string;
  onMove: MoveHandler;
  /** Each item contains a `DragHandle`. */
  renderItem: SortableGridRenderItem<Item>;
  /** The scroll view that a drag to the edge scrolls. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  rowGap?: number;
}

/** A sortable grid cannot recycle, so the rows below the fold mount in batches. */
function useMountedItems<Item>(items: Item[]): Item[] {
  const [mountedCount, setMountedCount] = useState(FIRST_BATCH_SIZE);
  useEffect(() => {
    if (mountedCount >= items.length) return;
    const timerId = setTimeout(
      () => setMountedCount(mountedCount + BATCH_SIZE),
      BATCH_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [items.length, mountedCount]);
  return useMemo(() => items.slice(0, mountedCount), [items, mountedCount]);
}

export function SortableList<Item>({
  items,
  keyExtractor,
  onMove,
  renderItem,
  scrollRef,
  rowGap = 0,
}: SortableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  return (
    <Sortable.Grid
      customHandle
      activeItemScale={1.03}
      data={useMountedItems(items)}
      dragActivationDelay={0}
      // A drag activates on the next frame, and by default a move of 5 pt before that cancels it.
      dragActivationFailOffset={sizes.touchTarget}
      enableActiveItemSnap={false}
      inactiveItemOpacity={0.7}
      keyExtractor={keyExtractor}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      onDragStart={() => haptics.triggerHaptic('impact')}
      onOrderChange={() => haptics.triggerHaptic('selection')}
      overDrag="vertical"
      renderItem={renderItem}
      rowGap={rowGap}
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
