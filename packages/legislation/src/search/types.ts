import type { ProvisionId } from '@legal-rights/content/sources';
import type { Category } from '@legal-rights/contracts/category';
import type { Provision } from '../provisions/index.ts';

/** A provision with its act's metadata. `paragraphs` is empty until the act is imported. */
export interface IndexedProvision extends Provision {
  actTitle: string;
  /** Label with the act's short title, such as `ст. 210-1 КУпАП`. */
  citationLabel: string;
  editionDate: string;
  url: string;
  rules: Rule[];
}

/** One annotated rule of a provision. */
export interface Rule {
  /** Plain summary with fines in hryvnias. Absent when the provision changed after it was annotated. */
  summary?: string;
  /** Indexes into `paragraphs` of the text that states the rule. */
  paragraphIndexes: number[];
  category: Category;
  /** `wartime`: applies only under martial law or mobilisation. `peacetime`: a wartime rule displaces it. */
  period?: 'wartime' | 'peacetime';
  isCore?: boolean;
  /** Provisions that an answer needs with this rule, such as its sanction or its wartime override. */
  links: { provisionId: ProvisionId; paragraphIndex?: number }[];
}

export interface SearchQuery {
  question: string;
  /** The user's earlier questions in the conversation, oldest first. */
  previousQuestions?: string[];
  /** A ranking hint, never a filter. `general` gives no hint. */
  category?: Category;
  limit?: number;
}

export interface SearchResult {
  provision: IndexedProvision;
  /** Relevance in log-odds: a lead of 1 makes a result about 2.7 times as likely to be the governing one. */
  score: number;
  /** `reference`: the question names it. `link`: a higher result depends on it. */
  origin: 'reference' | 'match' | 'link';
  /** The provision's rules, best match first. Empty for a provision without annotations. */
  rules: (Rule & { score: number })[];
  /** Indexes into `provision.paragraphs` of the best-matching text. */
  paragraphIndexes: number[];
}

/** An explicit reference in free text, such as «ч. 3 ст. 210¹ КУпАП». */
export interface ProvisionReference {
  /** The matched substring. */
  text: string;
  article: string;
  /** Absent when the text names no act of the catalog. */
  actId?: string;
  /** `unresolved`: no act is named, or the act is not imported. */
  status: 'in_force' | 'excluded' | 'nonexistent' | 'unresolved';
  /** Provisions in force that the reference can denote. Several when no act is named. */
  provisionIds: ProvisionId[];
}

export interface TextEmbedder {
  /** False while the model downloads or loads. Search then ranks without embeddings. */
  readonly isLoaded: boolean;
  /** Returns one unit-length vector per text. */
  embedTexts(texts: string[]): Promise<Float32Array[]>;
}

export interface SearchResponse {
  results: SearchResult[];
  /** Unit-length embedding of the question. Absent while the embedding model is not loaded. */
  questionVector?: Float32Array;
}

export interface LegislationIndex {
  /** Number of imported provisions in force. */
  readonly provisionCount: number;
  getProvision(provisionId: ProvisionId): IndexedProvision | undefined;
  /** True when the act is imported and the provision no longer has the wording with `hash`. */
  hasWordingChanged(provisionId: ProvisionId, hash: string): boolean;
  findReferences(text: string): ProvisionReference[];
  searchProvisions(query: SearchQuery): Promise<SearchResponse>;
}
