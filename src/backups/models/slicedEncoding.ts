import { base64 } from '@scure/base';

import type { SlicedTask } from '../../utils/timeSlices';

// A multiple of 3 and of 4, so that only the last base64 chunk is padded.
const CHUNK_LENGTH = 12 * 512;

function* mapChunks<Result>(
  length: number,
  mapChunk: (start: number, end: number) => Result,
): SlicedTask<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < length; start += CHUNK_LENGTH) {
    results.push(mapChunk(start, start + CHUNK_LENGTH));
    yield;
  }
  return results;
}

export function* joinBytes(chunks: Uint8Array[]): SlicedTask<Uint8Array> {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    yield;
  }
  return bytes;
}

export function* encodeBase64(bytes: Uint8Array): SlicedTask<string> {
  const chunks = yield* mapChunks(bytes.length, (start, end) =>
    base64.encode(bytes.subarray(start, end)),
  );
  return chunks.join('');
}

export function* decodeBase64(text: string): SlicedTask<Uint8Array> {
  const chunks = yield* mapChunks(text.length, (start, end) =>
    base64.decode(text.slice(start, end)),
  );
  return yield* joinBytes(chunks);
}
