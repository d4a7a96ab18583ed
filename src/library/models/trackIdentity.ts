import { collapseWhitespace } from '../../formatting/collapseWhitespace';
import type { Track } from '../../services/musicProvider';

// Unlike `getNameKey`, it keeps accents. Identities are stored, so a change needs a migration.
const normalizeIdentityText = (text: string): string =>
  collapseWhitespace(text).normalize('NFC').toLowerCase();

/** Empty for an unknown artist. */
export function getArtistIdentity({ artist }: Pick<Track, 'artist'>): string {
  return normalizeIdentityText(artist);
}

/** Equal for tracks with the same title and artist, such as one on two albums. An untitled track has its own. */
export function getTrackIdentity(
  track: Pick<Track, 'id' | 'title' | 'artist'>,
): string {
  return `${normalizeIdentityText(track.title) || track.id}\n${getArtistIdentity(track)}`;
}
