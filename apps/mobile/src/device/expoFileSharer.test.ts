import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createExpoFileSharer } from './expoFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const FILE = {
  fileName: 'Скарга на штраф.docx',
  contentBase64: btoa('content'),
  mediaType: 'application/test',
};

const hasSharedFile = () => new File(shareAsync.mock.lastCall[0]).exists;

afterEach(() => jest.clearAllTimers());

it('shares the decoded file and deletes it, on Android after the receiving app has had time to read it', async () => {
  let sharedText;
  shareAsync.mockImplementationOnce(async (uri) => (sharedText = await new File(uri).text()));
  await createExpoFileSharer().shareFile(FILE);

  expect(sharedText).toBe('content');
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/test' });
  expect(hasSharedFile()).toBe(Platform.OS === 'android');
  jest.runAllTimers();
  expect(hasSharedFile()).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(createExpoFileSharer().shareFile(FILE)).rejects.toThrow('No activity');
  jest.runAllTimers();
  expect(hasSharedFile()).toBe(false);
});

it('deletes a file that the previous run left', async () => {
  await createExpoFileSharer().shareFile(FILE);
  createExpoFileSharer();
  expect(hasSharedFile()).toBe(false);
});
