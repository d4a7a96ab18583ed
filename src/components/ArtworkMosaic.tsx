import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { selectCoverTracks, type CoverTrack } from '../utils/coverTracks';
import { Artwork } from './Artwork';
import { Icon } from './Icon';

/** A smaller mosaic shows one cover, because its tiles would be illegible. */
const MIN_TILED_SIZE = 52;
/** By cover count, the cover of each tile. A repeated cover lies on a diagonal. */
const coverIndexesByCount = [[], [0], [0, 1, 1, 0], [0, 1, 2, 0], [0, 1, 2, 3]];
const tilePositions = [
  { left: 0, position: 'absolute', top: 0 },
  { position: 'absolute', right: 0, top: 0 },
  { bottom: 0, left: 0, position: 'absolute' },
  { bottom: 0, position: 'absolute', right: 0 },
] as const;

interface ArtworkMosaicProps {
  size: number;
  /** Any number of tracks. The first four albums are shown. */
  tracks: readonly CoverTrack[];
  radius?: number;
}

export function ArtworkMosaic({
  size,
  tracks,
  radius = Math.round(size * 0.26),
}: ArtworkMosaicProps): ReactElement {
  const covers = selectCoverTracks(tracks);
  const coverCount = size < MIN_TILED_SIZE ? 1 : covers.length;
  const tiles = (coverIndexesByCount[coverCount] ?? []).flatMap(
    coverIndex => covers[coverIndex] ?? [],
  );
  // Images appear asynchronously anyway, so a new row does not wait for them.
  const showsTiles = useDeferredValue(true, false);
  const tileSize = tiles.length === 1 ? size : size / 2;

  return (
    <View
      aria-hidden
      style={[
        styles.mosaic,
        { borderRadius: radius, height: size, width: size },
      ]}
    >
      {tiles.length === 0 && (
        <Icon
          name="music-note"
          size={size * 0.44}
          color={colors.secondaryText}
        />
      )}
      {showsTiles &&
        tiles.map((track, index) => (
          <Artwork
            key={index}
            radius={0}
            size={tileSize}
            style={tilePositions[index]}
            track={track}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    alignItems: 'center',
    backgroundColor: colors.glass,
    borderCurve: 'continuous',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
