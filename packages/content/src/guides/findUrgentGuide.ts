import type { Guide } from './guide.ts';
import { findGuide } from './guideCatalog.ts';
import * as words from './urgentVocabulary.ts';
import {
  createWordSequence,
  hasMatch,
  matchAny,
  matchNear,
  matchSequence,
  matchWords,
  removeMatches,
  type WordPattern,
} from './wordPatterns.ts';

/** A guide id, then the patterns that must all occur. In a list, the first rule that matches applies. */
type Rule = readonly [guideId: string, ...patterns: WordPattern[]];

const OFFICIAL = matchAny(words.OFFICER, words.RECRUITMENT_OFFICE, words.POLICE_STATION);
const AUTHORITY = matchAny(OFFICIAL, words.DEMAND);
const COERCION = matchAny(
  words.CUSTODY,
  words.FORCED_TRANSPORT,
  words.CONFINEMENT,
  words.FORCED_MOBILISATION,
);
const SPEAKER_COERCION = matchNear(words.SPEAKER_AS_OBJECT, COERCION);
const RELATIVE_COERCION = matchNear(words.RELATIVE_AS_OBJECT, COERCION);

const VIOLENCE_RULES: Rule[] = [
  ['domestic-violence', words.DOMESTIC_CONTEXT],
  [
    'domestic-violence',
    matchSequence(words.HOUSEHOLD_MEMBER, matchAny(words.VIOLENCE, words.INTIMIDATION), OFFICIAL),
  ],
  ['official-violence', matchNear(OFFICIAL, words.VIOLENCE)],
  [
    'official-violence',
    words.VIOLENCE,
    matchAny(words.CUSTODY, words.RECRUITMENT_OFFICE, words.INTERROGATION),
  ],
  ['domestic-violence', words.VIOLENCE, words.HOUSEHOLD_MEMBER],
  ['assault', words.VIOLENCE],
];

const CUSTODY_RULES: Rule[] = [
  ['taken-to-tcc', words.FORCED_MOBILISATION],
  ['taken-to-tcc', words.RECRUITMENT_OFFICE, COERCION],
  ['taken-to-tcc', matchNear(COERCION, words.VAN)],
  ['detention', words.CUSTODY],
  ['detention', matchNear(COERCION, words.POLICE_STATION)],
  ['detention', matchNear(COERCION, words.OFFICER), matchAny(SPEAKER_COERCION, RELATIVE_COERCION)],
];

const INVESTIGATION_RULES: Rule[] = [
  ['home-search', words.SEARCH, words.HOME],
  [
    'phone-search',
    matchNear(matchAny(words.SEARCH, words.INSPECTION), words.PHONE),
    matchAny(AUTHORITY, words.SEARCH),
  ],
  ['car-search', words.SEARCH, matchAny(words.CAR, words.CAR_INTERIOR)],
  [
    'personal-search',
    words.SEARCH,
    matchAny(
      words.BELONGINGS,
      words.SPEAKER_AS_OBJECT,
      matchWords('особист*, личн*, поверхн*, досм*, блок ?пост*, на в?улиц*'),
    ),
  ],
  ['home-search', words.SEARCH],
  ['car-search', AUTHORITY, matchNear(words.INSPECTION, words.CAR_INTERIOR)],
  ['car-search', OFFICIAL, matchSequence(matchWords('огля*, осм[оа]тр*'), words.CAR)],
  ['personal-search', AUTHORITY, matchNear(words.INSPECTION, words.BELONGINGS)],
  [
    'personal-search',
    OFFICIAL,
    matchSequence(matchWords('огля*, осм[оа]тр*, перевір*, провер*, показ*'), matchWords('речі, вещи')),
  ],
  ['home-search', matchNear(OFFICIAL, words.FORCED_ENTRY), words.HOME],
  ['interrogation', words.INTERROGATION],
];

function applyRules(rules: readonly Rule[], sequence: string): string | undefined {
  return rules.find(([, ...patterns]) => patterns.every((pattern) => hasMatch(sequence, pattern)))?.[0];
}

function detectCustody(sequence: string): string | undefined {
  if (hasMatch(sequence, SPEAKER_COERCION)) return applyRules(CUSTODY_RULES, sequence);
  const personalSequence = removeMatches(sequence, words.THING_AS_OBJECT);
  const guideId = applyRules(CUSTODY_RULES, personalSequence);
  return guideId && hasMatch(personalSequence, RELATIVE_COERCION) ? 'relative-detained' : guideId;
}

/**
 * Returns the guide whose immediate steps fit a text about violence, detention, being taken to the ТЦК, a search
 * or an interrogation. Tense is ignored: a missed emergency costs more than steps shown needlessly.
 */
export function findUrgentGuide(text: string): Guide | undefined {
  const sequence = removeMatches(createWordSequence(text), words.HARMLESS_PHRASE);
  const guideId =
    applyRules(VIOLENCE_RULES, sequence) ??
    detectCustody(sequence) ??
    applyRules(INVESTIGATION_RULES, sequence);
  return guideId === undefined ? undefined : findGuide(guideId);
}
