import { AppState } from 'react-native';

import { appLifecycle } from '../appLifecycle';

test('counts the inactive state as the foreground', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [[, sendChange]] = jest.mocked(AppState.addEventListener).mock.calls;

  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ] as const) {
    AppState.currentState = state;
    sendChange(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
