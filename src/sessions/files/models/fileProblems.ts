import { MAX_FILE_MEGABYTES } from './sessionFile';

/** Why a file cannot be imported, in the user's words. */
export interface FileProblem {
  title: string;
  message: string;
}

export const fileProblems = {
  unreadable: {
    title: 'Couldn’t open this file',
    message: 'Save it to Files, then choose it from there.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `A Splitbeat plan is at most ${MAX_FILE_MEGABYTES} MB.`,
  },
  otherType: {
    title: 'This isn’t a Splitbeat plan',
    message: 'Choose a file whose name ends in .splitbeat.',
  },
  damaged: {
    title: 'This file is damaged',
    message:
      'Part of the plan is missing or changed. Ask the sender to share it again.',
  },
  newerVersion: {
    title: 'This plan needs a newer Splitbeat',
    message: 'Update the app, then open the file again.',
  },
} satisfies Record<string, FileProblem>;

/** `reason` is the text that the editor shows for the same value. */
export function createLimitProblem(
  subject: string,
  reason: string,
): FileProblem {
  return {
    title: 'This plan is outside the limits',
    message: `Ask the sender to fix ${subject}: “${reason}”.`,
  };
}

export function createFieldProblem(fieldName: string): FileProblem {
  return {
    ...fileProblems.damaged,
    message: `Its “${fieldName}” is missing or changed. Ask the sender to share it again.`,
  };
}
