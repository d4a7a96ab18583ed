import { z } from 'zod';

import type { Backups } from '../backups/backups';
import { getArtworkUriCache } from '../components/artworkUriCache';
import type { Cues } from '../cues/cues';
import type { Library } from '../library/library';
import type { Playback } from '../playback/playback';
import type { Services } from '../services/services';
import type { GenerationStorage } from '../storage/generationStorage';
import { defineRecordFormat } from '../storage/recordFormat';

/** Exists from the moment the records are deleted until everything else is too. */
const PENDING_KEY = 'pendingDeletion';
const pendingFormat = defineRecordFormat(z.literal(true));

interface DataDeletion {
  /** Rejects if any of the data remains. */
  deleteAllData(): Promise<void>;
  /** Completes a restore or a deletion that a termination or a failure interrupted. */
  removeRemainingData(): Promise<void>;
}

interface DeletionDependencies {
  backups: Backups;
  cues: Cues;
  library: Library;
  playback: Playback;
  services: Services;
  storage: GenerationStorage;
}

export function createDataDeletion({
  backups,
  cues,
  library,
  playback,
  services,
  storage,
}: DeletionDependencies): DataDeletion {
  async function deleteFiles(): Promise<void> {
    await services.files.deleteAllFiles();
    getArtworkUriCache(services.music).clear();
  }

  async function removeRemainingData(): Promise<void> {
    if (await storage.readRecord(PENDING_KEY, pendingFormat)) {
      await Promise.all([
        backups.settleStagedSecret(),
        cues.deleteData(),
        library.clearCache(),
        deleteFiles(),
      ]);
      await storage.removeRecords([PENDING_KEY]);
    }
    await storage.removeUnusedGenerations();
  }

  return {
    removeRemainingData,

    async deleteAllData() {
      await playback.discardRun();
      await storage.replaceAllRecords(async staging => {
        await staging.writeRecord(PENDING_KEY, pendingFormat, true);
        await backups.stageSecretDeletion(staging.id);
      });
      // The watch can have started another run meanwhile.
      await playback.discardRun();
      await removeRemainingData();
    },
  };
}
