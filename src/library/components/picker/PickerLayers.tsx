import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs } from '../../../constants/theme';

interface PickerLayersProps {
  browser: ReactNode;
  onClosePlaylist: () => void;
  /** Covers `browser`, which keeps its query and scroll position. */
  playlistSongs: ReactElement | null;
}

export function PickerLayers({
  browser,
  onClosePlaylist,
  playlistSongs,
}: PickerLayersProps): ReactElement {
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={playlistSongs !== null}
        collapsable={false}
        style={styles.fill}
      >
        {browser}
      </View>
      {playlistSongs && (
        <Animated.View
          entering={FadeIn.duration(durationsMs.transition)}
          onAccessibilityEscape={onClosePlaylist}
          style={StyleSheet.absoluteFill}
        >
          {playlistSongs}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
