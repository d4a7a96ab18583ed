import type { Catalog } from '../../../dev/catalog';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import type { Track } from '../../services/musicProvider';
import type { Library } from '../library';

export async function startLibrary({
  tracks = testTracks,
  playlists = [],
}: Partial<Catalog> = {}) {
  const services = createTestServices({ catalog: { tracks, playlists } });
  const { library } = await startTestModules(services);
  return {
    services,
    library,
    getLookup: () => library.store.getState().lookup,
    syncCatalog(catalog: Partial<Catalog>) {
      services.music.setCatalog({ tracks, playlists, ...catalog });
      return library.syncLibrary();
    },
  };
}

/** Tracks with the ids `0000`, `0001` and so on. */
export function createNumberedTracks(trackCount: number): Track[] {
  return Array.from({ length: trackCount }, (_, index) =>
    createTestTrack(String(index).padStart(4, '0')),
  );
}

/** Waits for an index of `trackCount` tracks, and returns the ids that it finds. */
export async function searchTrackIds(
  library: Library,
  trackCount: number,
  query: string,
): Promise<string[]> {
  const searchTracks = (text: string) =>
    library.store.getState().trackIndex?.searchTracks(text, 0, 50);
  await waitUntil(() => searchTracks('')?.totalCount === trackCount);
  return searchTracks(query)?.tracks.map(track => track.id) ?? [];
}

/** Runs `beforePage` before each request for tracks. A throw fails that request. */
export function interceptTrackPages(
  { music }: TestServices,
  beforePage: (offset: number) => void,
): jest.SpyInstance {
  const { searchSongs } = music;
  return jest
    .spyOn(music, 'searchSongs')
    .mockImplementation(async (query, offset, limit) => {
      beforePage(offset);
      return searchSongs(query, offset, limit);
    });
}

export function failAfterFirstPage(services: TestServices): jest.SpyInstance {
  return interceptTrackPages(services, offset => {
    if (offset > 0) throw new Error(`The request for offset ${offset} failed`);
  });
}

/** Returns a function that lists the keys with `keyPrefix` written since this call. */
export function recordWrites(
  { keyValueStore }: TestServices,
  keyPrefix: string,
): () => string[] {
  const setItem = jest.spyOn(keyValueStore, 'setItem');
  return () =>
    setItem.mock.calls
      .map(([key]) => key)
      .filter(key => key.startsWith(keyPrefix));
}
