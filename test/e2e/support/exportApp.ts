import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache/web-app');
const MAX_UNUSED_AGE_MS = 60 * 60 * 1000;

const SOURCE_PATTERNS = [
  'package-lock.json',
  'apps/mobile/*.config.js',
  '{apps/mobile/src,dev/app,packages/content/src,packages/content/data,packages/contracts/src}/**/*.*',
];
const EXCLUDED_PATTERNS = [
  '**/{node_modules,dist,generated}',
  '**/*.test.*',
  '**/*.tsbuildinfo',
  'packages/content/data/{annotations,vectors}',
];

/** Runs a workspace's `export` script. Its output is shown only when it fails. */
export async function runExport(
  workspace: string,
  exportArguments: string[],
  environment = {},
): Promise<void> {
  await promisify(execFile)('npm', ['run', 'export', '-w', workspace, '--', ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const path of globSync(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, exclude: EXCLUDED_PATTERNS }).sort()) {
    hash.update(path).update(readFileSync(join(ROOT_DIRECTORY, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

function removeUnusedExports(): void {
  for (const name of readdirSync(CACHE_DIRECTORY)) {
    const path = join(CACHE_DIRECTORY, name);
    const usedAtMs = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - usedAtMs > MAX_UNUSED_AGE_MS) rmSync(path, { recursive: true, force: true });
  }
}

/** Returns the directory of the dev entry's web build. It exports only when the sources have changed. */
export async function exportWebApp(): Promise<string> {
  const outputDirectory = join(CACHE_DIRECTORY, hashSources());
  if (!existsSync(outputDirectory)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    // The rename publishes a complete build, so a concurrent run never serves a partial one.
    const temporaryDirectory = mkdtempSync(`${outputDirectory}-`);
    await runExport('dev/app', ['--no-minify', '--output-dir', temporaryDirectory]);
    if (!existsSync(outputDirectory)) renameSync(temporaryDirectory, outputDirectory);
  }
  utimesSync(outputDirectory, new Date(), new Date());
  removeUnusedExports();
  return outputDirectory;
}
