import alimonyOrderApplication from '../../data/drafts/alimony-order-application.json' with { type: 'json' };
import courtOrderCancellation from '../../data/drafts/court-order-cancellation.json' with { type: 'json' };
import defectiveGoodsDemand from '../../data/drafts/defective-goods-demand.json' with { type: 'json' };
import defermentApplication from '../../data/drafts/deferment-application.json' with { type: 'json' };
import depositDemand from '../../data/drafts/deposit-demand.json' with { type: 'json' };
import loanWithdrawalNotice from '../../data/drafts/loan-withdrawal-notice.json' with { type: 'json' };
import policeConductComplaint from '../../data/drafts/police-conduct-complaint.json' with { type: 'json' };
import sharedFile from '../../data/drafts/shared.json' with { type: 'json' };
import summonsAbsenceNotice from '../../data/drafts/summons-absence-notice.json' with { type: 'json' };
import tccConductComplaint from '../../data/drafts/tcc-conduct-complaint.json' with { type: 'json' };
import tccFineClaim from '../../data/drafts/tcc-fine-claim.json' with { type: 'json' };
import trafficFineClaim from '../../data/drafts/traffic-fine-claim.json' with { type: 'json' };
import trafficFineComplaint from '../../data/drafts/traffic-fine-complaint.json' with { type: 'json' };
import wageDemand from '../../data/drafts/wage-demand.json' with { type: 'json' };
import type { Draft, DraftBlock, DraftField, DraftFile, SharedDraftFile } from './draft.ts';

const { fields: sharedFields, fragments } = sharedFile as SharedDraftFile;

function getSharedEntry<Entry extends { id: string }>(entries: Entry[], entryId: string): Entry {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) throw new RangeError(`entryId must be in shared.json, received ${entryId}`);
  return entry;
}

function resolveField(field: DraftField | string): DraftField {
  return typeof field === 'string' ? getSharedEntry(sharedFields, field) : field;
}

function resolveBlock(block: DraftBlock | string): DraftBlock[] {
  return typeof block === 'string' ? getSharedEntry(fragments, block).blocks.flatMap(resolveBlock) : [block];
}

function resolveDraft(file: DraftFile): Draft {
  const sections = file.sections.map(({ title, fields }) => ({ title, fields: fields.map(resolveField) }));
  return {
    ...file,
    sections,
    fields: sections.flatMap(({ fields }) => fields),
    blocks: file.blocks.flatMap(resolveBlock),
  };
}

/** In display order. A test validates the files against the schemas. */
export const DRAFTS: readonly Draft[] = (
  [
    summonsAbsenceNotice,
    defermentApplication,
    tccFineClaim,
    tccConductComplaint,
    trafficFineComplaint,
    trafficFineClaim,
    wageDemand,
    alimonyOrderApplication,
    depositDemand,
    defectiveGoodsDemand,
    loanWithdrawalNotice,
    courtOrderCancellation,
    policeConductComplaint,
  ] as DraftFile[]
).map(resolveDraft);

export function findDraft(draftId: string): Draft | undefined {
  return DRAFTS.find(({ id }) => id === draftId);
}
