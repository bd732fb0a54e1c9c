import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { array, object, string, type InferType } from 'yup';
import { SourceUnavailableError, type ActDownload, type LegislationSource } from './legislationSource.ts';

const manifestSchema = object({
  acts: array(
    object({
      nreg: string().required(),
      file: string().required(),
      editionDate: string()
        .required()
        .matches(/^\d{4}-\d{2}-\d{2}$/),
      status: string().oneOf(['in_force', 'partly_repealed', 'repealed']).required(),
    }),
  ).required(),
});

/** Throws on another encoding, so that garbled text is never imported. */
async function readUtf8File(path: string): Promise<string> {
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
}

async function readManifest(directory: string): Promise<InferType<typeof manifestSchema>> {
  const manifestPath = join(directory, 'manifest.json');
  try {
    return manifestSchema.validateSync(JSON.parse(await readUtf8File(manifestPath)));
  } catch (error) {
    throw new SourceUnavailableError(`cannot read manifest ${manifestPath}: ${String(error)}`, {
      cause: error,
    });
  }
}

/** Reads `manifest.json` and one text file per act, with one paragraph per line. */
export function createDirectorySource(directory: string): LegislationSource {
  return {
    isOfficial: false,
    async downloadAct(actId): Promise<ActDownload> {
      const entry = (await readManifest(directory)).acts.find(({ nreg }) => nreg === actId);
      if (!entry) return { status: 'absent' };
      if (entry.status === 'repealed') return { status: 'not_in_force' };
      const text = await readUtf8File(join(directory, entry.file));
      return {
        status: 'downloaded',
        editionDate: entry.editionDate,
        lastModified: null,
        lines: text.split(/[\r\n]+/).map((line) => ({ text: line })),
      };
    },
  };
}
