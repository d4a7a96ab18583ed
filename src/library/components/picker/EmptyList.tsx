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
    <View style={!isLargeText && styles.raised}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The blank results bar above it already provides this much space.
  raised: { marginTop: -sizes.touchTarget, pointerEvents: 'box-none' },
});
