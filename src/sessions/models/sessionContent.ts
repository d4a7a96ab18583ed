import { MAX_NAME_LENGTH } from './limits';
import { normalizeName } from './names';
import type { Session } from './session';
import {
  copySession,
  createEmptySession,
  type CreationContext,
} from './sessionEdits';

/** The content of a session to add. Omitted options get their defaults. */
export type SessionContent = Pick<Session, 'name' | 'blocks'> &
  Partial<Pick<Session, 'repeatGroups' | 'cueMode' | 'continuesAfterEnd'>>;

/** `name`, or else `<name> 2`, `<name> 3`. Shortens `name` to keep the number. */
function createUnusedName(
  name: string,
  existingNames: readonly string[],
): string {
  const codePoints = [...normalizeName(name)];
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const stem = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = stem.trimEnd() + suffix;
    if (!existingNames.includes(candidate)) return candidate;
  }
}

/** The session, its blocks and its groups get new ids. */
export function createSessionFromContent(
  content: SessionContent,
  context: CreationContext,
): Session {
  return {
    ...copySession({ ...createEmptySession(context), ...content }, context),
    name: createUnusedName(content.name, context.existingNames),
  };
}
