import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCommonValuesContext } from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors, radii, sizes } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import type { LibraryLookup } from '../../../library/models/track';
import type { GroupActions } from '../../hooks/useGroupActions';
import { getGroupRowKey } from '../../models/editorRows';
import { formatPlannedTime } from '../../models/estimate';
import { listGroupBlocks } from '../../models/groupEdits';
import type { Block, RepeatGroup } from '../../models/session';

/** From a group's outline to its cards. */
export const GROUP_INSET = 6;

/** Follows the sortable list's layout, so it grows while a block is dragged in. */
function GroupOutline({ groupId }: { groupId: string }): ReactElement {
  const { itemLayoutPositions } = useCommonValuesContext();
  const startKey = getGroupRowKey('groupStart', groupId);
  const endKey = getGroupRowKey('groupEnd', groupId);
  const sizeStyle = useAnimatedStyle(() => {
    const start = itemLayoutPositions.get()[startKey];
    const end = itemLayoutPositions.get()[endKey];
    // A row has no position until it is mounted and measured.
    return start && end
      ? { height: end.y - start.y, opacity: 1 }
      : { height: 0, opacity: 0 };
  });
  return <Animated.View style={[styles.outline, sizeStyle]} />;
}

interface GroupHeaderProps {
  actions: GroupActions;
  /** The session's blocks. */
  blocks: Block[];
  group: RepeatGroup;
  lookup: LibraryLookup;
}

export function GroupHeader({
  actions,
  blocks,
  group,
  lookup,
}: GroupHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const groupBlocks = listGroupBlocks(blocks, group);
  const blockNames = groupBlocks.map(({ name }) => name).join(' and ');
  const roundsText = formatCount(group.roundCount, 'round');
  const timeText = formatPlannedTime(
    { blocks: groupBlocks, repeatGroups: [group] },
    lookup,
  );

  return (
    <View>
      <GroupOutline groupId={group.id} />
      <View style={styles.header}>
        <PressableSurface
          aria-label={`${roundsText} of ${blockNames}, ${timeText}`}
          accessibilityHint="Edits the rounds"
          accessibilityActions={[
            { name: 'moveUp', label: 'Move up' },
            { name: 'moveDown', label: 'Move down' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.moveGroup(
              group,
              nativeEvent.actionName === 'moveUp' ? -1 : 1,
            )
          }
          onPress={() => actions.openGroupSheet(group)}
          style={styles.title}
        >
          {!isLargeText && <Icon name="repeat" size={21} />}
          <View style={styles.text}>
            <AppText variant="headline" maxFontSizeMultiplier={1.5}>
              {roundsText}
            </AppText>
            <AppText isTabular variant="secondary" maxFontSizeMultiplier={1.5}>
              {timeText}
            </AppText>
          </View>
        </PressableSurface>
        <IconButton
          icon="minus"
          label={`Fewer rounds of ${blockNames}`}
          onPress={() => actions.changeRoundCount(group, -1)}
          size={sizes.touchTarget}
        />
        <IconButton
          icon="plus"
          label={`More rounds of ${blockNames}`}
          onPress={() => actions.changeRoundCount(group, 1)}
          size={sizes.touchTarget}
        />
        <IconButton
          icon="dots-horizontal"
          label={`Options for the rounds of ${blockNames}`}
          onPress={() => actions.showGroupMenu(group)}
          size={sizes.touchTarget}
          tint={colors.text}
          variant="plain"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderColor: colors.control,
    borderCurve: 'continuous',
    borderRadius: radii.card + GROUP_INSET,
    borderWidth: 1,
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    paddingLeft: 20,
    paddingRight: GROUP_INSET + 5,
    paddingVertical: 7,
  },
  title: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 9,
    minHeight: sizes.touchTarget,
  },
  text: {
    alignItems: 'baseline',
    columnGap: 7,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
