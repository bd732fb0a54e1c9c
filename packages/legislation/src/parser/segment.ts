import type { Line } from './readLines.ts';

/** The lines of one provision, before hashing. */
export interface Segment {
  article: string;
  label: string;
  title: string;
  /** The heading line of an article. A point has none. */
  heading?: Line;
  lines: Line[];
}

/** Where a run of points stands in its act. Both parts are empty for the main text. */
export interface Scope {
  /** Prefix of `Provision.article`, such as `annex-2`. */
  key: string;
  /** Suffix of the label, in the genitive case, such as `додатка 2`. */
  label: string;
}

export const MAIN_SCOPE: Scope = { key: '', label: '' };

export function nestScope(parent: Scope, child: Scope): Scope {
  return {
    key: [parent.key, child.key].filter(Boolean).join('-'),
    label: `${child.label} ${parent.label}`.trim(),
  };
}

export function qualifyNumber(
  scope: Scope,
  unit: 'п.' | 'ст.',
  provisionNumber: string,
): Pick<Segment, 'article' | 'label'> {
  return {
    article: scope.key ? `${scope.key}/${provisionNumber}` : provisionNumber,
    label: `${unit} ${provisionNumber} ${scope.label}`.trim(),
  };
}

/** Splits before every line that `isBoundary` accepts. The first group holds the lines before any boundary. */
export function splitLines(
  lines: readonly Line[],
  isBoundary: (line: Line, index: number) => boolean,
): Line[][] {
  const groups: Line[][] = [[]];
  lines.forEach((line, index) => {
    if (isBoundary(line, index)) groups.push([]);
    groups.at(-1)?.push(line);
  });
  return groups;
}

/** Drops the signatories, place and date that follow the last sentence of a block. */
export function dropSignature(lines: readonly Line[]): Line[] {
  return lines.slice(0, lines.findLastIndex(({ text }) => /[.;]$/.test(text)) + 1);
}
