import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RecyclingList } from '../../../components/RecyclingList';
import { Sheet } from '../../../components/Sheet';
import { efforts } from '../../../constants/efforts';
import { endRules } from '../../../constants/endRules';
import { formatEnding } from '../../../sessions/models/blockLabels';
import { hasPlayableTrack } from '../../models/planning/runDraft';
import type { RunState } from '../../models/runState';
import { formatBlockName, listSessionBlocks } from '../runLabels';

interface BlockChoiceSheetProps {
  onChoose: (blockIndex: number) => void;
  onClose: () => void;
  run: RunState;
}

/** Lists the blocks of `run` that can play. Open while it is mounted. */
export function BlockChoiceSheet({
  onChoose,
  onClose,
  run,
}: BlockChoiceSheetProps): ReactElement {
  const items = listSessionBlocks(run.plan)
    .map((block, blockIndex) => ({ block, blockIndex }))
    .filter(({ blockIndex }) => hasPlayableTrack(run, blockIndex));

  return (
    <Sheet
      footer={<Button label="Cancel" onPress={onClose} variant="secondary" />}
      hasList
      isOpen
      onClose={onClose}
      title="Choose a block"
    >
      <RecyclingList
        data={items}
        keyExtractor={({ blockIndex }) => String(blockIndex)}
        renderItem={({ item: { block, blockIndex } }) => (
          <View style={styles.row}>
            <ListRow
              detail={`Block ${blockIndex + 1} · ${formatEnding(block)}`}
              icon={endRules[block.endRule].icon}
              iconColor={efforts[block.effort].color}
              label={formatBlockName(block)}
              onPress={() => onChoose(blockIndex)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 7 } });
