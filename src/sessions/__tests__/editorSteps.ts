import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createTestSession,
  type TestBlockFields,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import type { Session } from '../models/session';

export const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });

/** The text before the first comma in the label of each matching button, in order. */
export const getButtonTitles = (name: RegExp): string[] =>
  screen
    .getAllByRole('button', { name })
    .map(button => button.props.accessibilityLabel.split(',')[0]);

export async function openEditorOfSession(
  session: Session,
  services = createTestServices(),
) {
  const app = await renderApp({ services, sessions: [session] });
  await pressButton(/^Tuesday Tempo,/);
  return app;
}

export function openSessionEditor(
  blocks: TestBlockFields[],
  services = createTestServices(),
) {
  return openEditorOfSession(createTestSession(blocks), services);
}

export async function openBlockEditor(
  block: TestBlockFields,
  services = createTestServices(),
) {
  const app = await openSessionEditor([block], services);
  await pressButton(/^Block 1,/);
  return app;
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeName(
  label: 'Session name' | 'Block name',
  text: string,
): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Both presses arrive before the next render. */
export async function doubleTapButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
    await new Promise(resolve => setImmediate(resolve));
  });
}

export function performAccessibilityAction(
  name: RegExp,
  actionName: string,
): Promise<void> {
  return act(async () =>
    fireEvent(getButton(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}
