import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_FULL_HEIGHT = 740;

/** True on an iPhone with a Home button, where layouts are more compact. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_FULL_HEIGHT;
}
