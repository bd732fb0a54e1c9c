import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseProvisionId, type ProvisionId, type ProvisionSources } from '@legal-rights/content/sources';
import { createLegislationSource, RADA_API_URL, readActs } from '../sources/index.ts';

// Usage: npm run content:stamp -- [--accept PROVISION_ID]... FILE...
// Writes the `sources` of each content file. A changed provision keeps its old hash, which flags the content as
// outdated, until `--accept` states that the content was checked against the new wording.

function collectProvisionIds(value: unknown): ProvisionId[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    if (key === 'provisionId' || key === 'provisionIds') return child as ProvisionId | ProvisionId[];
    // A link is a search hint, not a statement that rests on the linked wording.
    return key === 'links' ? [] : collectProvisionIds(child);
  });
}

const { values, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: { accept: { type: 'string', multiple: true, default: [] } },
});
const files = await Promise.all(
  paths.map(async (path) => {
    const content = JSON.parse(await readFile(path, 'utf8')) as { sources?: ProvisionSources };
    return { path, content, provisionIds: new Set(collectProvisionIds(content)) };
  }),
);
const actIds = new Set(
  files.flatMap((file) => [...file.provisionIds].map((id) => parseProvisionId(id).actId)),
);
const acts = await readActs(createLegislationSource(process.env.LEGISLATION_SOURCE || RADA_API_URL), actIds);
const currentSources = new Map(
  acts.flatMap(({ provisions, editionDate }) =>
    provisions
      .filter(({ status }) => status === 'in_force')
      .map(({ id, label, hash, paragraphs }) => [
        id,
        { label, editionDate, hash, paragraphCount: paragraphs.length },
      ]),
  ),
);

for (const { path, content, provisionIds } of files) {
  const sources: ProvisionSources = {};
  for (const provisionId of provisionIds) {
    const storedSource = content.sources?.[provisionId];
    const currentSource = currentSources.get(provisionId);
    const isAccepted =
      !storedSource || storedSource.hash === currentSource?.hash || values.accept.includes(provisionId);
    sources[provisionId] = currentSource && isAccepted ? currentSource : storedSource;
    if (currentSource && isAccepted) continue;
    console.error(
      `${path}: ${provisionId} ${currentSource ? 'has changed; review it, then pass --accept' : 'is not in force'}`,
    );
    process.exitCode = 1;
  }
  await writeFile(path, `${JSON.stringify({ ...content, sources }, undefined, 2)}\n`);
}
