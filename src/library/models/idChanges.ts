/**
 * A stored id always means the same music. When the library gives that id to
 * other music, the earlier entry moves to a retired id, and so do its references.
 */
export interface IdChanges {
  /** The retired id of each track id that names another recording. */
  trackIds: ReadonlyMap<string, string>;
  playlistIds: ReadonlyMap<string, string>;
}

/** The same entry always gets the same retired id, so an interrupted change can be repeated. */
export function createRetiredId(
  id: string,
  ...details: (string | number)[]
): string {
  return [id, ...details].join('|');
}

export function replaceIds(
  ids: readonly string[],
  retiredIds: ReadonlyMap<string, string>,
): string[] {
  return ids.map(id => retiredIds.get(id) ?? id);
}
