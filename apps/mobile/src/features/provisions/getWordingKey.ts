import type { ProvisionQuery } from '@legal-rights/contracts/legislation';

/** Identifies one wording of a provision. Without `hash`, it stands for the current one. */
export function getWordingKey({ actId, article, hash }: ProvisionQuery): string {
  return `${actId}:${article}:${hash ?? ''}`;
}
