import type { LawyerRecord } from '@legal-rights/contracts/admin/lawyers';
import type { DatabaseContext } from '../../context.ts';
import { changeLawyer, type LawyerTarget } from './changeLawyer.ts';

export function verifyLawyer(
  context: DatabaseContext,
  target: LawyerTarget,
  certificateNumber: string,
): Promise<LawyerRecord> {
  return changeLawyer(context, target, (_lawyer, { now }) => ({
    action: 'lawyer_verified',
    auditedColumns: { certificateNumber },
    derivedColumns: { verified: true, verifiedById: target.operatorId, verifiedAt: now },
  }));
}

export function revokeVerification(context: DatabaseContext, target: LawyerTarget): Promise<LawyerRecord> {
  return changeLawyer(context, target, () => ({
    action: 'lawyer_verification_revoked',
    auditedColumns: { certificateNumber: null },
    derivedColumns: { verified: false, verifiedById: null, verifiedAt: null },
  }));
}

export function setLawyerVisibility(
  context: DatabaseContext,
  target: LawyerTarget,
  active: boolean,
): Promise<LawyerRecord> {
  return changeLawyer(context, target, () => ({
    action: active ? 'lawyer_restored' : 'lawyer_hidden',
    auditedColumns: { active },
  }));
}
