import type { SourceLine } from '../parser/index.ts';

/** The edition that the official source last confirmed. It lets that source skip an unchanged act. */
export interface ConfirmedEdition {
  editionDate: string;
  lastModified: string | null;
}

export type ActDownload =
  | { status: 'downloaded'; editionDate: string; lastModified: string | null; lines: SourceLine[] }
  | { status: 'unchanged' }
  | { status: 'not_in_force' }
  /** The source does not hold this act. */
  | { status: 'absent' };

export interface LegislationSource {
  /** True for the Rada API. Only its responses confirm that an edition is current. */
  readonly isOfficial: boolean;
  downloadAct(actId: string, confirmedEdition?: ConfirmedEdition, signal?: AbortSignal): Promise<ActDownload>;
}

/** The source as a whole does not answer, so requests for other acts would fail too. */
export class SourceUnavailableError extends Error {
  override name = 'SourceUnavailableError';
}
