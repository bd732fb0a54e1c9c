import { MAX_PAGE_BYTES, MAX_PAGE_COUNT } from '@legal-rights/contracts/documents';
import { createOptionalTextSchema } from '@legal-rights/contracts/fields';
import { MAX_QUESTION_LENGTH } from '@legal-rights/contracts/questions';
import pLimit from 'p-limit';
import { ApiError } from '../../http/ApiError.ts';
import { validateInput } from '../../http/validateInput.ts';
import { normalizePageImage } from './reading/normalizePageImage.ts';

const questionSchema = createOptionalTextSchema(MAX_QUESTION_LENGTH);

/** Bounds the memory of decoded images, and leaves half of libuv's process-wide thread pool to other work. */
const limitDecoding = pLimit(2);

export interface Upload {
  images: Uint8Array[];
  question: string;
}

/** Reads and validates the whole multipart body, so that an interrupted upload stores nothing. */
export async function readUpload(request: Request): Promise<Upload> {
  const form = await request.formData().catch((cause: unknown) => {
    throw new ApiError('invalid_request', 'The request body must be complete multipart/form-data', { cause });
  });
  const question = validateInput(questionSchema, form.get('question') ?? '') ?? '';
  const parts = form.getAll('pages');
  if (parts.length < 1 || parts.length > MAX_PAGE_COUNT) {
    throw new ApiError(
      'page_count_invalid',
      `pages must have 1 to ${MAX_PAGE_COUNT} files, received ${parts.length}`,
    );
  }
  const files = parts.map((part, index) => {
    if (typeof part === 'string') throw new ApiError('image_invalid', `Page ${index + 1} must be a file`);
    if (part.size <= MAX_PAGE_BYTES) return part;
    throw new ApiError(
      'image_too_large',
      `Page ${index + 1} must be at most ${MAX_PAGE_BYTES} bytes, received ${part.size}`,
    );
  });
  const images = await limitDecoding.map(files, async (file, index) =>
    normalizePageImage(await file.bytes(), index + 1),
  );
  return { images, question };
}
