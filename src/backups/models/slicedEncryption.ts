// noble's xchacha20poly1305 cannot be interrupted, and blocks Hermes for
// seconds on a large snapshot. This is the same construction (RFC 8439,
// section 2.8) on noble's primitives, and the tests compare the two.

import { poly1305 } from '@noble/ciphers/_poly1305.js';
import { xchacha20 } from '@noble/ciphers/chacha.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import type { SlicedTask } from '../../utils/timeSlices';

const CHACHA_BLOCK_BYTE_COUNT = 64;
const CHUNK_BYTE_COUNT = 128 * CHACHA_BLOCK_BYTE_COUNT;
const MAC_KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;

interface AeadParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

/** Zeros up to the next multiple of 16 bytes. */
function createPadding(byteCount: number): Uint8Array {
  return new Uint8Array((16 - (byteCount % 16)) % 16);
}

/** Little-endian. */
function encodeUint64(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(8));
  view.setUint32(0, value % 2 ** 32, true);
  view.setUint32(4, Math.floor(value / 2 ** 32), true);
  return new Uint8Array(view.buffer);
}

/** Starts at keystream block 1, because block 0 supplies the MAC key. */
function* applyKeystream(
  input: Uint8Array,
  { key, nonce }: AeadParameters,
): SlicedTask<Uint8Array> {
  const output = new Uint8Array(input.length);
  for (let offset = 0; offset < input.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = input.subarray(offset, offset + CHUNK_BYTE_COUNT);
    const blockCounter = 1 + offset / CHACHA_BLOCK_BYTE_COUNT;
    output.set(xchacha20(key, nonce, chunk, undefined, blockCounter), offset);
    yield;
  }
  return output;
}

function* computeTag(
  encrypted: Uint8Array,
  { key, nonce, associatedData }: AeadParameters,
): SlicedTask<Uint8Array> {
  const macKey = xchacha20(key, nonce, new Uint8Array(MAC_KEY_BYTE_COUNT));
  const mac = poly1305.create(macKey);
  mac.update(associatedData);
  mac.update(createPadding(associatedData.length));
  for (let offset = 0; offset < encrypted.length; offset += CHUNK_BYTE_COUNT) {
    mac.update(encrypted.subarray(offset, offset + CHUNK_BYTE_COUNT));
    yield;
  }
  mac.update(createPadding(encrypted.length));
  mac.update(encodeUint64(associatedData.length));
  mac.update(encodeUint64(encrypted.length));
  return mac.digest();
}

/** Returns the encrypted bytes followed by the tag. */
export function* encryptInSlices(
  plaintext: Uint8Array,
  parameters: AeadParameters,
): SlicedTask<Uint8Array> {
  const encrypted = yield* applyKeystream(plaintext, parameters);
  return concatBytes(encrypted, yield* computeTag(encrypted, parameters));
}

/** Verifies the tag before it decrypts anything. */
export function* decryptInSlices(
  ciphertext: Uint8Array,
  parameters: AeadParameters,
): SlicedTask<Uint8Array> {
  const encrypted = ciphertext.subarray(0, -TAG_BYTE_COUNT);
  const expectedTag = yield* computeTag(encrypted, parameters);
  if (!equalBytes(ciphertext.subarray(-TAG_BYTE_COUNT), expectedTag)) {
    throw new Error('ciphertext has an invalid tag');
  }
  return yield* applyKeystream(encrypted, parameters);
}
