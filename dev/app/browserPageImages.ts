import { compressImage } from '@legal-rights/mobile/src/device/compressImage';
import type { PageImages } from '@legal-rights/mobile/src/device/pageImages';

/** In a browser, a page is an object URL. A reload discards it, as a phone's system can purge the cache. */
export function createBrowserPageImages(): PageImages {
  const uris: string[] = [];
  return {
    async saveImage(sourceUri): Promise<string> {
      const uri = await compressImage(sourceUri);
      uris.push(uri);
      return uri;
    },
    listImageUris: () => uris,
  };
}
