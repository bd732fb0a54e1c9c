import { hash } from 'node:crypto';
import { PHOTO_FORMATS } from '@legal-rights/contracts/admin/lawyers';
import { MAX_PAGE_PIXELS } from '@legal-rights/contracts/documents';
import sharp from 'sharp';
import type { DatabaseContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';

/** Messengers show a preview image from 300 pixels. */
const PHOTO_SIZE_PIXELS = 480;

export const PHOTO_RESPONSES = { 200: { description: 'A square photo', content: { 'image/jpeg': {} } } };

export interface Photo {
  content: Buffer;
  digest: string;
}

/** Re-encodes an upload as an upright square JPEG without metadata. */
export async function preparePhoto(base64: string): Promise<Photo> {
  try {
    const image = sharp(Buffer.from(base64, 'base64'), {
      limitInputPixels: MAX_PAGE_PIXELS,
      failOn: 'error',
    });
    const { format } = await image.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new TypeError(`Unsupported format ${format}`);
    const content = await image
      .autoOrient()
      // In a portrait, the face is near the top.
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS, { position: 'top' })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82, mozjpeg: true })
      .toBuffer();
    return { content, digest: hash('sha256', content).slice(0, 16) };
  } catch (cause) {
    const message = `photo must be an image (${PHOTO_FORMATS.join(', ')}) of at most ${MAX_PAGE_PIXELS} pixels`;
    throw new ApiError('image_invalid', message, { cause });
  }
}

export async function createPhotoResponse(
  context: DatabaseContext,
  lawyerFilter: { id: string } | { id: string; verified: boolean; active: boolean },
): Promise<Response> {
  const photo = await context.db.orm.public.LawyerPhoto.where({ lawyerId: lawyerFilter.id })
    .where((row) => row.lawyer.some(lawyerFilter))
    .first();
  if (!photo) throw new ApiError('not_found', 'The photo does not exist');
  return new Response(Buffer.from(photo.content), {
    headers: {
      'Content-Type': 'image/jpeg',
      // A shared cache would keep serving the photo of a hidden lawyer.
      'Cache-Control': 'private, max-age=2592000, immutable',
      // Link previews embed the photo on other sites.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    },
  });
}
