import { array, boolean, number, object, string, type InferType, type StringSchema } from 'yup';
import { CATEGORIES } from '../category.ts';
import { getCityKey, normalizeCity } from '../cities.ts';
import { createNormalizedSchema, createOptionalTextSchema, createTextSchema } from '../fields.ts';
import { MESSENGERS, normalizePhoneContact, normalizeTelegramContact } from '../lawyerContacts.ts';
import { LANGUAGES, lawyerFilterSchema, MAX_CITY_LENGTH } from '../lawyers.ts';
import { listQuerySchema } from './lists.ts';

export const MAX_FULL_NAME_LENGTH = 100;
export const MAX_BIO_LENGTH = 1500;
export const MAX_FEE_NOTE_LENGTH = 200;
export const MAX_YEARS_PRACTICE = 70;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;
export const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_CERTIFICATE_NUMBER_LENGTH = 40;

/** `listed` is verified and active; `hidden` is inactive, verified or not. */
export const LAWYER_STATUSES = ['listed', 'unverified', 'hidden'] as const;

export type LawyerStatus = (typeof LAWYER_STATUSES)[number];

function createContactSchema(
  normalizeContact: (input: string) => string | undefined,
  message: string,
): StringSchema<string | null, object, null, 'd'> {
  return createNormalizedSchema((input) => normalizeContact(input) ?? input.trim())
    .transform((contact: unknown) => (contact === '' ? null : contact))
    .nullable()
    .defined()
    .default(null)
    .test('contact', message, (contact) => contact === null || normalizeContact(contact) === contact);
}

const phoneContactSchema = createContactSchema(normalizePhoneContact, 'phone_invalid');

/** The fields that an operator edits. The back office translates each rule's message. */
export const lawyerProfileSchema = object({
  fullName: createTextSchema(MAX_FULL_NAME_LENGTH),
  bio: createTextSchema(MAX_BIO_LENGTH),
  categories: array(string().oneOf(CATEGORIES).required())
    .required('selection_empty')
    .min(1, 'selection_empty'),
  city: createNormalizedSchema(normalizeCity)
    .required('text_empty')
    .max(MAX_CITY_LENGTH, 'text_too_long')
    .test('city', 'city_invalid', (city) => !city || getCityKey(city) !== ''),
  onlineConsult: boolean().default(false),
  languages: array(string().oneOf(LANGUAGES).required())
    .required('selection_empty')
    .min(1, 'selection_empty'),
  yearsPractice: number()
    .typeError('years_invalid')
    .required('years_invalid')
    .integer('years_invalid')
    .min(0, 'years_invalid')
    .max(MAX_YEARS_PRACTICE, 'years_invalid'),
  feeNote: createOptionalTextSchema(MAX_FEE_NOTE_LENGTH).default(''),
  telegram: createContactSchema(normalizeTelegramContact, 'telegram_invalid'),
  viber: phoneContactSchema,
  whatsapp: phoneContactSchema,
  phone: phoneContactSchema,
}).test(
  'contacts',
  (profile, { createError }) =>
    MESSENGERS.some((messenger) => profile[messenger]) ||
    createError({ path: 'phone', message: 'contact_required' }),
);

export type LawyerProfile = InferType<typeof lawyerProfileSchema>;

/** Body of `POST /admin/api/lawyers`. The photo is part of it, so that a save succeeds or fails as a whole. */
export const lawyerCreationSchema = lawyerProfileSchema.shape({
  /** Base64 of the image file. Null removes the photo; an absent value keeps it. */
  photo: string().nullable().max(MAX_PHOTO_BASE64_LENGTH, 'image_too_large'),
});

export type LawyerCreation = InferType<typeof lawyerCreationSchema>;

/** Body of `PUT /admin/api/lawyers/:id`. */
export const lawyerUpdateSchema = lawyerCreationSchema.shape({
  /** `updatedAt` of the edited version. A different stored value gives `conflict`. */
  updatedAt: string().required(),
});

export type LawyerUpdate = InferType<typeof lawyerUpdateSchema>;

/** Body of `PUT /admin/api/lawyers/:id/verification`. */
export const lawyerVerificationSchema = object({
  // Regional bar councils number certificates in different formats, with or without a series.
  certificateNumber: createNormalizedSchema((input) =>
    input
      .replace(/[\s№]+/g, ' ')
      .trim()
      .toUpperCase(),
  )
    .required('text_empty')
    .max(MAX_CERTIFICATE_NUMBER_LENGTH, 'text_too_long')
    .matches(/\d/, { message: 'certificate_invalid', excludeEmptyString: true }),
});

/** Body of `PUT /admin/api/lawyers/:id/visibility`. */
export const lawyerVisibilitySchema = object({ active: boolean().required() });

export const lawyerRecordSchema = lawyerProfileSchema.shape({
  id: string().required(),
  photoUrl: string().nullable().defined(),
  status: string().oneOf(LAWYER_STATUSES).required(),
  verification: object({
    certificateNumber: string().required(),
    operatorName: string().required(),
    verifiedAt: string().required(),
  })
    .nullable()
    .defined(),
  createdAt: string().required(),
  updatedAt: string().required(),
});

export type LawyerRecord = InferType<typeof lawyerRecordSchema>;

/** Query of `GET /admin/api/lawyers`. */
export const lawyerRecordQuerySchema = listQuerySchema.concat(lawyerFilterSchema).shape({
  sort: string()
    .oneOf(['fullName', 'city', 'yearsPractice', 'createdAt'] as const)
    .default('createdAt'),
  /** Words of the name, in any order. */
  name: createOptionalTextSchema(MAX_FULL_NAME_LENGTH),
  status: string().oneOf(LAWYER_STATUSES),
});

export type LawyerRecordQuery = InferType<typeof lawyerRecordQuerySchema>;
