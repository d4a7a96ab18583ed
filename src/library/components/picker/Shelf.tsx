import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

interface ShelfProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A row above a list that scrolls sideways, from edge to edge of the screen. */
export function Shelf({ children, ref }: ShelfProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { marginBottom: -4, marginHorizontal: -spacing.cardInset },
  content: { gap: 8, paddingHorizontal: spacing.cardInset },
});
