import { loadContentInventory } from '@legal-rights/content/inventory';
import {
  loadCurrentProvisions,
  storeAct,
  updateActRecord,
} from '../../apps/server/src/features/legislation/actStore.ts';
import { drawPortrait } from '../../dev/seed/drawPortrait.ts';
import { FIXED_ANSWER } from '../../dev/server/FakeAnswerEngine.ts';
import { signInOperator } from '../support/operators.ts';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  openTab,
  postQuestion,
  test as base,
} from './support/index.ts';

const test = base.extend({
  operator: async ({ server }, use) => use(await signInOperator(server)),
  adminPage: async ({ context, server, operator }, use) => {
    const page = await context.newPage();
    await page.setViewportSize({ width: 1360, height: 900 });
    // Otherwise axe reads colours in the middle of a transition.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto(`${server.url}/admin`);
    await page.getByLabel('Електронна адреса').fill(operator.email);
    await page.getByRole('textbox', { name: 'Пароль' }).fill(operator.password);
    await getButton(page, 'Увійти').click();
    await expect(page.getByRole('region', { name: 'Результати' })).toBeVisible();
    await use(page);
  },
});

// These tests change the legislation and add lawyers, so they need a server of their own.
test.use({ serverOptions: { environment: {} } });

function openSection(page, name) {
  return page.getByRole('menuitem', { name }).click();
}

test('an operator adds, edits and verifies a lawyer, whose profile then appears in the app', async ({
  adminPage,
  page,
  signIn,
}) => {
  await openSection(adminPage, 'Юристи');
  await adminPage.getByRole('link', { name: 'Додати юриста' }).click();
  const buffer = await drawPortrait({ hairstyle: 'bearded', hairColor: 'brown' }, 1);
  await adminPage
    .locator('input[type=file]')
    .setInputFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await adminPage.getByLabel('Ім’я та прізвище').fill('Остап Новенький');
  await adminPage.getByLabel('Місто').fill('г. Киев');
  await adminPage.getByLabel('Років практики').fill('22');
  await adminPage.getByLabel('Про практику').fill('Вигаданий профіль.');
  await adminPage.getByLabel('Дорога й авто').check();
  await getButton(adminPage, 'Зберегти').click();
  await expect(adminPage.getByText('Додайте телефон або хоча б один месенджер')).toBeVisible();
  await adminPage.getByLabel('Telegram').fill('t.me/example__99_');
  await getButton(adminPage, 'Зберегти').click();

  await adminPage.getByLabel('Номер свідоцтва').fill('№ 1234');
  await adminPage.getByLabel('Орієнтовна вартість').fill('Від 700 грн');
  await checkScreen(adminPage, 'admin-lawyer');
  await getButton(adminPage, 'Підтвердити перевірку').click();
  await expect(adminPage.getByRole('region', { name: 'У каталозі' })).toContainText('Ганна Операторська');
  await getButton(adminPage, 'Зберегти').click();
  await expect(adminPage.getByRole('row', { name: /Остап Новенький.*Київ.*У каталозі/ })).toBeVisible();
  await checkScreen(adminPage, 'admin-lawyers');
  await openSection(adminPage, 'Журнал дій');
  await expect(adminPage.getByRole('row', { name: 'Остап Новенький' })).toHaveText([
    /Змінено профіль.*Від 700 грн/,
    /Підтверджено свідоцтво.*1234/,
    /Додано юриста/,
  ]);
  await checkScreen(adminPage, 'admin-audit');

  await signIn();
  await page.goto('/');
  await openTab(page, 'Юристи');
  const row = page.getByRole('button', { name: 'Остап Новенький' });
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await row.click();
  await expect(getText(page, 'Свідоцтво № 1234')).toBeVisible();
  await expect(getText(page, 'Від 700 грн')).toBeVisible();
  await expect(getButton(page, 'Telegram')).toBeVisible();
});

