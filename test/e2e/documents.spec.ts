import { readFixturePages } from '../support/documentFixtures.ts';
import { renderBlurredPage, renderPage } from '../support/renderPage.ts';
import { analyzeDocument, finishAnalysis, pickPages } from './support/documents.ts';
import {
  askQuestion,
  checkScreen,
  disconnectServer,
  expect,
  getButton,
  getText,
  goBack,
  saveScreenshot,
  test,
} from './support/index.ts';

const [SUMMONS_FRONT, SUMMONS_BACK] = readFixturePages('tcc_summons');

test.use({ permissions: ['camera'] });

/** Makes the camera film a canvas. Returns a function that puts an image in front of it. */
async function replaceCameraStream(page) {
  await page.addInitScript(`
    const canvas = Object.assign(document.createElement('canvas'), { width: 1240, height: 1500 });
    window.cameraImage = new Image();
    setInterval(() => canvas.getContext('2d').drawImage(cameraImage, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  `);
  return (image) =>
    page.evaluate(`(async () => {
      cameraImage.src = 'data:image/jpeg;base64,${image.toString('base64')}';
      await cameraImage.decode();
      const video = document.querySelector('video');
      for (let frame = 0; frame < 3; frame++) await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    })()`);
}

async function getRemainingQuota(user) {
  return (await user.request('GET', '/me')).body.quota.remaining;
}

test('acceptance 6: a photographed two-page summons opens as a document conversation', async ({
  page,
  server,
  proUser,
}) => {
  const showImage = await replaceCameraStream(page);
  await page.goto('/');
  await getButton(page, /Перевірити документ/).click();
  await expect(getText(page, 'Дізнайтеся, що підписуєте')).toBeVisible();
  await checkScreen(page, 'document-empty');
  await getButton(page, 'Сфотографувати').click();
  await expect(page.locator('video')).toBeAttached();
  for (const [index, text] of [SUMMONS_FRONT, SUMMONS_BACK].entries()) {
    await showImage(await renderPage(text));
    await getButton(page, `Зняти сторінку ${index + 1}`).click();
    await expect(getButton(page, `Готово (${index + 1})`)).toBeEnabled();
  }
  await checkScreen(page, 'document-camera');
  await getButton(page, 'Готово (2)').click();
  await getButton(page, 'Проаналізувати').click();
  await finishAnalysis(server);

  await expect(getText(page, /Це виклик до територіального центру/)).toBeVisible();
  await expect(getText(page, '23 березня 2027 року, вівторок')).toBeVisible();
  await expect(getText(page, /^Ризиковані пункти$/)).toBeVisible();
  await expect(getText(page, /не виявлено/i)).toContainText('перевірка могла їх пропустити');
  await checkScreen(page, 'document-summons');
  expect((await proUser.request('GET', '/conversations')).body.conversations).toMatchObject([
    { kind: 'document', title: 'Повістка до ТЦК', category: 'tcc' },
  ]);
  expect(await getRemainingQuota(proUser)).toBe(299);
});

test('acceptance 7: a blurred page gets the retake message and uses no quota', async ({
  page,
  server,
  proUser,
}) => {
  await page.goto('/documents');
  await pickPages(page, [await renderBlurredPage(SUMMONS_BACK), await renderPage(SUMMONS_FRONT)]);
  await getButton(page, 'Перемістити сторінку 2 вище').click();
  await getButton(page, 'Проаналізувати').click();
  await finishAnalysis(server);

  await expect(getText(page, 'Сторінку 2 не вдалося прочитати')).toBeVisible();
  await expect(getText(page, 'Фото нечітке. Перезніміть за доброго освітлення.')).toBeVisible();
  await checkScreen(page, 'document-unclear');
  expect(await getRemainingQuota(proUser)).toBe(300);

  await getButton(page, 'Перезняти сторінку 2').click();
  await expect(getButton(page, 'Зняти сторінку 2')).toBeVisible();
  await pickPages(page, [await renderPage(SUMMONS_BACK)]);
  await expect(getButton(page, 'Проаналізувати')).toBeEnabled();
  await expect(getText(page, '2 з 5')).toBeVisible();
});

test('a free user gets the paywall instead of the camera', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await getButton(page, /Перевірити документ.*PRO/).click();
  await expect(page).toHaveURL(/reason=document_locked/);
});

test('a denied camera falls back to the gallery, and the analysis survives a failed upload and a restart', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ plan: 'pro' });
  await page.addInitScript(
    `navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))`,
  );
  await page.goto('/documents');
  await getButton(page, 'Сфотографувати').click();
  await expect(getText(page, 'Немає доступу до камери')).toBeVisible();
  await pickPages(page, [await renderPage(readFixturePages('traffic_fine')[0])]);
  await page.getByRole('textbox', { name: /Запитання до документа/ }).fill('Коли платити?');

  await page.route(`${server.url}/documents`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Проаналізувати').click();
  await expect(getText(page, 'Не вийшло, але сторінки збережено')).toBeVisible();
  await getButton(page, 'Проаналізувати').click();
  await expect(getText(page, /Можна закрити застосунок/)).toBeVisible();
  await checkScreen(page, 'document-progress');

  await page.goto('/');
  await expect(getText(page, 'Аналізуємо ваш документ…')).toBeVisible();
  await finishAnalysis(server);
  await getButton(page, /Аналіз готовий/).click();
  await expect(getText(page, 'Коли платити?')).toBeVisible();
  await expect(getText(page, /Штраф: 340 грн/)).toBeVisible();
});

test('an analysis shows its photo, takes a report and a follow-up, and stays readable offline', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ plan: 'pro' });
  await page.goto('/');
  await analyzeDocument(page, server, 'residential_lease');
  await saveScreenshot(page, 'document-lease');
  await getButton(page, 'Переглянути фото').click();
  await expect(page.getByRole('img', { name: 'Фото сторінки 1' })).toBeVisible();
  await saveScreenshot(page, 'document-photo');
  await goBack(page);
  await getButton(page, /ст\. 551/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'document-risks');

  await getButton(page, 'Поскаржитися на відповідь').click();
  await page.getByRole('radio').first().click();
  await getButton(page.getByRole('dialog'), /Надіслати/).click();
  await expect(getButton(page, 'Скаргу надіслано')).toBeVisible();
  await saveScreenshot(page, 'document-sources');
  await askQuestion(page, 'Скільки я плачу щомісяця?');
  await expect(getText(page, 'Відповідь ШІ')).toBeVisible();

  await disconnectServer(page, server);
  await page.reload();
  await expect(getText(page, /^Завелика пеня або штраф$/)).toBeAttached();
});
