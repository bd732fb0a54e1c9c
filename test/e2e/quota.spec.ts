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

async function exhaustQuota(user) {
  for (const number of [1, 2, 3]) await postQuestion(user, `Запитання ${number}`);
}

test('acceptance 1: a fourth question opens the paywall without an AI call', async ({
  page,
  server,
  freeUser,
}) => {
  await exhaustQuota(freeUser);
  await page.goto('/');
  await askQuestion(page, 'Четверте запитання');

  await expect(page).toHaveURL(/\/pro\?reason=quota_exhausted/);
  await expect(getText(page, 'Безкоштовні запитання на цей місяць закінчилися')).toBeVisible();
  expect(server.answerEngine.requests).toHaveLength(3);
  await checkScreen(page, 'paywall');

  await goBack(page);
  await expect(getText(page, '0 з 3')).toBeVisible();
  await expect(getQuestionInput(page)).toHaveValue('Четверте запитання');
});

test('acceptance 2: the quota resets on the first of the month in Kyiv', async ({ page, server, signIn }) => {
  server.clock.setTime('2027-05-31T23:59:00+03:00');
  await exhaustQuota(await signIn());
  await page.goto('/');
  await expect(getText(page, '0 з 3')).toBeVisible();

  server.clock.setTime('2027-06-01T00:01:00+03:00');
  await askQuestion(page, 'Запитання в червні');
  await expect(getText(page, 'Це тестова відповідь')).toBeVisible();
  await expect(getText(page, '2 з 3')).toBeVisible();
});

test('acceptance 3: a failed answer offers Retry and keeps the quota', async ({ page, server, freeUser }) => {
  await postQuestion(freeUser, 'Перше запитання');
  server.answerEngine.implementation = () => Promise.reject(new Error('Model is unavailable'));
  await page.goto('/');
  await askQuestion(page, 'Друге запитання');

  await expect(page.getByRole('alert')).toContainText('Не вдалося підготувати відповідь');
  await expect(getText(page, '2 з 3')).toBeVisible();
  await expect(getText(page, '0 800 213 103')).toBeVisible();
  await checkScreen(page, 'chat-failed');

  server.answerEngine.reset();
  await getButton(page, 'Повторити').click();
  await expect(getText(page, 'Це тестова відповідь')).toHaveCount(1);
  await expect(getText(page, '1 з 3')).toBeVisible();
});
