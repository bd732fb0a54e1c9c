import {
  checkScreen,
  expect,
  getButton,
  getText,
  postQuestion,
  saveScreenshot,
  test,
} from './support/index.ts';

test('acceptance 12: a conversation deleted by a swipe stays deleted after a restart', async ({
  page,
  freeUser,
}) => {
  await postQuestion(freeUser, 'Як оскаржити штраф із камери?', { category: 'traffic' });
  const { conversationId } = await postQuestion(freeUser, 'Хто має право на відстрочку від мобілізації?');
  await page.goto('/conversations');
  const row = getButton(page, /^Хто має право/);
  await row.waitFor();
  await checkScreen(page, 'conversations');

  await row.hover({ position: { x: 280, y: 30 } });
  const { y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();
  await saveScreenshot(page, 'conversations-swiped-light');
  await getButton(page, 'Видалити').click();
  await expect(row).toBeHidden();
  await expect
    .poll(async () => (await freeUser.request('GET', `/conversations/${conversationId}`)).status)
    .toBe(404);

  await page.reload();
  await expect(getButton(page, /^Як оскаржити штраф/)).toBeVisible();
  await expect(row).toBeHidden();
});

test('the menu renames and deletes a conversation, which leaves the empty state', async ({
  page,
  freeUser,
}) => {
  await postQuestion(freeUser, 'Стара назва');
  await page.goto('/conversations');
  await getButton(page, 'Дії з розмовою «Стара назва»').click();
  await checkScreen(page, 'conversation-menu');
  await getButton(page, 'Перейменувати').click();
  await page.getByRole('textbox', { name: 'Назва' }).fill('Нова назва');
  await getButton(page, 'Зберегти').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await getButton(page, 'Дії з розмовою «Нова назва»').click();
  await getButton(page, 'Видалити').click();
  await getButton(page.getByRole('dialog', { name: 'Видалити розмову?' }), 'Видалити').click();
  await expect(getText(page, 'Поставте своє перше запитання')).toBeVisible();
  await page.reload();
  await getButton(page, 'Поставити запитання').waitFor();
  await checkScreen(page, 'conversations-empty');
});

test('the conversation list loads further pages and renders only rows near the viewport', async ({
  page,
  proUser,
}) => {
  for (let number = 1; number <= 60; number++) await postQuestion(proUser, `Розмова ${number}.`);
  await page.goto('/conversations');
  await expect(getText(page, 'Розмова 60.')).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getText(page, 'Розмова 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
  expect(await getText(page, /^Розмова \d/).count()).toBeLessThan(45);
});
