import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startRun } from '../../playback/__tests__/playbackScreens';

const queryMiniPlayer = () =>
  screen.queryByRole('button', { name: /^Now Playing:/ });

async function browseDuringRun(buttonNames: (string | RegExp)[]) {
  await startRun([{}]);
  for (const name of ['Minimize', ...buttonNames]) await pressButton(name);
}

test.each([
  ['Sessions', []],
  ['History', ['History']],
  ['Settings', ['Settings']],
  ['Backups', ['Settings', /^Backups/]],
  ['Preview', [/^Tuesday Tempo,/, 'Preview']],
])('%s shows the mini player during a run', async (_, buttonNames) => {
  await browseDuringRun(buttonNames);

  expect(queryMiniPlayer()).toBeOnTheScreen();
});

test('the Block Editor has no mini player', async () => {
  await browseDuringRun([/^Tuesday Tempo,/, /^Block 1,/]);

  expect(queryMiniPlayer()).toBeNull();
});

test('the mini player leaves its space to the keyboard', async () => {
  await browseDuringRun([]);
  const endCoordinates = { height: 300, screenX: 0, screenY: 552, width: 393 };

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }),
  );

  expect(queryMiniPlayer()).toBeNull();
});

test('there is no mini player without a run', async () => {
  await renderApp();

  expect(queryMiniPlayer()).toBeNull();
});
