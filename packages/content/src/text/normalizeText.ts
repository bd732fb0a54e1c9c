const LATIN_HOMOGLYPHS = 'aceiopxyABCEHIKMOPTX';
const CYRILLIC_HOMOGLYPHS = 'асеіорхуАВСЕНІКМОРТХ';
const SUPERSCRIPT_DIGITS = /[⁰¹²³⁴-⁹]+/g;

export function replaceLatinHomoglyphs(text: string): string {
  return text.replace(/[a-z]/gi, (letter) => CYRILLIC_HOMOGLYPHS[LATIN_HOMOGLYPHS.indexOf(letter)] ?? letter);
}

/** Unifies spaces, apostrophes and superscripts (`210¹` is `210-1`), and repairs mixed-script words. */
export function normalizeText(text: string): string {
  const normalizedText = text
    .normalize('NFC')
    .replace(/[\p{Cf}⁻]|\u0301/gu, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replace(/['ʼ`‘´]/g, '’')
    .replace(SUPERSCRIPT_DIGITS, (digits, offset: number, input: string) =>
      /\d/.test(input.charAt(offset - 1)) ? `-${digits.normalize('NFKC')}` : digits,
    )
    .trim();
  if (!/[a-z]/i.test(normalizedText)) return normalizedText;
  // І and Х alone do not make a word Cyrillic: they also occur in Roman numerals.
  return normalizedText.replace(/[a-zа-яіїєґё]+/gi, (word) =>
    /[^a-zіх]/i.test(word) ? replaceLatinHomoglyphs(word) : word,
  );
}
