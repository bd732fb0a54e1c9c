import {
  askQuestion,
  checkScreen,
  expect,
  getButton,
  getQuestionInput,
  getText,
  goBack,
  readStorage,
  recordOpenedUrls,
  test,
} from './support/index.ts';

async function requestCode(page, typedPhone) {
  await getButton(page, 'Увійти за номером телефону').click();
  await page.getByRole('textbox', { name: 'Номер телефону' }).fill(typedPhone);
  await getButton(page, 'Отримати код').click();
  const codeInput = page.getByRole('textbox', { name: 'Код із шести цифр' });
  await codeInput.waitFor();
  return codeInput;
}

for (const [typedPhone, phone] of [
  ['067 123-45-61', '+380671234561'],
  ['(067)1234562', '+380671234562'],
  ['380671234563', '+380671234563'],
  ['+380 67 123 45 64', '+380671234564'],
]) {
  test(`sign-in accepts the phone format ${typedPhone}`, async ({ page, server }) => {
    await page.goto('/');
    const codeInput = await requestCode(page, typedPhone);
    await codeInput.fill(server.mailer.getLastCode(phone));
    await expect(getText(page, '3 з 3')).toBeVisible();
  });
}

test('sign-in explains an invalid phone number and a wrong code', async ({ page, server }) => {
  await page.goto('/');
  await expect(getText(page, 'а не представництво')).toBeInViewport();
  await checkScreen(page, 'onboarding');

  await getButton(page, 'Увійти за номером телефону').click();
  await page.getByRole('textbox').fill('067 123');
  await getButton(page, 'Отримати код').click();
  await expect(page.getByRole('alert')).toContainText('Перевірте номер');
  await checkScreen(page, 'sign-in-phone');

  await page.getByRole('textbox').fill('067 123 45 65');
  await getButton(page, 'Отримати код').click();
  await expect(getText(page, '+380 67 123 45 65')).toBeVisible();
  const code = server.mailer.getLastCode('+380671234565');
  await page.getByRole('textbox').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Код не підходить');
  await checkScreen(page, 'sign-in-code');

  await page.getByRole('textbox').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getQuestionInput(page)).toBeVisible();
});

test('an expired access token is refreshed without a prompt', async ({ page, server, signIn }) => {
  await signIn();
  server.clock.advanceTime(60 * 60 * 1000);
  await page.goto('/');
  await askQuestion(page, 'Що таке відстрочка?');
  await expect(getText(page, 'Це тестова відповідь')).toBeVisible();
});

for (const [owner, expectedDraft] of [
  ['the same user', 'Моя чернетка'],
  ['another user', ''],
]) {
  test(`after a revoked session, ${owner} signs in and finds the draft "${expectedDraft}"`, async ({
    page,
    server,
    freeUser,
  }) => {
    await page.goto('/');
    await getQuestionInput(page).fill('Моя чернетка');
    await expect.poll(async () => JSON.stringify(await readStorage(page))).toContain('Моя чернетка');
    await server.request('POST', '/auth/sign-out', { refreshToken: freeUser.refreshToken });
    await page.reload();
    await expect(getText(page, 'Сеанс завершився')).toBeVisible();

    const phone = expectedDraft ? freeUser.phone : '+380671234566';
    const codeInput = await requestCode(page, phone);
    await codeInput.fill(server.mailer.getLastCode(phone));
    await expect(getQuestionInput(page)).toHaveValue(expectedDraft);
  });
}

test('a link to a screen that needs an account opens it after sign-in', async ({ page, server }) => {
  await page.goto('/categories/traffic');
  const codeInput = await requestCode(page, '0671234567');
  await codeInput.fill(server.mailer.getLastCode('+380671234567'));
  await expect(page.getByRole('heading', { name: 'Дорога й авто' })).toBeVisible();
  await goBack(page);
  await expect(getQuestionInput(page)).toBeVisible();
});

test('hotlines, sources and policies open without an account', async ({ page }) => {
  const openedUrls = await recordOpenedUrls(page);
  await page.goto('/hotlines');
  await getButton(page, /Безоплатна правнича допомога/).click();
  await expect.poll(() => openedUrls).toEqual(['tel:0800213103']);
  await checkScreen(page, 'hotlines');

  await goBack(page);
  await getButton(page, 'Джерела').click();
  await expect(getText(page, 'CC BY 4.0')).toBeVisible();
  await checkScreen(page, 'sources');

  await goBack(page);
  await getButton(page, 'Політика приватності').click();
  await expect(getText(page, 'Чого ми не зберігаємо')).toBeVisible();
  await checkScreen(page, 'policy');
});
