import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { describeGroup, type PickerGroup } from '../../models/pickerResults';
import { getTrackArtist } from '../../models/track';
import { MediaRow, ROW_ARTWORK_SIZE, ROW_INSET } from '../MediaRow';
import { GroupArtwork } from './GroupArtwork';

interface GroupOptionProps {
  group: PickerGroup;
  onOpen: (group: PickerGroup) => void;
}

/** The row of an artist or an album. */
export const GroupOption = memo(function GroupOption({
  group,
  onOpen,
}: GroupOptionProps): ReactElement {
  const countText = formatCount(group.tracks.length, 'song');
  const isAlbum = group.kind === 'album';
  return (
    <PressableSurface
      aria-label={describeGroup(group)}
      onPress={() => onOpen(group)}
      style={styles.option}
    >
      <MediaRow
        artwork={<GroupArtwork group={group} size={ROW_ARTWORK_SIZE} />}
        detail={isAlbum ? countText : undefined}
        subtitle={isAlbum ? getTrackArtist(group) : countText}
        title={group.title}
        trailing={<Icon name="chevron-right" color={colors.secondaryText} />}
      />
    </PressableSurface>
  );
});

const styles = StyleSheet.create({ option: { paddingHorizontal: ROW_INSET } });
