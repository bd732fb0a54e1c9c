import type { Guide } from './guide.ts';
import { findGuide } from './guideCatalog.ts';
import { scoreGuides } from './scoreGuides.ts';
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
  ['taken-to-tcc', COERCION, matchWords('[ву] (піксел|камуфляж)*')],
  ['taken-to-tcc', matchNear(words.FORCED_TRANSPORT, matchWords('на (влк|ввк|полігон)')), words.BY_FORCE],
  ['detention', words.CUSTODY],
  ['detention', SPEAKER_COERCION, matchWords('без (протокол|адвокат)*')],
  ['detention', matchSequence(matchAny(SPEAKER_COERCION, RELATIVE_COERCION), matchWords('[зс] в?улиці'))],
  ['detention', matchSequence(words.OFFICER, words.CONFINEMENT)],
  ['detention', matchNear(COERCION, words.POLICE_STATION)],
  ['detention', SPEAKER_COERCION, matchAny(words.OFFICER, words.POLICE_STATION)],
  ['detention', matchNear(COERCION, words.OFFICER), RELATIVE_COERCION],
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
  [
    'car-search',
    OFFICIAL,
    matchSequence(matchWords('огля*, осм[оа]тр*, риют*, роют*, л[аіе]з*, нишпор*'), words.CAR),
  ],
  ['personal-search', AUTHORITY, matchNear(words.INSPECTION, words.BELONGINGS)],
  [
    'personal-search',
    OFFICIAL,
    matchSequence(matchWords('огля*, осм[оа]тр*, перевір*, провер*, показ*'), matchWords('речі, вещи')),
  ],
  ['home-search', matchNear(OFFICIAL, words.FORCED_ENTRY), words.HOME],
  [
    'home-search',
    words.OFFICER,
    matchSequence(matchWords('огля*, осм[оа]тр*, винос*, вилуч*, изыма*'), words.HOME),
  ],
  ['home-search', matchWords('(прийшли|приїхали) з ухвалою')],
  ['interrogation', words.INTERROGATION],
  ['interrogation', matchAny(words.OFFICER, words.POLICE_STATION), words.CONFESSION],
];

const DETECTED_GUIDE_IDS = new Set(
  [...VIOLENCE_RULES, ...CUSTODY_RULES, ...INVESTIGATION_RULES].map(([guideId]) => guideId),
);
const MIN_SIMILARITY_SCORE = 0.33;

function applyRules(rules: readonly Rule[], sequence: string): string | undefined {
  return rules.find(([, ...patterns]) => patterns.every((pattern) => hasMatch(sequence, pattern)))?.[0];
}

function detectCustody(sequence: string): string | undefined {
  if (hasMatch(sequence, SPEAKER_COERCION)) return applyRules(CUSTODY_RULES, sequence);
  const personalSequence = removeMatches(sequence, words.THING_AS_OBJECT);
  const guideId = applyRules(CUSTODY_RULES, personalSequence);
  return guideId && hasMatch(personalSequence, RELATIVE_COERCION) ? 'relative-detained' : guideId;
}

/** Covers wording that no rule lists: a clause names an official, and its closest guide is an urgent one. */
function detectBySimilarity(sequence: string): string | undefined {
  return sequence
    .split('.')
    .filter((clause) => hasMatch(clause, OFFICIAL))
    .flatMap((clause) => scoreGuides(clause).slice(0, 1))
    .find(({ guide, score }) => score >= MIN_SIMILARITY_SCORE && DETECTED_GUIDE_IDS.has(guide.id))?.guide.id;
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
    applyRules(INVESTIGATION_RULES, sequence) ??
    detectBySimilarity(sequence);
  return guideId === undefined ? undefined : findGuide(guideId);
}
