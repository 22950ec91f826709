/** Includes the invisible direction marks that a contacts app adds to a copied number. */
const SEPARATOR_PATTERN = /[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;
/** The `(0)` in `+44 (0)20`, which is dialled only without the country code. */
const TRUNK_PREFIX_PATTERN = /(\+\d{1,3})\s*\(0\)/;
/** The slash in `02/123 45 67`. Anywhere else, it starts a second number or opening hours such as `24/7`. */
const AREA_CODE_SLASH_PATTERN = /^([+0]\d{1,7})\/(?=\d{4})/;
const DIAL_STRING_PATTERN = /^\+?\d{2,15}$/;

/** Returns the digits to dial, or null unless `text` is exactly one phone number. */
export function parsePhoneNumber(text: string): string | null {
  const dialString = text
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '')
    .replace(AREA_CODE_SLASH_PATTERN, '$1');
  return DIAL_STRING_PATTERN.test(dialString) ? dialString : null;
}
