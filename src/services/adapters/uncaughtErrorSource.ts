import { createEmitter } from '../../utils/emitter';
import type { UncaughtErrorSource } from '../services';

/** React Native's types declare `HermesInternal` without its members. */
interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
    onHandled(id: number): void;
  }): void;
}

export function createUncaughtErrorSource(): UncaughtErrorSource {
  const emitter = createEmitter<unknown>();

  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    emitter.emit(error);
    defaultHandler(error, isFatal);
  });

  // React Native enables no rejection tracker in a release build.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, error) {
      emitter.emit(error);
      defaultHandler(error, false);
    },
    onHandled: () => undefined,
  });

  return { subscribe: emitter.subscribe };
}
