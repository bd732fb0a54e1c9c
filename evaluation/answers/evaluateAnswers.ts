import type { Outcome } from '@legal-rights/contracts/messages';
import { parseConfiguration } from '../../apps/server/src/configuration/parseConfiguration.ts';
import { questionsConfigurationSchema } from '../../apps/server/src/features/questions/questionContext.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import { createDevAnswerEngine } from '../../dev/server/answers/createDevAnswerEngine.ts';
import type { EvaluationContext } from '../evaluationContext.ts';
import type { Measure } from '../measure.ts';
import {
  answerRows,
  citesExpectedProvision,
  getShare,
  readAnswerRows,
  type AnsweredRow,
} from './answerRows.ts';
import { measureCitizenAnswers } from './measureCitizenAnswers.ts';
import { measurePrompts } from './measurePrompts.ts';
import { measureVerification } from './measureVerification.ts';

function getOutcomeShare(outcome: Outcome, rows: readonly AnsweredRow[] = []): number {
  return getShare(rows, ({ answer }) => answer?.outcome === outcome);
}

/** Scores the model at `CHAT_MODEL_URL` or, without that variable, the extractive engine. */
export async function evaluateAnswers(context: EvaluationContext): Promise<Measure[]> {
  const { environment, index } = context;
  const hasChatModel = environment.CHAT_MODEL_URL !== undefined;
  const { ANSWER_TIMEOUT_MS } = parseConfiguration(questionsConfigurationSchema, environment);
  const engine = createDevAnswerEngine(context, { environment, clock: systemClock });

  async function answerFile(fileName: string): Promise<AnsweredRow[]> {
    console.error(
      `Answering ${fileName} with ${hasChatModel ? environment.CHAT_MODEL_NAME : 'no chat model'}`,
    );
    return answerRows(engine, await readAnswerRows(context, fileName), ANSWER_TIMEOUT_MS);
  }

  const citizenRows = await answerFile('citizen');
  const offTopicRows = await answerFile('off-topic');
  const edgeCases = Object.groupBy(await answerFile('edge-cases'), ({ kind = 'follow_up' }) => kind);
  return [
    ...measureCitizenAnswers(index, citizenRows, hasChatModel),
    {
      name: 'off-topic: refused',
      value: getOutcomeShare('off_topic', offTopicRows),
      target: 0.8,
      regressionLimit: 0.88,
    },
    {
      name: 'edge-cases: off_topic refused',
      value: getOutcomeShare('off_topic', edgeCases.off_topic),
      regressionLimit: 0.4,
    },
    {
      name: 'edge-cases: not_covered recognised',
      value: getOutcomeShare('not_covered', edgeCases.not_covered),
      regressionLimit: 0.55,
    },
    {
      name: 'edge-cases: false_reference reported',
      value: getShare(edgeCases.false_reference ?? [], ({ answer }) =>
        /^.*(?:не існує|більше не діє):/.test(answer?.text ?? ''),
      ),
    },
    {
      name: 'edge-cases: follow_up cites an expected provision',
      value: getShare(edgeCases.follow_up ?? [], citesExpectedProvision),
    },
    ...(await measurePrompts(index, citizenRows)),
    ...measureVerification(context),
  ];
}
