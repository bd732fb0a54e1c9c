import type { TemporaryFiles } from '@legal-rights/mobile/src/device/temporaryFiles';

/** In a browser, a temporary file is an object URL. */
export const browserTemporaryFiles: TemporaryFiles = {
  readFile: async (uri) => (await fetch(uri)).blob(),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
