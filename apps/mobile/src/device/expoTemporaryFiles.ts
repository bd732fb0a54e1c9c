import { File } from 'expo-file-system';
import type { TemporaryFiles } from './temporaryFiles';

export const expoTemporaryFiles: TemporaryFiles = {
  readFile: (uri) => Promise.resolve(new File(uri)),
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
