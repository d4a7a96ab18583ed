import type { DiagnosticEvent } from './diagnosticEvent';

const MAX_TEXT_LENGTH = 2000;
// A backup token or id in hex, which an error message can quote from a request.
const HEX_KEY_PATTERN = /[0-9a-f]{64,}/gi;

const sanitizeText = (text: string): string =>
  text.replace(HEX_KEY_PATTERN, '[redacted]').slice(0, MAX_TEXT_LENGTH);

/** Removes keys from the texts of `event`, and limits their length. */
export function sanitizeEvent(event: DiagnosticEvent): DiagnosticEvent {
  return {
    ...event,
    message: sanitizeText(event.message),
    context: Object.fromEntries(
      Object.entries(event.context).map(([name, value]) => [
        name,
        typeof value === 'string' ? sanitizeText(value) : value,
      ]),
    ),
  };
}
