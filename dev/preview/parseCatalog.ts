import { z } from 'zod';

import { catalogSchema, type Catalog } from '../catalog';

function assertUniqueIds(items: { id: string }[], listName: string): void {
  const seenIds = new Set<string>();
  for (const { id } of items) {
    if (seenIds.has(id))
      throw new Error(`${listName} contains the id "${id}" more than once.`);
    seenIds.add(id);
  }
}

/** Throws an error that names the first invalid field of `json`. */
export function parseCatalog(json: string): Catalog {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (cause) {
    throw new Error('The file is not valid JSON.', { cause });
  }
  const result = catalogSchema.safeParse(value);
  if (!result.success) {
    const [description] = result.error.issues.map(
      ({ path, message }) =>
        `${z.core.toDotPath(path) || 'Top level'}: ${message}.`,
    );
    throw new Error(description);
  }
  assertUniqueIds(result.data.tracks, 'tracks');
  assertUniqueIds(result.data.playlists, 'playlists');
  return result.data;
}
