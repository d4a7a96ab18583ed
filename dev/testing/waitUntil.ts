const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 1000;

/** Polls on real timers. It counts polls instead of time, so a busy machine cannot make it reject. */
export async function waitUntil(condition: () => boolean): Promise<void> {
  for (let pollCount = 0; !condition(); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT)
      throw new Error(
        `condition is false after ${pollCount} polls: ${condition}`,
      );
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
