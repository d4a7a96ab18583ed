import type { MusicLibrary } from '../services/musicProvider';

const cachesByLibrary = new WeakMap<MusicLibrary, Map<string, string>>();

/** The URIs that `library` has resolved. Clear it after their files are deleted. */
export function getArtworkUriCache(library: MusicLibrary): Map<string, string> {
  const cache = cachesByLibrary.get(library) ?? new Map<string, string>();
  cachesByLibrary.set(library, cache);
  return cache;
}
