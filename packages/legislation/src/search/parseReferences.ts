import { getCatalogAct } from '@legal-rights/content/acts';
import { normalizeText } from '@legal-rights/content/text';
import { parseRomanNumeral } from '../text/index.ts';
import { findActMentions, type ActMention } from './findActMentions.ts';

const NUMBER = String.raw`\d{1,5}(?:[.\-–‑]\d{1,2}(?!\d)|\(\d{1,2}\)| ?прим\.?(?!\p{L}))*`;
/** A number before one of these words is a quantity, not the next item of a list of articles. */
const NOT_QUANTITY = String.raw`(?![\d.,]*\s?(?:\d|%|грн|грив|дн|діб|рок|рік|міс|год|лет|раз|км|тис))`;
const NUMBER_LIST = String.raw`${NUMBER}(?:(?:, ?| (?:і|й|и|та|або|чи) )${NUMBER}${NOT_QUANTITY})*`;
const ARTICLE_WORD = String.raw`ст|стат(?:т[яіюе]\p{L}{0,2}|ь[яиюе]\p{L}{0,2}|ей|[яі])`;
const POINT_WORD = String.raw`п|пункт\p{L}{0,3}`;
const REFERENCE = new RegExp(
  String.raw`(?<![\p{L}\d])(?:(?:(?<articleWord>${ARTICLE_WORD})|${POINT_WORD})\.? ?(?:№ ?)?(?<numbers>${NUMBER_LIST})` +
    String.raw`|(?<leadingNumber>${NUMBER})(?:-?\p{L}{1,2})? (?:(?<trailingArticleWord>${ARTICLE_WORD})|пункт\p{L}{0,3})(?!\p{L}|\.? ?\d)\.?` +
    String.raw`|(?<bareNumber>${NUMBER}))`,
  'giu',
);
const SUBDIVISION = String.raw`(?:ч|част\p{L}+|п|пункт\p{L}*|абз\p{L}*|розділ\p{L}*|додат\p{L}+)\.? ?[\dIVXІ]+(?:-\d+)?(?![\dIVXІ])`;
/** What may stand between a number and the name of its act. */
const CONNECTOR = new RegExp(
  String.raw`^(?:[ ,.:«»"“”(№]|${SUBDIVISION}|(?:закон\p{L}*|зу|україни|украины|до|та|порядку|правил|додатка|затверджен\p{L}+|постанов\p{L}+|кабінету|прикінцевих|перехідних|положень)(?!\p{L})){0,24}$`,
  'iu',
);
/** A document outside the catalog, named right after a number. */
const OTHER_DOCUMENT =
  /^ (?:(?:\p{L}+(?:ого|ої|ой) ){0,2}(?:кодекс|договор|контракт|угод|статут|конвенц|(?:закону?а?|зу) (?:україни |украины )?[«"“]?(?:про|о|об) |(?:наказу|постанови) (?:кму )?№? ?\d)|[ПЗМБ]КУ?(?!\p{L}))/iu;
const SUBDIVISION_PREFIX = /(?<!\p{L})(?:ч|част\p{L}+|абз\p{L}*|розділ\p{L}*|додат\p{L}+|№)\.? ?$/iu;
const CONTEXT_LENGTH = 40;

export interface ParsedReference {
  text: string;
  article: string;
  /** Absent for a bare number beside an act's name. */
  unit?: 'article' | 'point';
  actId?: string;
  /** Prefix of the qualified article number, when the text names an annex, a section or the final provisions. */
  scopeKey?: string;
  namesOtherDocument?: boolean;
}

function normalizeNumber(text: string): string {
  return text
    .replace(/[–‑(]/g, '-')
    .replaceAll(')', '')
    .replace(/ ?прим\.?/i, '-1');
}

function findAdjacentAct(
  text: string,
  mentions: ActMention[],
  start: number,
  end: number,
): string | undefined {
  const following = mentions.find((mention) => mention.start >= end);
  if (following && CONNECTOR.test(text.slice(end, following.start))) return following.actId;
  const preceding = mentions.findLast((mention) => mention.end <= start);
  const isPreceded = preceding && CONNECTOR.test(text.slice(preceding.end, start));
  return isPreceded && !OTHER_DOCUMENT.test(text.slice(end)) ? preceding.actId : undefined;
}

function parseScopeKey(followingText: string): string | undefined {
  const [, annex, section, kind] =
    /^ (?:додат\p{L}+( \d+|)|розділу ([IVXІХ]+|\d+)(?!\p{L})|(прикінц|перехід))/iu.exec(followingText) ?? [];
  if (annex !== undefined) return `annex${annex.replace(' ', '-')}`;
  if (section) return `section-${Number(section) || parseRomanNumeral(section.toUpperCase())}`;
  return kind && (/прикінц/i.test(kind) ? 'final' : 'transitional');
}

/** Finds references as people write them, such as «ч.3 ст 210¹», «130 КУпАП» and «постанова 560 пункт 41». */
export function parseReferences(rawText: string): ParsedReference[] {
  const text = normalizeText(rawText);
  if (!/\d/.test(text)) return [];
  const mentions = findActMentions(text);
  return [...text.matchAll(REFERENCE)].flatMap((match): ParsedReference[] => {
    const { articleWord, trailingArticleWord, numbers, leadingNumber, bareNumber } = match.groups ?? {};
    const start = match.index;
    const end = start + match[0].length;
    const precedingText = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const followingText = text.slice(end, end + 2 * CONTEXT_LENGTH);
    if (bareNumber) {
      const isQuantity = !new RegExp(`^${NOT_QUANTITY}`).test(followingText);
      const mention = mentions.find((act) => act.start === end + 1 || (act.end === start - 1 && !isQuantity));
      // «130 КУпАП» is a reference, but the 2 of «ст. 130 ч. 2 КУпАП» is not.
      if (!mention || SUBDIVISION_PREFIX.test(precedingText)) return [];
      return [{ text: match[0], article: normalizeNumber(bareNumber), actId: mention.actId }];
    }
    const unit = (articleWord ?? trailingArticleWord) ? 'article' : 'point';
    const actId = findAdjacentAct(text, mentions, start, end);
    const scopeKey = parseScopeKey(followingText);
    const isWithinArticle = actId
      ? getCatalogAct(actId).structure === 'articles'
      : /(?<!\p{L})ст(?:ат\p{L}+)?\.? ?\d/iu.test(`${precedingText} ${followingText}`);
    if (unit === 'point' && isWithinArticle && !scopeKey) return [];
    const namesOtherDocument = !actId && OTHER_DOCUMENT.test(followingText);
    return Array.from(
      (numbers ?? leadingNumber ?? '').matchAll(new RegExp(NUMBER, 'giu')),
      ([numberText]) => ({
        text: match[0],
        article: normalizeNumber(numberText),
        unit,
        actId,
        scopeKey,
        namesOtherDocument,
      }),
    );
  });
}
