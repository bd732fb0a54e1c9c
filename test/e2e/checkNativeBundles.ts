// Exports the iOS and Android production bundles and checks their modules and size.
import { globSync, mkdtempDisposableSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExport } from './support/exportApp.ts';

const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /(^|\/)(dev|test)\/|\.(test|spec)\.\w+$/;

using outputDirectory = mkdtempDisposableSync(join(tmpdir(), 'native-bundles-'));
await runExport('apps/mobile', ['--source-maps', '--output-dir', outputDirectory.path], {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
});

const problems: string[] = [];
for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(join(outputDirectory.path, '_expo/static/js', platform, '*.hbc'));
  if (!bundlePath) throw new Error(`The export has no Hermes bundle for platform ${platform}`);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, ${ownSources.length} of them the project's own`,
  );

  if (!ownSources.some((source) => source.endsWith('apps/mobile/index.ts')))
    problems.push(`${platform}: the source map lacks apps/mobile/index.ts`);
  if (size > MAX_BUNDLE_BYTES)
    problems.push(`${platform}: size must be at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`);
  problems.push(
    ...ownSources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `${platform}: the bundle contains ${source}`),
  );
}

for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
