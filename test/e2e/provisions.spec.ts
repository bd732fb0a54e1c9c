import {
  checkScreen,
  expect,
  getButton,
  getText,
  postQuestion,
  recordOpenedUrls,
  test,
} from './support/index.ts';
import { SAMPLE_ANSWER, SAMPLE_PROVISION, serveSampleProvision } from './support/sampleAnswer.ts';

async function openAnswer(page, server, user) {
  server.answerEngine.answer = SAMPLE_ANSWER;
  const { conversationId } = await postQuestion(user, 'Що буде за неявку?');
  await page.goto(`/chat/${conversationId}`);
}

test('a citation opens the official text at the cited paragraphs', async ({ page, server, freeUser }) => {
  const openedUrls = await recordOpenedUrls(page);
  await serveSampleProvision(page);
  await openAnswer(page, server, freeUser);
  await getButton(page, 'ст. 12-1 ВКТ').click();

  await expect(getText(page, 'Абзац 9.')).toBeInViewport();
  await expect(getText(page, 'Дію абзацу зупинено')).toBeInViewport();
  await expect(getText(page, 'Редакція від 05.03.2026')).toBeInViewport();
  await expect(getText(page, 'ще не звірено')).toBeVisible();
  await expect(getText(page, 'Цей переказ написав ШІ')).toBeVisible();
  await checkScreen(page, 'provision');

  await getButton(page, /zakon\.rada\.gov\.ua/).click();
  await expect.poll(() => openedUrls).toEqual([SAMPLE_PROVISION.url]);
});

test('a changed provision is flagged and leads to the current text', async ({ page, server, freeUser }) => {
  await serveSampleProvision(page, { status: 'changed', confirmedAt: '2027-01-07T22:30:00.000Z' });
  await openAnswer(page, server, freeUser);
  await getButton(page, 'ст. 12-1 ВКТ · змінено').click();

  await expect(getText(page, 'Цю норму змінено')).toBeInViewport();
  await expect(getText(page, 'Верховної Ради 08.01.2027')).toBeVisible();
  await checkScreen(page, 'provision-changed');
  await getButton(page, 'Читати чинний текст').click();
  await expect(getText(page, 'Новий текст статті.')).toBeVisible();
});

test('a link opens the summaries of a provision that is not imported, without an account', async ({
  page,
}) => {
  await serveSampleProvision(page, { paragraphs: [], notes: [] });
  await page.goto('/law/0000-00/12-1?hash=cited');
  await expect(getText(page, 'За викликом треба з’явитися вчасно.')).toBeVisible();
  await expect(getText(page, 'Офіційний текст ще не завантажено')).toBeVisible();
});

test('a citation opens the provision that the server has imported', async ({ page, server, freeUser }) => {
  const { body: provision } = await server.request('GET', '/provisions?actId=8073-10&article=210-1');
  const { conversationId } = await postQuestion(freeUser, 'Який штраф за неявку за повісткою?');
  await page.goto(`/chat/${conversationId}`);
  await getButton(page, /^ст\. 210-1 КУпАП/).click();
  await expect(getText(page, provision.paragraphs.at(-1))).toBeVisible();
});
