import { FAKE_TRANSCRIPT } from '../../dev/server/FakeTranscriber.ts';
import { getDuration } from '../support/synthesizeAudio.ts';
import {
  askQuestion,
  checkScreen,
  expect,
  getButton,
  getQuestionInput,
  getText,
  test,
} from './support/index.ts';

test.use({ permissions: ['microphone'] });

async function waitForDuration(page, seconds) {
  const getSeconds = async () => Number(/:(\d\d)/.exec(await page.getByRole('timer').innerText())[1]);
  await expect.poll(getSeconds, { intervals: [100], timeout: 30_000 }).toBeGreaterThanOrEqual(seconds);
}

test('acceptance 4: the microphone opens the paywall for a free user and starts no recording', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.addInitScript(
    'window.captureCount = 0; navigator.mediaDevices.getUserMedia = async () => captureCount++;',
  );
  await page.goto('/');
  const microphoneButton = getButton(page, 'Продиктувати, доступно з PRO');
  await expect(microphoneButton).toBeVisible();
  await checkScreen(page, 'voice-locked');
  await microphoneButton.click();

  await expect(page).toHaveURL(/\/pro\?reason=voice_locked/);
  await expect(getButton(page, 'Оформити PRO')).toBeEnabled();
  await checkScreen(page, 'paywall-voice');
  expect(await page.evaluate('captureCount')).toBe(0);
});

test('acceptance 5: a 10 s recording becomes editable text before sending', async ({
  page,
  server,
  proUser,
}) => {
  await page.goto('/');
  await getButton(page, 'Продиктувати').click();
  await waitForDuration(page, 3);
  await checkScreen(page, 'voice-recording');
  await waitForDuration(page, 10);
  await getButton(page, 'Готово').click();

  await expect(getQuestionInput(page)).toHaveValue(FAKE_TRANSCRIPT);
  expect(getDuration(server.transcriber.lastAudio)).toBeGreaterThan(5);
  expect(server.transcriber.lastAudio.samples.some((sample) => sample > 0.01)).toBe(true);
  expect(server.answerEngine.requests).toEqual([]);

  const text = `${FAKE_TRANSCRIPT} Я пішохід.`;
  await askQuestion(page, text);
  await expect(getText(page, 'Це тестова відповідь')).toBeVisible();
  const message = await server.context.db.orm.public.Message.first({ userId: proUser.userId, role: 'user' });
  expect(message).toMatchObject({ text, inputMode: 'voice' });
});

test('typed text in Chat survives a cancelled recording and a failed transcription', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ plan: 'pro' });
  await page.goto('/');
  await askQuestion(page, 'Перше запитання');
  await expect(getText(page, 'Це тестова відповідь')).toBeVisible();
  await getQuestionInput(page).fill('Уточнення.');
  await getButton(page, 'Продиктувати').click();
  await getButton(page, 'Скасувати').click();
  await expect(getQuestionInput(page)).toHaveValue('Уточнення.');

  server.transcriber.error = new Error('Model is unavailable');
  await getButton(page, 'Продиктувати').click();
  await waitForDuration(page, 3);
  expect(server.transcriber.lastAudio).toBeUndefined();
  await getButton(page, 'Готово').click();
  await expect(page.getByRole('alert')).toContainText('Не вдалося розпізнати');
  await checkScreen(page, 'voice-failed');

  server.transcriber.reset();
  await getButton(page, 'Повторити').click();
  await expect(getQuestionInput(page)).toHaveValue(`Уточнення. ${FAKE_TRANSCRIPT}`);
});

test.describe('without the microphone permission', () => {
  // Chromium denies every permission that is not listed.
  test.use({ permissions: ['clipboard-read'] });

  test('voice is replaced by a link to the settings', async ({ page, signIn }) => {
    await signIn({ plan: 'pro' });
    await page.goto('/');
    await getButton(page, 'Продиктувати').click();
    await expect(getButton(page, 'Продиктувати')).toBeHidden();
    await checkScreen(page, 'voice-denied');

    const dialogMessages = [];
    page.on('dialog', (dialog) => dialog.dismiss().then(() => dialogMessages.push(dialog.message())));
    await getButton(page, 'Налаштування мікрофона').click();
    await expect.poll(() => dialogMessages).toHaveLength(1);
  });
});
