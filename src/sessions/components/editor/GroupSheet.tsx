import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/DeferredMount';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { Sheet } from '../../../components/Sheet';
import { Toggle } from '../../../components/Toggle';
import { efforts } from '../../../constants/efforts';
import { colors, sizes } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import { formatEnding } from '../../models/blockLabels';
import { formatPlannedTime } from '../../models/estimate';
import {
  listGroupBlocks,
  listGroupCandidates,
  toggleGroupBlock,
  upsertGroup,
} from '../../models/groupEdits';
import { ROUND_COUNT_RANGE } from '../../models/limits';
import { countPlayedBlocks } from '../../models/rounds';
import type { Block, RepeatGroup, Session } from '../../models/session';
import { parseCount } from '../../models/timeInput';
import { validateSessionLimits } from '../../models/validation';
import { CountStepper } from '../stepper/CountStepper';

/** With more, the group itself could start below the fold. */
const MAX_PRECEDING_BLOCK_COUNT = 2;
/** These options fill the tallest sheet. The later ones mount in a background render. */
const FIRST_BATCH_SIZE = 12;

interface BlockOptionProps {
  block: Block;
  isChecked: boolean;
  onPress: () => void;
}

function BlockOption({
  block,
  isChecked,
  onPress,
}: BlockOptionProps): ReactElement {
  const { card, color } = efforts[block.effort];
  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${block.name}, ${formatEnding(block)}`}
      onPress={onPress}
      style={[styles.option, isChecked && { backgroundColor: card }]}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? color : colors.secondaryText}
      />
      <View style={styles.optionText}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {block.name}
        </AppText>
        <AppText
          variant="secondary"
          color={isChecked ? color : colors.secondaryText}
        >
          {formatEnding(block)}
        </AppText>
      </View>
    </PressableSurface>
  );
}

interface GroupSheetProps {
  /** A group of `session`, or a new one. */
  initialGroup: RepeatGroup;
  onClose: () => void;
  onSave: (group: RepeatGroup) => void;
  session: Session;
}

/** Sets a group's rounds and blocks. Open while it is mounted. */
export function GroupSheet({
  initialGroup,
  onClose,
  onSave,
  session,
}: GroupSheetProps): ReactElement {
  const lookup = useLibraryLookup();
  const [draftGroup, setDraftGroup] = useState(initialGroup);
  const [countText, setCountText] = useState(String(initialGroup.roundCount));
  const group = { ...draftGroup, roundCount: parseCount(countText) ?? 0 };
  const error = validateSessionLimits(upsertGroup(session, group));
  const candidates = listGroupCandidates(session, initialGroup);
  const firstIndex = candidates.findIndex(
    ({ id }) => id === initialGroup.blockIds[0],
  );
  const visibleCandidates = candidates.slice(
    Math.max(0, firstIndex - MAX_PRECEDING_BLOCK_COUNT),
  );
  const laterCandidates = visibleCandidates.slice(FIRST_BATCH_SIZE);
  const groupBlocks = listGroupBlocks(session.blocks, group);
  const hasOneBlock = groupBlocks.length === 1;
  const structure = { blocks: groupBlocks, repeatGroups: [group] };

  function saveGroup(): void {
    onSave(group);
    onClose();
  }

  const renderOption = (block: Block): ReactElement => (
    <BlockOption
      key={block.id}
      block={block}
      isChecked={group.blockIds.includes(block.id)}
      onPress={() =>
        setDraftGroup(toggleGroupBlock(draftGroup, candidates, block.id))
      }
    />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Repeat"
      footer={
        <>
          {error === null ? (
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={1.4}
              style={styles.note}
            >
              {`Plays ${formatCount(countPlayedBlocks(structure), 'block')} · ${formatPlannedTime(structure, lookup)}`}
            </AppText>
          ) : (
            <AlertText
              maxFontSizeMultiplier={1.4}
              style={styles.note}
              text={error}
            />
          )}
          <Button
            isDisabled={error !== null}
            label="Save rounds"
            onPress={saveGroup}
          />
        </>
      }
    >
      <CountStepper
        label="Rounds"
        onChangeText={setCountText}
        range={ROUND_COUNT_RANGE}
        text={countText}
        tint={colors.accent}
        unit="round"
      />
      <View style={styles.options}>
        <View style={styles.toggle}>
          <Toggle
            detail={
              hasOneBlock
                ? 'Needs two blocks or more.'
                : 'The last round ends one block early.'
            }
            isDisabled={hasOneBlock}
            label="Skip the last block"
            onChange={skipsLastBlock =>
              setDraftGroup({ ...draftGroup, skipsLastBlock })
            }
            value={group.skipsLastBlock}
          />
        </View>
        {visibleCandidates.slice(0, FIRST_BATCH_SIZE).map(renderOption)}
        {laterCandidates.length > 0 && (
          <DeferredMount>{laterCandidates.map(renderOption)}</DeferredMount>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
  options: { gap: 4 },
  option: {
    alignItems: 'center',
    borderRadius: 18,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  optionText: {
    alignItems: 'baseline',
    columnGap: 10,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: { maxWidth: '100%' },
  toggle: { paddingHorizontal: 12 },
});
