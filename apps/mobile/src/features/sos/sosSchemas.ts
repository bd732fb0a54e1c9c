import { createOptionalTextSchema, createTextSchema } from '@legal-rights/contracts/fields';
import { phoneSchema } from '@legal-rights/contracts/phone';
import { object, type InferType } from 'yup';

export const MAX_CONTACT_COUNT = 3;
export const MAX_CONTACT_NAME_LENGTH = 50;
export const MAX_TEMPLATE_LENGTH = 300;

export const contactSchema = object({ name: createTextSchema(MAX_CONTACT_NAME_LENGTH), phone: phoneSchema });

export type ContactFields = InferType<typeof contactSchema>;

export const templateSchema = createOptionalTextSchema(MAX_TEMPLATE_LENGTH);
