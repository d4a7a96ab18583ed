import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { describeGroup, type PickerGroup } from '../../models/pickerResults';
import { getTrackArtist } from '../../models/track';
import { GroupArtwork } from './GroupArtwork';
import { Shelf } from './Shelf';

interface TopGroupsProps {
  groups: readonly PickerGroup[];
  onOpen: (group: PickerGroup) => void;
}

/** Matching artists and albums in one row, so that tracks stay in view above the keyboard. */
export const TopGroups = memo(function TopGroups({
  groups,
  onOpen,
}: TopGroupsProps): ReactElement | null {
  const shelfRef = useRef<ScrollView>(null);
  const bestMatchId = groups[0]?.id;
  // A new best match starts the row at its left end again.
  useEffect(() => {
    shelfRef.current?.scrollTo({ x: 0, animated: false });
  }, [bestMatchId]);

  if (groups.length === 0) return null;
  return (
    <Shelf ref={shelfRef}>
      {groups.map((group, index) => (
        <PressableSurface
          // By index, so that a keystroke reuses the views of the previous matches.
          key={index}
          aria-label={describeGroup(group)}
          onPress={() => onOpen(group)}
          style={styles.card}
        >
          <GroupArtwork group={group} size={44} />
          <View style={styles.text}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
            >
              {group.title}
            </AppText>
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
            >
              {group.kind === 'artist'
                ? `Artist · ${formatCount(group.tracks.length, 'song')}`
                : `Album · ${getTrackArtist(group)}`}
            </AppText>
          </View>
        </PressableSurface>
      ))}
    </Shelf>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderCurve: 'continuous',
    borderRadius: 18,
    flexDirection: 'row',
    gap: 10,
    maxWidth: 270,
    padding: 8,
    paddingRight: 16,
  },
  text: { flexShrink: 1, gap: 1 },
});
