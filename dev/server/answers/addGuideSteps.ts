import { MAX_CITATION_COUNT, type Evidence } from '../../../apps/server/src/features/answers/evidence.ts';
import type { GuideStep } from '../../../apps/server/src/features/answers/findGuideSteps.ts';
import { getProvisionIds, type Passage } from '../../../apps/server/src/features/answers/passages/passage.ts';
import { verifyAnswer } from '../../../apps/server/src/features/answers/verification/verifyAnswer.ts';

const MIN_STEP_COUNT = 2;
const REQUIRED_PASSAGE_COUNT = 2;

/**
 * Returns the guide's steps that pass verification and whose citations fit beside `requiredPassages`. Steps that
 * add the fewest citations are kept first. A list without the opening step is no use, so it is dropped.
 */
function chooseSteps(evidence: Evidence, requiredPassages: readonly Passage[]): GuideStep[] {
  const getCitedIds = (steps: readonly GuideStep[]): string[] =>
    getProvisionIds([...requiredPassages, ...steps.flatMap((step) => step.passages)]);
  const { guideSteps } = evidence;
  const chosenSteps: GuideStep[] = [];
  for (const step of guideSteps.toSorted(
    (left, right) => getCitedIds([left]).length - getCitedIds([right]).length,
  )) {
    const provisionIds = getCitedIds([...chosenSteps, step]);
    const violations = verifyAnswer({ outcome: 'answered', text: step.text, provisionIds }, evidence);
    if (provisionIds.length <= MAX_CITATION_COUNT && violations.length === 0) chosenSteps.push(step);
  }
  const steps = guideSteps.filter((step) => chosenSteps.includes(step));
  return steps.length >= MIN_STEP_COUNT && steps[0] === guideSteps[0] ? steps : [];
}

/** Adds guide steps to the chosen `passages`. The last passages give up their citations to the steps. */
export function addGuideSteps(
  passages: readonly Passage[],
  evidence: Evidence,
): { passages: Passage[]; steps: GuideStep[] } {
  const requiredPassages = passages.slice(0, REQUIRED_PASSAGE_COUNT);
  const steps = chooseSteps(evidence, requiredPassages);
  const citedIds = getProvisionIds([
    ...requiredPassages,
    ...steps.flatMap((step) => step.passages),
    ...passages,
  ]).slice(0, MAX_CITATION_COUNT);
  return { passages: passages.filter(({ provision }) => citedIds.includes(provision.id)), steps };
}
