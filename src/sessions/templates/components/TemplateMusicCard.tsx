import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import {
  PressableSurface,
  type PressHandler,
} from '../../../components/PressableSurface';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { efforts } from '../../../constants/efforts';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { formatDuration } from '../../../formatting/formatDuration';
import { preventUnitBreaks } from '../../../formatting/preventUnitBreaks';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import {
  getPlaylistName,
  type LibraryLookup,
} from '../../../library/models/track';
import { getTrackTotals } from '../../models/blockTracks';
import type { Block, Effort } from '../../models/session';
import { validateBlock } from '../../models/validation';

const TILE_SIZE = 56;

interface TemplateMusicCardProps {
  /** A block with the chosen music, or null while none is chosen. */
  block: Block | null;
  effort: Effort;
  /** Shown while no music is chosen. */
  placeholder: { title: string; detail: string };
  onPress: PressHandler;
  partName: string;
}

function describeMusic(
  block: Block,
  lookup: LibraryLookup,
): { title: string; detail: string } {
  const { durationSec, trackCount } = getTrackTotals(block, lookup);
  const countText = formatCount(trackCount, 'song');
  const durationText = formatDuration(durationSec);
  const playlist = block.playlistId && lookup.getPlaylist(block.playlistId);
  return playlist
    ? {
        title: getPlaylistName(playlist),
        detail: `${countText} · ${durationText}`,
      }
    : { title: countText, detail: durationText };
}

export function TemplateMusicCard({
  block,
  effort,
  placeholder,
  onPress,
  partName,
}: TemplateMusicCardProps): ReactElement {
  const lookup = useLibraryLookup();
  const isLargeText = useIsLargeText();
  const { card, color } = efforts[effort];
  const { title, detail } = block ? describeMusic(block, lookup) : placeholder;
  const invalidReason = block && validateBlock(block, lookup);
  const tile = block ? (
    <ArtworkMosaic
      size={TILE_SIZE}
      tracks={getTrackTotals(block, lookup).coverTracks}
    />
  ) : (
    <View style={[styles.addTile, { backgroundColor: color }]}>
      <Icon name="plus" size={28} color={colors.textOnAccent} />
    </View>
  );

  return (
    <PressableSurface
      aria-label={`${partName}, ${title}, ${invalidReason ?? detail}`}
      onPress={onPress}
    >
      <Card color={invalidReason ? colors.card : card} style={styles.card}>
        {!isLargeText && tile}
        <View style={styles.text}>
          <AppText variant="secondary" color={color} style={styles.partName}>
            {partName}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color={invalidReason ? colors.warning : colors.secondaryTextOnTint}
            numberOfLines={2}
          >
            {invalidReason ?? preventUnitBreaks(detail)}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.secondaryTextOnTint} />
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 14, padding: 16 },
  addTile: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: 15,
    height: TILE_SIZE,
    justifyContent: 'center',
    width: TILE_SIZE,
  },
  text: { flex: 1, gap: 1 },
  partName: { fontWeight: '600' },
});
