import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex } from '@noble/ciphers/utils.js';
import fc from 'fast-check';

import { runInSlices } from '../../services/timeSlices';
import { encryptInSlices } from '../models/slicedEncryption';

const createBytes = (length: number) =>
  fc.uint8Array({ minLength: length, maxLength: length });

const parameters = fc.record({
  key: createBytes(32),
  nonce: createBytes(24),
  associatedData: fc.uint8Array({ maxLength: 40, size: 'max' }),
});

// The lengths surround the Poly1305 block, the ChaCha block and the chunk.
test.each([0, 1, 15, 16, 17, 63, 64, 65, 8191, 8192, 8193, 16_384, 30_001])(
  'equals xchacha20poly1305 for a plaintext of %i bytes',
  async length => {
    const plaintext = Uint8Array.from({ length }, (_, index) => index % 251);

    await fc.assert(
      fc.asyncProperty(parameters, async ({ key, nonce, associatedData }) => {
        const cipher = xchacha20poly1305(key, nonce, associatedData);
        const ciphertext = await runInSlices(
          encryptInSlices(plaintext, { key, nonce, associatedData }),
        );
        expect(bytesToHex(ciphertext)).toBe(
          bytesToHex(cipher.encrypt(plaintext)),
        );
      }),
      { seed: 1, numRuns: 10 },
    );
  },
);
