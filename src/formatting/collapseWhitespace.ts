/** Trims `text`, and replaces each run of spaces or line breaks with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
