import type { LegislationIndex } from '@legal-rights/legislation/search';
import { gatherEvidence } from '../../apps/server/src/features/answers/evidence.ts';
import { buildPrompt } from '../../apps/server/src/features/answers/model/buildPrompt.ts';
import { INSTRUCTIONS } from '../../apps/server/src/features/answers/model/instructions.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import type { Measure } from '../measure.ts';
import { createAnswerRequest, getShare, matchFacts, type AnswerRow } from './answerRows.ts';

/** Compares the whole prompt, instructions included, with the text of the top 10 search results. */
export async function measurePrompts(
  index: LegislationIndex,
  rows: readonly AnswerRow[],
): Promise<Measure[]> {
  let promptLength = 0;
  let articleLength = 0;
  const promptFacts: boolean[] = [];
  const articleFacts: boolean[] = [];
  for (const row of rows) {
    const evidence = await gatherEvidence(index, createAnswerRequest(row));
    const prompt = await buildPrompt({ evidence, violations: [] }, systemClock.now());
    const articles = evidence.results
      .flatMap(({ provision }) => provision.paragraphs.map(({ text }) => text))
      .join('\n');
    promptLength += INSTRUCTIONS.length + prompt.length;
    articleLength += articles.length;
    promptFacts.push(...matchFacts(row, prompt.slice(0, prompt.lastIndexOf('<question>'))));
    articleFacts.push(...matchFacts(row, articles));
  }
  return [
    {
      name: 'Prompt: mean characters',
      value: promptLength / rows.length,
      baseline: articleLength / rows.length,
    },
    {
      name: 'Prompt: size against the top 10 articles',
      value: promptLength / articleLength,
      target: 0.5,
      regressionLimit: 0.47,
      isLowerBetter: true,
    },
    {
      name: 'Prompt: facts present',
      value: getShare(promptFacts, Boolean),
      baseline: getShare(articleFacts, Boolean),
      target: 0.9,
      regressionLimit: 0.95,
    },
  ];
}
