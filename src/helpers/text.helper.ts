type TextParts = readonly (string | false | null | undefined)[];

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
export function joinDetails(parts: TextParts): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present, as in `Weight, 48 kg, Low`. */
export function joinWithCommas(parts: TextParts): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
