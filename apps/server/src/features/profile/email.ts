import type { CodeResponse } from '@legal-rights/contracts/auth';
import type { EmailConfirmation, Profile } from '@legal-rights/contracts/profile';
import type { ServerContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';
import { sendCode } from '../auth/sendCode.ts';
import { redeemCode } from '../auth/verificationCodes.ts';
import { updateProfile } from './profile.ts';

/** The address is not stored until it is confirmed. */
export function requestEmailCode(
  context: ServerContext,
  user: Row<'User'>,
  email: string,
  clientAddress: string,
): Promise<CodeResponse> {
  return sendCode(context, {
    subject: user.id,
    target: email,
    message: { purpose: 'email_confirmation', phone: user.phone, email },
    clientAddress,
  });
}

export async function confirmEmail(
  context: ServerContext,
  user: Row<'User'>,
  { email, code }: EmailConfirmation,
): Promise<Profile> {
  await redeemCode(context, { subject: user.id, target: email, code });
  return updateProfile(context, user, { email });
}
