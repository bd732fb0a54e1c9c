import {
  checkScreen,
  disconnectServer,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  readStorage,
  recordOpenedUrls,
  seedStorage,
  test,
} from './support/index.ts';

const CONTACTS = [
  { id: 'contact-1', name: 'Соломія', phone: '+380990000911', isPrimary: true },
  { id: 'contact-2', name: 'Марко', phone: '+48512345678', isPrimary: false },
];
const MAP_URL = 'https://maps.google.com/?q=49.83971,24.02972';

test.use({
  geolocation: { latitude: 49.83971, longitude: 24.02972, accuracy: 12 },
  permissions: ['geolocation'],
});

const getComposer = (page) => page.getByRole('dialog', { name: 'SMS' });
const readEvents = async (page) => (await readStorage(page))['device/values/sosEvents'];
const seedContacts = (context, contacts = CONTACTS) =>
  seedStorage(context, 'device/values/sosContacts', contacts);

async function sendNow(page) {
  await getButton(page, 'SOS').click();
  await expect(getText(page, 'Ваше місце додано')).toBeVisible();
  await getButton(page, 'Надіслати зараз').click();
}

/** Stops the app's timers, so that the countdown waits for a test on a slow machine. */
async function pauseTimers(page) {
  await expect(getButton(page, 'SOS')).toBeVisible();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 20_000);
}

async function addContact(page, name, phone) {
  await getButton(page, 'Додати довірену людину').click();
  await page.getByRole('textbox', { name: 'Ім’я' }).fill(name);
  await page.getByRole('textbox', { name: 'Номер телефону' }).fill(phone);
  await getButton(page, 'Зберегти').click();
}

test('acceptance 8: SOS opens the composer with the template and a map link, and logs the event', async ({
  page,
  context,
  signIn,
}) => {
  const openedUrls = await recordOpenedUrls(page);
  await signIn();
  await seedContacts(context, CONTACTS.slice(0, 1));
  await page.goto('/');
  await getButton(page, 'SOS').dblclick();

  await expect(getComposer(page)).toContainText(/Кому: \+380990000911\s+SOS! Мені потрібна допомога/);
  await expect(getComposer(page)).toContainText(`Я тут: 49.83971, 24.02972 (±12 м) ${MAP_URL}`);
  await expect
    .poll(() => readEvents(page))
    .toMatchObject([
      { result: 'unknown', contactCount: 1, position: { lat: 49.83971, lon: 24.02972, accuracyM: 12 } },
    ]);
  await getButton(getComposer(page), 'Надіслати').click();
  await expect.poll(() => readEvents(page)).toMatchObject([{ result: 'sent' }]);
  await checkScreen(page, 'sos-outcome');

  for (const name of [/^Соломія/, /^Безоплатна правнича/, /^Поліція/]) await getButton(page, name).click();
  await expect.poll(() => openedUrls).toEqual(['tel:+380990000911', 'tel:0800213103', 'tel:102']);
  await getButton(page, /^Мене затримала поліція/).click();
  await expect(getText(page, 'Просто зараз')).toBeVisible();
});

test('acceptance 9: SOS with location denied warns and opens the composer without coordinates', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await seedContacts(context);
  await page.goto('/sign-in');
  expect(
    await page.evaluate(async () => (await navigator.permissions.query({ name: 'geolocation' })).state),
  ).toBe('denied');
  await getButton(page, 'SOS').click();

  await expect(getText(page, 'Немає дозволу на геолокацію')).toBeVisible();
  await expect(getComposer(page)).toContainText('Кому: +380990000911, +48512345678');
  await expect(getComposer(page)).not.toContainText(/maps|49\.8/);

  await page.goto('/sos/setup');
  await getButton(page, 'Дозволити геолокацію').click();
  await expect(getText(page, 'Доступ до геолокації заборонено')).toBeVisible();
});

test('SOS is cancelled by the button and by going back', async ({ page, context }) => {
  await seedContacts(context);
  await page.goto('/');
  await pauseTimers(page);
  for (const name of ['Скасувати', 'Назад']) {
    await getButton(page, 'SOS').click();
    await page.clock.runFor(2000);
    await expect(page.getByRole('timer')).toHaveText('3');
    await getButton(page, name).click();
    await page.clock.runFor(11_000);
  }

  await expect(getComposer(page)).toBeHidden();
  await expect.poll(() => readEvents(page)).toMatchObject([{ result: 'cancelled' }, { result: 'cancelled' }]);
});

test('SOS works above an open dialog, which keeps its typed text', async ({ page, context }) => {
  await seedContacts(context);
  await page.goto('/sos/setup');
  await pauseTimers(page);
  await getButton(page, 'Додати довірену людину').click();
  const nameInput = page.getByRole('textbox', { name: 'Ім’я' });
  await nameInput.fill('Тато');
  await getButton(page, 'SOS').last().click();

  await expect(page.getByRole('timer')).toHaveText('5');
  await getButton(page, 'Скасувати').click();
  await expect(nameInput).toHaveValue('Тато');
});

