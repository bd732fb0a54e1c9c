interface UnitDefinition {
  /** Matches the unit at the start of the space-separated words that follow a number. */
  pattern: string;
  /** Units of one dimension are comparable after multiplication by `factor`. */
  dimension?: string;
  factor?: number;
}

const DAY = String.raw`день|дн(?:[іяю]|ів|ем|ям|ями|ях|ей)?|денн\S+`;

/** The first match wins, so «робочих днів» precedes «днів» and «км/год» precedes «км». */
const UNIT_DEFINITIONS = {
  hryvnia: { pattern: String.raw`грн|грив(?:ень|ен|н\S+)|₴` },
  dollar: { pattern: String.raw`долл?ар\S*|\$` },
  euro: { pattern: 'євро|евро|€' },
  tax_free_minimum: { pattern: String.raw`неоподатков\S+ мінімум\S*(?: доходів громадян)?|нмдг` },
  subsistence_minimum: { pattern: String.raw`прожитков\S+ мінімум\S*` },
  minimum_wage: {
    pattern: String.raw`мінімальн\S+ (?:(?:(?:місячн|розмір)\S* )?заробітн\S+ плат\S*|зарплат\S*)`,
  },
  percent: { pattern: String.raw`%|відсот\S+|процент\S*`, dimension: 'ratio', factor: 0.01 },
  fraction: { pattern: 'частки', dimension: 'ratio' },
  per_mille: { pattern: 'проміле|‰' },
  multiple: { pattern: String.raw`раз(?:[иау]|ів|ов\S+)?|кратн\S+` },
  kilometre_per_hour: { pattern: String.raw`(?:км|кілометр\S*) (?:/|на|за) (?:год\S*|ч)` },
  working_day: { pattern: String.raw`(?:робоч|банківськ)\S+ (?:${DAY})` },
  minute: { pattern: String.raw`хв|хвилин\S*|минут\S?`, dimension: 'minutes' },
  hour: { pattern: String.raw`год|годин\S*|час(?:а|ов)`, dimension: 'minutes', factor: 60 },
  day: {
    pattern: String.raw`${DAY}|діб|доб(?:[аиіу]|ою|ами|ов\S+)|суток`,
    dimension: 'minutes',
    factor: 1440,
  },
  week: { pattern: String.raw`тиждень|тижн\S+|недел\S+`, dimension: 'minutes', factor: 10_080 },
  // 30 days are not a month: the two deadlines end on different dates.
  month: { pattern: String.raw`міс|місяц\S+|місячн\S+|месяц\S*`, dimension: 'months' },
  year: {
    pattern: String.raw`р|рік|ро(?:к(?:[иу]|ів|ом|ам|ами|ах)|ці)|річ[нч]\S+|лет|года`,
    dimension: 'months',
    factor: 12,
  },
  square_metre: { pattern: String.raw`(?:кв(?: \.)?|квадратн\S+) (?:м|метр\S*)|м ²` },
  millimetre: { pattern: String.raw`мм|міліметр\S*`, dimension: 'metres', factor: 0.001 },
  centimetre: { pattern: String.raw`см|сантиметр\S*`, dimension: 'metres', factor: 0.01 },
  metre: { pattern: String.raw`м|метр(?:[иаі]|ів|ами|ах|ов\S+)?`, dimension: 'metres' },
  kilometre: { pattern: String.raw`км|кілометр\S*`, dimension: 'metres', factor: 1000 },
  kilogram: { pattern: String.raw`кг|кілограм\S*`, dimension: 'kilograms' },
  tonne: { pattern: String.raw`т|тонн?\S?`, dimension: 'kilograms', factor: 1000 },
  child: { pattern: 'дітей|дітьми|дітям|детей' },
} satisfies Record<string, UnitDefinition>;

/** The value of a `day_of_year` is `month * 100 + day`. */
export type Unit = keyof typeof UNIT_DEFINITIONS | 'day_of_year' | 'calendar_year';

const definitions = new Map(Object.entries(UNIT_DEFINITIONS) as [Unit, UnitDefinition][]);
const UNITS = [...definitions.keys()];

/** Words that may stand between a number and its unit: «30 календарних днів», «три і більше років». */
const QUALIFIER = String.raw`[-.)]|(?:ти|ми|х|ох|го|й|ий|ї|ої)|(?:календарн|повн|останн|наступн|перш|додатков|послідовн|неповнолітн)\S+|(?:місячн\S+ )?розмір\S*|робоч\S+(?= годин)|[ву]становлен\S+ закон\S+|(?:і|та|або|чи|й) більше`;
const UNIT_PHRASE = new RegExp(
  `^(?:(?:${QUALIFIER}) ){0,3}(?:${[...definitions.values()].map(({ pattern }) => `(${pattern})`).join('|')})(?= |$)`,
);
const MAX_UNIT_WORD_COUNT = 9;

/** Reads the unit that starts at `words[index]`, after any qualifiers. */
export function readUnit(
  words: readonly string[],
  index: number,
): { unit: Unit; nextIndex: number } | undefined {
  // A full stop ends the sentence, unless it abbreviates the scale: «17 тис. грн».
  if (words[index] === '.' && !/^(?:тис|млн)$/.test(words[index - 1] ?? '')) return undefined;
  const match = UNIT_PHRASE.exec(words.slice(index, index + MAX_UNIT_WORD_COUNT).join(' '));
  const unit = match && UNITS.find((_unit, unitIndex) => match[unitIndex + 1]);
  return unit ? { unit, nextIndex: index + match[0].split(' ').length } : undefined;
}

/** Equal for equal quantities, such as 3 days and 72 hours, or one quarter and 25%. */
export function getQuantityKey(value: number, unit?: Unit): string {
  const { dimension = unit, factor = 1 } = (unit && definitions.get(unit)) ?? {};
  return `${(value * factor).toPrecision(10)} ${dimension ?? ''}`;
}
