import { getTrackIdentity } from '../../library/models/trackIdentity';
import type { Track } from '../../services/musicProvider';
import {
  readRecords,
  type UnreadableRecordHandler,
} from '../../storage/readRecords';
import type { RecordStorage } from '../../storage/recordStorage';
import { hiddenTrackFormat, type HiddenTrack } from '../models/hiddenTrack';

const KEY_PREFIX = 'hiddenTrack/';

const getKey = (track: Track): string => KEY_PREFIX + getTrackIdentity(track);

export async function readHiddenTracks(
  storage: RecordStorage,
  onUnreadable: UnreadableRecordHandler,
): Promise<HiddenTrack[]> {
  return readRecords(
    await storage.listKeys(KEY_PREFIX),
    key => storage.readRecord(key, hiddenTrackFormat),
    onUnreadable,
  );
}

export async function writeHiddenTracks(
  storage: RecordStorage,
  records: readonly HiddenTrack[],
): Promise<void> {
  for (const record of records)
    await storage.writeRecord(getKey(record.track), hiddenTrackFormat, record);
}

export function removeHiddenTrack(
  storage: RecordStorage,
  track: Track,
): Promise<void> {
  return storage.removeRecords([getKey(track)]);
}
