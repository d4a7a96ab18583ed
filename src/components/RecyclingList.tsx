import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';

// With the default, an item inserted at the top would stay out of view.
const fixedScrollOffset = { disabled: true };

/** An opening list renders little beyond its visible rows. VoiceOver needs the next one. */
const drawDistances = { atTop: 30, scrolled: 250 };
// By default FlashList fills the screen two rows at a time, with a render and a layout for each two.
const initialBatch = { initialDrawBatchSize: 12 };

/** The FlashList of every screen and sheet. */
export function RecyclingList<Item>({
  onScroll,
  ...listProps
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? drawDistances.scrolled : drawDistances.atTop}
      indicatorStyle="white"
      maintainVisibleContentPosition={fixedScrollOffset}
      onScroll={event => {
        setIsScrolled(event.nativeEvent.contentOffset.y > 0);
        onScroll?.(event);
      }}
      overrideProps={initialBatch}
      {...listProps}
    />
  );
}
