import { z } from 'zod';

import { trackSchema } from '../../library/models/track';
import { defineRecordFormat } from '../../storage/recordFormat';

const hiddenTrackSchema = z.object({
  /** A copy, so that the list outlives a change of the library or of its ids. */
  track: trackSchema,
  hiddenAt: z.number(),
});

export const hiddenTrackFormat = defineRecordFormat(hiddenTrackSchema);

export type HiddenTrack = z.infer<typeof hiddenTrackSchema>;
