import type { LawyerStatus } from '@legal-rights/contracts/admin/lawyers';
import type { DatabaseContext } from '../../apps/server/src/context.ts';
import { addLawyer } from './addLawyer.ts';
import { drawPortrait, type Appearance } from './drawPortrait.ts';
import lawyers from './lawyers.json' with { type: 'json' };

const FICTION_NOTICE =
  'Це вигаданий профіль для демонстрації. Такої людини не існує, а контакти не працюють.';

/**
 * Ukraine reserves no numbers for fiction, while North America reserves 555-0100 to 555-0199.
 * Telegram issues no username with consecutive or trailing underscores.
 */
function createUnreachableContact(messenger: string, index: number): string {
  return messenger === 'telegram' ? `example__${index}_` : `+120255501${String(index).padStart(2, '0')}`;
}

export async function seedLawyers(context: DatabaseContext, operatorId: string): Promise<void> {
  for (const [index, lawyer] of lawyers.entries()) {
    const profile = {
      ...lawyer,
      ...Object.fromEntries(
        lawyer.messengers.map((messenger) => [messenger, createUnreachableContact(messenger, index)]),
      ),
      bio: `${lawyer.bio}\n\n${FICTION_NOTICE}`,
      photo: (await drawPortrait(lawyer as Appearance, index)).toString('base64'),
    };
    await addLawyer(context, operatorId, profile, lawyer.status as LawyerStatus);
  }
}
