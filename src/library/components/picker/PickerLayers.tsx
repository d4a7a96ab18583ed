import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DeferredMount } from '../../../components/DeferredMount';
import { durationsMs } from '../../../constants/theme';

interface PickerLayersProps {
  browser: ReactNode;
  /** Covers `browser`, which keeps its query and scroll position. */
  layer: ReactElement | null;
  onCloseLayer: () => void;
}

export function PickerLayers({
  browser,
  layer,
  onCloseLayer,
}: PickerLayersProps): ReactElement {
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={layer !== null}
        collapsable={false}
        style={styles.fill}
      >
        {browser}
      </View>
      {layer && (
        <Animated.View
          entering={FadeIn.duration(durationsMs.transition)}
          onAccessibilityEscape={onCloseLayer}
          style={StyleSheet.absoluteFill}
        >
          <DeferredMount>{layer}</DeferredMount>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
