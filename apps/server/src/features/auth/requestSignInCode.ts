import type { CodeRequest, CodeResponse } from '@legal-rights/contracts/auth';
import { secondsInDay } from 'date-fns/constants';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { AuthConfiguration } from './configuration.ts';
import { sendCode } from './sendCode.ts';
import { storeCode } from './verificationCodes.ts';

/** Refuses the destinations of SMS pumping: other countries, and premium or otherwise non-mobile ranges. */
function getSupportedCountry(configuration: AuthConfiguration, phone: string): string {
  const phoneNumber = parsePhoneNumberWithError(phone);
  const { country } = phoneNumber;
  if (!country || !configuration.SMS_ALLOWED_COUNTRIES.includes(country)) {
    throw new ApiError('phone_not_supported', 'The country of phone is not supported');
  }
  const type = phoneNumber.getType();
  if (type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE') {
    throw new ApiError('phone_not_supported', 'phone must be a mobile number');
  }
  return country;
}

/** The response and the limits are the same whether or not the account exists. */
export async function requestSignInCode(
  context: ServerContext,
  configuration: AuthConfiguration,
  { phone, channel }: CodeRequest,
  clientAddress: string,
): Promise<CodeResponse> {
  if (phone === configuration.REVIEWER_PHONE && configuration.REVIEWER_CODE) {
    // A store reviewer cannot receive an SMS. Expiry and the attempt limit still apply.
    return storeCode(context, { subject: phone, target: phone, code: configuration.REVIEWER_CODE });
  }
  const country = getSupportedCountry(configuration, phone);
  const points = country === 'UA' ? configuration.SMS_DAILY_LIMIT : configuration.SMS_FOREIGN_DAILY_LIMIT;
  const user = channel === 'sms' ? null : await context.db.orm.public.User.where({ phone }).first();
  return sendCode(context, {
    subject: phone,
    target: phone,
    message: { purpose: 'sign_in', phone, email: user?.email ?? undefined },
    clientAddress,
    destinationLimit: [{ name: 'codes_per_country', points, durationSeconds: secondsInDay }, country],
  });
}
