import { createNumberedName } from './names';
import type { Session } from './session';
import {
  copySession,
  createEmptySession,
  type CreationContext,
} from './sessionEdits';

/** The content of a session to add. Omitted options get their defaults. */
export type SessionContent = Pick<Session, 'name' | 'blocks'> &
  Partial<Pick<Session, 'repeatGroups' | 'cueMode' | 'continuesAfterEnd'>>;

/** The session, its blocks and its groups get new ids. */
export function createSessionFromContent(
  content: SessionContent,
  context: CreationContext,
): Session {
  return {
    ...copySession({ ...createEmptySession(context), ...content }, context),
    name: createNumberedName(content.name, context.existingNames),
  };
}
