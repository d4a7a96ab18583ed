import { Linking } from 'react-native';

import type { SystemLinks } from '../services';

export const systemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  // A universal link, so it opens in the browser if the Music app was removed.
  openMusicApp: () => Linking.openURL('https://music.apple.com/subscribe'),
};
