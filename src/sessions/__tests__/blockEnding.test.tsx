import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { getButton, openBlockEditor, pressControl } from './editorSteps';

const getTimeInput = (label: string) =>
  screen.getByLabelText(`${label} in minutes and seconds`);

const openDurationBlock = () =>
  openBlockEditor({ endRule: 'duration', endValue: 600 });

test('the chosen ending is explained', async () => {
  await openBlockEditor({});

  await pressControl('radio', 'Finish Signal');

  expect(screen.getByText(/until you tap Finish/)).toBeOnTheScreen();
});

test('holding the stepper repeats up to the limit', async () => {
  await openBlockEditor({ endRule: 'songCount', endValue: 197 });
  const button = getButton('More songs');

  fireEvent(button, 'longPress');
  await waitFor(() =>
    expect(screen.getByLabelText('Number of songs')).toHaveDisplayValue('200'),
  );
  fireEvent(button, 'pressOut');

  expect(getButton('More songs')).toBeDisabled();
});

test('a Song Count below the number of Fixed tracks is pointed out', async () => {
  await openBlockEditor({
    endRule: 'songCount',
    endValue: 2,
    trackIds: ['A', 'B', 'C', 'D'],
  });

  expect(
    screen.getByText('Ends after song 2 of your 4 songs.'),
  ).toBeOnTheScreen();
});

describe('the duration', () => {
  test('steps by a minute from 10:00', async () => {
    await openDurationBlock();

    await pressButton('Decrease duration');

    expect(getTimeInput('Duration')).toHaveDisplayValue('9:00');
  });

  test.each([
    ['90', '= 1 h 30 min'],
    ['1.5', '= 1 min 30 s'],
    ['1:30', 'min : sec'],
    ['1:75', 'Type min:sec'],
  ])('shows how "%s" is read', async (text, expectedCaption) => {
    await openDurationBlock();

    fireEvent.changeText(getTimeInput('Duration'), text);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('becomes minutes and seconds when editing ends', async () => {
    await openDurationBlock();
    fireEvent.changeText(getTimeInput('Duration'), '1.5');

    fireEvent(getTimeInput('Duration'), 'blur');

    expect(getTimeInput('Duration')).toHaveDisplayValue('1:30');
  });

  test('out of range shows the range and disables Save', async () => {
    await openDurationBlock();

    fireEvent.changeText(getTimeInput('Duration'), '241');

    expect(
      screen.getByRole('alert', { name: 'Enter 1 to 240 minutes' }),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('is saved to the second, with End exactly on time', async () => {
    await openDurationBlock();
    fireEvent.changeText(getTimeInput('Duration'), '1:37');
    await pressControl('switch', 'End exactly on time');

    await pressButton('Save');

    expect(getButton(/^Block 1, Exactly 1:37,/)).toBeOnTheScreen();
  });
});

describe('the interval timer', () => {
  test('saves its work, rest and rounds', async () => {
    await openDurationBlock();
    await pressControl('switch', 'Interval timer');
    fireEvent.changeText(getTimeInput('Work'), '40');
    await pressButton('Increase rest');
    await pressButton('More rounds');

    await pressButton('Save');

    expect(getButton(/^Block 1, 9 × 0:40\/0:15,/)).toBeOnTheScreen();
  });

  test('is refused with the reason when it lasts under a minute', async () => {
    await openDurationBlock();
    await pressControl('switch', 'Interval timer');

    fireEvent.changeText(screen.getByLabelText('Number of rounds'), '1');

    expect(
      screen.getByRole('alert', { name: /must total 1 to 240 minutes/ }),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});
