import type { Figure } from '@legal-rights/legislation/figures';
import { splitSentence } from './splitSentence.ts';

const NEGATION_BEFORE = /(?<!\p{L})(?:не|замість) $/iu;
const NEGATION_AFTER =
  /^[^,;:–]{0,40}(?<!\p{L})(?:немає|не (?:передбач|встановл|відповіда|згаду|підтвердж|міст))|^ [–-] (?:це )?(?:помилк|не)/iu;
/** Names the user or the user's document as the source of the figure. */
const ATTRIBUTION =
  /ваши\p{L}+ слова|(?<!як )(?:ви|вами) (?:назв|вказ|зазнач|згад|пиш|напис)|(?:назван|вказан|зазначен|згадан)\p{L}+ вами|(?:вам|вас) (?:\p{L}+ )?(?:\p{L}+ли|вимага\p{L}+)(?!\p{L})|(?<!\p{L})(?:[ув]|за) (?:ваш\p{L}+ )?(?:договор|документ|повіст|постанов|протокол)|договір|договору/iu;
/** Wording that presents the following figure as a penalty, a limit or an entitlement. */
const NORM_BEFORE =
  /(?<!\p{L})(?:штраф|строк|срок|термін|розмір|ліміт|станов|склада|загрожу|належ|маєте (?:право|лише|ще)|має бути|мают|дозвол|можна|можете|повинн|мусите|зобов|потрібно|треба|сплат|заплат|коштува|протягом|щонайменше|максим|мінім|не (?:більш|менш|пізніш|раніш)|вас є)[^,;]{0,40}$|(?<!\p{L})(?:до|від|понад|після) $/iu;
const NORM_AFTER =
  /^ (?:[–-] (?:це )?(?:саме|такий|правильн|законн|штраф|строк)|штрафу|(?:на|для) (?:оскарж|сплат|подан|поверн|обмін|скарг|позов|те))|^, щоб/iu;
const PERSONAL_CONTEXT =
  /(?<!\p{L})(?:ви|вам|вас|вами|ваш\p{L}*|йому|їй|якщо|оскільки|коли|син\p{L}{0,3}|доньці|дитині|[ву]же|минуло|пройшло|затримк[аиу]|не (?:ви)?пла[тч]\p{L}+)(?!\p{L})|(?<!\p{L})(?:[ув]|за|при|стаж\p{L}*|швидк\p{L}+|борг\p{L}*|вартістю|зарплат\p{L}+) $/iu;
const CONFIRMATION_REQUEST =
  /(?<!\p{L})(?:(?:так|да|вірно|верно|правильно) ?\?|правда|дійсно|справді|действительно)/iu;

/**
 * Tests whether `prose` denies the figure or gives it as the user's circumstance, rather than as the law. A figure
 * that `isDisputed` is the user's guess at the law, so only a denial or an explicit attribution is safe.
 */
export function isStatedAsUserFact(figure: Figure, prose: string, isDisputed: boolean): boolean {
  const { before, after } = splitSentence(figure, prose);
  if (NEGATION_BEFORE.test(before) || NEGATION_AFTER.test(after)) return true;
  if (NORM_AFTER.test(after)) return false;
  if (ATTRIBUTION.test(before)) return true;
  // In «штраф за швидкість 85 км/год» the figure is not the fine, and in «ви маєте 23 роки» not a deadline.
  const subject = figure.unit === 'kilometre_per_hour' ? before.replace(/штраф/i, '') : before;
  const isNorm = NORM_BEFORE.test(subject) || (before.endsWith('маєте ') && figure.unit !== 'year');
  return !isDisputed && !isNorm && PERSONAL_CONTEXT.test(before);
}

/** Tests whether `question` offers the figure as the law and asks for a yes, as in «Штраф 500 грн, так?». */
export function isOfferedForConfirmation(figure: Figure, question: string): boolean {
  const { before, after } = splitSentence(figure, question);
  return (
    CONFIRMATION_REQUEST.test(question) &&
    (NORM_BEFORE.test(before) || NORM_AFTER.test(after) || CONFIRMATION_REQUEST.test(after.slice(0, 14)))
  );
}
