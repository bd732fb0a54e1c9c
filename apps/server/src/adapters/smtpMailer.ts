import { CODE_TTL_SECONDS } from '@legal-rights/contracts/auth';
import { createTransport } from 'nodemailer';
import { object, string } from 'yup';
import { parseConfiguration, type Environment } from '../configuration/parseConfiguration.ts';
import { createUrlSchema } from '../configuration/variableSchemas.ts';
import type { Mailer } from '../features/auth/mailer.ts';

const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const SUBJECTS = { sign_in: 'Код для входу', email_confirmation: 'Код підтвердження пошти' };

export const smtpConfigurationSchema = object({
  SMTP_URL: createUrlSchema(['smtp', 'smtps']).required(),
  MAIL_FROM: string().required().matches(/\S@\S/, '${path} must contain an email address'),
  SMS_GATEWAY_ADDRESS: string()
    .required()
    .matches(/\{phone\}\S*@\S+$/, '${path} must be an address template such as {phone}@sms.example.com'),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_ADDRESS } = parseConfiguration(
    smtpConfigurationSchema,
    environment,
  );
  const transport = createTransport({
    url: SMTP_URL,
    // A code is a credential, so it does not cross a network in clear text.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(SMTP_URL).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode({ purpose, code, phone, email }) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: email ?? SMS_GATEWAY_ADDRESS.replace('{phone}', phone.slice(1)) },
        subject: SUBJECTS[purpose],
        // The sign-in text fits one Cyrillic SMS segment.
        text: `${SUBJECTS[purpose]}: ${code}. Діє ${CODE_TTL_SECONDS / 60} хв. Нікому його не повідомляйте.`,
      });
    },
  };
}
