import type { Page } from '@playwright/test';

/** Chromium logs each failed request, also one that the app handles. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Returns a list that receives each console warning, error and uncaught exception of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !text.startsWith(FAILED_REQUEST_PREFIX))
      problems.push(text);
  });
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  return problems;
}
