/**
 * Rounds each of `parts` up or down so that they add up to `total`, by the
 * largest remainder method. `total` is their sum, rounded up or down.
 */
export function roundParts(parts: readonly number[], total: number): number[] {
  const missingCount = parts.reduce(
    (count, part) => count - Math.floor(part),
    total,
  );
  const roundedUpIndexes = new Set(
    parts
      .map((part, index) => ({ index, remainder: part % 1 }))
      .sort((first, second) => second.remainder - first.remainder)
      .slice(0, missingCount)
      .map(({ index }) => index),
  );
  return parts.map(
    (part, index) => Math.floor(part) + (roundedUpIndexes.has(index) ? 1 : 0),
  );
}
