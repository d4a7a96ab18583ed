import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createTestSession,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import type { Session } from '../../sessions/models/session';

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

export const findHeading = (name: string) =>
  screen.findByRole('heading', { name });

/** Launches the app with one session, named Tuesday Tempo, and starts it from its card. */
export async function startRun(
  blocks: TestBlockFields[],
  services: TestServices = createTestServices(),
  sessionFields: Partial<Session> = {},
) {
  const app = await renderApp({
    services,
    sessions: [createTestSession(blocks, sessionFields)],
  });
  await pressButton('Run Tuesday Tempo');
  await findButton('Pause');
  await app.advanceClock(0);
  return app;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Locks the phone. No event or timer reaches the app until `unlockPhone`. */
export async function suspendApp({ advanceClock, services }: RenderedApp) {
  await act(async () => services.lifecycle.setForeground(false));
  await advanceClock(0);
  services.clock.setSuspended(true);
}

export async function unlockPhone({ advanceClock, services }: RenderedApp) {
  await act(async () => {
    services.clock.setSuspended(false);
    services.lifecycle.setForeground(true);
  });
  await advanceClock(0);
}

export async function openPreview(
  blocks: TestBlockFields[],
  services: TestServices = createTestServices(),
  sessionFields: Partial<Session> = {},
) {
  const app = await renderApp({
    services,
    sessions: [createTestSession(blocks, sessionFields)],
  });
  await pressButton('Options for Tuesday Tempo');
  await pressButton('Preview');
  await screen.findByLabelText(/^Estimated time: /);
  return app;
}
