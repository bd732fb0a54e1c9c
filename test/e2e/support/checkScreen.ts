import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Both colour schemes render the same DOM, so the result of any other rule is the same in both. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

/** Waits until the inline styles stop changing. React Native's animations are not CSS animations. */
async function waitForStableStyles(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(finishWaiting, 150);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finishWaiting, 150);
        });
        function finishWaiting(): void {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, { subtree: true, attributeFilter: ['style'] });
        // An endless animation never settles.
        setTimeout(finishWaiting, 1500);
      }),
  );
}

/** Saves `<name>.png` in SCREENSHOT_DIRECTORY. Does nothing when that variable is unset. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  await waitForStableStyles(page);
  await page.screenshot({ path: join(directory, `${name}.png`) });
}

/** Runs every rule when `ruleIds` is omitted. */
async function findSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // AxeBuilder evaluates its 1.5 MB source twice per run, even in a page that has already loaded it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'void 0' : undefined;
  // Legacy mode only gives up cross-origin frames, and saves opening a second page for each run.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

/** Expects no serious axe violation in dark and in light, and saves screenshots of both and of a narrow phone. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableStyles(page);
    const seriousViolations = await findSeriousViolations(
      page,
      colorScheme === 'dark' ? COLOR_RULE_IDS : undefined,
    );
    expect.soft(seriousViolations, `axe violations of ${name} in ${colorScheme}`).toEqual([]);
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }

  const viewport = page.viewportSize();
  if (!process.env.SCREENSHOT_DIRECTORY || !viewport) return;
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${name}-narrow`);
  await page.setViewportSize(viewport);
}
