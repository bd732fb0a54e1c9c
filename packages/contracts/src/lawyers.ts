import { array, boolean, number, object, string, type InferType } from 'yup';
import { CATEGORIES } from './category.ts';
import { createOptionalTextSchema } from './fields.ts';
import { nextCursorSchema, pageQuerySchema } from './pagination.ts';

/** ISO 639 codes. */
export const LANGUAGES = ['uk', 'en', 'ru', 'pl', 'de', 'fr', 'ro', 'hu', 'crh', 'ukl'] as const;
export const MAX_CITY_LENGTH = 80;

export type Language = (typeof LANGUAGES)[number];

/** The path that opens a lawyer's profile in the app and, in a browser, the share page. */
export const LAWYER_SHARE_PATH = '/lawyer';

export const lawyerSchema = object({
  id: string().required(),
  fullName: string().required(),
  photoUrl: string().nullable().defined(),
  bio: string().defined(),
  categories: array(string().oneOf(CATEGORIES).required()).required(),
  city: string().required(),
  onlineConsult: boolean().required(),
  languages: array(string().oneOf(LANGUAGES).required()).required(),
  yearsPractice: number().integer().required(),
  feeNote: string().defined(),
  /** `telegram` is a username or an E.164 number; the others are E.164 numbers. */
  messengers: object({ telegram: string(), viber: string(), whatsapp: string(), phone: string() }).required(),
  verified: boolean().required(),
  active: boolean().required(),
  /** The bar certificate, which anyone can look up in the Unified Register of Advocates. */
  certificateNumber: string().nullable().defined(),
  verifiedAt: string().nullable().defined(),
  shareUrl: string().required(),
});

export type Lawyer = InferType<typeof lawyerSchema>;

/** A parameter without a value, as in `?category&city=Львів`, is not a filter. */
function omitBlank(value: unknown, input: unknown): unknown {
  return input === '' ? undefined : value;
}

export const lawyerFilterSchema = object({
  category: string().oneOf(CATEGORIES).transform(omitBlank),
  /** Any spelling. */
  city: createOptionalTextSchema(MAX_CITY_LENGTH),
  /** True keeps only the lawyers who consult online. False is not a filter. */
  online: boolean().transform(omitBlank),
  language: string().oneOf(LANGUAGES).transform(omitBlank),
});

export type LawyerFilter = InferType<typeof lawyerFilterSchema>;

/** Query of `GET /lawyers`. */
export const lawyerQuerySchema = pageQuerySchema.concat(lawyerFilterSchema);

export type LawyerQuery = InferType<typeof lawyerQuerySchema>;

/** Response of `GET /lawyers`, in descending order of `yearsPractice`, then of `id`. */
export const lawyerPageSchema = object({
  lawyers: array(lawyerSchema).required(),
  nextCursor: nextCursorSchema,
});

export type LawyerPage = InferType<typeof lawyerPageSchema>;

/** Response of `GET /lawyer-cities`, in descending order of lawyer count. */
export const lawyerCitiesSchema = object({ cities: array(string().required()).required() });

export type LawyerCities = InferType<typeof lawyerCitiesSchema>;
