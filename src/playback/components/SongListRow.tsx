import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { endRules } from '../../constants/endRules';
import { colors, spacing } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import { TrackRow } from '../../library/components/TrackRow';
import { getEntryLengthSec } from '../../services/trackLength';
import type { SongListItem } from '../models/songListItems';

export const SongListRow = memo(function SongListRow({
  item,
}: {
  item: SongListItem;
}): ReactElement {
  if (item.type === 'heading') {
    const { color, icon } = endRules[item.block.endRule];
    return (
      <View accessible role="heading" style={[styles.row, styles.heading]}>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="headline" numberOfLines={2} style={styles.name}>
          {item.block.name}
        </AppText>
        <AppText
          variant="callout"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={styles.ending}
        >
          {item.ending}
        </AppText>
      </View>
    );
  }

  const { entry, isAvailable } = item;
  const { endSec, track } = entry;
  return (
    <View accessible style={styles.row}>
      <TrackRow
        detail={isAvailable && endSec !== null ? 'Fades out' : undefined}
        isDimmed={!isAvailable}
        track={track}
        trailing={
          isAvailable ? (
            <AppText variant="secondary" isTabular>
              {formatClock(getEntryLengthSec(entry))}
            </AppText>
          ) : (
            <AppText
              variant="secondary"
              color={colors.warning}
              maxFontSizeMultiplier={1.3}
            >
              Unavailable
            </AppText>
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.textInset - spacing.cardInset },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingBottom: 6,
    paddingTop: 16,
  },
  name: { flex: 1 },
  ending: { fontWeight: '600', maxWidth: '45%', textAlign: 'right' },
});