test('SOS countdown is accessible', async ({ page, context }) => {
  await seedContacts(context);
  await page.goto('/');
  // Holds the countdown at 3 and leaves the short timers that axe needs.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...rest) =>
      delayMs >= 3000 ? 0 : startTimer(callback, delayMs, ...rest);
  });
  await getButton(page, 'SOS').click();
  await expect(page.getByRole('timer')).toHaveText('3');
  await checkScreen(page, 'sos-countdown');
});

test('offline: SOS works from a crashed screen and offers sharing when SMS is unavailable', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn();
  await seedContacts(context);
  // A profile without a quota makes Home throw. The fixture would fail the test on the report of that error.
  await seedStorage(context, 'account/values/profile', { plan: 'free' });
  await page.addInitScript('console.error = () => {}');
  await disconnectServer(page, server);
  await page.goto('/');
  await expect(getText(page, 'На цьому екрані стався збій')).toBeVisible();
  await pauseTimers(page);
  await sendNow(page);
  await getButton(getComposer(page), 'Немає SIM-картки').click();

  await expect(getText(page, 'Не вдалося надіслати SMS')).toBeVisible();
  await expect(getButton(page, /^Соломія/)).toBeVisible();
  await getButton(page, 'Надіслати месенджером').click();
  await expect(page.getByRole('dialog', { name: 'Поділитися' })).toContainText(MAP_URL);
});

test('SOS continues when the session expires during the countdown', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn();
  await seedContacts(context);
  server.clock.advanceTime(5 * 365 * 24 * 60 * 60 * 1000);
  const { promise: countdownStart, resolve: releaseRefresh } = Promise.withResolvers();
  await page.route('**/auth/refresh', (route) => countdownStart.then(() => route.continue()));
  await page.goto('/');
  await getButton(page, 'SOS').click();
  releaseRefresh();

  await expect
    .poll(async () => (await readStorage(page))['device/values/session'])
    .toMatchObject({ tokens: null });
  await getButton(getComposer(page), 'Надіслати').click();
  await expect(getText(page, 'SMS передано на надсилання')).toBeVisible();
  await goBack(page);
  await expect(getText(page, 'Сеанс завершився')).toBeVisible();
});

test('SOS without contacts opens the setup, which validates them and marks a test message', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'SOS').click();
  await expect(getButton(page, /^Екстрена допомога/)).toBeVisible();
  await checkScreen(page, 'sos-setup-empty');
  await getButton(page, 'Додати довірену людину').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await getButton(page, 'SOS').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await addContact(page, 'Соломія', '(099) 000-09-11');
  await addContact(page, 'Марко', '+380990000911');
  await expect(getText(page, 'Цей номер уже є в списку')).toBeVisible();
  await page.getByRole('textbox', { name: 'Номер телефону' }).fill('+48 512 345 678');
  await getButton(page, 'Зберегти').click();
  await addContact(page, 'Тато', '80990000912');
  await expect(getButton(page, 'Додати довірену людину')).toBeHidden();
  await getButton(page, /^Марко/).click();
  await checkScreen(page, 'sos-contact');
  await getButton(page, 'Зробити головним контактом').click();

  await page.getByRole('textbox', { name: 'Текст SMS' }).fill('а'.repeat(301));
  await expect(getText(page, 'скоротіть текст до 300')).toBeVisible();
  await page.getByRole('textbox', { name: 'Текст SMS' }).fill('Мене затримали. Подзвони адвокату.');
  await checkScreen(page, 'sos-setup');
  await page.reload();
  await getButton(page, 'Надіслати тестове SMS').click();
  await expect(getComposer(page)).toContainText(
    /Кому: \+48512345678, \+380990000911, \+380990000912\s+ТЕСТ\..+\sМене затримали/,
  );
  expect(await readEvents(page)).toBeUndefined();
});

test('SOS contacts, coordinates and events reach no request, log or unencrypted record', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const outputs = [];
  context.on('request', (request) =>
    outputs.push(JSON.stringify([decodeURIComponent(request.url()), request.headers(), request.postData()])),
  );
  // The dev entry's monitoring writes to the console.
  context.on('console', (message) => outputs.push(message.text()));
  await signIn();
  await page.goto('/');
  await openTab(page, 'Профіль');
  await getButton(page, /^Налаштування SOS/).click();
  await addContact(page, 'Соломія', '099 765 43 21');
  await page.getByRole('textbox', { name: 'Текст SMS' }).fill('Таємний шаблон');
  await getButton(page, 'SOS').click();
  await expect(getComposer(page)).toContainText(MAP_URL);
  await getButton(getComposer(page), 'Немає SIM-картки').click();
  await goBack(page);
  await getButton(page, 'Журнал SOS').click();
  await expect(getButton(page, /^Не вдалося надіслати SMS.+49\.83971/)).toBeVisible();
  await checkScreen(page, 'sos-events');
  const [{ id: eventId }] = await readEvents(page);

  // A restart runs every background synchronisation with the SOS data present.
  await page.goto('/', { waitUntil: 'networkidle' });
  outputs.push(await page.evaluate(() => JSON.stringify(localStorage)));
  expect(outputs.join()).toContain(`${server.url}/me`);
  expect(
    outputs.filter((output) =>
      new RegExp(`Соломія|7654321|Таємний|49\\.839|24\\.029|contactCount|${eventId}`).test(output),
    ),
  ).toEqual([]);
});
