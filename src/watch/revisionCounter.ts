import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import { readRevision, writeRevision } from './repositories/revisionRepository';

/** Returns a revision above `minimumRevision` and above every earlier one. */
export type CreateRevision = (minimumRevision: number) => number;

/**
 * The stored revision covers a clock that is set back, and the clock covers a
 * stored revision that is lost or unreadable.
 */
export async function loadRevisionCounter({
  services,
  storage,
  logEvent,
}: ModuleDependencies): Promise<CreateRevision> {
  const logFailure = (error: unknown): null => {
    logEvent('error', 'The watch revision could not be read or saved', {
      error: getErrorMessage(error),
    });
    return null;
  };
  const storedRevision = await readRevision(storage).catch(logFailure);
  let revision = storedRevision ?? 0;

  return minimumRevision => {
    revision = Math.max(
      revision + 1,
      minimumRevision + 1,
      Math.floor(services.clock.getNowMs()),
    );
    // A record that could not be read may hold a higher revision.
    if (storedRevision !== null) {
      writeRevision(storage, revision).catch(logFailure);
    }
    return revision;
  };
}
