import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { PressHandler } from '../../../components/PressableSurface';
import { Sheet } from '../../../components/Sheet';
import { formatCount } from '../../../formatting/formatCount';
import {
  getActivePicks,
  getFreeTrackCount,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import { PickedTrackList } from './PickedTrackList';

const LIMIT_TEXT = `A block holds up to ${MAX_PICKED_TRACK_COUNT} songs.`;

interface PickedTrackSheetProps {
  draft: BlockDraft;
  isOpen: boolean;
  onAddTracks: PressHandler;
  onClose: () => void;
  onEdit: (edit: DraftEdit) => void;
  onEditStart: (trackId: string) => void;
}

export function PickedTrackSheet({
  draft,
  isOpen,
  onAddTracks,
  onClose,
  onEdit,
  onEditStart,
}: PickedTrackSheetProps): ReactElement {
  const picks = getActivePicks(draft);
  const isFull = getFreeTrackCount(draft) === 0;
  const isOrdered = draft.type === 'fixed';
  const usageText = isOrdered
    ? 'Played in order. Tap a song to move it or to set where it starts.'
    : 'Drawn at random on every run. Tap a song to set where it starts.';
  const message = isFull ? `${usageText}\n${LIMIT_TEXT}` : usageText;
  return (
    <Sheet
      hasList
      isOpen={isOpen}
      onClose={onClose}
      title={formatCount(picks.length, 'song')}
      message={picks.length > 0 ? message : undefined}
      footer={
        <View style={styles.buttons}>
          <Button
            icon="plus"
            isDisabled={isFull}
            label="Add songs"
            onPress={onAddTracks}
            style={styles.button}
            variant="secondary"
          />
          <Button label="Done" onPress={onClose} style={styles.button} />
        </View>
      }
    >
      <PickedTrackList
        isFull={isFull}
        isOrdered={isOrdered}
        onEdit={onEdit}
        onEditStart={onEditStart}
        picks={picks}
        startSettings={draft}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
