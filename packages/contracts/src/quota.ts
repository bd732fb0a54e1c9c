import { number, object, string, type InferType } from 'yup';

export const KYIV_TIME_ZONE = 'Europe/Kyiv';

export const PLANS = ['free', 'pro'] as const;

export type Plan = (typeof PLANS)[number];

/** Questions per Kyiv calendar month. The PRO figure is a soft cap against abuse. */
export const QUESTION_LIMITS = { free: 3, pro: 300 } as const satisfies Record<Plan, number>;

export const quotaSchema = object({
  limit: number().integer().required(),
  /** Pending questions are already subtracted. */
  remaining: number().integer().required(),
  resetsAt: string().required(),
});

export type Quota = InferType<typeof quotaSchema>;
