import { documentResponseSchema, MAX_PAGE_BYTES } from '@legal-rights/contracts/documents';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createUploadForm,
  readFixturePages,
  runQueuedAnalyses,
} from '../../../../../test/support/documentFixtures.ts';
import { FakeTextRecognizer } from '../../../../../test/support/FakeTextRecognizer.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { startTestServer } from '../../../../../test/support/startTestServer.ts';
import { waitUntil } from '../../../../../test/support/waitUntil.ts';

const [LEASE] = readFixturePages('residential_lease');

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

const image = await createImage(200, 300)
  .withExif({ IFD0: { Artist: 'Photographer' } })
  .jpeg()
  .toBuffer();
const textRecognizer = new FakeTextRecognizer();
const server = await setUpTestServer({ createAdapters: () => ({ textRecognizer }) });
const { DocumentUpload, StoredFile } = server.context.db.orm.public;

afterEach(async () => {
  vi.restoreAllMocks();
  textRecognizer.isAvailable = true;
  await runQueuedAnalyses(server);
});

async function uploadPages(pageTexts = [LEASE], question?) {
  const user = await server.signIn({ plan: 'pro' });
  textRecognizer.pageTexts = [...pageTexts];
  const { status, body } = await user.request(
    'POST',
    '/documents',
    createUploadForm(
      pageTexts.map(() => image),
      question,
    ),
  );
  expect(status).toBe(202);
  // A new session stays valid after the clock has advanced.
  const request = async (method, path, json?) =>
    (await server.signIn({ phone: user.phone })).request(method, path, json);
  return {
    ...body,
    request,
    getDocument: async () => (await request('GET', `/documents/${body.documentId}`)).body,
    getPage: () => request('GET', `/documents/${body.documentId}/page?pageNumber=1`),
    getRemainingQuota: async () => (await request('GET', '/me')).body.quota.remaining,
    listFiles: async () => StoredFile.where({ documentId: body.documentId }).all(),
  };
}

async function analyzePages(pageTexts?, question?) {
  const upload = await uploadPages(pageTexts, question);
  await runQueuedAnalyses(server);
  return upload;
}

/** A JPEG whose header claims 9,000 by 9,000 pixels. */
function createOversizedImage() {
  const file = Buffer.from(image);
  const frameOffset = file.lastIndexOf(Buffer.of(0xff, 0xc0));
  for (const offset of [5, 7]) file.writeUInt16BE(9000, frameOffset + offset);
  return file;
}

describe('POST /documents', () => {
  it('returns 402 document_locked to a free user', async () => {
    const { status, body } = await (
      await server.signIn()
    ).request('POST', '/documents', createUploadForm([image]));
    expect([status, body.error.code]).toEqual([402, 'document_locked']);
  });

  it.each([
    ['no page', createUploadForm([], ''), 'page_count_invalid'],
    ['a sixth page', createUploadForm(Array(6).fill(image)), 'page_count_invalid'],
    ['a file over 10 MB', createUploadForm([Buffer.alloc(MAX_PAGE_BYTES + 1)]), 'image_too_large'],
    ['81 megapixels', createUploadForm([createOversizedImage()]), 'image_too_large'],
    ['an SVG file', createUploadForm([image, Buffer.from('<svg width="99" height="99"/>')]), 'image_invalid'],
    ['a truncated JPEG', createUploadForm([image.subarray(0, -100)]), 'image_invalid'],
    ['a long question', createUploadForm([image], 'а'.repeat(2001)), 'text_too_long'],
    ['a JSON body', {}, 'invalid_request'],
  ])('refuses %s and stores nothing', async (_name, form, errorCode) => {
    const user = await server.signIn({ plan: 'pro' });
    expect((await user.request('POST', '/documents', form)).body.error.code).toBe(errorCode);
    expect((await user.request('GET', '/conversations')).body.conversations).toEqual([]);
  });

  it('returns 503 ocr_unavailable without Tesseract', async () => {
    textRecognizer.isAvailable = false;
    const user = await server.signIn({ plan: 'pro' });
    const { status, body } = await user.request('POST', '/documents', createUploadForm([image]));
    expect([status, body.error.code]).toEqual([503, 'ocr_unavailable']);
  });

  it('stores one document for concurrent requests with one Idempotency-Key', async () => {
    const user = await server.signIn({ plan: 'pro' });
    const sendUpload = () =>
      user.request('POST', '/documents', createUploadForm([image]), { 'Idempotency-Key': 'key' });
    const [first, second] = await Promise.all([sendUpload(), sendUpload()]);
    expect(second.body).toEqual(first.body);
    expect(await runQueuedAnalyses(server)).toBe(1);
  });
});

