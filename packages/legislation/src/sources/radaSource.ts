import { encodeActId } from '@legal-rights/content/acts';
import { number, object, string, type InferType } from 'yup';
import type { ActDownload, LegislationSource } from './legislationSource.ts';
import { mergeRadaFormats } from './mergeRadaFormats.ts';
import { parseRadaHtml } from './parseRadaHtml.ts';
import { createRadaClient, type RadaClientOptions } from './radaClient.ts';

export const RADA_API_URL = 'https://data.rada.gov.ua';

/** Card statuses: 1 repealed, 3 suspended, 6 not in force yet. */
const STATUSES_NOT_IN_FORCE = [1, 3, 6];

const cardSchema = object({
  nreg: string().required(),
  datred: string()
    .required()
    .matches(/^\d{8}$/),
  status: number().required(),
  is_archive: number(),
});

function parseCard(actId: string, body: string): InferType<typeof cardSchema> {
  let card: InferType<typeof cardSchema>;
  try {
    card = cardSchema.validateSync(JSON.parse(body));
  } catch (error) {
    throw new Error(`response of ${body.length} characters is not the card of act ${actId}`, {
      cause: error,
    });
  }
  if (card.nreg !== actId) throw new Error(`card nreg must be ${actId}, received ${card.nreg}`);
  if (card.is_archive === 1) {
    throw new Error(
      `act ${actId} is an archived copy (is_archive is 1); put its live identifier in the catalog`,
    );
  }
  return card;
}

export function createRadaSource(options: RadaClientOptions): LegislationSource {
  const requestDocument = createRadaClient(options);
  return {
    isOfficial: true,
    async downloadAct(actId, confirmedEdition, signal): Promise<ActDownload> {
      const encodedActId = encodeActId(actId);
      const cardResponse = await requestDocument(`laws/card/${encodedActId}.json`, {
        ifModifiedSince: confirmedEdition?.lastModified,
        signal,
      });
      if (!cardResponse) return { status: 'unchanged' };
      const card = parseCard(actId, cardResponse.body);
      if (STATUSES_NOT_IN_FORCE.includes(card.status)) return { status: 'not_in_force' };
      const editionDate = card.datred.replace(/^(\d{4})(\d\d)/, '$1-$2-');
      if (editionDate === confirmedEdition?.editionDate) return { status: 'unchanged' };

      const htmlResponse = await requestDocument(`laws/show/${encodedActId}`, { signal });
      const html = parseRadaHtml(htmlResponse?.body ?? '');
      if (!html.isComplete || html.actId !== actId) {
        throw new Error(`HTML of act ${actId} is truncated or is not that document`);
      }
      if (html.editionDate && html.editionDate !== editionDate) {
        throw new Error(
          `HTML of act ${actId} has edition ${html.editionDate}, but its card has ${editionDate}`,
        );
      }
      const textResponse = await requestDocument(`laws/show/${encodedActId}.txt`, { signal });
      const lines = mergeRadaFormats(textResponse?.body ?? '', html.lines);
      return { status: 'downloaded', editionDate, lastModified: cardResponse.lastModified, lines };
    },
  };
}
