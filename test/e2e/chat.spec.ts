import {
  askQuestion,
  checkScreen,
  expect,
  getButton,
  getQuestionInput,
  getText,
  goBack,
  postQuestion,
  test,
} from './support/index.ts';
import { SAMPLE_ANSWER, setSampleAnswer } from './support/sampleAnswer.ts';

const QUESTION = 'Який штраф за неявку за повісткою?';

test('a starter prefills Chat, and its conversation is listed in the category', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  await setSampleAnswer(server);
  await page.goto('/');
  await expect(getText(page, '3 з 3')).toBeVisible();
  await checkScreen(page, 'home');

  await getButton(page, /^ТЦК і мобілізація/).click();
  await checkScreen(page, 'category');
  await getButton(page, QUESTION).click();
  await expect(getQuestionInput(page)).toHaveValue(QUESTION);
  await expect(getText(page, `${QUESTION.length}/2000`)).toBeVisible();
  await checkScreen(page, 'chat-new');

  server.answerEngine.suspendAnswers();
  await getButton(page, 'Запитати').dblclick();
  await expect(getText(page, 'Шукаємо в законах')).toBeVisible();
  await getQuestionInput(page).fill('А як оскаржити?');
  server.answerEngine.resumeAnswers();
  await expect(getText(page, 'від 17 000 до 25 500 грн')).toBeInViewport();
  await expect(getText(page, 'Збережіть повістку.')).toHaveCount(1);
  await expect(getQuestionInput(page)).toHaveValue('А як оскаржити?');
  expect(server.answerEngine.requests).toHaveLength(1);
  await checkScreen(page, 'chat');
  await expect(getText(page, 'у письмовій формі')).toBeHidden();
  await getButton(page, 'Текст закону').click();
  await expect(getText(page, 'у письмовій формі')).toBeVisible();

  server.answerEngine.reset();
  await getButton(page, 'Запитати').click();
  await expect(getText(page, 'Це тестова відповідь')).toBeInViewport();

  await goBack(page);
  await expect(getButton(page, /повісткою\? \d\d\.\d\d\.\d{4} · ТЦК/)).toHaveCount(1);
});

test('empty and overlong questions are explained, and typed text survives a restart', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await askQuestion(page, '   ');
  await expect(page.getByRole('alert')).toContainText('Спершу напишіть запитання');

  const longText = 'я'.repeat(2001);
  await askQuestion(page, longText);
  await expect(page.getByRole('alert')).toContainText('Текст задовгий');
  await page.reload();
  await expect(getQuestionInput(page)).toHaveValue(longText);
  expect(server.answerEngine.requests).toHaveLength(0);
});

test('an answer that arrives while the app is closed is there on return, charged once', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  server.answerEngine.suspendAnswers();
  await page.goto('/');
  await askQuestion(page, QUESTION);
  await expect.poll(() => server.answerEngine.requests.length).toBe(1);
  await page.goto('about:blank');
  server.answerEngine.resumeAnswers();

  await page.goto('/');
  await getButton(page, /^Який штраф.*ТЦК/).click();
  await expect(getText(page, 'Це тестова відповідь')).toHaveCount(1);
  await expect(getText(page, '2 з 3')).toBeVisible();
  expect(server.answerEngine.requests).toHaveLength(1);
});

test('an answer can be copied, rated and reported, and shows a correction', async ({
  page,
  context,
  server,
  freeUser,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { conversationId, messageId, text } = await postQuestion(freeUser, QUESTION);
  await page.goto(`/chat/${conversationId}`);

  await page.getByRole('checkbox', { name: 'Відповідь не допомогла' }).click();
  await getButton(page, 'Поскаржитися на відповідь').click();
  await getButton(page, 'Надіслати').click();
  await expect(page.getByRole('alert')).toContainText('Виберіть причину');
  await page.getByRole('radio', { name: 'Закон уже змінився' }).click();
  await page.getByRole('textbox', { name: 'Коментар' }).fill('Сума інша');
  await checkScreen(page, 'report');
  await getButton(page, 'Надіслати').click();
  await expect(getButton(page, 'Скаргу надіслано')).toBeVisible();

  const report = await server.context.db.orm.public.Report.where({ messageId }).updateFirst({
    status: 'resolved',
    correction: 'Правильна сума інша.',
    reviewedAt: server.clock.now(),
  });
  expect(report).toMatchObject({ reason: 'outdated', comment: 'Сума інша' });
  await page.reload();
  await expect(getText(page, 'Правильна сума інша.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Відповідь не допомогла' })).toBeChecked();

  await getButton(page, 'Копіювати відповідь').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${text}\n\nВиправлення: Правильна сума інша.`);
});

test('a long conversation opens at its last answer and loads older pages', async ({
  page,
  server,
  proUser,
}) => {
  const { conversationId } = await postQuestion(proUser, 'Довга розмова');
  for (let number = 1; number <= 54; number++)
    await postQuestion(proUser, `Уточнення ${number}.`, { conversationId });
  // This answer is taller than the screen.
  server.answerEngine.answer = SAMPLE_ANSWER;
  await postQuestion(proUser, 'Уточнення 55.', { conversationId });
  await page.goto(`/chat/${conversationId}`);
  await expect(getText(page, 'Уточнення 55.')).toBeInViewport();
  expect(await getText(page, 'Це тестова відповідь').count()).toBeLessThan(15);

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -30_000);
    await expect(getText(page, 'Уточнення 1.')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
