import { getGuideCitations, GUIDES } from '@legal-rights/content/guides';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  openTab,
  postQuestion,
  readStorage,
  seedStorage,
  test,
} from './support/index.ts';

const DEVICE_RECORD_KEY = 'device/values/sample';

async function readStorageText(page) {
  return JSON.stringify(await readStorage(page));
}

test.beforeEach(async ({ page, context, freeUser }) => {
  await seedStorage(context, DEVICE_RECORD_KEY, 'Запис пристрою');
  await postQuestion(freeUser, 'Особисте запитання');
  await page.goto('/profile');
  await expect.poll(() => readStorageText(page)).toContain('Це тестова відповідь');
});

test('an email address is confirmed by a code and can be removed', async ({ page, server }) => {
  await checkScreen(page, 'profile');
  await getButton(page, /^Електронна пошта/).click();
  await page.getByRole('textbox', { name: 'Електронна адреса' }).fill('Olena@Example.com');
  await getButton(page, 'Отримати код').click();
  const codeInput = page.getByRole('textbox', { name: 'Код із шести цифр' });
  await codeInput.waitFor();
  await codeInput.fill(server.mailer.getLastCode('olena@example.com'));

  await getButton(page, /olena@example\.com/).click();
  await page.reload();
  await getButton(page, 'Видалити адресу').waitFor();
  await checkScreen(page, 'email');
  await getButton(page, 'Видалити адресу').click();
  await getButton(page, 'Видалити').click();
  await expect(getText(page, 'Отримуйте коди поштою')).toBeVisible();
});

test('deleting the history clears the device and does not restore the quota', async ({ page }) => {
  await getButton(page, 'Видалити всю історію').click();
  await getButton(page, 'Видалити').click();
  await expect(getText(page, 'Історію видалено')).toBeVisible();
  expect(await readStorageText(page)).not.toContain('Особисте');

  await page.reload();
  await expect(getText(page, '2 з 3')).toBeVisible();
  await openTab(page, 'Розмови');
  await expect(getText(page, 'Поставте своє перше запитання')).toBeVisible();
});

test('signing out revokes the session and clears only the account scope', async ({ page, freeUser }) => {
  await getButton(page, 'Вийти').click();
  await getButton(page.getByRole('dialog'), 'Вийти').click();
  await expect(getButton(page, 'Увійти за номером телефону')).toBeVisible();
  await expect.poll(async () => (await freeUser.request('GET', '/me')).status).toBe(401);

  const storageText = await readStorageText(page);
  expect(storageText).toContain(DEVICE_RECORD_KEY);
  expect(storageText).not.toMatch(/Особисте|тестова відповідь|\+380/);
});

test('deleting the account warns about billing and leaves no user data on the device', async ({
  page,
  freeUser,
}) => {
  await getButton(page, 'Видалити обліковий запис').click();
  await expect(page.getByRole('dialog')).toContainText('Підписка не скасується сама');
  await checkScreen(page, 'delete-account');
  await getButton(page, 'Видалити').click();

  await expect(getText(page, 'Обліковий запис видалено')).toBeVisible();
  // The check of the bundled guides runs without an account too, and can store its result at any time.
  const { 'account/values/changedProvisions': changedKeys = [], ...otherRecords } = await readStorage(page);
  const guideKeys = GUIDES.flatMap(getGuideCitations).map(
    ({ actId, article, hash }) => `${actId}:${article}:${hash}`,
  );
  expect(otherRecords).toEqual({});
  expect(guideKeys).toEqual(expect.arrayContaining(changedKeys));
  expect((await freeUser.request('GET', '/me')).status).toBe(401);
});
