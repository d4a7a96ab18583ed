import type { SearchableTrack } from '../indexData';
import { createSearchIndex } from '../searchIndex';

export type TrackNames = [title: string, artist?: string, album?: string];

export function createTracks(
  names: (string | TrackNames)[],
): SearchableTrack[] {
  return names.map((name, index) => {
    const [title, artist = '', album = ''] =
      typeof name === 'string' ? [name] : name;
    return { id: `track-${index}`, title, artist, album };
  });
}

export function findTitles(
  names: (string | TrackNames)[],
  query: string,
): string[] {
  return createSearchIndex(createTracks(names))
    .searchTracks(query, 0, 50)
    .tracks.map(track => track.title);
}
