// Each parser returns the canonical form of a typed value, or undefined. Parsing a canonical form returns it
// unchanged, because the server validates what the app has already cast.

/** Latin letters that look like the Cyrillic ones in a passport series. */
const LATIN_LETTERS = 'ABCEHIKMOPTX';
const CYRILLIC_LETTERS = 'АВСЕНІКМОРТХ';

function removeSeparators(text: string): string {
  return text.replace(/[\s№-]/g, '').toUpperCase();
}

/** Requires two words and no initials. Text typed in one letter case is capitalised. */
export function parseFullName(text: string): string | undefined {
  const name = text.replace(/['`ʼ‘]/g, '’');
  if (!/^[\p{L}’-]{2,}( [\p{L}’-]{2,})+$/u.test(name)) return undefined;
  const casedName = name === name.toUpperCase() ? name.toLowerCase() : name;
  return casedName.replace(/(^|[ -])\p{L}/gu, (wordStart) => wordStart.toUpperCase());
}

/** Rejects `12,500` and `12.500`, in which the separator could mark either thousands or a fraction. */
export function parseAmount(text: string): string | undefined {
  const digits = text.replace(/\s|(грн|грив\p{L}*|uah|₴)\.?$/giu, '').replace(',', '.');
  return /^\d{1,9}(\.\d\d?)?$/.test(digits) && Number(digits) > 0 ? String(Number(digits)) : undefined;
}

/** A taxpayer number (10 digits), an ID card number (9 digits), or a passport series and number. */
export function parseTaxId(text: string): string | undefined {
  const taxId = removeSeparators(text).replace(
    /[A-Z]/g,
    (letter) => CYRILLIC_LETTERS[LATIN_LETTERS.indexOf(letter)] ?? letter,
  );
  return /^(\d{9,10}|[А-ЯІЇЄҐ]{2}\d{6})$/.test(taxId) ? taxId : undefined;
}

/** A company code (8 digits) or a sole trader's taxpayer number (10 digits). */
export function parseCompanyCode(text: string): string | undefined {
  return /^\d{8}(\d\d)?$/.exec(removeSeparators(text))?.[0];
}

/** Verifies the ISO 13616 check digits of a Ukrainian account, in which `UA` counts as 3010. */
export function parseIban(text: string): string | undefined {
  const iban = removeSeparators(text);
  const isValid = /^UA\d{27}$/.test(iban) && BigInt(`${iban.slice(4)}3010${iban.slice(2, 4)}`) % 97n === 1n;
  return isValid ? iban : undefined;
}

/** Returns `серії ЕНА № 1234567` or `№ 15/26`, which follow a document's name in any case. */
export function parseDocumentNumber(text: string): string | undefined {
  const bareNumber = text.replace(/^сер[іи][яїи]|№|#|номер|\bNo?\.?(?= ?\d)/giu, ' ').trim();
  if (!/\d|^б\/н$/.test(bareNumber)) return undefined;
  const [, series, serialNumber] = /^(\d?\p{L}{2,4})\s+(\d+)$/u.exec(bareNumber) ?? [];
  return series ? `серії ${series.toUpperCase()} № ${serialNumber}` : `№ ${bareNumber.replace(/\s+/g, ' ')}`;
}

/** Returns `ч. 1 ст. 122` or `ст. 210-1`, whichever order the part and the article were typed in. */
export function parseArticle(text: string): string | undefined {
  const partPattern = /ч\p{L}*\.? ?(\d+)/iu;
  const part = partPattern.exec(text)?.[1];
  const articles = text
    .replace(partPattern, '')
    .replace(/ ?[-–—] ?/g, '-')
    .replace('¹', '-1')
    .match(/\d+(-\d+)?/g);
  if (articles?.length !== 1 || !/^\d{2,3}(-|$)/.test(articles[0])) return undefined;
  return part ? `ч. ${part} ст. ${articles[0]}` : `ст. ${articles[0]}`;
}
