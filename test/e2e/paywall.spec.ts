import {
  askQuestion,
  checkScreen,
  expect,
  getButton,
  getQuestionInput,
  getText,
  goBack,
  openTab,
  postQuestion,
  recordOpenedUrls,
  test,
} from './support/index.ts';

async function buyPlan(page, storeChoice) {
  await getButton(page, 'Оформити PRO').click();
  await getButton(page.getByRole('dialog', { name: 'Тестовий магазин' }), storeChoice).click();
}

function getTransactionStates(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('dev-store-transactions')).map(({ state }) => state),
  );
}

const getPlan = async (user) => (await user.request('GET', '/me')).body.plan;

test('a purchase returns to the unsent question, which can then be sent', async ({ page, freeUser }) => {
  const question = 'Мене затримала поліція, що робити?';
  for (const number of [1, 2, 3]) await postQuestion(freeUser, `Запитання ${number}`);
  await page.goto('/');
  await askQuestion(page, question);
  await expect(getText(page, '0 800 213 103').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: /149,00.грн на місяць/ })).toBeChecked();
  await checkScreen(page, 'paywall-urgent');

  await page.getByRole('radio', { name: /на рік/ }).click();
  await buyPlan(page, 'Оплатити');
  await expect(getQuestionInput(page)).toHaveValue(question);
  expect(await getTransactionStates(page)).toEqual(['finished']);
  expect((await freeUser.request('GET', '/subscriptions/current')).body.subscription.productId).toBe(
    'pro_yearly',
  );
  await checkScreen(page, 'paywall-returned');
  await getButton(page, 'Запитати').click();
  await expect(getText(page, 'Це тестова відповідь')).toBeVisible();
});

test('a declined, cancelled or pending payment gives no PRO until it completes', async ({
  page,
  freeUser,
}) => {
  await page.goto('/pro');
  await getButton(page, 'Політика приватності').click();
  await expect(page).toHaveURL(/policies\/privacy/);
  await goBack(page);
  await buyPlan(page, 'Відхилити картку');
  await expect(page.getByRole('alert')).toContainText('Магазин не завершив операцію');
  await buyPlan(page, 'Скасувати');
  await expect(page.getByRole('alert')).toBeHidden();
  await buyPlan(page, 'Відкласти оплату');
  await expect(page.getByRole('alert')).toContainText('Магазин ще обробляє оплату');
  await checkScreen(page, 'paywall-pending');
  expect(await getPlan(freeUser)).toBe('free');

  await page.goto('/');
  await expect(getButton(page, 'Продиктувати')).toBeEnabled();
});

test('an interrupted purchase is sent again at the next launch', async ({ page, server, freeUser }) => {
  await page.route(`${server.url}/subscriptions`, (route) => route.abort());
  await page.goto('/pro');
  await buyPlan(page, 'Оплатити');
  await expect(getText(page, 'Платити вдруге не треба')).toBeVisible();
  expect(await getTransactionStates(page)).toEqual(['unfinished']);

  await page.goto('about:blank');
  await page.unrouteAll();
  expect(await getPlan(freeUser)).toBe('free');
  await page.goto('/');
  await expect.poll(() => getTransactionStates(page)).toEqual(['finished']);
  expect(await getPlan(freeUser)).toBe('pro');
});

test('a restored subscription is shown in Profile with a link to the store', async ({ page, freeUser }) => {
  const openedUrls = await recordOpenedUrls(page);
  await page.goto('/');
  await openTab(page, 'Профіль');
  await getButton(page, 'Дізнатися про PRO').click();
  await getButton(page, 'Відновити покупку').click();
  await expect(page.getByRole('alert')).toContainText('Активної підписки не знайдено');

  const transactions = [{ productId: 'pro_yearly', receipt: `dev:${freeUser.userId}`, state: 'finished' }];
  await page.evaluate(
    (json) => localStorage.setItem('dev-store-transactions', json),
    JSON.stringify(transactions),
  );
  await getButton(page, 'Відновити покупку').click();
  await expect(getText(page, 'Продовжується щороку через Google Play')).toBeVisible();
  await checkScreen(page, 'profile-subscription');
  await getButton(page, 'Керувати підпискою').click();
  await expect.poll(() => openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
});
