import { formatBackupSize } from '../models/backupRecord';

test.each([
  [120, '1 KB'],
  [48_400, '48 KB'],
  [999_700, '1.0 MB'],
  [6_250_000, '6.3 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatBackupSize(sizeBytes)).toBe(expectedText);
});
