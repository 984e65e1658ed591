const PLAIN = /^[\0-\x7f]*$/;
const ACCENTS = /[\u0300-\u036f]/g;

// What Unicode does not take apart, and the quotation marks that a phone's keyboard curls by itself.
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const RESPELT = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/** Text without its letter case and accents, for searching. */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(RESPELT, (letter) => SPELLINGS[letter] ?? letter);
}
