import type { DiagnosticEvent } from './diagnosticEvent';

/** The events of both timelines, each once, oldest first. */
export function mergeEvents(
  first: readonly DiagnosticEvent[],
  second: readonly DiagnosticEvent[],
): DiagnosticEvent[] {
  const eventsById = new Map(
    [...first, ...second].map(event => [event.id, event]),
  );
  return [...eventsById.values()].sort((left, right) => left.at - right.at);
}
