import { launchImageLibrary } from 'react-native-image-picker';

/** Opens the system's photo picker, which needs no permission. Resolves to temporary copies, or none if cancelled. */
export async function pickImages(maxCount: number): Promise<string[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  return assets.flatMap(({ uri }) => uri ?? []);
}
