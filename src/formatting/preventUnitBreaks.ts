const QUANTITY_PATTERN = /(≈ )?\d+ (h \d+ min|h|min|KB|MB)\b/g;

/** Replaces the spaces in each duration or file size of `text` with no-break spaces. */
export function preventUnitBreaks(text: string): string {
  return text.replace(QUANTITY_PATTERN, quantity =>
    quantity.replaceAll(' ', '\u00A0'),
  );
}
