import { CATEGORIES } from '@legal-rights/contracts/category';
import { LANGUAGES } from '@legal-rights/contracts/lawyers';
import * as fc from 'fast-check';
import type { DatabaseContext } from '../../apps/server/src/context.ts';
import { getPercentile, type Measure } from '../measure.ts';
import { cityArbitrary, insertLawyers, UNUSED_LANGUAGE } from './insertLawyers.ts';

const LAWYER_COUNT = 10_000;
const REQUEST_COUNT = 500;
const WARM_UP_REQUEST_COUNT = 50;
const TARGET_P95_MS = 30;

const filterArbitrary = fc.record(
  {
    category: fc.constantFrom(...CATEGORIES),
    city: cityArbitrary,
    online: fc.constant('true'),
    language: fc.constantFrom(...LANGUAGES),
  },
  { requiredKeys: [] },
);

/** Sends the requests one at a time. A duration includes reading and parsing the body. */
async function measureRequests(
  name: string,
  serverUrl: string,
  queryArbitrary: fc.Arbitrary<Record<string, string>>,
): Promise<Measure[]> {
  const queries = await fc.sample(fc.noBias(queryArbitrary), { seed: 1, numRuns: REQUEST_COUNT });
  const urls = queries.map(
    (query) => `${serverUrl}/lawyers?limit=50&${new URLSearchParams(query).toString()}`,
  );
  const durationsMs: number[] = [];
  for (const url of [...urls.slice(0, WARM_UP_REQUEST_COUNT), ...urls]) {
    const startTime = performance.now();
    const response = await fetch(url);
    await response.json();
    if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
    durationsMs.push(performance.now() - startTime);
  }
  const samples = durationsMs.slice(WARM_UP_REQUEST_COUNT);
  return [
    { name: `${name}, p50 ms`, value: getPercentile(samples, 50) },
    {
      name: `${name}, p95 ms`,
      value: getPercentile(samples, 95),
      target: TARGET_P95_MS,
      isLowerBetter: true,
    },
  ];
}

/** Fills the disposable database of `context`, which the server at `serverUrl` uses, and requests pages of 50. */
export async function benchmarkLawyers(context: DatabaseContext, serverUrl: string): Promise<Measure[]> {
  await insertLawyers(context, LAWYER_COUNT);
  const laterPageArbitrary = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    cursor: fc.nat(40).map((yearCount) => `${yearCount}_80000000-0000-0000-0000-000000000000`),
  });
  return [
    ...(await measureRequests('Lawyers, mixed filters', serverUrl, filterArbitrary)),
    ...(await measureRequests('Lawyers, full page at a random cursor', serverUrl, laterPageArbitrary)),
    ...(await measureRequests(
      'Lawyers, no match after a full scan',
      serverUrl,
      fc.constant({ language: UNUSED_LANGUAGE }),
    )),
  ];
}
