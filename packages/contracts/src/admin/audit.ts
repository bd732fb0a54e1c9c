import { mixed, object, string, type InferType } from 'yup';
import { idSchema } from '../fields.ts';
import { listQuerySchema } from './lists.ts';

/** Every audited action with the resource that it changes. */
export const AUDIT_ACTION_RESOURCES = {
  lawyer_created: 'lawyers',
  lawyer_updated: 'lawyers',
  lawyer_verified: 'lawyers',
  lawyer_verification_revoked: 'lawyers',
  lawyer_hidden: 'lawyers',
  lawyer_restored: 'lawyers',
  report_resolved: 'reports',
  report_dismissed: 'reports',
  operator_created: 'operators',
  operator_password_reset: 'operators',
  operator_deactivated: 'operators',
  operator_signed_in: 'operators',
} as const;

export type AuditAction = keyof typeof AUDIT_ACTION_RESOURCES;

const AUDIT_ACTIONS = Object.keys(AUDIT_ACTION_RESOURCES) as AuditAction[];

export type AuditValue = string | number | boolean | null | readonly string[];

/** The changed fields, by name. */
export type AuditChanges = Record<string, { from: AuditValue; to: AuditValue }>;

/** Query of `GET /admin/api/audit`, which is sorted by `createdAt`. */
export const auditQuerySchema = listQuerySchema.shape({
  action: string().oneOf(AUDIT_ACTIONS),
  resourceId: idSchema,
});

export type AuditQuery = InferType<typeof auditQuerySchema>;

export const auditEntrySchema = object({
  id: string().required(),
  operatorName: string().required(),
  operatorEmail: string().required(),
  action: string().oneOf(AUDIT_ACTIONS).required(),
  resource: string().required(),
  resourceId: string().required(),
  /** Set when the resource is a lawyer. */
  lawyerName: string().nullable().defined(),
  changes: mixed<AuditChanges>().required(),
  createdAt: string().required(),
});

export type AuditEntry = InferType<typeof auditEntrySchema>;
