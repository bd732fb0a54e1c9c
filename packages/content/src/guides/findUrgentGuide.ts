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
const RELATIVE_COERCION = matchAny(matchNear(words.RELATIVE_AS_OBJECT, COERCION), words.RELATIVE_IN_CUSTODY);
const MISTREATMENT = matchAny(words.VIOLENCE, words.INTERROGATION, COERCION);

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
/** These situations continue, however long ago they began. */
const LASTING_GUIDE_IDS = ['domestic-violence', 'relative-detained'];
const DETAINEE_GUIDE_IDS = ['official-violence', 'interrogation'];

function applyRules(rules: readonly Rule[], sequence: string): string | undefined {
  return rules.find(([, ...patterns]) => patterns.every((pattern) => hasMatch(sequence, pattern)))?.[0];
}

function detectCustody(sequence: string): string | undefined {
  if (hasMatch(sequence, SPEAKER_COERCION)) return applyRules(CUSTODY_RULES, sequence);
  // A creditor arrests property, even where the text does not name it.
  const isAboutDebt =
    hasMatch(sequence, words.DEBT) && !hasMatch(sequence, matchAny(OFFICIAL, RELATIVE_COERCION));
  const personalSequence = removeMatches(
    sequence,
    isAboutDebt ? matchAny(words.THING_AS_OBJECT, words.ARREST) : words.THING_AS_OBJECT,
  );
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

function detectGuideId(sequence: string): string | undefined {
  return (
    applyRules(VIOLENCE_RULES, sequence) ??
    detectCustody(sequence) ??
    applyRules(INVESTIGATION_RULES, sequence) ??
    detectBySimilarity(sequence)
  );
}

function isPastEvent(sequence: string): boolean {
  return (
    hasMatch(sequence, matchAny(words.DISTANT_PAST, words.CLOSED_CASE)) &&
    !hasMatch(sequence, words.PRESENT_TIME)
  );
}

/** Removes the clauses that are dated a week or more ago, and all that precedes the end of a criminal case. */
function removePastEvents(sequence: string): string {
  const clauses = sequence.split(/(?<= )(?:[.аи]|але|но)(?= )/);
  return clauses
    .slice(clauses.findLastIndex((clause) => hasMatch(clause, words.CLOSED_CASE)) + 1)
    .filter((clause) => !hasMatch(clause, words.DISTANT_PAST) || hasMatch(clause, words.PRESENT_TENSE_VERB))
    .join('.');
}

/** Tests whether the author asks for a relative whom officials hold, and so cannot follow the detainee's steps. */
function isAskedByRelative(sequence: string): boolean {
  return (
    hasMatch(
      sequence,
      matchNear(words.RELATIVE_AS_OBJECT, MISTREATMENT, matchWords('я, ми, про, щодо, справ*, дел[оуе]')),
    ) &&
    !hasMatch(sequence, matchAny(words.SPEAKER_AS_OBJECT, matchWords('я (в|у|на)'))) &&
    hasMatch(sequence, matchAny(COERCION, words.POLICE_STATION))
  );
}

/** Tests whether `text` dates something a week or more ago, and nothing now. */
export function mentionsPastEvent(text: string): boolean {
  return isPastEvent(createWordSequence(text));
}

/**
 * Returns the guide whose immediate steps fit a text about violence, detention, being taken to the ТЦК, a search
 * or an interrogation. An undated event counts as current: a missed emergency costs more than needless steps.
 */
export function findUrgentGuide(text: string): Guide | undefined {
  const sequence = removeMatches(createWordSequence(text), words.HARMLESS_PHRASE);
  let guideId = detectGuideId(sequence);
  if (guideId !== undefined && !LASTING_GUIDE_IDS.includes(guideId)) {
    if (isPastEvent(sequence)) guideId = detectGuideId(removePastEvents(sequence));
    else if (DETAINEE_GUIDE_IDS.includes(guideId) && isAskedByRelative(sequence))
      guideId = 'relative-detained';
  }
  return guideId === undefined ? undefined : findGuide(guideId);
}
