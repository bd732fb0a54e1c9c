import type { ServerContext } from '../../context.ts';
import { discardUpload } from './settleAnalysis.ts';

/** The pages of an unfinished analysis expire with its quota reservation, so this also discards abandoned uploads. */
export async function deleteExpiredPages({ db, clock }: ServerContext): Promise<void> {
  const { DocumentUpload, StoredFile } = db.orm.public;
  const now = clock.now();
  const abandonedDocuments = await DocumentUpload.where({ analysisStatus: 'analysing' })
    .where((document) => document.files.some((file) => file.expiresAt.lte(now)))
    .select('id')
    .all();
  for (const { id } of abandonedDocuments) {
    await db.transaction((transaction) =>
      discardUpload(transaction, id, { errorCode: 'analysis_failed' }, now),
    );
  }
  await StoredFile.where((file) => file.expiresAt.lte(now)).deleteAndCount();
}
