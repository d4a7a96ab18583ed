import type { PlayEvent } from './runRecord';

/** False for an unavailable track, and for one that was skipped before it loaded. */
export function isAudible(event: PlayEvent): boolean {
  return event.playedSec > 0;
}

/** The words that mark a track which did not play to its end. */
export function getPlayEventMark(event: PlayEvent): string | undefined {
  if (event.unavailable) return 'Unavailable';
  if (!event.skipped) return undefined;
  return event.estimated ? 'Likely skipped' : 'Skipped';
}
