import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { colors, spacing } from '../../../constants/theme';
import {
  describeUnusedPicks,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import { blockTypeLabels } from '../../models/blockLabels';
import { blockTypeSchema, type Block } from '../../models/session';
import { PlaylistSource } from './PlaylistSource';
import { SongSource } from './SongSource';

const typeOptions = blockTypeSchema.options.map(value => ({
  value,
  label: blockTypeLabels[value],
}));

interface MusicSettingsProps {
  /** `draft`, converted. */
  block: Block;
  draft: BlockDraft;
  onEdit: (edit: DraftEdit) => void;
}

/** The block's type, and the songs or the playlist that the type needs. */
export function MusicSettings({
  block,
  draft,
  onEdit,
}: MusicSettingsProps): ReactElement {
  const unusedPicksText = describeUnusedPicks(draft);
  return (
    <>
      <SegmentedControl
        label="Block type"
        onChange={type => onEdit(current => ({ ...current, type }))}
        options={typeOptions}
        value={draft.type}
      />
      {draft.type === 'playlist' ? (
        <PlaylistSource block={block} onEdit={onEdit} />
      ) : (
        <SongSource block={block} draft={draft} onEdit={onEdit} />
      )}
      {unusedPicksText !== null && (
        <AlertText
          color={colors.warning}
          style={styles.note}
          text={unusedPicksText}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.textInset - spacing.cardInset },
});
