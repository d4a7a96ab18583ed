import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../Button';
import { useMenu, type MenuItem } from '../useMenu';
import { renderComponent } from './renderComponent';

function openMenu(fields: Partial<MenuItem>) {
  function MenuButton() {
    const showMenu = useMenu();
    const items = [{ label: 'Item', onPress: jest.fn(), ...fields }];
    return (
      <Button label="More" onPress={() => showMenu({ title: 'Menu', items })} />
    );
  }
  renderComponent(<MenuButton />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  return screen.getByRole('button', { name: 'Item' });
}

test('an item with a disabledReason is disabled', () => {
  expect(openMenu({ disabledReason: 'Already first' })).toBeDisabled();
});

test('a disabled item shows its reason', () => {
  expect(openMenu({ disabledReason: 'Already first' })).toHaveTextContent(
    /Already first/,
  );
});

test('a selected item reports its state', () => {
  expect(openMenu({ isSelected: true })).toBeSelected();
});

test('choosing an item closes the menu', () => {
  fireEvent.press(openMenu({}));

  expect(screen.queryByText('Menu')).toBeNull();
});
