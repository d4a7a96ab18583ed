import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex } from '@noble/ciphers/utils.js';
import fc from 'fast-check';

import { runInSlices } from '../../utils/timeSlices';
import { decryptInSlices, encryptInSlices } from '../models/slicedEncryption';

const createBytes = (length: number) =>
  Uint8Array.from({ length }, (_, index) => index % 251);

const anyParameters = fc.record({
  key: fc.uint8Array({ minLength: 32, maxLength: 32 }),
  nonce: fc.uint8Array({ minLength: 24, maxLength: 24 }),
  associatedData: fc.uint8Array({ maxLength: 40, size: 'max' }),
});

// The lengths surround the Poly1305 block, the ChaCha block and the chunk.
describe.each([0, 1, 15, 16, 17, 63, 64, 65, 8191, 8192, 8193, 30_001])(
  'a plaintext of %i bytes',
  length => {
    const plaintext = createBytes(length);
    const cases = fc
      .sample(anyParameters, { seed: length, numRuns: 10 })
      .map(({ key, nonce, associatedData }) => ({
        parameters: { key, nonce, associatedData },
        ciphertext: xchacha20poly1305(key, nonce, associatedData).encrypt(
          plaintext,
        ),
      }));

    test('encrypts to the output of xchacha20poly1305', async () => {
      for (const { parameters, ciphertext } of cases) {
        const bytes = await runInSlices(encryptInSlices(plaintext, parameters));

        expect(bytesToHex(bytes)).toBe(bytesToHex(ciphertext));
      }
    });

    test('decrypts from the output of xchacha20poly1305', async () => {
      for (const { parameters, ciphertext } of cases) {
        const bytes = await runInSlices(
          decryptInSlices(ciphertext, parameters),
        );

        expect(bytesToHex(bytes)).toBe(bytesToHex(plaintext));
      }
    });
  },
);

describe('decryption refuses', () => {
  const key = createBytes(32);
  const nonce = createBytes(24);
  const associatedData = Uint8Array.of(1);
  const ciphertext = xchacha20poly1305(key, nonce, associatedData).encrypt(
    createBytes(40),
  );

  const expectRefusal = (bytes: Uint8Array, data = associatedData) =>
    expect(
      runInSlices(decryptInSlices(bytes, { key, nonce, associatedData: data })),
    ).rejects.toThrow('invalid tag');

  test('a flipped bit at each index', async () => {
    for (const index of ciphertext.keys()) {
      const modified = ciphertext.slice();
      modified[index]! ^= 1;

      await expectRefusal(modified);
    }
  });

  test('a truncation at each length', async () => {
    for (const length of ciphertext.keys()) {
      await expectRefusal(ciphertext.slice(0, length));
    }
  });

  test('other associated data', async () => {
    await expectRefusal(ciphertext, Uint8Array.of(2));
  });
});
