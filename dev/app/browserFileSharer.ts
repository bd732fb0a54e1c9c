import type { FileSharer } from '@legal-rights/mobile/src/device/fileSharer';

/** Downloads the file in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile({ fileName, contentBase64, mediaType }) {
    Object.assign(document.createElement('a'), {
      download: fileName,
      href: `data:${mediaType};base64,${contentBase64}`,
    }).click();
    return Promise.resolve();
  },
};
