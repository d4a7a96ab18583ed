import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { PressHandler } from '../../../components/PressableSurface';
import { Sheet } from '../../../components/Sheet';
import { formatCount } from '../../../formatting/formatCount';
import {
  getActiveSongs,
  getFreeSongCount,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import { SongList } from './SongList';

const LIMIT_TEXT = `A block holds up to ${MAX_PICKED_TRACK_COUNT} songs.`;

interface SongSheetProps {
  draft: BlockDraft;
  isOpen: boolean;
  onAddSongs: PressHandler;
  onClose: () => void;
  onEdit: (edit: DraftEdit) => void;
}

export function SongSheet({
  draft,
  isOpen,
  onAddSongs,
  onClose,
  onEdit,
}: SongSheetProps): ReactElement {
  const songs = getActiveSongs(draft);
  const isFull = getFreeSongCount(draft) === 0;
  const isOrdered = draft.type === 'fixed';
  const usageText = isOrdered
    ? 'Played in order. Tap a song to move it.'
    : 'Drawn at random on every run.';
  return (
    <Sheet
      hasList
      isOpen={isOpen}
      onClose={onClose}
      title={formatCount(songs.length, 'song')}
      message={isFull ? `${usageText}\n${LIMIT_TEXT}` : usageText}
      footer={
        <View style={styles.buttons}>
          <Button
            icon="plus"
            isDisabled={isFull}
            label="Add songs"
            onPress={onAddSongs}
            style={styles.button}
            variant="secondary"
          />
          <Button label="Done" onPress={onClose} style={styles.button} />
        </View>
      }
    >
      <SongList
        isFull={isFull}
        isOrdered={isOrdered}
        onEdit={onEdit}
        songs={songs}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
