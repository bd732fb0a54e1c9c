import { getKyivDate } from '@legal-rights/content/dates';
import { createDraftSchema, findDraft, renderDraft } from '@legal-rights/content/drafts';
import type { DraftRequest, DraftResponse } from '@legal-rights/contracts/drafts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { validateInput } from '../../http/validateInput.ts';
import { createDocx } from './createDocx.ts';

/** The values exist only in the memory of this call. */
export async function createDraftFile(context: ServerContext, request: DraftRequest): Promise<DraftResponse> {
  const draft = findDraft(request.draftId);
  if (!draft) throw new ApiError('not_found', 'draftId must be in the draft catalog');
  const today = getKyivDate(context.clock.now());
  const values = validateInput(createDraftSchema(draft, request.values, today), request.values);
  const content = await createDocx(draft.title, renderDraft(draft, values, today).paragraphs);
  return { fileName: `${draft.title}.docx`, contentBase64: content.toString('base64') };
}
