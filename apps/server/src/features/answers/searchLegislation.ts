import { extractWords } from '@legal-rights/content/text';
import {
  findActMentions,
  type LegislationIndex,
  type ProvisionReference,
  type Rule,
  type SearchQuery,
  type SearchResponse,
} from '@legal-rights/legislation/search';
import { normalizeText } from '@legal-rights/content/text';

/** Folded words that only ask what a provision says. */
const GENERIC_WORD =
  /^(?:.{1,3}$|каж|говор|розка|расска|пока[жр]|поясн|обясн|означа|знач|передбач|загрож|гроз|штраф|наказан|частин|текст|сказан|написан|як|как|так|буде|мени)/;

function hasOwnSubject(text: string): boolean {
  const remainder = findActMentions(text).reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
    text,
  );
  return !extractWords(remainder).every((word) => GENERIC_WORD.test(word));
}

/** Keeps one rule per part, so that an overview is not three readings of the first part. */
function getDistinctRules(rules: readonly Rule[]): Rule[] {
  return [...Map.groupBy(rules, (rule) => rule.paragraphIndexes.at(-1) ?? rule).values()].flatMap((group) =>
    group.slice(0, 1),
  );
}

/** A question that only names provisions gets those provisions, each from its first rule, and no lookalikes. */
export async function searchLegislation(
  index: LegislationIndex,
  query: SearchQuery,
  references: readonly ProvisionReference[],
): Promise<SearchResponse> {
  const response = await index.searchProvisions(query);
  const remainder = references.reduce(
    (text, reference) => text.replace(reference.text, ' '),
    normalizeText(query.question),
  );
  if (references.length === 0 || hasOwnSubject(remainder)) return response;
  const results = response.results
    .filter(({ origin }) => origin === 'reference')
    .map((result) => ({
      ...result,
      paragraphIndexes: result.rules.length > 0 ? [] : [...result.provision.paragraphs.keys()],
      rules: getDistinctRules(result.provision.rules).map((rule) => ({ ...rule, score: result.score })),
    }));
  return { ...response, results };
}
