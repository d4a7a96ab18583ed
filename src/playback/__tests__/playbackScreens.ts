import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import type { Block } from '../../sessions/models/session';

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

export const findHeading = (name: string) =>
  screen.findByRole('heading', { name });

/** Launches the app with one session, named Tuesday Tempo, and starts it from its card. */
export async function startRun(
  blocks: Partial<Block>[],
  services: TestServices = createTestServices(),
) {
  const app = await renderApp({
    services,
    sessions: [createTestSession(blocks)],
  });
  await pressButton('Run Tuesday Tempo');
  await findButton('Pause');
  await app.advanceClock(0);
  return app;
}

export async function openPreview(
  blocks: Partial<Block>[],
  services: TestServices = createTestServices(),
) {
  const app = await renderApp({
    services,
    sessions: [createTestSession(blocks)],
  });
  await pressButton(/^Tuesday Tempo/);
  await pressButton('Preview');
  await findHeading('Songs');
  return app;
}
