import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

/** A row above a list that scrolls sideways, from edge to edge of the screen. */
export function Shelf({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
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
