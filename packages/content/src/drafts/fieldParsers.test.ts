import { expect, it } from 'vitest';
import * as parsers from './fieldParsers.ts';

it.each([
  ['parseFullName', "дем'яненко-зразкова мар'я", 'Дем’яненко-Зразкова Мар’я'],
  ['parseFullName', 'ВИГАДАНЕНКО МАРІЯ ІВАНІВНА', 'Вигаданенко Марія Іванівна'],
  ['parseAmount', '17 000 грн.', '17000'],
  ['parseAmount', '1\u00a0250,50 гривень', '1250.5'],
  ['parseTaxId', '00000 00000', '0000000000'],
  ['parseTaxId', 'ak №000001', 'АК000001'],
  ['parseCompanyCode', '0000 0001', '00000001'],
  ['parseIban', 'ua89 0000 0000 0000 0000 0000 0000 0', 'UA890000000000000000000000000'],
  ['parseDocumentNumber', 'Серія ена №0000001', 'серії ЕНА № 0000001'],
  ['parseDocumentNumber', '3АВ 00000001', 'серії 3АВ № 00000001'],
  ['parseDocumentNumber', 'N 15/26', '№ 15/26'],
  ['parseDocumentNumber', 'КД-2026/15', '№ КД-2026/15'],
  ['parseDocumentNumber', 'б/н', '№ б/н'],
  ['parseArticle', 'ч1ст122', 'ч. 1 ст. 122'],
  ['parseArticle', 'стаття 210 – 1, частина 3 КУпАП', 'ч. 3 ст. 210-1'],
  ['parseArticle', '210¹', 'ст. 210-1'],
])('%s parses "%s" and its own output', (parserName, text, expected) => {
  expect([parsers[parserName](text), parsers[parserName](expected)]).toEqual([expected, expected]);
});

it.each([
  ['parseFullName', 'Вигаданенко'],
  ['parseFullName', 'Вигаданенко М. І.'],
  ['parseAmount', '12,500'],
  ['parseAmount', '0'],
  ['parseAmount', '-340'],
  ['parseTaxId', '00000001'],
  ['parseCompanyCode', '000000001'],
  ['parseIban', 'UA890000000000000000000000001'],
  ['parseDocumentNumber', 'не знаю'],
  ['parseArticle', 'ч. 1'],
  ['parseArticle', '121, 122'],
  ['parseArticle', '2101'],
])('%s rejects "%s"', (parserName, text) => {
  expect(parsers[parserName](text)).toBeUndefined();
});
