import type { Page } from '@playwright/test';

const IGNORED_PREFIXES = [
  // Chromium logs each failed request, also one that the app handles.
  'Failed to load resource',
  '[Reanimated] Reduced motion setting is enabled',
];

/** Returns a list that receives each console warning, error and uncaught exception of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !IGNORED_PREFIXES.some(prefix => text.startsWith(prefix)))
      problems.push(text);
  });
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  return problems;
}
