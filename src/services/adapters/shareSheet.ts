import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareJsonFile: fileUri => shareAsync(fileUri, { UTI: 'public.json' }),
};
