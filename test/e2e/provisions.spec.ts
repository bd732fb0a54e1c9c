import { getCatalogAct } from '@legal-rights/content/acts';
import { importAct } from '../../apps/server/src/features/legislation/importAct.ts';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  postQuestion,
  recordOpenedUrls,
  test,
} from './support/index.ts';
import { setSampleAnswer } from './support/sampleAnswer.ts';

const QUESTION = 'Що буде за неявку?';

/** Replaces the text of the fictional code, as a download from the official source would. */
async function importEdition({ context }, texts) {
  const lines = texts.map((text) => ({ text }));
  const download = { status: 'downloaded', editionDate: '2026-03-05', lastModified: null, lines };
  await importAct(context, { isOfficial: true, downloadAct: async () => download }, getCatalogAct('8073-10'));
  await context.legislation.refreshIndex();
}

async function deleteActs({ context }) {
  await context.pool.query('DELETE FROM "Act"');
  await context.legislation.refreshIndex();
}

// The worker's later tests share the server, so the fixture acts are imported again.
test.afterEach(async ({ server }) => {
  await deleteActs(server);
  await server.runJob('update-legislation');
});

test('a citation opens the imported text, its summary and its official link', async ({
  page,
  server,
  freeUser,
}) => {
  const openedUrls = await recordOpenedUrls(page);
  const provision = await setSampleAnswer(server);
  const { conversationId } = await postQuestion(freeUser, QUESTION);
  await page.goto(`/chat/${conversationId}`);
  await getButton(page, 'ст. 210-1 КУпАП').click();

  await expect(getText(page, provision.paragraphs.at(-1))).toBeVisible();
  await expect(getText(page, 'ще не звірено')).toBeVisible();
  await expect(getText(page, 'Цей переказ написав ШІ')).toBeVisible();
  await checkScreen(page, 'provision');

  await getButton(page, /zakon\.rada\.gov\.ua/).click();
  await expect.poll(() => openedUrls).toEqual([provision.url]);
});

test('a long provision opens at the cited paragraphs', async ({ page, server, freeUser }) => {
  const paragraphs = Array.from(
    { length: 14 },
    (_, index) =>
      `Абзац ${index + 1}. Особа, яку викликано належним чином, прибуває у визначений строк або повідомляє про причину неявки.`,
  );
  const note = '{Дію абзацу десятого зупинено згідно із Законом № 0003-X від 05.03.2026}';
  await importEdition(server, ['Стаття 12. Неявка за викликом', ...paragraphs.toSpliced(10, 0, note)]);
  await setSampleAnswer(server, '12', [8, 9]);
  const { conversationId } = await postQuestion(freeUser, QUESTION);
  await page.goto(`/chat/${conversationId}`);
  await getButton(page, 'ст. 12 КУпАП').click();

  await expect(getText(page, 'Абзац 9.')).toBeInViewport();
  await expect(getText(page, 'Дію абзацу десятого зупинено')).toBeInViewport();
  await expect(getText(page, 'Редакція від 05.03.2026')).toBeInViewport();
});

test('a changed provision is flagged and leads to the current text', async ({ page, server, signIn }) => {
  server.clock.setTime('2027-01-07T22:30:00Z');
  await setSampleAnswer(server);
  const { conversationId } = await postQuestion(await signIn(), QUESTION);
  await importEdition(server, ['Стаття 210-1. Неявка за повісткою', 'Новий текст статті.']);
  await page.goto(`/chat/${conversationId}`);
  await getButton(page, 'ст. 210-1 КУпАП · змінено').click();

  await expect(getText(page, 'Цю норму змінено')).toBeInViewport();
  await expect(getText(page, 'Верховної Ради 08.01.2027')).toBeVisible();
  await checkScreen(page, 'provision-changed');
  await getButton(page, 'Читати чинний текст').click();
  await expect(getText(page, 'Новий текст статті.')).toBeVisible();
});

test('a link opens the summaries of a provision that is not imported, without an account', async ({
  page,
  server,
}) => {
  await deleteActs(server);
  await page.goto('/law/8073-10/210-1');
  await expect(getText(page, 'в особливий період загрожує штраф')).toBeVisible();
  await expect(getText(page, 'Офіційний текст ще не завантажено')).toBeVisible();
});