describe('analysis', () => {
  it('completes the conversation, answers the question and charges once', async () => {
    const upload = await uploadPages([LEASE], 'Чи законна пеня?');
    expect((await upload.getDocument()).analysisStatus).toBe('analysing');
    await runQueuedAnalyses(server);
    const { analysis, messageId } = documentResponseSchema.validateSync(await upload.getDocument(), {
      strict: true,
    });
    expect(analysis).toMatchObject({
      documentType: 'residential_lease',
      questionAnswer: expect.stringMatching(/\S/),
    });
    expect(
      (await upload.request('GET', `/conversations/${upload.conversationId}/messages`)).body.messages,
    ).toMatchObject([
      {
        id: messageId,
        status: 'done',
        analysis,
        text: expect.stringContaining(`> ${analysis.riskyClauses[0].quote}`),
      },
      { text: 'Чи законна пеня?', inputMode: 'document' },
    ]);
    expect(await upload.getRemainingQuota()).toBe(299);
    expect(
      (await upload.request('POST', `/messages/${messageId}/report`, { reason: 'incorrect' })).body.reported,
    ).toBe(true);
    expect(server.logLines.join()).not.toMatch(/[а-я]/i);
  });

  it('names the unclear pages, calls no model, charges nothing and deletes the upload', async () => {
    const writeFindings = vi.spyOn(server.context.documentAnalyzer, 'writeFindings');
    const generateAnswer = vi.spyOn(server.answerEngine, 'generateAnswer');
    const upload = await analyzePages(['', LEASE, ''], 'Що це?');
    expect(await upload.getDocument()).toMatchObject({
      analysisStatus: 'failed',
      errorCode: 'photo_unclear',
      unclearPageNumbers: [1, 3],
    });
    expect(writeFindings).not.toHaveBeenCalled();
    expect(generateAnswer).not.toHaveBeenCalled();
    expect(await upload.getRemainingQuota()).toBe(300);
    expect(await upload.listFiles()).toEqual([]);
    expect((await upload.request('GET', '/conversations')).body.conversations).toEqual([]);
  });

  it('charges nothing when the analyzer fails', async () => {
    vi.spyOn(server.context.documentAnalyzer, 'writeFindings').mockRejectedValue(new Error(LEASE));
    const upload = await analyzePages();
    expect((await upload.getDocument()).errorCode).toBe('analysis_failed');
    expect(await upload.getRemainingQuota()).toBe(300);
    expect(server.logLines.join()).not.toMatch(/[а-я]/i);
  });

  it('keeps the analysis when the answer to its question fails', async () => {
    vi.spyOn(server.answerEngine, 'generateAnswer').mockRejectedValue(new Error('Model failure'));
    const { analysis } = await (await analyzePages([LEASE], 'Що це?')).getDocument();
    expect(analysis.questionAnswer).toMatch(/^Не вдалося відповісти/);
  });

  it('ignores a job that is delivered twice', async () => {
    const upload = await uploadPages();
    const [{ data }] = await server.context.jobQueue.fetch('analyze-document');
    for (let count = 0; count < 2; count++) await server.runJob('analyze-document', data);
    expect((await upload.getDocument()).analysisStatus).toBe('done');
    expect(await upload.getRemainingQuota()).toBe(299);
  });

  it('is finished by a server that starts after the upload', async () => {
    const upload = await uploadPages();
    const environment = { DATABASE_URL: server.context.configuration.DATABASE_URL, RUN_JOBS: 'true' };
    const restartedServer = await startTestServer({
      environment,
      createAdapters: () => ({ textRecognizer }),
    });
    onTestFinished(() => restartedServer.close());
    await waitUntil(() => DocumentUpload.where({ id: upload.documentId, analysisStatus: 'done' }).first());
    expect(await upload.getRemainingQuota()).toBe(299);
  });

  it('sends the whole document and its analysis after they have left the last 10 messages', async () => {
    const { conversationId, request } = await analyzePages();
    const generateAnswer = vi.spyOn(server.answerEngine, 'generateAnswer');
    for (let count = 0; count < 7; count++)
      await request('POST', '/questions', { conversationId, text: 'А далі?' });
    expect(generateAnswer.mock.lastCall[0]).toMatchObject({
      documentText: LEASE,
      documentAnalysisText: expect.stringContaining('Завелика пеня'),
    });
  });
});

describe('page images', () => {
  it('are encrypted, have no EXIF and are readable only by their owner', async () => {
    const upload = await analyzePages();
    const page = Buffer.from((await upload.getPage()).body.dataUrl.split(',')[1], 'base64');
    const { width, exif } = await sharp(page).metadata();
    expect([width, exif]).toEqual([200, undefined]);
    const [{ ciphertext }] = await upload.listFiles();
    expect(Buffer.from(ciphertext).includes(page.subarray(0, 16))).toBe(false);
    const otherUser = await server.signIn({ plan: 'pro' });
    for (const suffix of ['', '/page?pageNumber=1']) {
      expect((await otherUser.request('GET', `/documents/${upload.documentId}${suffix}`)).status).toBe(404);
    }
  });

  it('are deleted 30 days after the analysis, which stays', async () => {
    const upload = await analyzePages();
    server.clock.advanceTime(29 * millisecondsInDay);
    await server.runJob('delete-expired-pages');
    expect((await upload.getPage()).status).toBe(200);
    server.clock.advanceTime(millisecondsInDay + millisecondsInHour);
    expect((await upload.getPage()).status).toBe(404);
    await server.runJob('delete-expired-pages');
    expect(await upload.listFiles()).toEqual([]);
    expect((await upload.getDocument()).analysisStatus).toBe('done');
  });

  it('are deleted when the analysis is abandoned', async () => {
    const upload = await uploadPages();
    server.clock.advanceTime(millisecondsInHour);
    expect(await upload.getDocument()).toMatchObject({
      analysisStatus: 'failed',
      errorCode: 'analysis_failed',
    });
    await server.runJob('delete-expired-pages');
    expect(await upload.listFiles()).toEqual([]);
    expect((await upload.request('GET', '/conversations')).body.conversations).toEqual([]);
  });

  it.each(['/conversations/:id', '/conversations', '/me'])(
    'are deleted at once by DELETE %s',
    async (path) => {
      const upload = await analyzePages();
      await upload.request('DELETE', path.replace(':id', upload.conversationId));
      expect(await upload.listFiles()).toEqual([]);
      expect(await DocumentUpload.first({ id: upload.documentId })).toBeNull();
    },
  );

  it('cost nothing when their conversation is deleted before the analysis', async () => {
    const upload = await uploadPages();
    await upload.request('DELETE', `/conversations/${upload.conversationId}`);
    await runQueuedAnalyses(server);
    expect(await upload.getRemainingQuota()).toBe(300);
  });
});
