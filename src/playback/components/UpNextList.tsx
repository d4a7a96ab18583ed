import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { RecyclingList } from '../../components/RecyclingList';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatCount } from '../../formatting/formatCount';
import { useEntryMenu } from '../hooks/useEntryMenu';
import {
  getBlockEntries,
  type RunDraft,
  type RunEntry,
} from '../models/planning/runDraft';
import {
  createUpNextItems,
  type TrackListItem,
} from '../models/trackListItems';
import { BlockButton } from './trackList/BlockButton';
import { EntryRow, NoteRow } from './trackList/EntryRow';

/** Leaves out the fields of a run that change while a track plays. */
function selectDraft(run: RunDraft): RunDraft {
  return {
    plan: run.plan,
    schedule: run.schedule,
    cursor: run.cursor,
    playedTracks: run.playedTracks,
    hiddenIdentities: run.hiddenIdentities,
    unavailableTrackIds: run.unavailableTrackIds,
  };
}

/** The rest of the run. `onJump` is called when the user starts a block from it. */
export function UpNextList({ onJump }: { onJump: () => void }): ReactElement {
  const { playback, services, toasts } = useAppModules();
  const draft = useStore(
    playback.store,
    useShallow(({ run }) => run && selectDraft(run)),
  );
  const [showsEarlierBlocks, setShowsEarlierBlocks] = useState(false);
  const currentBlockIndex = draft?.cursor.blockIndex ?? 0;
  const firstBlockIndex = showsEarlierBlocks ? 0 : currentBlockIndex;
  const items = useMemo(
    () => (draft ? createUpNextItems(draft, firstBlockIndex) : []),
    [draft, firstBlockIndex],
  );

  /** The run goes on while the menu is open, so the entry can have started or moved. */
  async function swapTrack(entry: RunEntry): Promise<void> {
    const { blockIndex, entryIndex } = entry;
    const scheduledEntry =
      draft && getBlockEntries(draft, blockIndex)[entryIndex];
    const isSwapped =
      scheduledEntry?.identity === entry.identity &&
      (await playback.sendCommand({
        action: 'swap',
        blockIndex,
        entryIndex,
        seed: services.random.createSeed(),
      }));
    if (!isSwapped)
      toasts.showToast({
        kind: 'info',
        text: 'The run has moved on, so nothing was swapped.',
      });
  }
  const showEntryMenu = useEntryMenu(draft, swapTrack);

  function jumpToBlock(blockIndex: number): Promise<boolean> {
    onJump();
    return playback.sendCommand({ action: 'jumpToBlock', blockIndex });
  }

  function renderItem({ item }: { item: TrackListItem }): ReactElement {
    if (item.type === 'block')
      return (
        <BlockButton
          block={item.block}
          blockIndex={item.blockIndex}
          currentBlockIndex={currentBlockIndex}
          onPress={() => jumpToBlock(item.blockIndex)}
        />
      );
    return (
      <View style={styles.inset}>
        {item.type === 'note' ? (
          <NoteRow text={item.text} />
        ) : (
          <EntryRow
            block={item.block}
            entry={item.entry}
            isAvailable={item.isAvailable}
            onOpenMenu={showEntryMenu}
          />
        )}
      </View>
    );
  }

  return (
    <RecyclingList
      data={items}
      getItemType={item => item.type}
      keyExtractor={item => item.key}
      ListHeaderComponent={
        firstBlockIndex > 0 ? (
          <Button
            icon="history"
            isCompact
            label={`Show ${formatCount(firstBlockIndex, 'earlier block')}`}
            onPress={() => setShowsEarlierBlocks(true)}
            variant="glass"
          />
        ) : null
      }
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 12 } });
