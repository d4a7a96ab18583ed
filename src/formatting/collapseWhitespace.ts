/** Trims `text`, and replaces each run of spaces or line breaks with one space. */
export function collapseWhitespace(text: string): string {
  // A single space is not matched, which spares most texts a replacement.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
