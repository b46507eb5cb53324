const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;

/** Trims `text` and converts the full-width digits and signs of East Asian keyboards. */
export function normalizeInput(text: string): string {
  return text
    .trim()
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize("NFKC"));
}
