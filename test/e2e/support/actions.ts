import type { QuestionResponse } from '@legal-rights/contracts/questions';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer, TestUser } from '../../support/startTestServer.ts';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay in the DOM, where `getByText` would match them too. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function getQuestionInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Ваше запитання' });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Назад').click();
}

export async function askQuestion(page: Page, text: string): Promise<void> {
  await getQuestionInput(page).fill(text);
  await getButton(page, 'Запитати').click();
}

/** Asks through the API, as another device of the same user would. */
export async function postQuestion(user: TestUser, text: string, fields = {}): Promise<QuestionResponse> {
  const { status, body } = await user.request('POST', '/questions', { text, ...fields });
  expect(status).toBe(200);
  return body as QuestionResponse;
}

/** Blocks the API but not the app's own files, which a phone has installed. Returns a function that reconnects. */
export async function disconnectServer(page: Page, server: TestServer): Promise<() => Promise<void>> {
  const pattern = `${server.url}/**`;
  await page.route(pattern, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(pattern);
}

/** Collects the URLs that the app passes to other apps, without opening them. Call it before `page.goto`. */
export async function recordOpenedUrls(page: Page): Promise<string[]> {
  const urls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', (url: string) => urls.push(url));
  // React Native Web navigates to a tel: URL and passes every other URL to window.open.
  await page.addInitScript(`
    window.open = (url) => void recordOpenedUrl(String(url));
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      recordOpenedUrl(event.destination.url);
    });
  `);
  return urls;
}
