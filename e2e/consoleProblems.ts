import type { Page } from '@playwright/test';

/** Messages that no change in this project can prevent. */
const IGNORED_MESSAGES = [
  // React Navigation passes these to react-native-web.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  // Chromium logs each failed request, also one that the app handles.
  /^Failed to load resource/,
];

/** Returns a list that receives each console warning, error and uncaught exception of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !IGNORED_MESSAGES.some(pattern => pattern.test(text)))
      problems.push(text);
  });
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  return problems;
}
