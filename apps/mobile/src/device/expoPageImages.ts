import { Directory, File, Paths } from 'expo-file-system';
import { compressImage } from './compressImage';
import type { PageImages } from './pageImages';

/** The system excludes the cache from backups, and can remove the directory at any time. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'document-pages');
  directory.create({ idempotent: true });
  return directory;
}

export const expoPageImages: PageImages = {
  async saveImage(sourceUri) {
    const file = new File(await compressImage(sourceUri));
    await file.move(openDirectory());
    return new File(openDirectory(), file.name).uri;
  },
  // A listed URI can spell the same path differently, so it is rebuilt as in `saveImage`.
  listImageUris: () =>
    openDirectory()
      .list()
      .map(({ name }) => new File(openDirectory(), name).uri),
};
