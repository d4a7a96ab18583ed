import type { FullConfig } from '@playwright/test';

/** Builds the bundle before the first test's timeout starts, and reports a build error once. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const baseUrl = config.projects[0].use.baseURL;
  const html = await (await fetch(`${baseUrl}/`)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${baseUrl} does not serve the preview`);
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (response.ok) return;
  throw new Error(`The preview does not build: ${JSON.parse(body).message}`);
}
