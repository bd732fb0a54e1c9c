import { ACTS_IN_FORCE, type CatalogAct } from '@legal-rights/content/acts';
import { foldLetters } from '@legal-rights/content/text';

export interface ActMention {
  actId: string;
  start: number;
  end: number;
}

/** Abbreviations and short words must match exactly. */
const MAX_EXACT_WORD_LENGTH = 4;
const MAX_ENDING_LENGTH = 3;
const RESOLUTION_WORDS = [
  'постанова',
  'постановление',
  'порядок',
  'порядку',
  'кму',
  'пкму',
  'кабміну',
  'міністрів',
];

function getActNames({ actId, title, shortTitle, aliases, structure }: CatalogAct): string[] {
  const actNumber = /^\d+/.exec(actId)?.[0] ?? '';
  const kinds = actId.endsWith('-п') ? RESOLUTION_WORDS : structure === 'articles' ? ['закон', 'зу'] : [];
  return [title, shortTitle, ...aliases, ...kinds.map((kind) => `${kind} ${actNumber}`)];
}

/** «України» is optional in every name, so it is not a token. */
function tokenize(text: string): { word: string; start: number; end: number }[] {
  return Array.from(text.matchAll(/[\p{L}’]+|\d+/gu), (match) => ({
    word: foldLetters(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter(({ word }) => word !== 'украини');
}

function createWordMatcher(nameWord: string): (word: string) => boolean {
  if (nameWord.length <= MAX_EXACT_WORD_LENGTH) return (word) => word === nameWord;
  const stem = nameWord.replace(/(?:ого|[аеиоуюяй]{1,2})$/, '');
  return (word) => word.startsWith(stem) && word.length <= stem.length + MAX_ENDING_LENGTH;
}

/** Longest first, so that «цивільний процесуальний кодекс» wins over a name that it contains. */
const ACT_NAMES = ACTS_IN_FORCE.flatMap((act) =>
  getActNames(act).map((name) => ({
    actId: act.actId,
    initial: tokenize(name)[0]?.word[0],
    matchers: tokenize(name).map(({ word }) => createWordMatcher(word)),
  })),
).sort((left, right) => right.matchers.length - left.matchers.length);

const ACT_NAMES_BY_INITIAL = Map.groupBy(ACT_NAMES, ({ initial }) => initial);

/** Finds the names of catalog acts in normalized text, in any grammatical case, in Ukrainian or Russian. */
export function findActMentions(text: string): ActMention[] {
  const tokens = tokenize(text);
  const mentions: ActMention[] = [];
  tokens.forEach(({ word, start }, tokenIndex) => {
    if (start < (mentions.at(-1)?.end ?? 0)) return;
    const name = ACT_NAMES_BY_INITIAL.get(word[0])?.find(({ matchers }) =>
      matchers.every((matchesWord, offset) => matchesWord(tokens[tokenIndex + offset]?.word ?? '')),
    );
    if (name)
      mentions.push({ actId: name.actId, start, end: tokens[tokenIndex + name.matchers.length - 1]!.end });
  });
  return mentions;
}
