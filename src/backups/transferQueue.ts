import { createTaskQueue } from '../utils/taskQueue';
import { yieldToEventLoop } from '../utils/timeSlices';
import type {
  BackupStore,
  TransferKind,
  TransferProgress,
  TransferStep,
} from './backupStore';

export interface Transfer {
  signal: AbortSignal;
  throwIfCancelled(): void;
  /** Shows `step`, and resolves after React could render it. Rejects if the transfer is cancelled. */
  beginStep(step: TransferStep): Promise<void>;
  setProgress(progress: TransferProgress): void;
}

interface TransferQueue {
  /**
   * Runs `task` after the earlier transfers. Resolves to null if it is
   * cancelled, or if a transfer of the same `kind` is already in the queue.
   */
  runTransfer<Result>(
    kind: TransferKind,
    task: (transfer: Transfer) => Promise<Result>,
  ): Promise<Result | null>;
  cancelTransfer(kind: TransferKind): void;
}

/** Runs one backup, restore or deletion at a time, and publishes its progress in `store`. */
export function createTransferQueue(store: BackupStore): TransferQueue {
  const enqueueTask = createTaskQueue();
  const controllersByKind = new Map<TransferKind, AbortController>();

  function publishProgress(
    kind: TransferKind,
    progress: TransferProgress | null,
  ): void {
    store.setState(({ progressByKind }) => ({
      progressByKind: { ...progressByKind, [kind]: progress },
    }));
  }

  function removeTransfer(kind: TransferKind): void {
    controllersByKind.delete(kind);
    publishProgress(kind, null);
  }

  function createTransfer(kind: TransferKind, signal: AbortSignal): Transfer {
    const transfer: Transfer = {
      signal,
      throwIfCancelled() {
        if (signal.aborted) throw new Error(`The ${kind} was cancelled`);
      },
      setProgress(progress) {
        if (!signal.aborted) publishProgress(kind, progress);
      },
      async beginStep(step) {
        transfer.setProgress({ step, fraction: null });
        await yieldToEventLoop();
        transfer.throwIfCancelled();
      },
    };
    return transfer;
  }

  return {
    async runTransfer(kind, task) {
      if (controllersByKind.has(kind)) return null;
      const controller = new AbortController();
      controllersByKind.set(kind, controller);
      publishProgress(kind, { step: 'connecting', fraction: null });
      const { signal } = controller;
      try {
        return await enqueueTask(() => task(createTransfer(kind, signal)));
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        if (!signal.aborted) removeTransfer(kind);
      }
    },

    cancelTransfer(kind) {
      controllersByKind.get(kind)?.abort();
      removeTransfer(kind);
    },
  };
}
