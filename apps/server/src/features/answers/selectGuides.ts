import {
  findMatchingGuides,
  findUrgentGuide,
  getImmediateSteps,
  mentionsPastEvent,
} from '@legal-rights/content/guides';
import type { ProvisionId } from '@legal-rights/content/sources';
import type { Answer } from '@legal-rights/contracts/questions';

export const LEADING_CITATION_COUNT = 2;
const OWN_SITUATION =
  /(?<!\p{L})(?:мене|меня|нас|зараз|сейчас|[щш]о робит[иь]|что делать|як бути)(?!\p{L})/iu;

export function selectGuides(
  question: string,
  provisionIds: readonly ProvisionId[],
): Pick<Answer, 'guideIds' | 'immediateSteps'> {
  const emergencyGuide = findUrgentGuide(question);
  const leadingIds = provisionIds.slice(0, LEADING_CITATION_COUNT);
  // Shared words alone do not make a guide relevant to an answer that rests on other provisions.
  const guides = findMatchingGuides(question, provisionIds).filter(
    (guide) => guide === emergencyGuide || leadingIds.some((id) => id in guide.sources),
  );
  // The citations reveal an emergency that the question describes in unusual words.
  const urgentGuide =
    emergencyGuide ??
    guides.find(
      (guide) =>
        guide.isUrgent &&
        OWN_SITUATION.test(question) &&
        !mentionsPastEvent(question) &&
        leadingIds.some((id) => guide.provisionIds.includes(id)),
    );
  return {
    guideIds: guides.map(({ id }) => id),
    immediateSteps: urgentGuide ? getImmediateSteps(urgentGuide) : [],
  };
}
