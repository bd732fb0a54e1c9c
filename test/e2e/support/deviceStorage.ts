// An independent implementation of the on-device format. A change that would make stored data
// unreadable after an app update therefore fails the browser tests.
import type { BrowserContext, Page } from '@playwright/test';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const SECRET_NAME = 'secrets/storage-key-v1';
const SEED_KEY = randomBytes(32);
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Stores version 1 of a record before the app's first launch. A reload does not store it again. */
export async function seedStorage(context: BrowserContext, key: string, value: unknown): Promise<void> {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', SEED_KEY, iv);
  const sealedValue = Buffer.concat([
    iv,
    cipher.update(JSON.stringify({ version: 1, value })),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  const items = { [SECRET_NAME]: SEED_KEY.toString('hex'), [key]: sealedValue.toString('base64') };
  await context.addInitScript(
    ({ items, marker, origin }) => {
      if (location.origin !== origin || localStorage.getItem(marker)) return;
      Object.assign(localStorage, items, { [marker]: 'true' });
    },
    { items, marker: `seeded/${key}`, origin: process.env.E2E_APP_URL },
  );
}

/** Returns every record of the app by key, decrypted. */
export async function readStorage(page: Page): Promise<Record<string, unknown>> {
  const { [SECRET_NAME]: secret, ...items } = await page.evaluate(() => ({ ...localStorage }));
  const records = Object.entries<string>(items).filter(([key]) => !key.startsWith('seeded/'));
  return Object.fromEntries(
    records.map(([key, sealedValue]) => {
      const bytes = Buffer.from(sealedValue, 'base64');
      const decipher = createDecipheriv(
        'aes-256-gcm',
        Buffer.from(secret, 'hex'),
        bytes.subarray(0, IV_LENGTH),
      );
      decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
      const plaintext = Buffer.concat([
        decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
        decipher.final(),
      ]);
      return [key, JSON.parse(plaintext.toString()).value];
    }),
  );
}
