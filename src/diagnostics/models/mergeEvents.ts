import { selectDistinct } from '../../utils/selectDistinct';
import type { DiagnosticEvent } from './diagnosticEvent';

/** The events of both timelines, each once, oldest first. */
export function mergeEvents(
  first: readonly DiagnosticEvent[],
  second: readonly DiagnosticEvent[],
): DiagnosticEvent[] {
  return selectDistinct([...first, ...second], event => event.id).sort(
    (left, right) => left.at - right.at,
  );
}
