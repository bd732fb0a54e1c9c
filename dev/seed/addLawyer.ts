import { lawyerCreationSchema, type LawyerStatus } from '@legal-rights/contracts/admin/lawyers';
import type { DatabaseContext } from '../../apps/server/src/context.ts';
import { setLawyerVisibility, verifyLawyer } from '../../apps/server/src/features/lawyers/lawyerStatus.ts';
import { createLawyer } from '../../apps/server/src/features/lawyers/saveLawyer.ts';
import { validateInput } from '../../apps/server/src/http/validateInput.ts';

/** Takes a fictional lawyer through the operations that lead to `status`. Returns the lawyer's id. */
export async function addLawyer(
  context: DatabaseContext,
  operatorId: string,
  profile: object,
  status: LawyerStatus,
): Promise<string> {
  const { id } = await createLawyer(context, operatorId, validateInput(lawyerCreationSchema, profile));
  const target = { operatorId, lawyerId: id };
  if (status !== 'unverified') await verifyLawyer(context, target, 'ЗРАЗОК 0000');
  if (status === 'hidden') await setLawyerVisibility(context, target, false);
  return id;
}
