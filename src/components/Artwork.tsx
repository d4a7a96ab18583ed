import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors, durationsMs } from '../constants/theme';
import type { CoverTrack } from '../utils/coverTracks';
import { Icon } from './Icon';
import { isThumbnail, useArtworkUri } from './useArtworkUri';

/** The golden angle, so that names that differ in one character get distant hues. */
const HUE_STEP = 137;

interface ArtworkProps {
  size: number;
  track: CoverTrack;
  radius?: number;
  /** For layout only. */
  style?: Pick<ViewStyle, 'bottom' | 'left' | 'position' | 'right' | 'top'>;
}

function getPlaceholderColors(album: string): [string, string] {
  const hue = [...album].reduce(
    (hash, character) => ((hash + character.charCodeAt(0)) * HUE_STEP) % 360,
    0,
  );
  return [`hsl(${hue}, 48%, 38%)`, `hsl(${(hue + 50) % 360}, 55%, 16%)`];
}

/** The cover of a track, or a gradient if it has none that loads. */
export const Artwork = memo(function Artwork({
  size,
  track,
  radius = Math.round(size * 0.21),
  style,
}: ArtworkProps): ReactElement {
  const uri = useArtworkUri(track.id, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const placeholderColors = getPlaceholderColors(track.album);
  const shape = {
    backgroundColor: placeholderColors[1],
    borderRadius: radius,
    height: size,
    width: size,
  };

  if (uri === undefined) return <View style={[shape, style]} />;
  if (uri === null || uri === failedUri) {
    return (
      <LinearGradient
        aria-hidden
        colors={placeholderColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.placeholder, shape, style]}
      >
        <Icon
          name="music-note"
          size={size * 0.44}
          color={applyOpacity(colors.text, 0.6)}
        />
      </LinearGradient>
    );
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      aria-hidden
      // The source is a cached file, and a second copy would outlive Delete all data.
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      recyclingKey={track.id}
      source={{ uri }}
      style={[shape, style]}
      // A thumbnail would fade in again each time its row is recycled.
      transition={isThumbnail(size) ? null : durationsMs.press}
    />
  );
});

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
