import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { RecyclingList } from './RecyclingList';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Scrolls above the first item, with the card gap between its elements. */
  header?: ReactNode;
  list: Omit<
    FlashListProps<Item>,
    'contentContainerStyle' | 'ListHeaderComponent' | 'onScroll'
  >;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardGap(): ReactElement {
  return <View style={styles.cardGap} />;
}

/** A `Screen` whose content is a recycling list. Its items get the card inset. */
export function ListScreen<Item>({
  header,
  list,
  listRef,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  return (
    <ScreenFrame
      {...frameProps}
      scrollToOffset={offset =>
        ref.current?.scrollToOffset({ offset, animated: true })
      }
      renderScrollView={({ scrollProps, contentInsets, titleElement }) => (
        <RecyclingList
          ref={ref}
          // Growing lets an empty state center itself, as it does in a `Screen`.
          contentContainerStyle={{
            ...contentInsets,
            flexGrow: list.data?.length ? 0 : 1,
          }}
          ListHeaderComponent={
            titleElement || header ? (
              <View style={styles.header}>
                {titleElement}
                {header}
              </View>
            ) : null
          }
          {...scrollProps}
          {...list}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cardGap: { height: spacing.cardGap },
  header: {
    gap: spacing.cardGap,
    paddingBottom: spacing.cardGap,
    paddingTop: 4,
  },
});
