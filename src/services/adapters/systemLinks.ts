import { Linking } from 'react-native';

import type { SystemLinks } from '../services';

export const systemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  openMusicApp: () => Linking.openURL('music://'),
  openWebPage: url => Linking.openURL(url),
};
