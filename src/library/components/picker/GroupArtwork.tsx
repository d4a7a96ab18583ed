import type { ReactElement } from 'react';

import { Artwork } from '../../../components/Artwork';
import type { PickerGroup } from '../../models/pickerResults';

interface GroupArtworkProps {
  group: PickerGroup;
  size: number;
}

/** The cover of the first track: round for an artist, and square for an album. */
export function GroupArtwork({
  group: {
    kind,
    tracks: [track],
  },
  size,
}: GroupArtworkProps): ReactElement | null {
  if (!track) return null;
  const radius = kind === 'artist' ? size / 2 : undefined;
  return <Artwork radius={radius} size={size} track={track} />;
}
