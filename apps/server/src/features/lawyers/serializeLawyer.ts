import { LAWYER_SHARE_PATH, type Language, type Lawyer } from '@legal-rights/contracts/lawyers';
import type { Row } from '../../database/database.ts';

/** The digest in the URL makes clients load a replaced photo. */
export function createPhotoUrl({ id, photoHash }: Row<'Lawyer'>, baseUrl: string): string | null {
  return photoHash && `${baseUrl}/lawyers/${id}/photo?version=${photoHash}`;
}

export function serializeLawyer(row: Row<'Lawyer'>, origin: string): Lawyer {
  return {
    id: row.id,
    fullName: row.fullName,
    photoUrl: createPhotoUrl(row, origin),
    bio: row.bio,
    categories: [...row.categories],
    city: row.city,
    onlineConsult: row.onlineConsult,
    languages: row.languages as Language[],
    yearsPractice: row.yearsPractice,
    feeNote: row.feeNote,
    messengers: {
      telegram: row.telegram ?? undefined,
      viber: row.viber ?? undefined,
      whatsapp: row.whatsapp ?? undefined,
      phone: row.phone ?? undefined,
    },
    verified: row.verified,
    active: row.active,
    certificateNumber: row.certificateNumber,
    verifiedAt: row.verifiedAt?.toISOString() ?? null,
    shareUrl: `${origin}${LAWYER_SHARE_PATH}/${row.id}`,
  };
}
