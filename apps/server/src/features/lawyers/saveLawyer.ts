import type {
  LawyerCreation,
  LawyerProfile,
  LawyerRecord,
  LawyerUpdate,
} from '@legal-rights/contracts/admin/lawyers';
import { CATEGORIES } from '@legal-rights/contracts/category';
import { getCityKey } from '@legal-rights/contracts/cities';
import { LANGUAGES } from '@legal-rights/contracts/lawyers';
import type { DatabaseContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { computeChanges, runAuditedTransaction } from '../operators/auditLog.ts';
import { changeLawyer, type LawyerTarget } from './changeLawyer.ts';
import { preparePhoto } from './lawyerPhotos.ts';
import { getLawyerRecord } from './lawyerRecords.ts';

/** Removes duplicates and makes the order of selection irrelevant. */
function sortSelections(profile: LawyerProfile): LawyerProfile {
  return {
    ...profile,
    categories: CATEGORIES.filter((category) => profile.categories.includes(category)),
    languages: LANGUAGES.filter((language) => profile.languages.includes(language)),
  };
}

/** A new lawyer is not listed until verified. */
export async function createLawyer(
  context: DatabaseContext,
  operatorId: string,
  { photo: upload, ...profile }: LawyerCreation,
): Promise<LawyerRecord> {
  const photo = typeof upload === 'string' ? await preparePhoto(upload) : null;
  const columns = { ...sortSelections(profile), photoHash: photo?.digest ?? null };
  return runAuditedTransaction(context, operatorId, async ({ transaction, now, recordAction }) => {
    const { Lawyer, LawyerPhoto } = transaction.orm.public;
    const { id } = await Lawyer.create({
      ...columns,
      cityKey: getCityKey(profile.city),
      createdAt: now,
      updatedAt: now,
    });
    if (photo) await LawyerPhoto.create({ lawyerId: id, content: photo.content });
    await recordAction('lawyer_created', id, computeChanges({}, columns));
    return getLawyerRecord(transaction, id);
  });
}

export async function updateLawyer(
  context: DatabaseContext,
  target: LawyerTarget,
  { photo: upload, updatedAt, ...profile }: LawyerUpdate,
): Promise<LawyerRecord> {
  const photo = typeof upload === 'string' ? await preparePhoto(upload) : upload;
  return changeLawyer(context, target, async (lawyer, { transaction, now }) => {
    if (lawyer.updatedAt.toISOString() !== updatedAt) {
      throw new ApiError('conflict', 'updatedAt is outdated: another operator has edited the lawyer');
    }
    const { LawyerPhoto } = transaction.orm.public;
    if (photo !== undefined) await LawyerPhoto.where({ lawyerId: lawyer.id }).deleteAndCount();
    if (photo) await LawyerPhoto.create({ lawyerId: lawyer.id, content: photo.content });
    const photoHash = photo === undefined ? lawyer.photoHash : (photo?.digest ?? null);
    return {
      action: 'lawyer_updated',
      auditedColumns: { ...sortSelections(profile), photoHash },
      derivedColumns: { cityKey: getCityKey(profile.city), updatedAt: now },
    };
  });
}
