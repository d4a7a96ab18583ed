import { collapseWhitespace } from '../../formatting/collapseWhitespace';
import type { Track } from '../../services/musicProvider';

// Unlike `getNameKey`, it keeps accents. Identities are stored, so a change needs a migration.
const normalizeIdentityText = (text: string): string =>
  collapseWhitespace(text).normalize('NFC').toLowerCase();

/** Empty for an unknown artist. */
export function getArtistIdentity({ artist }: Pick<Track, 'artist'>): string {
  return normalizeIdentityText(artist);
}

/** `getTrackIdentity` for a caller that already has the track's `getArtistIdentity`. */
export function createTrackIdentity(
  { id, title }: Pick<Track, 'id' | 'title'>,
  artistIdentity: string,
): string {
  return `${normalizeIdentityText(title) || id}\n${artistIdentity}`;
}

/** Equal for tracks with the same title and artist, such as one on two albums. An untitled track has its own. */
export function getTrackIdentity(
  track: Pick<Track, 'id' | 'title' | 'artist'>,
): string {
  return createTrackIdentity(track, getArtistIdentity(track));
}
