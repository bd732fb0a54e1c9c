import { findDraft } from '@legal-rights/content/drafts';
import { readFile } from 'node:fs/promises';
import { createDraftValues } from '../support/draftValues.ts';
import { readDocxText } from '../support/readDocxText.ts';
import { analyzeDocument } from './support/documents.ts';
import {
  askQuestion,
  checkScreen,
  disconnectServer,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  saveScreenshot,
  seedStorage,
  test,
} from './support/index.ts';

// Friday, 8 January in Kyiv, while the phone still shows 7 January.
const NOW = '2027-01-08T03:00:00Z';

test.use({ timezoneId: 'America/Vancouver' });

test.beforeEach(async ({ page, server }) => {
  server.clock.setTime(NOW);
  await page.clock.setSystemTime(NOW);
});

const getInput = (page, name) => page.getByRole('textbox', { name });
const getResult = (page, text) => getText(page, new RegExp(`^${text}$`));

async function downloadDraft(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Зберегти чи надіслати DOCX').click();
  return readDocxText(await readFile(await (await download).path()));
}

test('reminder: a photo of a traffic fine leads to the last day, a reminder and the appeal', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ plan: 'pro' });
  await page.goto('/');
  await analyzeDocument(page, server, 'traffic_fine');
  await getButton(page, /Скарга на штраф за ПДР/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'document-actions');
  await getButton(page, /Оскаржити штраф поліції.*15\.01\.2027/).click();
  await expect(getResult(page, '15 січня 2027 року')).toBeVisible();
  await expect(getText(page, 'Залишилося 7 днів')).toBeVisible();

  await getButton(page, 'Нагадати мені').click();
  await expect
    .poll(() => page.evaluate(() => window.scheduledNotifications.map(({ time }) => time.getUTCDate())))
    .toEqual([8, 12, 14, 15]);
  await saveScreenshot(page, 'deadline-saved');

  await getButton(page, /Скарга на штраф за ПДР/).click();
  await page.getByRole('radio', { name: 'Вручили' }).click();
  await getInput(page, 'Дата вручення').fill('5.1.27');
  await saveScreenshot(page, 'draft-prefilled');
  await page.getByRole('checkbox', { name: 'Порушення не було' }).click();
  await getInput(page, 'Що сталося').fill('Знака обмеження швидкості на цій ділянці немає.');
  await saveScreenshot(page, 'draft-grounds');
  await getInput(page, 'Вищий орган поліції').fill('Вигаданий департамент');
  await getInput(page, 'Прізвище').fill('Мрійник Левко Гнатович');
  await getInput(page, 'Адреса проживання').fill('м. Прикладів, вул. Вигадана, 1');
  await getInput(page, 'Телефон').fill('0670000000');
  await getButton(page, 'Переглянути документ').click();
  const text = await downloadDraft(page);
  expect(text).toContain('Управління патрульної поліції в Казковій області');
  expect(text).toMatch(/№ 7654320 від 5 січня 2027 року.*ч\. 1 ст\. 122.*340 грн.*Знака обмеження/s);

  await page.goto('/');
  await expect(getButton(page, /Оскаржити штраф поліції.*15\.01\.2027/)).toBeVisible();
  await checkScreen(page, 'home-reminder');
});

