import {
  askQuestion,
  checkScreen,
  disconnectServer,
  expect,
  getButton,
  getText,
  openTab,
  postQuestion,
  readStorage,
  test,
} from './support/index.ts';
import { setSampleAnswer } from './support/sampleAnswer.ts';

test('offline: an unopened conversation and its provision are readable after a restart with an expired token', async ({
  page,
  server,
  freeUser,
}) => {
  const citedText = (await setSampleAnswer(server)).paragraphs[2];
  await postQuestion(freeUser, 'Що буде за неявку?');
  await page.goto('/');
  await expect.poll(async () => JSON.stringify(await readStorage(page))).toContain(citedText);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/[а-я]|8073-10:|\+38099/);

  server.clock.advanceTime(24 * 60 * 60 * 1000);
  const reconnectServer = await disconnectServer(page, server);
  await page.reload();
  await openTab(page, 'Розмови');
  await getButton(page, /^Що буде за неявку/).click();
  await expect(getText(page, 'від 17 000 до 25 500 грн')).toBeVisible();
  await expect(getText(page, 'Немає зв’язку')).toBeVisible();
  await expect(getButton(page, 'Запитати')).toBeDisabled();
  await checkScreen(page, 'chat-offline');

  await getButton(page, 'ст. 210-1 КУпАП').click();
  await expect(getText(page, citedText)).toBeVisible();
  await reconnectServer();
  await expect(getText(page, 'Немає зв’язку')).toBeHidden();
});

test('offline: a deleted conversation never reappears, and the server learns of it later', async ({
  page,
  server,
  freeUser,
}) => {
  const { conversationId } = await postQuestion(freeUser, 'Таємне запитання');
  await page.goto('/conversations');
  await getButton(page, /^Дії з розмовою/).click();
  const reconnectServer = await disconnectServer(page, server);
  await getButton(page, 'Видалити').click();
  await getButton(page.getByRole('dialog', { name: 'Видалити розмову?' }), 'Видалити').click();
  await expect.poll(async () => JSON.stringify(await readStorage(page))).not.toContain('Таємне');

  await page.reload();
  await expect(getText(page, 'Немає зв’язку')).toBeVisible();
  await reconnectServer();
  await expect
    .poll(async () => (await freeUser.request('GET', `/conversations/${conversationId}`)).status)
    .toBe(404);
  await expect(getText(page, 'Поставте своє перше запитання')).toBeVisible();
});

test('offline: a question whose response was lost is repeated with its key and charged once', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await page.route(
    `${server.url}/questions`,
    (route) => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );
  await askQuestion(page, 'Що таке бронювання?');
  await expect(page.getByRole('alert')).toContainText('Зв’язок перервався');

  await expect(getText(page, 'Це тестова відповідь')).toHaveCount(1);
  await expect(getText(page, '2 з 3')).toBeVisible();
  expect(server.answerEngine.requests).toHaveLength(1);
});
