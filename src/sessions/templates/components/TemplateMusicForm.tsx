import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { useLibraryPicker } from '../../../library/hooks/useLibraryPicker';
import type { LibraryState } from '../../../library/libraryStore';
import {
  createTemplateBlock,
  getTemplatePart,
  templateParts,
  type MusicSource,
  type TemplateMusic,
  type TemplatePart,
} from '../models/templateMusic';
import type { Template } from '../models/templates';
import { TemplateMusicCard } from './TemplateMusicCard';

const partLabels = {
  easy: { name: 'Easy parts', purpose: 'To warm up and recover' },
  hard: { name: 'Hard parts', purpose: 'To carry you through' },
};
const sourceOptions = [
  { value: 'playlist', label: 'Playlists' },
  { value: 'pool', label: 'Songs' },
] as const;

interface TemplateMusicFormProps {
  music: TemplateMusic;
  onChoose: (part: TemplatePart, source: MusicSource) => void;
  template: Template;
}

function selectHasNoPlaylists({
  isIndexComplete,
  playlistIndex,
}: LibraryState): boolean {
  return (
    isIndexComplete && playlistIndex?.searchTracks('', 0, 0).totalCount === 0
  );
}

/** Asks for the music of the easy and of the hard parts. */
export function TemplateMusicForm({
  music,
  onChoose,
  template,
}: TemplateMusicFormProps): ReactElement {
  const hasNoPlaylists = useStore(
    useAppModules().library.store,
    selectHasNoPlaylists,
  );
  const { pickPlaylist, pickTracks } = useLibraryPicker();
  const [selectedType, setSelectedType] =
    useState<MusicSource['type']>('playlist');
  const sourceType = hasNoPlaylists ? 'pool' : selectedType;

  async function chooseMusic(part: TemplatePart): Promise<void> {
    const source = music[part];
    if (sourceType === 'playlist') {
      const playlistId = await pickPlaylist(
        source?.type === 'playlist' ? source.playlistId : null,
      );
      if (playlistId !== null) onChoose(part, { type: 'playlist', playlistId });
    } else {
      const trackIds = await pickTracks({
        maxCount: MAX_PICKED_TRACK_COUNT,
        excludedTrackIds: [],
      });
      if (trackIds?.length) onChoose(part, { type: 'pool', trackIds });
    }
  }

  function renderCard(part: TemplatePart): ReactElement | null {
    const blocks = template.blocks.filter(
      block => getTemplatePart(block) === part,
    );
    const typicalBlock =
      blocks.find(({ effort }) => effort === part) ?? blocks[0];
    if (!typicalBlock) return null;
    const source = music[part];
    const hasOtherMusic = Boolean(music.easy ?? music.hard);
    return (
      <TemplateMusicCard
        block={source ? createTemplateBlock(typicalBlock, source) : null}
        effort={typicalBlock.effort}
        key={part}
        onPress={() => chooseMusic(part)}
        partName={partLabels[part].name}
        placeholder={{
          title:
            sourceType === 'playlist' ? 'Choose a playlist' : 'Choose songs',
          detail: hasOtherMusic
            ? 'Or use the same music'
            : partLabels[part].purpose,
        }}
      />
    );
  }

  return (
    <>
      {!hasNoPlaylists && (
        <SegmentedControl
          label="Choose from"
          onChange={setSelectedType}
          options={sourceOptions}
          value={selectedType}
        />
      )}
      {templateParts.map(renderCard)}
    </>
  );
}
