import { seedLawyers } from '../../dev/seed/seedLawyers.ts';
import { signInOperator } from '../support/operators.ts';
import {
  checkScreen,
  disconnectServer,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  postQuestion,
  recordOpenedUrls,
  test as base,
} from './support/index.ts';

// A worker fixture gives this file a server of its own, so other files see no lawyers.
const test = base.extend({
  operator: [
    async ({ workerServer }, use) => {
      const operator = await signInOperator(workerServer);
      await seedLawyers(workerServer.context, operator.id);
      await use(operator);
    },
    { scope: 'worker', auto: true },
  ],
});

function getRows(page) {
  return page.getByRole('button', { name: /практики$/ });
}

async function selectOption(page, filterName, optionName) {
  await getButton(page, filterName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('acceptance 10: filtering by traffic and Kyiv shows only matching verified lawyers', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await openTab(page, 'Юристи');
  await expect(getText(page, 'Василь Шаблонний')).toBeVisible();
  await checkScreen(page, 'lawyers');

  await selectOption(page, 'Тема', 'Дорога й авто');
  await getButton(page, 'Місто').click();
  await checkScreen(page, 'lawyers-city');
  await page.getByRole('textbox', { name: 'Пошук міста' }).fill('г. Киев');
  await expect(page.getByRole('radio')).toHaveText([/Уся Україна/, /Київ/]);
  await page.getByRole('radio', { name: 'Київ' }).click();
  await expect(getRows(page)).toHaveText([/Андрій Прикладенко/, /Дарина Чернеткова/]);
  await checkScreen(page, 'lawyers-filtered');

  await selectOption(page, 'Мова', 'Угорська');
  await expect(getText(page, 'Нікого не знайшли')).toBeVisible();
  await checkScreen(page, 'lawyers-empty');
  await getButton(page, 'Очистити фільтри').click();
  await expect(getText(page, 'Василь Шаблонний')).toBeVisible();
});

test('acceptance 11: a profile with Telegram only shows one contact button, which opens Telegram', async ({
  page,
  signIn,
}) => {
  await signIn();
  const openedUrls = await recordOpenedUrls(page);
  await page.goto('/lawyers');
  await getText(page, 'Андрій Прикладенко').click();

  const contactButtons = getButton(page, /^(Telegram|Viber|WhatsApp|Телефон)$/);
  await expect(contactButtons).toHaveText([/Telegram/]);
  await contactButtons.click();
  await expect.poll(() => openedUrls).toEqual(['https://t.me/example__1_']);
});

test("opens lawyers of the conversation's category from an answer, and returns to it", async ({
  page,
  freeUser,
}) => {
  await postQuestion(freeUser, 'Як стягнути аліменти?', { category: 'family_social' });
  await page.goto('/conversations');
  await getText(page, 'Як стягнути аліменти?').click();
  await getButton(page, 'Знайти юриста').click();

  await expect(page.getByRole('checkbox', { name: 'Сім’я та виплати' })).toBeChecked();
  await expect(getText(page, 'Марія Зразкова')).toBeVisible();
  await expect(getRows(page).filter({ hasNotText: 'Сім’я та виплати' })).toHaveCount(0);
  await goBack(page);
  await expect(getButton(page, 'Копіювати відповідь')).toBeVisible();
});

test('filters cached lawyers and opens a profile after an offline restart', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await page.waitForFunction(() => localStorage.getItem('account/values/lawyers'));
  await disconnectServer(page, server);
  await page.goto('/lawyers');

  await expect(getText(page, 'Збережені на телефоні')).toBeVisible();
  await selectOption(page, 'Місто', 'Львів');
  await page.getByRole('checkbox', { name: 'Онлайн' }).click();
  await expect(getRows(page)).toHaveText([/Марія Зразкова/]);
  await checkScreen(page, 'lawyers-offline');
  await getRows(page).click();
  await expect(getButton(page, 'Телефон')).toBeVisible();
});

test('shares a link that opens the profile without an account and in a browser, until it is hidden', async ({
  page,
  operator,
}) => {
  const [{ id }] = (await operator.request('GET', '/lawyers?name=Вигадана')).body.data;
  await page.goto(`/lawyer/${id}`);
  await expect(getText(page, 'Олена Вигадана')).toBeVisible();
  await checkScreen(page, 'lawyer');
  await getButton(page, 'Поділитися').click();
  const [shareUrl] = new RegExp(`http\\S+/lawyer/${id}`).exec(
    await page.getByRole('dialog', { name: 'Поділитися' }).innerText(),
  );

  await page.goto(shareUrl);
  await expect(page.getByRole('link', { name: 'Viber' })).toHaveAttribute(
    'href',
    'viber://chat?number=%2B12025550100',
  );
  await checkScreen(page, 'page-lawyer');

  await operator.request('PUT', `/lawyers/${id}/visibility`, { active: false });
  await page.goto(`/lawyer/${id}`);
  await expect(getText(page, 'Профіль недоступний')).toBeVisible();
  await getButton(page, 'Знайти іншого юриста').click();
  await expect(getText(page, 'Василь Шаблонний')).toBeVisible();
});
