/** Removes case, accents and repeated spaces, for comparing text as people type it. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Joins the parts that are present, as in `Lipid bag · 2,000 mL`. */
export function joinDetails(
  parts: readonly (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
