import { createDraftEditor } from './draftEditor';
import { replaceEntry } from './replaceEntry';
import type { EntryPosition, RunDraft } from './runDraft';
import { updateSchedule } from './schedule';

/** Draws another track for one entry of a random block. Returns `draft` itself if there is none to draw. */
export function swapEntry<Draft extends RunDraft>(
  draft: Draft,
  position: EntryPosition,
  seed: number,
): Draft {
  const editor = createDraftEditor(draft);
  return replaceEntry(editor, position, seed)
    ? updateSchedule(editor.draft, draft)
    : draft;
}
