import type { Checklist } from '@legal-rights/content/checklists';
import type { CalendarDate } from '@legal-rights/content/dates';
import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import type { ParsedDocument } from './analysis/parseDocument.ts';
import type { PageImage } from './reading/readDocument.ts';

export type Findings = Omit<DocumentAnalysis, 'notices' | 'disclaimer'>;

export interface AnalysisRequest {
  document: ParsedDocument;
  pages: PageImage[];
  checklist: Checklist;
  /** What the checklist's patterns found in the text. */
  checklistFindings: Findings;
  today: CalendarDate;
  signal: AbortSignal;
}

/** The step in which the engines differ. */
export interface DocumentAnalyzer {
  readonly disclaimer: string;
  writeFindings(request: AnalysisRequest): Promise<Findings>;
}

declare module '../../context.ts' {
  interface Adapters {
    documentAnalyzer: DocumentAnalyzer;
  }
}
