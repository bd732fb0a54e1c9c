import { readdir, readFile } from 'node:fs/promises';
import type { AnnotationFile } from './annotation.ts';

const ANNOTATION_DIRECTORY = new URL('../../data/annotations/', import.meta.url);

/** Reads one file per annotated act. A test validates the files, so that start-up does not have to. */
export async function loadAnnotationFiles(): Promise<AnnotationFile[]> {
  const fileNames = (await readdir(ANNOTATION_DIRECTORY)).sort();
  return Promise.all(
    fileNames.map(
      async (fileName) =>
        JSON.parse(await readFile(new URL(fileName, ANNOTATION_DIRECTORY), 'utf8')) as AnnotationFile,
    ),
  );
}
