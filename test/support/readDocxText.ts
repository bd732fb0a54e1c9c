import { strFromU8, unzipSync } from 'fflate';

/** Returns the body of a DOCX file, one paragraph a line, with XML entities left escaped. */
export function readDocxText(content: Uint8Array): string {
  return strFromU8(unzipSync(content)['word/document.xml']!)
    .replaceAll('</w:p>', '\n')
    .replace(/<[^>]*>/g, '')
    .replaceAll('\u00a0', ' ');
}
