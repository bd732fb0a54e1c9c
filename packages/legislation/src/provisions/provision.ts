import type { ProvisionId } from '@legal-rights/content/sources';

export interface Paragraph {
  text: string;
  /** Paragraph identifier on zakon.rada.gov.ua, such as `n123`. Only the Rada source provides it. */
  anchor?: string;
}

/** An editorial note that changes legal effect: a suspension, an extension or a Constitutional Court ruling. */
export interface ProvisionNote {
  text: string;
  /** Index of the paragraph that the note concerns. Null when it concerns the whole provision. */
  paragraphIndex: number | null;
}

export interface Provision {
  id: ProvisionId;
  actId: string;
  /** Article or point number, qualified outside the main text: `210-1`, `12.4`, `final/18`, `annex-2/1`. */
  article: string;
  /** Citation label without the act, such as `ст. 210-1` or `п. 1 додатка 2`. */
  label: string;
  /** The article's title or, for a point, the heading above it. Empty when there is neither. */
  title: string;
  /** An `excluded` provision has no paragraphs. It is kept to tell a user that it no longer applies. */
  status: 'in_force' | 'excluded';
  paragraphs: Paragraph[];
  notes: ProvisionNote[];
  /** Digest of the wording. It ignores amendment history, spacing, punctuation and superscript formatting. */
  hash: string;
  anchor?: string;
}

export interface ParsedAct {
  actId: string;
  /** `YYYY-MM-DD`. */
  editionDate: string;
  provisions: Provision[];
}
