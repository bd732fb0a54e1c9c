import { HOTLINES } from '@legal-rights/content/hotlines';
import { createProvisionId } from '@legal-rights/content/sources';
import { extractFigures, findUnsupportedFigures } from '@legal-rights/legislation/figures';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { computeSums } from '../../apps/server/src/features/answers/passages/computeSums.ts';
import { createPassage, getSourceTexts } from '../../apps/server/src/features/answers/passages/passage.ts';
import type { Measure } from '../measure.ts';
import { citesExpectedProvision, getShare, matchFacts, type AnsweredRow } from './answerRows.ts';

/** Audits the final text, with all that code added, against the cited statute text rather than the summaries. */
function countInventions(index: LegislationIndex, { question, answer }: AnsweredRow): number {
  if (answer?.outcome !== 'answered') return 0;
  const provisions = answer.citations
    .flatMap(({ actId, article }) => index.getProvision(createProvisionId(actId, article)) ?? [])
    .filter(({ status }) => status === 'in_force');
  const rulePassages = provisions.flatMap((provision) =>
    provision.rules.map((rule) => ({ ...createPassage(provision, rule), summary: rule.summary })),
  );
  const sourceTexts = [
    ...answer.immediateSteps,
    ...Object.values(HOTLINES).map(({ title, phone }) => `${title}: ${phone}`),
    ...provisions.flatMap((provision) => getSourceTexts(createPassage(provision))),
    ...computeSums(index, rulePassages),
  ];
  const userValues = extractFigures(question).map(({ value }) => value);
  const figures = findUnsupportedFigures(answer.text.replace(/^\d\. /gm, ''), sourceTexts).filter(
    ({ value }) => !userValues.includes(value),
  );
  return answer.citations.length - provisions.length + figures.length;
}

export function measureCitizenAnswers(
  index: LegislationIndex,
  rows: readonly AnsweredRow[],
  hasChatModel: boolean,
): Measure[] {
  const factMatches = rows.flatMap((row) => matchFacts(row, row.answer?.text));
  const inventionCount = rows.reduce((sum, row) => sum + countInventions(index, row), 0);
  return [
    {
      name: 'Invented references or figures shown',
      value: inventionCount,
      target: 0,
      regressionLimit: 0,
      isLowerBetter: true,
    },
    {
      name: 'citizen: cites an expected provision',
      value: getShare(rows, citesExpectedProvision),
      target: hasChatModel ? 0.9 : 0.85,
      regressionLimit: 0.89,
    },
    {
      name: 'citizen: facts stated',
      value: getShare(factMatches, Boolean),
      target: hasChatModel ? 0.85 : 0.7,
      regressionLimit: 0.83,
    },
    {
      name: 'citizen: answered',
      value: getShare(rows, ({ answer }) => answer?.outcome === 'answered'),
      target: hasChatModel ? undefined : 0.97,
      regressionLimit: hasChatModel ? 0.9 : 0.98,
    },
    {
      name: 'citizen: called off-topic',
      value: getShare(rows, ({ answer }) => answer?.outcome === 'off_topic'),
      target: 0.01,
      regressionLimit: 0.01,
      isLowerBetter: true,
    },
    {
      name: 'citizen: timed out or rejected twice',
      value: getShare(rows, ({ answer }) => !answer),
      target: 0.02,
      isLowerBetter: true,
    },
    {
      name: 'citizen: urgent rows with immediate steps',
      value: getShare(
        rows.filter(({ urgent }) => urgent),
        ({ answer }) => answer?.immediateSteps.length,
      ),
      target: 0.9,
      regressionLimit: 0.9,
    },
    {
      name: 'citizen: other rows with immediate steps',
      value: getShare(
        rows.filter(({ urgent }) => !urgent),
        ({ answer }) => answer?.immediateSteps.length,
      ),
      regressionLimit: 0.07,
      isLowerBetter: true,
    },
  ];
}
