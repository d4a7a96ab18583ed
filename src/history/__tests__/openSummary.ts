import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';
import type { RunRecord } from '../models/runRecord';

export const RUN_BUTTON_NAME = /^Tuesday Tempo,.* January/;

export async function openSummary(
  run: RunRecord,
  services = createTestServices(),
) {
  const app = await renderApp({ services, runs: [run] });
  await pressButton('History');
  await pressButton(RUN_BUTTON_NAME);
  return app;
}
