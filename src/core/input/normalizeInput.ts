const FULL_WIDTH_CHARACTERS = /[\uff01-\uff64]/g;
const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;
/** Includes the direction marks that right-to-left keyboards insert. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** The Arabic decimal separator and the ideographic full stop. */
const DOTS = /[\u066b\u3002]/g;
/** The Arabic and the ideographic comma. */
const COMMAS = /[\u060c\u3001]/g;

/** Unicode encodes every script's digits consecutively, from 0 to 9. */
function convertDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** Trims `text` and converts the digits, signs and separators of other keyboards to ASCII. */
export function normalizeInput(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, "")
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize("NFKC"))
    .replace(DIGITS, convertDigit)
    .replace(DOTS, ".")
    .replace(COMMAS, ",")
    .trim();
}
