/** Words are lower-case and have no apostrophe, as `tokenizeText` returns them. */
function createLookup(formsByValue: [number, string][]): Map<string, number> {
  return new Map(formsByValue.flatMap(([value, forms]) => forms.split(' ').map((form) => [form, value])));
}

/** Numerals that decline like «десять». The ordinal has the same stem. */
const SOFT_STEMS: [number, string][] = [
  [5, 'пят'],
  [9, 'девят'],
  [10, 'десят'],
  [11, 'одинадцят'],
  [12, 'дванадцят'],
  [13, 'тринадцят'],
  [14, 'чотирнадцят'],
  [15, 'пятнадцят'],
  [16, 'шістнадцят'],
  [17, 'сімнадцят'],
  [18, 'вісімнадцят'],
  [19, 'девятнадцят'],
  [20, 'двадцят'],
  [30, 'тридцят'],
  [50, 'пятдесят'],
  [60, 'шістдесят'],
  [70, 'сімдесят'],
  [80, 'вісімдесят'],
];

function declineSoftStem([value, stem]: [number, string]): [number, string] {
  const endings = [value < 50 ? 'ь' : '', 'и', 'ьох', 'ьом', 'ьма', 'ьома'];
  return [value, endings.map((ending) => stem + ending).join(' ')];
}

const BELOW_TWO_HUNDRED = createLookup([
  [0, 'нуль нуля нулю нулем'],
  [1, 'один одна одне одно одну одного однієї одної одному одній одним однією одною однім'],
  [1.5, 'півтора півтори'],
  [2, 'два дві двох двом двома двоє'],
  [3, 'три трьох трьом трьома троє'],
  [4, 'чотири чотирьох чотирьом чотирма четверо'],
  [5, 'пятеро'],
  [6, 'шість шести шістьох шістьом шістьма шістьома шестеро'],
  [7, 'сім семи сімох сімом сьома сімома семеро'],
  [8, 'вісім восьми вісьмох вісьмом вісьма вісьмома восьмеро'],
  [40, 'сорок сорока'],
  // Non-standard forms that occur in statutes.
  [50, 'пятидесяти'],
  [60, 'шестидесяти'],
  [70, 'семидесяти'],
  [80, 'восьмидесяти'],
  [90, 'девяносто девяноста'],
  [100, 'сто ста'],
  ...SOFT_STEMS.map(declineSoftStem),
]);

const ORDINAL_STEMS = createLookup([
  [1, 'перш'],
  [2, 'друг'],
  [3, 'трет треть'],
  [4, 'четверт'],
  [6, 'шост'],
  [7, 'сьом'],
  [8, 'восьм'],
  [40, 'сороков'],
  [90, 'девяност'],
  [100, 'сот'],
  ...SOFT_STEMS,
]);

/** Parses one word of a cardinal from 0 to 900, in any case. Both halves of «п’ятистам» decline. */
export function parseCardinalWord(word: string): number | undefined {
  const [, prefix = ''] = /^(.+?)(?:сот|сті|ста(?:ми?|х)?)$/.exec(word) ?? [];
  const hundredCount = BELOW_TWO_HUNDRED.get(prefix) ?? BELOW_TWO_HUNDRED.get(`${prefix}ь`) ?? 0;
  return hundredCount >= 2 ? hundredCount * 100 : BELOW_TWO_HUNDRED.get(word);
}

export function parseOrdinalWord(word: string): number | undefined {
  return ORDINAL_STEMS.get(/^(.+?)(?:ий|ій|ого|ому|ої|ою|[иі][мх]|[аяуюеєі])$/.exec(word)?.[1] ?? '');
}

export function parseScaleWord(word: string): number | undefined {
  if (/^тис(?:яч(?:[аіу]|ею|ам|ами|ах)?)?$/.test(word)) return 1000;
  return /^(?:млн|мільйон.{0,3})$/.test(word) ? 1_000_000 : undefined;
}

/** Returns the denominator that a noun such as «третина» names. */
export function parseFractionWord(word: string): number | undefined {
  if (/^половин(?:[аиіу]|ою)$/.test(word)) return 2;
  if (/^третин(?:[аиіу]|ою|ам|ами|ах)?$/.test(word)) return 3;
  return /^(?:чверт|четверт(?!і$))(?:[ьію]|ей|ям|ями|ях)$/.test(word) ? 4 : undefined;
}

/** Parses the numeral that starts a compound word: «двадцятип’яти» of «двадцятип’ятирічний». */
export function parseNumeralPrefix(prefix: string): number | undefined {
  if (prefix === 'пів') return 0.5;
  for (let length = prefix.length; length >= 3; length--) {
    const head = prefix.slice(0, length);
    const headValue = head === 'дво' ? 2 : parseCardinalWord(head);
    if (headValue === undefined) continue;
    const tailValue = length === prefix.length ? 0 : parseNumeralPrefix(prefix.slice(length));
    if (tailValue !== undefined) return headValue + tailValue;
  }
  return undefined;
}
