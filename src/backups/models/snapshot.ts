import { z } from 'zod';

import { diagnosticEventSchema } from '../../diagnostics/models/diagnosticEvent';
import { hiddenTrackFormat } from '../../hiddenTracks/models/hiddenTrack';
import { runRecordFormat } from '../../history/models/runRecord';
import { cachedPlaylistSchema, trackSchema } from '../../library/models/track';
import { sessionFormat } from '../../sessions/models/session';
import { defineRecordFormat } from '../../storage/recordFormat';
import { BackupError } from './backupError';
import { backupSettingsFormat } from './backupSettings';

/** The lists of a backup. A new one needs no new file version: older backups have it empty. */
const formatsByListName = {
  /** One record. */
  settings: backupSettingsFormat,
  /** The library entries that `sessions` refer to. Runs hold their own tracks. */
  tracks: defineRecordFormat(trackSchema),
  playlists: defineRecordFormat(cachedPlaylistSchema),
  sessions: sessionFormat,
  runs: runRecordFormat,
  hiddenTracks: hiddenTrackFormat,
  diagnosticEvents: defineRecordFormat(diagnosticEventSchema),
};

type ListFormats = typeof formatsByListName;
type ListName = keyof ListFormats;

const listNames = Object.keys(formatsByListName) as ListName[];

/** Everything that a backup holds. */
export type Snapshot = {
  [Name in ListName]: ReturnType<ListFormats[Name]['parseRecord']>[];
};

export const versionedListsSchema = z.record(
  z.string(),
  z.object({ version: z.int().positive(), records: z.array(z.unknown()) }),
);

/** Each list with the version of its record format. */
export type VersionedLists = z.infer<typeof versionedListsSchema>;

export function addListVersions(
  lists: Record<ListName, unknown[]>,
): VersionedLists {
  return Object.fromEntries(
    listNames.map(name => [
      name,
      { version: formatsByListName[name].version, records: lists[name] },
    ]),
  );
}

/** Migrates and validates every record. Throws at the first one that is invalid or newer. */
export function parseSnapshot(lists: VersionedLists): Snapshot {
  for (const [name, { records }] of Object.entries(lists)) {
    if (!(name in formatsByListName) && records.length > 0) {
      throw new BackupError('newerVersion', `the list "${name}" is unknown`);
    }
  }
  function parseList(name: ListName): unknown[] {
    const { version, records } = lists[name] ?? { version: 1, records: [] };
    return records.map(record =>
      formatsByListName[name].parseRecord(record, version),
    );
  }
  return Object.fromEntries(
    listNames.map(name => [name, parseList(name)]),
  ) as Snapshot;
}
