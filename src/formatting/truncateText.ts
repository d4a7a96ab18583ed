/** The result has at most `maxCodePointCount` code points, its ellipsis included. */
export function truncateText(text: string, maxCodePointCount: number): string {
  const codePoints = [...text];
  return codePoints.length > maxCodePointCount
    ? `${codePoints.slice(0, maxCodePointCount - 1).join('')}…`
    : text;
}
