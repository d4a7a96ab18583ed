import type { ReactElement, ReactNode } from 'react';

import { Artwork } from '../../components/Artwork';
import type { Track } from '../../services/musicProvider';
import { getTrackArtist, getTrackTitle } from '../models/track';
import { MediaRow, ROW_ARTWORK_SIZE } from './MediaRow';

interface TrackRowProps {
  track: Pick<Track, 'id' | 'title' | 'artist' | 'album'>;
  /** Follows the artist, such as a duration or "Unavailable". */
  detail?: string;
  hasArtwork?: boolean;
  isDimmed?: boolean;
  trailing?: ReactNode;
}

/** The artwork, title and artist of a track, in every list of tracks. */
export function TrackRow({
  track,
  hasArtwork = true,
  ...rowProps
}: TrackRowProps): ReactElement {
  return (
    <MediaRow
      artwork={
        hasArtwork ? <Artwork size={ROW_ARTWORK_SIZE} track={track} /> : null
      }
      subtitle={getTrackArtist(track)}
      title={getTrackTitle(track)}
      {...rowProps}
    />
  );
}
