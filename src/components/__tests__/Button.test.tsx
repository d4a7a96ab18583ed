import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/testServices';
import { Button } from '../Button';
import { renderComponent } from './renderComponent';

const pressSave = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('triggers a haptic when pressed', () => {
  const services = createTestServices();
  renderComponent(<Button label="Save" onPress={jest.fn()} />, services);

  pressSave();

  expect(services.haptics.triggeredKinds).toEqual(['impact']);
});

test('ignores a press while the promise of onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  renderComponent(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after the promise of onPress settles', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  renderComponent(<Button label="Save" onPress={onPress} />);

  await act(async () => pressSave());
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('is disabled while isLoading', () => {
  renderComponent(<Button isLoading label="Save" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
