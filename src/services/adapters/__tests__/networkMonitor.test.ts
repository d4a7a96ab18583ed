import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('notifies only of known changes of the connection', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [[sendState]] = jest.mocked(NetInfo.addEventListener).mock.calls;

  for (const isConnected of [null, true, false, false, null, true])
    sendState({ isConnected } as NetInfoState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
