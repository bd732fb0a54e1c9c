import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { expoPageImages } from './expoPageImages';
import { pickImages } from './pickImages';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-file-system', () => {
  const movedFiles = [];
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    create = jest.fn();
    list = () => movedFiles;
    move = async () => movedFiles.push(this);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

it('stores a landscape photo as a JPEG with a short side of 1,800 pixels, and releases the bitmaps', async () => {
  const image = {
    width: 4000,
    height: 3000,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/1.jpg' })),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  const uri = await expoPageImages.saveImage('file:///photo.heic');
  expect(uri).toBe('file:///cache/document-pages/1.jpg');
  expect(expoPageImages.listImageUris()).toEqual([uri]);
  expect(context.resize).toHaveBeenCalledWith({ width: 2400 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image.release).toHaveBeenCalledTimes(2);
});

it('tells a cancelled picker from a failed one', async () => {
  launchImageLibrary
    .mockResolvedValueOnce({ didCancel: true })
    .mockResolvedValueOnce({ errorCode: 'others' });
  expect(await pickImages(3)).toEqual([]);
  await expect(pickImages(3)).rejects.toThrow('others');
  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 3 });
});
