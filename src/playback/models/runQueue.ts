import { getEntryLengthSec } from '../../services/trackLength';
import {
  getBlockEntries,
  type RunDraft,
  type RunEntry,
} from './planning/runDraft';
import { MAX_QUEUE_LENGTH } from './planning/schedule';

/** No workout lasts this long unobserved, and a shorter queue loads faster. */
const MAX_QUEUE_DURATION_SEC = 5 * 3600;

/** The current entry and those that follow it if nobody interferes, across block boundaries. */
export function listQueueEntries(draft: RunDraft): RunEntry[] {
  const { cursor, plan } = draft;
  const entries: RunEntry[] = [];
  let durationSec = 0;
  for (
    let blockIndex = cursor.blockIndex;
    blockIndex < plan.blocks.length;
    blockIndex += 1
  ) {
    const firstIndex = blockIndex === cursor.blockIndex ? cursor.entryIndex : 0;
    for (const entry of getBlockEntries(draft, blockIndex).slice(firstIndex)) {
      entries.push(entry);
      durationSec += getEntryLengthSec(entry);
      const isFull =
        entries.length === MAX_QUEUE_LENGTH ||
        durationSec > MAX_QUEUE_DURATION_SEC;
      if (isFull && entries.length > 1) return entries;
    }
  }
  return entries;
}
