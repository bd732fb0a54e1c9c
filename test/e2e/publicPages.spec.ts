import { checkScreen, expect, getButton, test } from './support/index.ts';

test('deletes an account on the public page, with a billing warning', async ({ page, server }) => {
  const { phone, request } = await server.signIn();
  await page.goto(`${server.url}/privacy`);
  expect(
    await page.evaluate(async () => (await document.fonts.load('500 1rem "IBM Plex Mono"', 'ї')).length),
  ).toBe(1);
  await checkScreen(page, 'page-privacy');

  await page.getByRole('link', { name: 'Видалення даних' }).click();
  await expect(page.getByText('Видалення не скасовує підписки PRO.')).toBeVisible();
  await page.getByLabel('Номер телефону').fill(phone.slice(3));
  await checkScreen(page, 'page-deletion-phone');
  await getButton(page, 'Отримати код').click();
  await page.getByRole('checkbox').check();
  await page.getByLabel('Код із повідомлення').fill(server.mailer.getLastCode(phone));
  await checkScreen(page, 'page-deletion-code');
  await getButton(page, 'Видалити назавжди').click();

  await expect(page.getByRole('heading', { name: 'Обліковий запис видалено' })).toBeVisible();
  expect((await request('GET', '/me')).status).toBe(401);
});
