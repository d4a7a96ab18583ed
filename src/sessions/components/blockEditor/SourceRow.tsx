import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { Icon } from '../../../components/Icon';
import {
  PressableSurface,
  type PressHandler,
} from '../../../components/PressableSurface';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors } from '../../../constants/theme';
import { preventUnitBreaks } from '../../../formatting/preventUnitBreaks';
import type { CoverTrack } from '../../../utils/coverTracks';

const TILE_SIZE = 48;

interface SourceRowProps {
  detail: string;
  onPress: PressHandler;
  title: string;
  /** Describes picked music. Without it, the row is an invitation to pick. */
  selection?: { actionLabel: string; coverTracks: CoverTrack[] };
  /** Replaces `detail`. */
  invalidReason?: string | null;
}

/** The row that shows a block's music, and opens it. */
export function SourceRow({
  detail,
  onPress,
  title,
  selection,
  invalidReason = null,
}: SourceRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const note = invalidReason ?? detail;
  return (
    <PressableSurface
      aria-label={[title, note, selection?.actionLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {selection && !isLargeText && (
        <ArtworkMosaic size={TILE_SIZE} tracks={selection.coverTracks} />
      )}
      {!selection && (
        <View style={styles.addTile}>
          <Icon name="plus" size={28} color={colors.textOnAccent} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={invalidReason ? colors.warning : colors.secondaryText}
        >
          {preventUnitBreaks(note)}
        </AppText>
      </View>
      <View style={styles.action}>
        {selection && (
          <AppText
            variant="callout"
            color={colors.secondaryText}
            maxFontSizeMultiplier={1.4}
          >
            {selection.actionLabel}
          </AppText>
        )}
        <Icon name="chevron-right" size={22} color={colors.disabledText} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 9,
  },
  addTile: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderCurve: 'continuous',
    borderRadius: 12,
    height: TILE_SIZE,
    justifyContent: 'center',
    width: TILE_SIZE,
  },
  text: { flex: 1, gap: 1 },
  action: { alignItems: 'center', flexDirection: 'row', gap: 2 },
});
