import { CODE_LENGTH } from '@legal-rights/contracts/auth';
import { normalizePhone } from '@legal-rights/contracts/phone';
import { number, object, string, type InferType } from 'yup';

/** Ukraine, the EU, EFTA and other countries where many citizens live. */
const DEFAULT_COUNTRIES =
  'UA,AT,BE,BG,CA,CH,CY,CZ,DE,DK,EE,ES,FI,FR,GB,GR,HR,HU,IE,IL,IS,IT,LT,LU,LV,MD,MT,NL,NO,PL,PT,RO,SE,SI,SK,US';

export const authConfigurationSchema = object({
  SMS_ALLOWED_COUNTRIES: string()
    .uppercase()
    .matches(/^[A-Z]{2}(, *[A-Z]{2})*$/, '${path} must be comma-separated ISO 3166 codes, such as UA,PL')
    .default(DEFAULT_COUNTRIES),
  SMS_DAILY_LIMIT: number().integer().min(1).default(20_000),
  SMS_FOREIGN_DAILY_LIMIT: number().integer().min(1).default(500),
  REVIEWER_PHONE: string().test(
    'e164',
    '${path} must be a number in E.164 format, such as +380671234567',
    (phone) => phone === undefined || normalizePhone(phone) === phone,
  ),
  REVIEWER_CODE: string()
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), `\${path} must be ${CODE_LENGTH} digits`)
    .test(
      'strength',
      '${path} must be random',
      (code) => code === undefined || (new Set(code).size > 2 && !'01234567890 9876543210'.includes(code)),
    )
    .when('REVIEWER_PHONE', { is: Boolean, then: (schema) => schema.required() }),
});

export type AuthConfiguration = InferType<typeof authConfigurationSchema>;
