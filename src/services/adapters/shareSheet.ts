import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services';

/** Declared in app.config.ts. */
const SESSION_FILE_UTI = 'app.splitbeat.session';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareJsonFile: fileUri => shareAsync(fileUri, { UTI: 'public.json' }),
  shareSessionFile: fileUri => shareAsync(fileUri, { UTI: SESSION_FILE_UTI }),
};
