import { getPageWidth } from '@legal-rights/contracts/pageWidth';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** Encodes a JPEG at the size at which the server reads it. This applies the EXIF rotation and drops all metadata. */
export async function compressImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const resized = await context.resize({ width: getPageWidth(original, 1) }).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes about 50 MB of native memory, which the garbage collector does not see.
  for (const nativeObject of [resized, original, context]) nativeObject.release();
  return uri;
}
