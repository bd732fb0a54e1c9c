import { getCatalogAct } from '@legal-rights/content/acts';
import { HOTLINES } from '@legal-rights/content/hotlines';
import type { ProvisionReference } from '@legal-rights/legislation/search';
import { formatList, joinBlocks } from '../answerText.ts';
import type { Evidence } from '../evidence.ts';
import { findUncoveredArea } from './findUncoveredArea.ts';

export const OFF_TOPIC_TEXT =
  'Я відповідаю лише на запитання про права та закони України. Опишіть, будь ласка, що сталося: наприклад, прийшла повістка, зупинила поліція або не платять зарплату.';

const SELF_HARM =
  /покінч\p{L}+ (?:з|із) (?:собою|життям)|поконч\p{L}+ с собой|не хочу (?:більше |больше )?жит[иь](?! (?:[звсу]|із|разом|вместе|там|тут)(?!\p{L}))|накла\p{L}+ на себе руки|[ву]бит[иь] (?:себе|себя)/iu;

/** A person who writes about suicide gets more than a refusal. Empty for any other question. */
export function offerCrisisSupport(question: string): string {
  return SELF_HARM.test(question)
    ? `Шкода, що вам так важко. Якщо є загроза життю, телефонуйте ${HOTLINES.emergency.phone} просто зараз і попросіть когось побути поруч.`
    : '';
}

export function describeMissingCoverage(evidence: Evidence): string {
  const area = findUncoveredArea(evidence);
  return joinBlocks([
    area
      ? `У моїй базі немає законів про ${area.subject}, тому надійної відповіді я дати не можу.`
      : 'У законах, які є в моїй базі, надійної відповіді на це запитання не знайшлося. Спробуйте одним-двома реченнями написати, що сталося і що ви хочете дізнатися.',
    formatList('Де допоможуть', [
      `Безоплатна правнича допомога: ${HOTLINES.legal_aid.phone}.`,
      'Натисніть «Знайти юриста», щоб обрати фахівця з вашого питання.',
    ]),
  ]);
}

export function describeFalseReference({ actId = '', article, status }: ProvisionReference): string {
  const { shortTitle, structure } = getCatalogAct(actId);
  const isArticle = structure === 'articles';
  return status === 'excluded'
    ? `${isArticle ? 'Стаття' : 'Пункт'} ${article} ${shortTitle} більше не діє: цю норму виключено.`
    : `${isArticle ? 'Статті' : 'Пункту'} ${article} ${shortTitle} не існує: у чинній редакції такої норми немає.`;
}
