import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { colors } from '../../../constants/theme';
import {
  describeUnusedPicks,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import { blockTypeLabels } from '../../models/blockLabels';
import { blockTypeSchema, type Block } from '../../models/session';
import { MusicOptions } from './MusicOptions';
import { PickedTrackSource } from './PickedTrackSource';
import { PlaylistSource } from './PlaylistSource';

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

/** The block's type, the tracks or the playlist that the type needs, and their options. */
export function MusicSettings({
  block,
  draft,
  onEdit,
}: MusicSettingsProps): ReactElement {
  const unusedPicksText = describeUnusedPicks(draft);
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Block type"
        onChange={type => onEdit(current => ({ ...current, type }))}
        options={typeOptions}
        value={draft.type}
      />
      <View style={styles.content}>
        {draft.type === 'playlist' ? (
          <PlaylistSource block={block} onEdit={onEdit} />
        ) : (
          <PickedTrackSource block={block} draft={draft} onEdit={onEdit} />
        )}
        <MusicOptions block={block} onEdit={onEdit} />
        {unusedPicksText !== null && (
          <AlertText
            color={colors.warning}
            style={styles.note}
            text={unusedPicksText}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2 },
  content: { paddingBottom: 11, paddingHorizontal: 11 },
  note: { paddingTop: 8 },
});
