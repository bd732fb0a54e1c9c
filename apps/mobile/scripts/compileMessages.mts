// Compiles the Ukrainian strings in Lingui macros into the runtime catalog. Ukrainian is the source
// locale and the only one, so there is no translation file to keep between extraction and compilation.
import { getCatalogs, createCompiledCatalog } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { mkdirSync, readFileSync, renameSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const projectDirectory = dirname(import.meta.dirname);
const outputPath = join(projectDirectory, 'src/i18n/generated/messages.ts');
const startTime = new Date();

const [catalog] = await getCatalogs(getConfig({ cwd: projectDirectory }));
if (!catalog) throw new Error('lingui.config.js must define one catalog');

const { sourcePaths } = catalog;
const compiledAtMs = statSync(outputPath, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (sourcePaths.some((path) => statSync(path).ctimeMs >= compiledAtMs)) {
  const files = sourcePaths.filter((path) => readFileSync(path, 'utf8').includes('@lingui/'));
  const extractedMessages = await catalog.collect({ files });
  if (!extractedMessages) throw new Error('Message extraction failed');

  const messages = Object.fromEntries(
    Object.entries(extractedMessages).map(([id, { message }]) => [id, message ?? id]),
  );
  const { source, errors } = createCompiledCatalog('uk', messages, { namespace: 'ts' });
  if (errors.length > 0) throw new AggregateError(errors, 'Message compilation failed');

  // The rename is atomic, so a concurrent build never reads a partial catalog. The file is dated
  // at startTime, so that a source edited during this run still counts as newer.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, source);
  utimesSync(temporaryPath, startTime, startTime);
  renameSync(temporaryPath, outputPath);
}
