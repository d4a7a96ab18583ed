import type { ReactElement } from 'react';

import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import type { PickerGroup } from '../../models/pickerResults';

interface GroupArtworkProps {
  group: PickerGroup;
  size: number;
}

/** The cover of the first track: round for an artist, and square for an album. */
export function GroupArtwork({ group, size }: GroupArtworkProps): ReactElement {
  return (
    <ArtworkMosaic
      radius={Math.round(size * (group.kind === 'artist' ? 0.5 : 0.21))}
      size={size}
      tracks={group.tracks.slice(0, 1)}
    />
  );
}
