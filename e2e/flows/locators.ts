import type { Locator, Page } from '@playwright/test';

// Playwright's default matches a substring, so "Finish" would find "Hill finish".

export function findButton(
  root: Locator | Page,
  name: string | RegExp,
): Locator {
  return root.getByRole('button', { name, exact: true });
}

export function findHeading(root: Locator | Page, name: string): Locator {
  return root.getByRole('heading', { name, exact: true });
}
