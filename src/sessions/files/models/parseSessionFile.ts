import { z } from 'zod';

import { MAX_PICKED_TRACK_COUNT } from '../../../constants/limits';
import { NewerVersionError } from '../../../storage/recordFormat';
import { normalizeName, validateName } from '../../models/names';
import { sessionFormat, type Block } from '../../models/session';
import {
  validateBlockSettings,
  validateSessionStructure,
} from '../../models/validation';
import {
  createFieldProblem,
  createLimitProblem,
  fileProblems,
  type FileProblem,
} from './fileProblems';
import {
  SESSION_FILE_TYPE,
  sessionFileFormat,
  type SessionFile,
} from './sessionFile';

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/gu;

const headerSchema = z.looseObject({
  type: z.literal(SESSION_FILE_TYPE),
  schemaVersion: z.number().int().min(1),
});

/** The fields of a session record that a file leaves out. */
const PHONE_FIELDS = {
  id: '',
  createdAt: 0,
  updatedAt: 0,
  lastRunAt: null,
  isPinned: false,
};

export type ParseResult = { file: SessionFile } | { problem: FileProblem };

function cleanName(name: string): string {
  return normalizeName(name.replace(CONTROL_CHARACTER_PATTERN, ' '));
}

function normalizeBlock(block: Block): Block {
  const name = cleanName(block.name);
  return block.endRule === 'duration' && block.intervalTimer
    ? { ...block, name, isExact: true }
    : { ...block, name };
}

/** Throws if `text` is not a session file of a known version. */
function parseRecords(text: string): SessionFile {
  const data = headerSchema.parse(
    JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, '')),
  );
  const { session, playlists, tracks } = sessionFileFormat.parseRecord(
    data,
    data.schemaVersion,
  );
  const { name, blocks, repeatGroups, cueMode, continuesAfterEnd } =
    sessionFormat.parseRecord(
      { ...session, ...PHONE_FIELDS },
      session.schemaVersion,
    );
  return {
    session: {
      name: cleanName(name),
      blocks: blocks.map(normalizeBlock),
      repeatGroups,
      cueMode,
      continuesAfterEnd,
    },
    playlists,
    tracks,
  };
}

function describeParseError(error: unknown): FileProblem {
  if (error instanceof NewerVersionError) return fileProblems.newerVersion;
  const fieldPath = error instanceof z.ZodError ? error.issues[0]?.path : [];
  const fieldName = fieldPath?.findLast(key => typeof key === 'string');
  return fieldName === undefined
    ? fileProblems.damaged
    : createFieldProblem(fieldName);
}

/** Whether each id is unique, and each reference names an entry of the file. */
function hasConsistentIds({
  session,
  playlists,
  tracks,
}: SessionFile): boolean {
  const { blocks } = session;
  const trackIds = new Set(tracks.map(({ id }) => id));
  const playlistIds = new Set(playlists.map(({ id }) => id));
  return (
    trackIds.size === tracks.length &&
    playlistIds.size === playlists.length &&
    new Set(blocks.map(({ id }) => id)).size === blocks.length &&
    blocks.every(
      ({ playlistId }) => playlistId === null || playlistIds.has(playlistId),
    ) &&
    [...blocks, ...playlists].every(list =>
      list.trackIds.every(trackId => trackIds.has(trackId)),
    )
  );
}

function findLimitProblem({
  session,
  playlists,
}: SessionFile): FileProblem | null {
  const nameReason = validateName(session.name);
  if (nameReason) return createLimitProblem('its name', nameReason);
  const structureReason = validateSessionStructure(session);
  if (structureReason) return createLimitProblem('its blocks', structureReason);
  for (const [index, block] of session.blocks.entries()) {
    const reason = validateName(block.name) ?? validateBlockSettings(block);
    if (reason) return createLimitProblem(`block ${index + 1}`, reason);
  }
  return playlists.some(
    ({ trackIds }) => trackIds.length > MAX_PICKED_TRACK_COUNT,
  )
    ? createLimitProblem(
        'its playlists',
        `Keep at most ${MAX_PICKED_TRACK_COUNT} songs`,
      )
    : null;
}

export function parseSessionFile(text: string): ParseResult {
  // The type is at the start of the file, so a truncated file still has it.
  if (!text.includes(SESSION_FILE_TYPE))
    return { problem: fileProblems.otherType };

  let file: SessionFile;
  try {
    file = parseRecords(text);
  } catch (error) {
    return { problem: describeParseError(error) };
  }
  const problem = hasConsistentIds(file)
    ? findLimitProblem(file)
    : fileProblems.damaged;
  return problem ? { problem } : { file };
}
