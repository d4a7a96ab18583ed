import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  findButton,
  findHeading,
  startRun,
} from '../../playback/__tests__/playbackScreens';
import {
  openBlockEditor,
  typeName,
} from '../../sessions/__tests__/editorSteps';

const announceMock = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);
const getAnnouncements = (): string[] =>
  announceMock.mock.calls.map(([text]) => text);

/** As on iOS, the nearest ancestor of the focused button handles the gesture. */
async function performEscapeGesture(focusedButtonName: string): Promise<void> {
  const button = await findButton(focusedButtonName);
  await act(async () => fireEvent(button, 'accessibilityEscape'));
}

beforeEach(() => jest.clearAllMocks());

describe('announcements', () => {
  test('a block change is announced while the player is minimized', async () => {
    await startRun([
      { endRule: 'songCount', endValue: 1 },
      { name: 'Cool-down' },
    ]);
    await pressButton('Minimize');

    await pressButton('Skip song');

    expect(getAnnouncements()).toEqual(['Cool-down, Block 2 of 2']);
  });

  test('the reason of a pause is announced', async () => {
    const { services } = await startRun([{}]);

    await act(async () => services.music.playExternalTrack('Podcast'));

    expect(getAnnouncements()).toEqual([
      expect.stringMatching(/^Another song took over/),
    ]);
  });

  test('the error of a field is announced', async () => {
    await openBlockEditor({});

    await typeName('Block name', 'x'.repeat(61));

    expect(getAnnouncements()).toEqual(['Use 60 characters or fewer (now 61)']);
  });
});

describe('escape gesture', () => {
  test('closes the top screen', async () => {
    await renderApp();
    await pressButton('Settings');

    await performEscapeGesture('Delete all data');

    expect(await findButton('New session')).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    await openBlockEditor({});
    await typeName('Block name', 'Sprint');

    await performEscapeGesture('Save');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes a sheet, and not the screen below it', async () => {
    await startRun([{}]);
    await pressButton('End session');

    await performEscapeGesture('Keep going');

    expect(await findButton('Minimize')).toBeOnTheScreen();
  });
});

test('an opened sheet takes the focus', async () => {
  await startRun([{}]);

  await pressButton('End session');

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});

test.each([
  ['increment', '6 songs'],
  ['decrement', '4 songs'],
])('the %s gesture adjusts the stepper', async (actionName, expectedText) => {
  await openBlockEditor({ endRule: 'songCount', endValue: 5 });
  const stepper = screen.getByRole('adjustable', { name: 'Block length' });

  await act(async () =>
    fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  expect(stepper).toHaveAccessibilityValue({ text: expectedText });
});