test('calculates a deadline and keeps it without an account or a connection', async ({ page, server }) => {
  await disconnectServer(page, server);
  await page.addInitScript(() => localStorage.setItem('dev/notifications', 'denied'));
  await page.goto('/');
  await getButton(page, /Калькулятор строків/).click();
  await checkScreen(page, 'deadlines');
  await page.getByRole('checkbox', { name: 'Штрафи і ДТП' }).click();
  await getButton(page, /Оскаржити штраф поліції/).click();

  const dateInput = getInput(page, 'Дата винесення постанови');
  await dateInput.fill('6 січня');
  await dateInput.blur();
  await expect(getText(page, 'Допишіть рік.')).toBeVisible();
  await dateInput.fill('28.12.2027');
  await expect(getText(page, 'Ця дата ще не настала')).toBeVisible();
  await dateInput.fill('20 декабря 26');
  await expect(getText(page, 'Строк минув 9 днів тому')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Що робити тепер' })).toBeVisible();
  await saveScreenshot(page, 'deadline-expired');

  await getButton(page, /Відкрити календар/).click();
  await page.getByLabel('Календар', { exact: true }).fill('2027-01-06');
  await getButton(page, 'Готово').click();
  await expect(getResult(page, '16 січня 2027 року')).toBeVisible();
  await expect(getText(page, 'Залишилося 8 днів')).toBeVisible();
  await expect(getText(page, 'тому показуємо ранішу дату')).toBeVisible();
  await checkScreen(page, 'deadline');
  await getButton(page, 'Нагадати мені').click();
  await expect(getText(page, 'Сповіщення вимкнено')).toBeVisible();

  await page.goto('/reminders');
  await expect(getText(page, '16.01.2027')).toBeVisible();
  await checkScreen(page, 'reminders');
  await getButton(page, /Оскаржити штраф поліції/).click();
  await getButton(page, 'Відкрити розрахунок').click();
  await expect(dateInput).toHaveValue('06.01.2027');
  await getButton(page, 'Видалити нагадування').click();
  await goBack(page);
  await expect(getText(page, 'Нагадувань немає')).toBeVisible();
});

test('keeps a typed draft through errors, a restart and a lost connection', async ({ page, server }) => {
  await page.goto('/');
  await getButton(page, /Заяви і скарги/).click();
  await checkScreen(page, 'drafts');
  await getButton(page, /Вимога про виплату зарплати/).click();
  await getInput(page, 'Прізвище').fill("дем'яненко марія");
  await getInput(page, 'Адреса проживання').fill('м. Прикладів, вул. Вигадана, 1');
  await getInput(page, 'Телефон').fill('(067) 000-00-00');
  await getButton(page, 'Переглянути документ').click();
  await expect(getInput(page, 'Роботодавець')).toBeInViewport();
  await checkScreen(page, 'draft-errors');

  await page.reload();
  await getInput(page, 'Роботодавець').fill('ТОВ «Вигадка»');
  await getInput(page, 'Ваша посада').fill('продавець');
  await page.getByRole('radio', { name: 'Уже не працюю' }).click();
  await getInput(page, 'Дата звільнення').fill('вчора');
  await getInput(page, 'За який період').fill('грудень 2026 року');
  await getInput(page, 'Сума боргу').fill('12 500,5 грн');
  const reconnectServer = await disconnectServer(page, server);
  await getButton(page, 'Переглянути документ').click();
  await getButton(page, 'Зберегти чи надіслати DOCX').click();
  await expect(page.getByRole('alert').last()).toBeVisible();
  await saveScreenshot(page, 'draft-offline');

  await reconnectServer();
  expect(await downloadDraft(page)).toMatch(
    /Дем’яненко Марія.*\+380670000000.*припинено 7 січня 2027 року.*12 500,50 грн/s,
  );
  await page.goto('/drafts/deposit-demand');
  await expect(getInput(page, 'Телефон')).toHaveValue('(067) 000-00-00');
});

test('offers actions under an answer, asks before replacing a draft, and erases drafts at sign-out', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  const values = createDraftValues(findDraft('tcc-fine-claim'), '2026-11-03');
  await seedStorage(context, 'device/values/draftForms', { 'tcc-fine-claim': { ...values, issuerCode: '' } });
  await page.goto('/');
  await askQuestion(page, 'Як оскаржити штраф ТЦК?');
  await getButton(page, /Позов про скасування штрафу ТЦК/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'answer-actions');
  await getButton(page, /Оскаржити штраф ТЦК у суді/).click();
  await getButton(page, 'Учора').click();
  await getButton(page, /Позов про скасування штрафу ТЦК/).click();
  await expect(getInput(page, 'Дата постанови')).toHaveValue('03.11.2026');
  await expect(getText(page, 'У 2026 році — 665,60 грн')).toBeVisible();
  await expect(getText(page, 'Суми на 2027 рік у застосунку немає')).toBeVisible();
  await saveScreenshot(page, 'draft-conflict');

  await getButton(page, 'Переглянути документ').click();
  await expect(getText(page, 'про поновлення строку звернення до адміністративного суду')).toBeVisible();
  await expect(getText(page, 'Допишіть від руки')).toBeVisible();
  // The test server's legislation is fictional, so it differs from the wording that the template cites.
  await expect(getText(page, 'Закон змінився')).toBeVisible();
  await checkScreen(page, 'draft-preview');
  await getText(page, 'Що додати').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'draft-filing');
  await goBack(page);
  await getButton(page, 'Почати з новими даними').click();
  await getButton(page, 'Стерти').click();
  await page.reload();
  await expect(getInput(page, 'Дата постанови')).toHaveValue('07.01.2027');
  await expect(getInput(page, 'Що сталося')).toHaveValue('');
  await expect(getInput(page, 'Прізвище')).toHaveValue(values.fullName);

  await page.goto('/');
  await openTab(page, 'Профіль');
  await getButton(page, 'Вийти').click();
  await getButton(page.getByRole('dialog'), 'Вийти').click();
  await expect(getButton(page, 'Увійти за номером телефону')).toBeVisible();
  await getButton(page, /Заяви і скарги/).click();
  await getButton(page, /Позов про скасування штрафу ТЦК/).click();
  await expect(getInput(page, 'Прізвище')).toHaveValue('');
});
