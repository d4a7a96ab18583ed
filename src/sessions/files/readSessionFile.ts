import type { FileStore } from '../../services/services';
import { fileProblems } from './models/fileProblems';
import { parseSessionFile, type ParseResult } from './models/parseSessionFile';
import { MAX_FILE_MEGABYTES } from './models/sessionFile';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** Rejects if the file cannot be read. A file over the size limit is not read at all. */
export async function readSessionFile(
  files: FileStore,
  fileUri: string,
): Promise<ParseResult> {
  if (files.getFileSize(fileUri) > MAX_FILE_BYTES)
    return { problem: fileProblems.tooLarge };
  return parseSessionFile(await files.readTextFile(fileUri));
}
