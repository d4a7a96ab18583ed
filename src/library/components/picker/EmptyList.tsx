import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { sizes } from '../../../constants/theme';

/** An `EmptyState` whose action stays above the panel on a small phone. */
export function EmptyList(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.largeTextContainer : styles.container}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The blank results bar above it already provides this much space.
  container: { marginTop: -sizes.touchTarget, pointerEvents: 'box-none' },
  // Without an illustration, the title must stay below the bar's Offline badge.
  largeTextContainer: { marginTop: -20, pointerEvents: 'box-none' },
});
