export interface Measure {
  name: string;
  value: number;
  baseline?: number;
  target?: number;
  /** `npm run evaluate` fails when `value` is worse than this. */
  regressionLimit?: number;
  isLowerBetter?: boolean;
}

function isWorseThan({ value, isLowerBetter }: Measure, limit: number | undefined): boolean {
  return limit !== undefined && !(isLowerBetter ? value <= limit : value >= limit);
}

export function hasRegressed(measure: Measure): boolean {
  return isWorseThan(measure, measure.regressionLimit);
}

export function formatNumber(value: number | undefined): string {
  if (value === undefined) return '';
  return Number.isInteger(value) ? String(value) : value.toFixed(value < 10 ? 3 : 0);
}

/** Prints a Markdown table whose first row is the header. */
export function printTable(title: string, [header = [], ...rows]: string[][]): void {
  const widths = header.map((cell, column) =>
    Math.max(cell.length, ...rows.map((row) => row[column]?.length ?? 0)),
  );
  const lines = [header, widths.map((width) => '-'.repeat(width)), ...rows].map(
    (row) => `| ${widths.map((width, column) => (row[column] ?? '').padEnd(width)).join(' | ')} |`,
  );
  console.log(`\n${title}\n\n${lines.join('\n')}`);
}

function getVerdict(measure: Measure): string {
  if (hasRegressed(measure)) return 'REGRESSION';
  return isWorseThan(measure, measure.target) ? 'target missed' : '';
}

export function printMeasures(title: string, measures: Measure[]): void {
  printTable(title, [
    ['Measure', 'Value', 'Baseline', 'Target', ''],
    ...measures.map((measure) => [
      measure.name,
      ...[measure.value, measure.baseline, measure.target].map(formatNumber),
      getVerdict(measure),
    ]),
  ]);
}

export function getPercentile(values: number[], percentile: number): number {
  return (
    values.toSorted((left, right) => left - right)[Math.ceil((values.length * percentile) / 100) - 1] ?? NaN
  );
}
