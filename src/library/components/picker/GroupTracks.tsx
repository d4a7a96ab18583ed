import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../../contexts/AppModulesContext';
import type { PickerGroup } from '../../models/pickerResults';
import { getTrackArtist } from '../../models/track';
import { findCurrentGroup, listGroupTracks } from '../../search/trackGroups';
import { GroupArtwork } from './GroupArtwork';
import {
  HEADING_ARTWORK_SIZE,
  TrackListLayer,
  type LayerProps,
} from './TrackListLayer';

/** The tracks of an artist or an album. The list grows while the library is read. */
export function GroupTracks({
  group,
  ...layerProps
}: LayerProps & { group: PickerGroup }): ReactElement {
  const { library } = useAppModules();
  const groupIndexes = useStore(library.store, state => state.groupIndexes);
  const tracks = useMemo(
    () =>
      listGroupTracks(
        groupIndexes ? findCurrentGroup(groupIndexes, group) : group,
      ),
    [group, groupIndexes],
  );
  const isAlbum = group.kind === 'album';
  return (
    <TrackListLayer
      {...layerProps}
      artwork={<GroupArtwork group={group} size={HEADING_ARTWORK_SIZE} />}
      name={group.title}
      subtitle={isAlbum ? getTrackArtist(group) : undefined}
      title={isAlbum ? 'Album' : 'Artist'}
      tracks={tracks}
    />
  );
}
