import { getGuideItems, GUIDES } from '@legal-rights/content/guides';
import { extractClaimedFigures } from '@legal-rights/legislation/figures';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { findLinkedPassages } from '../../apps/server/src/features/answers/passages/findLinkedPassages.ts';
import { createPassage, type Passage } from '../../apps/server/src/features/answers/passages/passage.ts';
import { verifyAnswer } from '../../apps/server/src/features/answers/verification/verifyAnswer.ts';
import type { EvaluationContext } from '../evaluationContext.ts';
import type { Measure } from '../measure.ts';
import { createAnswerRequest, getShare } from './answerRows.ts';

/** A sentence that was written from `passages`, which makes it a correct answer. */
interface Statement {
  text: string;
  passages: Passage[];
}

const MUTATIONS = [(value: number) => value * 2, (value: number) => value + 5, (value: number) => value * 10];

function isRejected(index: LegislationIndex, { text, passages }: Statement): boolean {
  const request = createAnswerRequest({ question: '' });
  const evidence = {
    index,
    request,
    passages: passages.flatMap((passage) => [passage, ...findLinkedPassages(index, [], passage)]),
    question: '',
    previousQuestions: [],
    results: [],
    guideSteps: [],
    falseReferences: [],
  };
  return (
    verifyAnswer(
      { outcome: 'answered', text, provisionIds: passages.map(({ provision }) => provision.id) },
      evidence,
    ).length > 0
  );
}

function alterFigure(statement: Statement, seed: number): Statement[] {
  const figures = extractClaimedFigures(statement.text).filter(
    ({ unit, value, notation }) => unit && Number.isInteger(value) && notation === 'digits',
  );
  const figure = figures[seed % figures.length];
  if (!figure) return [];
  const mutateDigits = (digits: string): string =>
    String(MUTATIONS[seed % MUTATIONS.length]!(Number(digits.replaceAll(' ', ''))));
  return [
    {
      ...statement,
      text:
        statement.text.slice(0, figure.start) +
        statement.text.slice(figure.start).replace(/\d+(?: \d{3})*/, mutateDigits),
    },
  ];
}

/** Measures both errors of `verifyAnswer` on the summaries and guide items that contain a figure. */
export function measureVerification({ index, acts }: EvaluationContext): Measure[] {
  const provisions = acts.flatMap((act) => act.provisions.flatMap(({ id }) => index.getProvision(id) ?? []));
  const statements = [
    ...provisions.flatMap((provision) =>
      provision.rules.map((rule) => ({
        text: rule.summary ?? '',
        passages: [createPassage(provision, rule)],
      })),
    ),
    ...GUIDES.flatMap(getGuideItems).map(({ text, provisionIds = [] }) => ({
      text,
      passages: provisionIds
        .flatMap((id) => index.getProvision(id) ?? [])
        .map((provision) => createPassage(provision)),
    })),
  ].filter(({ text, passages }) => passages.length > 0 && extractClaimedFigures(text).length > 0);
  const addReference = (statement: Statement, seed: number): Statement => ({
    ...statement,
    text: `${statement.text} Це передбачає ${provisions[(seed * 7) % provisions.length]!.citationLabel}.`,
  });
  const getRejectedShare = (list: Statement[]): number =>
    getShare(list, (statement) => isRejected(index, statement));
  return [
    { name: 'Verification: statements with a figure', value: statements.length },
    {
      name: 'Verification: correct statements rejected',
      value: getRejectedShare(statements),
      target: 0.02,
      regressionLimit: 0.02,
      isLowerBetter: true,
    },
    {
      name: 'Verification: altered figures caught',
      value: getRejectedShare(statements.flatMap(alterFigure)),
      regressionLimit: 0.94,
    },
    {
      name: 'Verification: added references caught',
      value: getRejectedShare(statements.map(addReference)),
      regressionLimit: 0.98,
    },
  ];
}
