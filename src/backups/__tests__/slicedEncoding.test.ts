import { runInSlices } from '../../utils/timeSlices';
import { decodeBase64, encodeBase64 } from '../models/slicedEncoding';

// Several chunks, the last of which needs padding.
const bytes = Buffer.from('aé伝🎵b'.repeat(7001));

test('encodeBase64 equals a one-shot encoding', async () => {
  expect(await runInSlices(encodeBase64(bytes))).toBe(bytes.toString('base64'));
});

test('decodeBase64 reverses a one-shot encoding', async () => {
  const decoded = await runInSlices(decodeBase64(bytes.toString('base64')));

  expect(bytes.equals(decoded)).toBe(true);
});
