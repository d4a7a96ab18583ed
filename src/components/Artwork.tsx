import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, durationsMs } from '../constants/theme';
import type { CoverTrack } from '../utils/coverTracks';
import { Icon } from './Icon';
import { useArtworkUri } from './useArtworkUri';

/** The golden angle, so that names that differ in one character get distant hues. */
const HUE_STEP = 137;

interface ArtworkProps {
  size: number;
  track: CoverTrack;
  radius?: number;
}

function getPlaceholderColors(album: string): [string, string] {
  const hue = [...album].reduce(
    (hash, character) => ((hash + character.charCodeAt(0)) * HUE_STEP) % 360,
    0,
  );
  return [`hsl(${hue}, 48%, 38%)`, `hsl(${(hue + 50) % 360}, 55%, 16%)`];
}

/** The cover of a track, over a gradient that shows until or unless it loads. */
export const Artwork = memo(function Artwork({
  size,
  track,
  radius = Math.round(size * 0.21),
}: ArtworkProps): ReactElement {
  const uri = useArtworkUri(track.id, size);
  return (
    <LinearGradient
      aria-hidden
      colors={getPlaceholderColors(track.album)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.frame,
        { borderRadius: radius, height: size, width: size },
      ]}
    >
      <Icon
        name="music-note"
        size={size * 0.44}
        color={applyOpacity(colors.text, 0.6)}
      />
      {uri !== null && (
        <Image
          accessibilityIgnoresInvertColors
          // The source is a cached file, and a second copy would outlive Delete all data.
          cachePolicy="memory"
          recyclingKey={track.id}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          transition={durationsMs.press}
        />
      )}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
