import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { getButton, openSessionEditor, typeName } from './editorSteps';

const LONG_NAME = 'x'.repeat(71);

const changeName = (text: string): Promise<void> =>
  act(async () =>
    fireEvent.changeText(screen.getByLabelText('Session name'), text),
  );

const blurName = (): Promise<void> =>
  act(async () => fireEvent(screen.getByLabelText('Session name'), 'blur'));

test('a trimmed name is saved when editing ends', async () => {
  const { relaunch } = await openSessionEditor([{}]);
  await typeName('Session name', '  Hill Repeats ');

  await blurName();
  await relaunch();

  expect(getButton('Run Hill Repeats')).toBeOnTheScreen();
});

test('going back saves a valid name', async () => {
  await openSessionEditor([{}]);
  await typeName('Session name', 'Hills');

  await pressButton('Back');

  expect(getButton('Run Hills')).toBeOnTheScreen();
});

test('leaving the app saves a valid name', async () => {
  const { relaunch, services } = await openSessionEditor([{}]);
  await typeName('Session name', 'Hills');

  await act(async () => services.lifecycle.setForeground(false));
  services.lifecycle.setForeground(true);
  await relaunch();

  expect(getButton('Run Hills')).toBeOnTheScreen();
});

test('a name of 71 characters shows an error', async () => {
  await openSessionEditor([{}]);

  await typeName('Session name', LONG_NAME);

  expect(
    screen.getByText('Use 60 characters or fewer (now 71)'),
  ).toBeOnTheScreen();
});

test('going back with a name of 71 characters asks, and the old name stays', async () => {
  await openSessionEditor([{}]);
  await typeName('Session name', LONG_NAME.slice(0, 60));
  await changeName(LONG_NAME);

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(getButton('Run Tuesday Tempo')).toBeOnTheScreen();
});

test('Keep editing keeps a pasted name that is too long', async () => {
  await openSessionEditor([{}]);
  await typeName('Session name', LONG_NAME);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Session name')).toHaveDisplayValue(LONG_NAME);
});

test('an erased name returns to the previous name', async () => {
  await openSessionEditor([{}]);
  await typeName('Session name', 'T');
  await changeName('');

  await blurName();

  expect(getButton('Session name: Tuesday Tempo')).toBeOnTheScreen();
});
