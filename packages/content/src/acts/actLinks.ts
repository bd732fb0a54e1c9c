import { getCatalogAct } from './actCatalog.ts';

/** Percent-encodes Cyrillic and keeps `/` literal, as the Rada's hosts require. */
export function encodeActId(actId: string): string {
  return encodeURI(actId);
}

export function getActUrl(actId: string, anchor?: string): string {
  return `https://zakon.rada.gov.ua/laws/show/${encodeActId(actId)}#${anchor ?? 'Text'}`;
}

/** Base name of the files that hold data for one act. */
export function getActFileName(actId: string): string {
  return actId.replaceAll('/', '_');
}

/** Returns a label that a person can look up, such as `ст. 210-1 КУпАП`. */
export function formatCitationLabel(provision: { actId: string; article: string; label: string }): string {
  const { shortTitle, enactingTitle } = getCatalogAct(provision.actId);
  return enactingTitle && /^(enacting|approved)/.test(provision.article)
    ? `${provision.label} (${enactingTitle})`
    : `${provision.label} ${shortTitle}`;
}
