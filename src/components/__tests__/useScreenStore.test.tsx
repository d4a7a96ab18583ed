import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { useScreenStore } from '../useScreenStore';

function renderCounter({ isFocused }: { isFocused: boolean }) {
  const store = createStore(() => ({ count: 0 }));
  const navigation = { isFocused: () => isFocused } as never;
  const { result } = renderHook(
    () => useScreenStore(store, state => state.count),
    {
      wrapper: ({ children }) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    },
  );
  return { result, store };
}

test('the frontmost screen shows a change at once', () => {
  const { result, store } = renderCounter({ isFocused: true });

  act(() => store.setState({ count: 1 }));

  expect(result.current).toBe(1);
});

test('a covered screen shows a change one task later', async () => {
  const { result, store } = renderCounter({ isFocused: false });

  act(() => store.setState({ count: 1 }));

  expect(result.current).toBe(0);
  await waitFor(() => expect(result.current).toBe(1));
});
