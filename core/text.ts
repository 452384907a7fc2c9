const spanishCollator = new Intl.Collator('es', { numeric: true });

/** Orders names and titles in Spanish collation: Munuera, Muñoz, Muzas. */
export function compareText(first: string, second: string): number {
  return spanishCollator.compare(first, second);
}

/** Removes case, accents and repeated white space, for searching and matching. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate that is true for text containing every word of `query`. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(' ');
  return (text) => {
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
