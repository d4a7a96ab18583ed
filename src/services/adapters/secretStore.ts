import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '../services';

// The backup after a run can start while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
  getSecret: key => getItemAsync(key, options),
  setSecret: (key, value) => setItemAsync(key, value, options),
  deleteSecret: key => deleteItemAsync(key, options),
};
