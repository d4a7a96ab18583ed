import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { useConfirmation } from '../useConfirmation';
import { renderComponent } from './renderComponent';

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('useConfirmation', () => {
  function Opener({ onAnswer }: { onAnswer: (answer: boolean) => void }) {
    const requestConfirmation = useConfirmation();
    const confirmation = { title: 'Delete it?', confirmLabel: 'Delete' };
    return (
      <Button
        label="Open"
        onPress={() => requestConfirmation(confirmation).then(onAnswer)}
      />
    );
  }

  async function openConfirmation() {
    const onAnswer = jest.fn();
    renderComponent(<Opener onAnswer={onAnswer} />);
    await pressButton('Open');
    return onAnswer;
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('resolves the %s button to %s', async (name, expectedAnswer) => {
    const onAnswer = await openConfirmation();

    await pressButton(name);

    expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  });

  test('hides the screen from screen readers while it is open', async () => {
    await openConfirmation();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('resolves to false when its caller unmounts', async () => {
    const onAnswer = await openConfirmation();

    await screen.rerenderAsync(<></>);

    expect(onAnswer.mock.calls).toEqual([[false]]);
  });
});

describe('Sheet', () => {
  const createSheet = (isOpen: boolean, text: string) => (
    <Sheet isOpen={isOpen} onClose={jest.fn()} title="Title">
      <AppText>{text}</AppText>
    </Sheet>
  );

  test('shows the latest children', () => {
    renderComponent(createSheet(true, 'First'));

    screen.rerender(createSheet(true, 'Second'));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('closes when isOpen becomes false', () => {
    renderComponent(createSheet(true, 'First'));

    screen.rerender(createSheet(false, 'First'));

    expect(screen.queryByText('First')).toBeNull();
  });
});
