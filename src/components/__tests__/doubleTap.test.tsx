import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createDoubleTapEvents } from '../../../dev/testing/tapEvents';
import { Button } from '../Button';
import { SearchField } from '../SearchField';
import { Toggle } from '../Toggle';
import { useMenu } from '../useMenu';
import { renderComponent } from './renderComponent';

const getButton = (name: string) => screen.getByRole('button', { name });

function doubleTap(firstName: string, secondName = firstName) {
  const [firstEvent, secondEvent] = createDoubleTapEvents();
  fireEvent.press(getButton(firstName), firstEvent);
  fireEvent.press(getButton(secondName), secondEvent);
}

function renderMenuButton() {
  const onDelete = jest.fn();
  function MenuButton() {
    const showMenu = useMenu();
    const items = [{ label: 'Delete', onPress: onDelete }];
    return (
      <Button label="More" onPress={() => showMenu({ title: 'Menu', items })} />
    );
  }
  renderComponent(<MenuButton />);
  return onDelete;
}

test('a double tap repeats a control whose meaning stays', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Skip" onPress={onPress} />);

  doubleTap('Skip');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a double tap acts once if the meaning changes', () => {
  const onAdvance = jest.fn();
  function NextButton() {
    const [blockIndex, setBlockIndex] = useState(0);
    function advanceBlock() {
      onAdvance();
      setBlockIndex(blockIndex + 1);
    }
    return <Button label="Next" meaning={blockIndex} onPress={advanceBlock} />;
  }
  renderComponent(<NextButton />);

  doubleTap('Next');

  expect(onAdvance).toHaveBeenCalledTimes(1);
});

test('a double tap acts once if the label changes', () => {
  function PauseButton() {
    const [isPaused, setIsPaused] = useState(false);
    const label = isPaused ? 'Play' : 'Pause';
    return <Button label={label} onPress={() => setIsPaused(!isPaused)} />;
  }
  renderComponent(<PauseButton />);

  doubleTap('Pause', 'Play');

  expect(getButton('Play')).toBeOnTheScreen();
});

test('a double tap flips a switch once', () => {
  function ShuffleToggle() {
    const [value, setValue] = useState(false);
    return <Toggle label="Shuffle" onChange={setValue} value={value} />;
  }
  renderComponent(<ShuffleToggle />);

  for (const event of createDoubleTapEvents())
    fireEvent.press(screen.getByRole('switch'), event);

  expect(screen.getByRole('switch')).toBeChecked();
});

test('a double tap does not press the sheet that it opened', () => {
  const onDelete = renderMenuButton();

  doubleTap('More', 'Delete');

  expect(onDelete).not.toHaveBeenCalled();
});

test('a double tap does not dismiss the sheet that it opened', () => {
  renderMenuButton();

  doubleTap('More', 'Dismiss');

  expect(getButton('Delete')).toBeOnTheScreen();
});

test('a closing sheet ignores a tap that arrives before the next render', () => {
  const onDelete = renderMenuButton();
  fireEvent.press(getButton('More'));
  const item = getButton('Delete');

  act(() => {
    fireEvent.press(item);
    fireEvent.press(item);
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('a double tap does not focus a field that appeared', () => {
  renderComponent(
    <>
      <Button label="Add songs" onPress={jest.fn()} />
      <SearchField label="Search" onChangeText={jest.fn()} value="" />
    </>,
  );
  const [firstEvent, secondEvent] = createDoubleTapEvents();
  const field = screen.getByLabelText('Search');
  const blur = jest.fn();

  fireEvent.press(getButton('Add songs'), firstEvent);
  fireEvent(field, 'startShouldSetResponderCapture', secondEvent);
  fireEvent(field, 'focus', { currentTarget: { blur } });

  expect(blur).toHaveBeenCalledTimes(1);
});

test('an activation without a position is never a double tap', () => {
  const onDelete = renderMenuButton();
  const [firstEvent, { timeStamp }] = createDoubleTapEvents();

  fireEvent.press(getButton('More'), firstEvent);
  fireEvent.press(getButton('Delete'), { nativeEvent: {}, timeStamp });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
