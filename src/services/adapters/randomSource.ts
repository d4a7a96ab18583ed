import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '../services';

// The library's own `getRandomBytes` can use Math.random in a development build.
const getRandomBytes = (byteCount: number): Uint8Array =>
  getRandomValues(new Uint8Array(byteCount));

export const randomSource: RandomSource = {
  createId: randomUUID,
  createSeed: () => new DataView(getRandomBytes(4).buffer).getUint32(0),
  getRandomBytes,
};