test("keeps typed text after a conflict with another operator's edit, and merges both", async ({
  adminPage,
  operator,
  server,
}) => {
  const path = `/lawyers/${await operator.addLawyer({ feeNote: '100 грн' }, 'hidden')}`;
  await adminPage.goto(`${server.url}/admin/#${path}`);
  await adminPage.getByLabel('Орієнтовна вартість').clear();
  await operator.request('PUT', path, { ...(await operator.request('GET', path)).body, city: 'Суми' });
  await getButton(adminPage, 'Зберегти').click();
  await expect(adminPage.getByText('Інший оператор уже змінив')).toBeVisible();

  await getButton(adminPage, 'Оновити').click();
  await expect(adminPage.getByLabel('Місто')).toHaveValue('Суми');
  await getButton(adminPage, 'Зберегти').click();
  await expect
    .poll(async () => (await operator.request('GET', path)).body)
    .toMatchObject({ city: 'Суми', feeNote: '' });
});

test("an operator's correction appears under the reported answer", async ({
  adminPage,
  page,
  server,
  freeUser,
}) => {
  const { hash } = server.context.legislation.index.getProvision('8073-10:210-1');
  server.answerEngine.answer = {
    ...FIXED_ANSWER,
    citations: [{ ...FIXED_ANSWER.citations[0], hash, paragraphIndexes: [2, 3] }],
  };
  const { messageId } = await postQuestion(freeUser, 'Який штраф за неявку?');
  await freeUser.request('POST', `/messages/${messageId}/report`, {
    reason: 'incorrect',
    comment: 'Немає суми',
  });
  await page.goto('/conversations');

  await getButton(adminPage, '7 днів').click();
  await expect(adminPage.getByRole('group', { name: 'Запитань' })).toHaveText(/1$/);
  await checkScreen(adminPage, 'admin-statistics');
  await openSection(adminPage, 'Скарги');
  await adminPage.getByRole('link', { name: 'Який штраф за неявку?' }).click();
  await expect(adminPage.getByText('Така сама неявка в особливий період')).toBeVisible();
  await adminPage.getByLabel('Скарга слушна').check();
  await adminPage.getByLabel('Виправлення').fill('Суму вказано в частині другій.');
  await checkScreen(adminPage, 'admin-report');
  await getButton(adminPage, 'Зберегти рішення').click();
  await expect(adminPage.getByText('Зміни збережено')).toBeVisible();

  await getText(page, 'Який штраф за неявку?').click();
  await expect(getText(page, 'Суму вказано в частині другій.')).toBeVisible();
});

test('an operator sees a failed update and the difference in a changed provision, and signs out', async ({
  adminPage,
  server: { context },
}) => {
  const provisions = await loadCurrentProvisions(context, '8073-10');
  const provision = provisions.find(({ article }) => article === '122');
  const { sources } = (await loadContentInventory()).find((content) => provision.id in content.sources);
  // The first edition has the hash that the shipped content was written from.
  for (const [hash, amount] of [
    [sources[provision.id].hash, 'двадцяти'],
    ['amended', 'тридцяти'],
  ]) {
    Object.assign(provision, { hash, paragraphs: [{ text: `Штраф у розмірі ${amount} мінімумів.` }] });
    await storeAct(
      context,
      { actId: '8073-10', editionDate: '2027-01-01', provisions },
      { importedAt: new Date() },
    );
  }
  await updateActRecord(context, '3543-12', {
    checkedAt: new Date(),
    lastError: 'Request failed with status 403',
  });
  await context.legislation.refreshIndex();

  await openSection(adminPage, 'Законодавство');
  await expect(adminPage.getByRole('region', { name: 'Невдалі оновлення: 1' })).toContainText('status 403');
  await adminPage.getByRole('button', { name: 'ст. 122 КУпАП' }).click();
  await expect(adminPage.getByRole('deletion')).toHaveText('двадцяти');
  await expect(adminPage.getByRole('insertion')).toHaveText('тридцяти');
  await checkScreen(adminPage, 'admin-legislation');

  await getButton(adminPage, 'Ганна Операторська').click();
  await openSection(adminPage, 'Вийти');
  await expect(getButton(adminPage, 'Увійти')).toBeVisible();
  expect(await adminPage.context().cookies()).toEqual([]);
  await checkScreen(adminPage, 'admin-sign-in');
});
