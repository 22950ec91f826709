const PLAIN_INTEGER_PATTERN = /^\d+$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([\s,.])\d{3}(\1\d{3})*$/;
const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Accepts three-digit grouping by space, comma or dot. Returns null for any other text. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  const isValid =
    PLAIN_INTEGER_PATTERN.test(trimmedText) ||
    GROUPED_INTEGER_PATTERN.test(trimmedText);
  return isValid ? Number(trimmedText.replace(/\D/g, '')) : null;
}

/** Accepts a comma or a dot as the decimal separator. Returns null for any other text. */
export function parseDecimalNumber(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
