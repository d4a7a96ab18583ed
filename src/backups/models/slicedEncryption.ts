import { poly1305 } from '@noble/ciphers/_poly1305.js';
import { xchacha20 } from '@noble/ciphers/chacha.js';

import type { SlicedTask } from '../../services/timeSlices';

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

/**
 * Returns the same bytes as `xchacha20poly1305(...).encrypt(plaintext)`, which
 * cannot be interrupted and blocks Hermes for seconds on a large snapshot.
 * The construction is RFC 8439, section 2.8.
 */
export function* encryptInSlices(
  plaintext: Uint8Array,
  { key, nonce, associatedData }: AeadParameters,
): SlicedTask<Uint8Array> {
  // Keystream block 0 supplies the MAC key. The message starts at block 1.
  const macKey = xchacha20(key, nonce, new Uint8Array(MAC_KEY_BYTE_COUNT));
  const mac = poly1305.create(macKey);
  mac.update(associatedData);
  mac.update(createPadding(associatedData.length));

  const output = new Uint8Array(plaintext.length + TAG_BYTE_COUNT);
  for (let offset = 0; offset < plaintext.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = plaintext.subarray(offset, offset + CHUNK_BYTE_COUNT);
    const encryptedChunk = output.subarray(offset, offset + chunk.length);
    const blockCounter = 1 + offset / CHACHA_BLOCK_BYTE_COUNT;
    xchacha20(key, nonce, chunk, encryptedChunk, blockCounter);
    mac.update(encryptedChunk);
    yield;
  }

  mac.update(createPadding(plaintext.length));
  mac.update(encodeUint64(associatedData.length));
  mac.update(encodeUint64(plaintext.length));
  output.set(mac.digest(), plaintext.length);
  return output;
}
