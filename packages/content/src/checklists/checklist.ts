import { CATEGORIES } from '@legal-rights/contracts/category';
import { DOCUMENT_TYPES } from '@legal-rights/contracts/documents';
import { array, boolean, object, string, type InferType } from 'yup';
import { provisionSourcesSchema } from '../sources/index.ts';

// docs/documents.md describes the syntax of a pattern.

const stringListSchema = array(string().required()).required();

const statementSchema = object({
  text: string().required(),
  /** A pattern that the whole document must match for the statement to apply. */
  when: string(),
  provisionIds: stringListSchema,
}).noUnknown();

export type ChecklistStatement = InferType<typeof statementSchema>;

const riskSchema = object({
  id: string().required(),
  title: string().required(),
  explanation: string().required(),
  provisionIds: stringListSchema.min(1),
  /** A sentence that matches any of these has the risk. */
  patterns: stringListSchema.min(1),
}).noUnknown();

export type ChecklistRisk = InferType<typeof riskSchema>;

export const checklistSchema = object({
  documentType: string().oneOf(DOCUMENT_TYPES).required(),
  category: string().oneOf(CATEGORIES).required(),
  /** A contract is also checked for the general risks of the `other` checklist. */
  isContract: boolean().required(),
  /** The first one that applies is used. */
  titles: array(statementSchema).required().min(1),
  headingPattern: string().required(),
  /** Confirms a matching heading: a «Постанова» is a traffic fine only if the text concerns one. */
  subjectPattern: string(),
  /** The document's name for itself, as in «з дня підписання договору». */
  documentNoun: string().required(),
  /** Identify the type when the heading was not photographed. */
  keywordPatterns: stringListSchema,
  summary: array(statementSchema).required().min(1),
  /** Sums and rates for the summary, each from the first sentence that matches and has the unit. */
  keyFigures: array(
    object({
      label: string().required(),
      unit: string()
        .oneOf(['hryvnia', 'percent'] as const)
        .required(),
      pattern: string().required(),
    }).noUnknown(),
  ).required(),
  /** Selects the sentences that oblige the reader. */
  obligationPattern: string().required(),
  obligations: array(statementSchema).required(),
  deadlines: array(statementSchema).required(),
  /** Marks a sentence that restricts the other party, and so is no risk whatever else it matches. */
  harmlessPattern: string(),
  /** The most specific and serious risk comes first. */
  risks: array(riskSchema).required(),
  /** A detail is missing when the document does not match its `pattern`. */
  requiredDetails: array(statementSchema.shape({ pattern: string().required() })).required(),
  signingCaution: array(statementSchema).required().min(1),
  sources: provisionSourcesSchema,
}).noUnknown();

export type Checklist = InferType<typeof checklistSchema>;
