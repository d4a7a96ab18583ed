import { runInSlices } from '../../services/timeSlices';
import {
  decodeBase64,
  decodeUtf8,
  encodeBase64,
} from '../models/slicedEncoding';

// 11 bytes a repetition, so chunk boundaries fall inside the characters.
const text = 'aé伝🎵b'.repeat(7001);
const bytes = Buffer.from(text);

test('encodeBase64 equals a one-shot encoding', async () => {
  expect(await runInSlices(encodeBase64(bytes))).toBe(bytes.toString('base64'));
});

test('decodeBase64 reverses a one-shot encoding', async () => {
  const decoded = await runInSlices(decodeBase64(bytes.toString('base64')));

  expect(bytes.equals(decoded)).toBe(true);
});

test('decodeUtf8 keeps characters that span two chunks', async () => {
  expect(await runInSlices(decodeUtf8(bytes))).toBe(text);
});
