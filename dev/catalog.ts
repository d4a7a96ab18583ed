import { z } from 'zod';

export const catalogSchema = z.object({
  tracks: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      artist: z.string(),
      album: z.string(),
      durationSec: z.number().positive(),
    }),
  ),
  playlists: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      trackIds: z.array(z.string()),
    }),
  ),
});

/** The library of the fake music provider. */
export type Catalog = z.infer<typeof catalogSchema>;
export type CatalogTrack = Catalog['tracks'][number];
