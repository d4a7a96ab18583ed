import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/testServices';
import { ServicesContext } from '../../contexts/ServicesContext';
import { OverlayHost } from '../OverlayHost';
import { Sheet } from '../Sheet';
import { ToastProvider, ToastSlot } from '../Toast';
import { createToasts, type ToastMessage } from '../toastStore';

function renderToast(fields: Partial<ToastMessage> = {}, isSheetOpen = false) {
  const toasts = createToasts();
  render(
    <ServicesContext value={createTestServices()}>
      <ToastProvider toasts={toasts}>
        <OverlayHost>
          <ToastSlot />
          <Sheet isOpen={isSheetOpen} onClose={jest.fn()} title="Songs" />
        </OverlayHost>
      </ToastProvider>
    </ServicesContext>,
  );
  act(() => toasts.showToast({ kind: 'success', text: 'Saved', ...fields }));
}

const undoAction = { label: 'Undo', onPress: jest.fn() };
const pressUndo = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap dismisses a toast', () => {
  renderToast();

  fireEvent.press(screen.getByRole('alert', { name: 'Saved' }));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('the action runs when it is pressed', () => {
  const onPress = jest.fn();
  renderToast({ action: { label: 'Undo', onPress } });

  pressUndo();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the action dismisses its toast', () => {
  renderToast({ action: undoAction });

  pressUndo();

  expect(screen.queryByText('Saved')).toBeNull();
});

test.each([
  ['a result', {}, 3000],
  ['an error', { kind: 'error' as const }, 7000],
  ['an action', { action: undoAction }, 8000],
  ['a durationMs', { action: undoAction, durationMs: 10_000 }, 10_000],
])('a toast with %s has its own duration', (_, fields, expectedMs) => {
  renderToast(fields);

  act(() => jest.advanceTimersByTime(expectedMs - 1));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('an open sheet shows the toast in place of the screen', () => {
  renderToast({}, true);

  const sheet = within(screen.getByLabelText('Songs'));
  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toEqual(
    [sheet.getByText('Saved')],
  );
});
