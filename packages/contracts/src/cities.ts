import { CITY_ALIASES } from './cityAliases.ts';

const SETTLEMENT_PREFIX_PATTERN = /^(?:(?:м|г|с|смт|пгт|гор|m)(?:\. ?| )|(?:місто|город|селище|село) )/i;
const COUNTRY_SUFFIX_PATTERN = /,? (?:україна|украина|ukraine|city)$/i;

// prettier-ignore
const LATIN_LETTERS: Readonly<Record<string, string>> = {
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'h', д: 'd', е: 'e', є: 'e', ж: 'zh', з: 'z', и: 'i', і: 'i', к: 'k', л: 'l',
  м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh',
  щ: 'shch', ы: 'i', э: 'e', ю: 'iu', я: 'ia', g: 'h', j: 'i', w: 'v', y: 'i',
};

function extractName(input: string): string {
  return input
    .replace(/\s+/g, ' ')
    .trim()
    .replace(SETTLEMENT_PREFIX_PATTERN, '')
    .replace(COUNTRY_SUFFIX_PATTERN, '');
}

/** A lossy transliteration under which Ukrainian, Russian and Latin spellings of one word coincide. */
function foldSpelling(name: string): string {
  // NFD separates the diacritics of й, ї and ё, which are then dropped with punctuation and soft signs.
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/./g, (letter) => LATIN_LETTERS[letter] ?? letter)
    .replace(/[^a-z]/g, '')
    .replace(/(zh|.)\1+/g, '$1')
    .replace(/ie/g, 'e');
}

const OFFICIAL_NAMES = new Map(
  Object.entries(CITY_ALIASES).flatMap(([name, aliases]) =>
    [name, ...aliases].map((spelling) => [foldSpelling(spelling), name] as const),
  ),
);

/** The official name of a known city. Any other name is returned without its prefix, capitalised. */
export function normalizeCity(input: string): string {
  const name = extractName(input);
  return (
    OFFICIAL_NAMES.get(foldSpelling(name)) ??
    name
      .toLowerCase()
      .replace(/['`ʼ]/g, '’')
      .replace(/(?:^|[ -])(?!обл|район)./g, (wordStart) => wordStart.toUpperCase())
  );
}

/** Equal for all spellings of one city. `Lawyer.cityKey` stores it, so a change here needs a data migration. */
export function getCityKey(input: string): string {
  return foldSpelling(normalizeCity(input));
}

/** Whether partly typed `query` occurs in any spelling of `city`. */
export function matchesCityQuery(city: string, query: string): boolean {
  const foldedQuery = foldSpelling(extractName(query));
  return [city, ...(CITY_ALIASES[city] ?? [])].some((spelling) =>
    foldSpelling(spelling).includes(foldedQuery),
  );
}
