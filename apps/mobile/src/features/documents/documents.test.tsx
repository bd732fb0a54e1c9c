import { act, renderHook } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { TEST_SESSION } from '../../../test/createTestServices';
import { AppRuntime } from '../../runtime/AppRuntime';
import { RuntimeContext } from '../../runtime/hooks';
import { DocumentUploadStore } from './DocumentUploadStore';
import { PageListStore } from './PageListStore';
import { useDocumentTasks } from './useDocumentTasks';

async function setUpPages(sourceUris) {
  const files = new Set(sourceUris);
  const { runtime, services } = await createTestRuntime({
    pageImages: {
      async saveImage(sourceUri) {
        if (sourceUri === 'corrupt') throw new Error('Decoding failed');
        files.add(`page-${sourceUri}`);
        return `page-${sourceUri}`;
      },
      listImageUris: () => [...files],
    },
    temporaryFiles: { readFile: async (uri) => new Blob([uri]), deleteFile: (uri) => files.delete(uri) },
  });
  const idempotencyKeys = [];
  const connection = { isLost: false };
  services.routes['POST /documents'] = async (request) => {
    await request.arrayBuffer();
    idempotencyKeys.push(request.headers.get('Idempotency-Key'));
    if (connection.isLost) throw new Error('Network request failed');
    return Response.json({ documentId: 'document', conversationId: 'conversation' }, { status: 202 });
  };
  const setStatus = (fields) =>
    (services.routes['GET /documents/document'] = () =>
      Response.json({ conversationId: 'conversation', ...fields }));
  const pageList = runtime.getStore(PageListStore);
  await pageList.addPages(sourceUris);
  return {
    runtime,
    services,
    files,
    pageList,
    upload: runtime.getStore(DocumentUploadStore),
    idempotencyKeys,
    connection,
    setStatus,
  };
}

it('keeps five pages and deletes every source file', async () => {
  const { pageList, files } = await setUpPages(['a', 'b', 'c', 'd', 'e', 'f']);
  expect([...files]).toEqual(['page-a', 'page-b', 'page-c', 'page-d', 'page-e']);
  expect(pageList.problem.get()).toBe('too_many_pages');
});

it('keeps the other pages when one photo cannot be decoded', async () => {
  const { pageList } = await setUpPages(['corrupt', 'a']);
  expect(pageList.pages).toMatchObject([{ uri: 'page-a' }]);
  expect(pageList.problem.get()).toBe('import_failed');
});

it('reuses the Idempotency-Key after a lost response only for the same pages and order', async () => {
  const { pageList, upload, idempotencyKeys, connection } = await setUpPages(['a', 'b']);
  connection.isLost = true;
  await upload.uploadPages();
  await upload.uploadPages();
  pageList.movePage(1, 0);
  await upload.uploadPages();
  expect(idempotencyKeys).toEqual(['uuid-1', 'uuid-1', 'uuid-2']);
  expect(pageList.pages).toMatchObject([{ uri: 'page-b' }, { uri: 'page-a' }]);
});

it('marks an unclear page until it is retaken', async () => {
  const { pageList, upload, files, setStatus } = await setUpPages(['a', 'b']);
  await upload.uploadPages();
  setStatus({ analysisStatus: 'failed', errorCode: 'photo_unclear', unclearPageNumbers: [1] });
  await upload.checkStatus();
  expect(pageList.pages).toMatchObject([{ isUnclear: true }, { isUnclear: false }]);
  await pageList.addPages(['c'], 0);
  expect(pageList.pages).toMatchObject([{ uri: 'page-c', isUnclear: false }, { uri: 'page-b' }]);
  expect(files.has('page-a')).toBe(false);
});

it('receives the result after a restart and then deletes the photos', async () => {
  const { services, upload, files, setStatus } = await setUpPages(['a']);
  await upload.uploadPages();
  await new Promise((resolve) => setTimeout(resolve));
  const restartedUpload = (await AppRuntime.create(services)).getStore(DocumentUploadStore);
  setStatus({ analysisStatus: 'done' });
  await restartedUpload.checkStatus();
  expect(restartedUpload.state.readyConversationId).toBe('conversation');
  expect(files.size).toBe(0);
});

it('uploads nothing when the system has purged a page', async () => {
  const { pageList, upload, files, idempotencyKeys } = await setUpPages(['a', 'b']);
  files.delete('page-a');
  await upload.uploadPages();
  expect(idempotencyKeys).toEqual([]);
  expect(pageList.problem.get()).toBe('pages_lost');
});

it.each([
  ['deletes the photos at sign-out', null, 0],
  ['keeps the photos when the session expires', { ...TEST_SESSION, tokens: null }, 1],
])('%s', async (_name, session, fileCount) => {
  const { runtime, files } = await setUpPages(['a']);
  const { unmount } = await renderHook(useDocumentTasks, {
    wrapper: (props) => <RuntimeContext value={runtime} {...props} />,
  });
  await act(() => runtime.session.set(session));
  await unmount();
  expect(files.size).toBe(fileCount);
});
