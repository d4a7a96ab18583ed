/**
 * Keeps only the message, because a pg error's other properties can quote row
 * values. A refused connection to a host with two addresses has only a code.
 */
export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
