import { readdir, readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { ProvisionSources } from '../sources/index.ts';

const DATA_DIRECTORY = join(import.meta.dirname, '../../data');

/** A content file that was written from provisions. */
export interface ContentEntry {
  /** The directory under `data`, such as `guides` or `annotations`. */
  kind: string;
  id: string;
  title: string;
  sources: ProvisionSources;
}

export async function loadContentInventory(): Promise<ContentEntry[]> {
  const entries: ContentEntry[] = [];
  for (const path of (await readdir(DATA_DIRECTORY, { recursive: true })).sort()) {
    if (!path.endsWith('.json')) continue;
    const { title, sources } = JSON.parse(
      await readFile(join(DATA_DIRECTORY, path), 'utf8'),
    ) as Partial<ContentEntry>;
    const id = basename(path, '.json');
    if (sources) entries.push({ kind: dirname(path), id, title: title ?? id, sources });
  }
  return entries;
}
