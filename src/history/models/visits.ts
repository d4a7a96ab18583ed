import { roundParts } from '../../formatting/roundParts';
import { sumPlayedTimes, type PlayedTime } from './playedTime';
import type { PlayEvent, RunBlock, RunRecord } from './runRecord';

export interface TrackPlay extends PlayedTime {
  event: PlayEvent;
}

/** A contiguous period of play in one block. Going back to a block starts another visit. */
export interface Visit extends PlayedTime {
  block: RunBlock;
  blockIndex: number;
  plays: TrackPlay[];
}

interface VisitEvents {
  block: RunBlock;
  blockIndex: number;
  visitIndex: number;
  events: PlayEvent[];
}

export const sumPlayedSec = (events: readonly PlayEvent[]): number =>
  events.reduce((sum, event) => sum + event.playedSec, 0);

function groupEventsByVisit({ blocks, playEvents }: RunRecord): VisitEvents[] {
  const visits: VisitEvents[] = [];
  for (const event of playEvents) {
    const { blockIndex, visitIndex } = event;
    const block = blocks[blockIndex];
    const lastVisit = visits.at(-1);
    if (lastVisit?.visitIndex === visitIndex) lastVisit.events.push(event);
    else if (block)
      visits.push({ block, blockIndex, visitIndex, events: [event] });
  }
  return visits;
}

function createTrackPlays(
  events: readonly PlayEvent[],
  visitSec: number,
): TrackPlay[] {
  const durationsSec = roundParts(
    events.map(event => event.playedSec),
    visitSec,
  );
  return events.map((event, index) => ({
    event,
    durationSec: durationsSec[index] ?? 0,
    isEstimated: event.estimated,
  }));
}

/** In playing order. Times are rounded from the total down, so that each level adds up. */
export function listVisits(run: RunRecord): Visit[] {
  const visits = groupEventsByVisit(run);
  const durationsSec = roundParts(
    visits.map(visit => sumPlayedSec(visit.events)),
    Math.round(sumPlayedSec(run.playEvents)),
  );
  return visits.map(({ block, blockIndex, events }, index) => {
    const plays = createTrackPlays(events, durationsSec[index] ?? 0);
    return { block, blockIndex, plays, ...sumPlayedTimes(plays) };
  });
}
