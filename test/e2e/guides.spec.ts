import {
  askQuestion,
  checkScreen,
  disconnectServer,
  expect,
  getButton,
  getQuestionInput,
  getText,
  goBack,
  openTab,
  postQuestion,
  readStorage,
  recordOpenedUrls,
  test,
} from './support/index.ts';
import { SAMPLE_ANSWER } from './support/sampleAnswer.ts';

const URGENT_QUESTION = 'меня задержала полиция, что делать';

const CHANGES_URL = '**/provisions/changes';

// The test server's fictional acts have the ids of real ones, so it reports their provisions as changed.
test.beforeEach(({ page }) =>
  page.route(CHANGES_URL, (route) => route.fulfill({ json: { provisions: [] } })),
);

async function expectUrgentHelp(page) {
  await expect(getText(page, 'не чиніть опору')).toBeVisible();
  await expect(getButton(page, /^Безоплатна правнича допомога/)).toBeVisible();
  await expect(getButton(page, /^Мене затримала поліція Покрокова/)).toBeVisible();
}

test('offline: an urgent guide, its source and its hotline open without an account', async ({
  page,
  server,
}) => {
  const openedUrls = await recordOpenedUrls(page);
  await disconnectServer(page, server);
  await page.goto('/');
  await getButton(page, /^Усі ситуації/).click();
  await getButton(page, 'Прийшли з обшуком').click();
  await getButton(page, /^Безоплатний юрист:/).click();

  await getButton(page, /ст\. 63 Конституції$/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'ст. 63 Конституції' })).toBeVisible();
  await expect(getText(page, 'За відмову давати показання')).toBeVisible();
  await expect(getText(page, /Редакція від \d\d\.\d\d\.\d{4}/)).toBeVisible();
  await checkScreen(page, 'guide-source-offline');
  await getButton(page, /zakon\.rada\.gov\.ua/).click();
  await expect
    .poll(() => openedUrls.map(decodeURI))
    .toEqual(['tel:0800213103', 'https://zakon.rada.gov.ua/laws/show/254к/96-вр#Text']);
});

test('an urgent guide is two taps from Home and leads to related guides', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await openTab(page, 'Що робити');
  await checkScreen(page, 'guides');
  await getButton(page, /^Везуть до ТЦК/).click();
  await expect(getText(page, 'не чиніть опору')).toBeInViewport();
  await checkScreen(page, 'guide');

  await expect(getButton(page, 'Штраф від ТЦК')).toBeHidden();
  await getButton(page, 'Схожі ситуації').click();
  await getButton(page, 'Штраф від ТЦК').click();
  await expect(getText(page, /17\s000–25\s500\sгрн/)).toBeInViewport();
  await goBack(page);
  await expect(page.getByRole('heading', { name: /^Везуть до ТЦК/ })).toBeVisible();
});

test('guide search accepts Russian, and the list can be filtered', async ({ page }) => {
  await page.goto('/guides');
  const searchInput = page.getByRole('textbox', { name: 'Пошук ситуації' });
  await searchInput.fill('ОТСРОЧКА по уходу');
  await expect(getButton(page, 'Як оформити відстрочку')).toBeInViewport();

  await searchInput.fill('борщ');
  await expect(getText(page, 'Такої пам’ятки немає')).toBeVisible();
  await getButton(page, 'Показати всі ситуації').click();
  await page.getByRole('checkbox', { name: 'Сім’я' }).click();
  await expect(getButton(page, 'Не платять аліменти')).toBeInViewport();
  await expect(getButton(page, 'Штраф від ТЦК')).toBeHidden();
});

test('offline: a guide stays flagged after its provision has changed', async ({ page, server }) => {
  await page.unroute(CHANGES_URL);
  await page.goto('/');
  await expect
    .poll(async () => (await readStorage(page))['account/values/changedProvisions'])
    .toContainEqual(expect.stringContaining('8073-10:210-1'));

  await disconnectServer(page, server);
  await page.goto('/guides');
  await expect(getButton(page, 'Не платять аліменти')).toBeVisible();
  await getButton(page, 'Штраф від ТЦК Закон змінився').click();
  await expect(getText(page, 'за іншою редакцією')).toBeInViewport();
  await getButton(page, /ст\. 210 КУпАП · змінено\s\+\d$/)
    .first()
    .click();
  await expect(getButton(page, 'ст. 210-1 КУпАП · змінено')).toBeVisible();
  await checkScreen(page, 'guide-changed');
});

test('an answer links to its guides and skips unknown ones', async ({ page, server, freeUser }) => {
  server.answerEngine.answer = { ...SAMPLE_ANSWER, guideIds: ['future-guide', 'tcc-fine'] };
  const { conversationId } = await postQuestion(freeUser, 'Що буде за неявку?');
  await page.goto(`/chat/${conversationId}`);
  await getButton(page, /Покрокова пам’ятка$/).click();
  await expect(page.getByRole('heading', { name: 'Штраф від ТЦК' })).toBeVisible();
});

test('a failed answer shows immediate steps and a matching guide', async ({ page, server, signIn }) => {
  await signIn();
  server.answerEngine.implementation = () => Promise.reject(new Error('The model is unavailable'));
  await page.goto('/');
  await askQuestion(page, URGENT_QUESTION);

  await expect(getButton(page, 'Повторити')).toBeVisible();
  await expectUrgentHelp(page);
  await checkScreen(page, 'guide-failed-answer');
});

test('the paywall shows immediate steps and a matching guide', async ({ page, freeUser }) => {
  for (const text of ['Перше', 'Друге', 'Третє']) await postQuestion(freeUser, text);
  await page.goto('/');
  await askQuestion(page, URGENT_QUESTION);

  await expect(page.getByRole('heading', { name: 'Підписка PRO' })).toBeVisible();
  await expectUrgentHelp(page);
});

test('offline: a typed question shows immediate steps and a matching guide', async ({
  page,
  server,
  signIn,
}) => {
  await signIn();
  await disconnectServer(page, server);
  await page.goto('/');
  await getQuestionInput(page).fill(URGENT_QUESTION);

  await expectUrgentHelp(page);
});
