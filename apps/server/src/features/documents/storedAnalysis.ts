import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import type { Queryable, Row } from '../../database/database.ts';

/** A release that changes `DocumentAnalysis` increments this and converts the older versions in `parseAnalysis`. */
const FORMAT_VERSION = 1;

type StoredAnalysis = Row<'DocumentUpload'>['analysis'];

export function serializeAnalysis(analysis: DocumentAnalysis): StoredAnalysis {
  // The round trip removes undefined values, which a JSON column does not accept.
  return JSON.parse(JSON.stringify({ version: FORMAT_VERSION, analysis })) as StoredAnalysis;
}

export function parseAnalysis(storedAnalysis: StoredAnalysis | undefined): DocumentAnalysis | undefined {
  return (storedAnalysis as { analysis?: DocumentAnalysis } | null | undefined)?.analysis;
}

export async function findAnalysis(
  db: Queryable,
  conversationId: string,
): Promise<DocumentAnalysis | undefined> {
  const document = await db.orm.public.DocumentUpload.where({ conversationId }).select('analysis').first();
  return parseAnalysis(document?.analysis);
}
