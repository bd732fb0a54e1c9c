import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharer } from './fileSharer';

/** Android's share sheet can return before the receiving app has read the file. */
const ANDROID_DELETION_DELAY_MS = 10 * 60 * 1000;

export function createExpoFileSharer(): FileSharer {
  const directory = new Directory(Paths.cache, 'shared-files');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteFiles(): void {
    if (directory.exists) directory.delete();
  }

  // The previous run may have ended before its timer.
  deleteFiles();
  return {
    async shareFile({ fileName, contentBase64, mediaType }) {
      clearTimeout(deletionTimer);
      try {
        const file = new File(directory, fileName);
        file.create({ intermediates: true, overwrite: true });
        await file.write(contentBase64, { encoding: 'base64' });
        await shareAsync(file.uri, { mimeType: mediaType });
      } finally {
        if (Platform.OS === 'android') deletionTimer = setTimeout(deleteFiles, ANDROID_DELETION_DELAY_MS);
        else deleteFiles();
      }
    },
  };
}
