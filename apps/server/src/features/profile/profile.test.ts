import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { enqueueJob } from '../../jobs/job.ts';

const EMAIL = 'user@example.com';
const job = { name: 'test-job', runJob: async () => {} };
const server = await setUpTestServer({ features: [{ name: 'Test', jobs: [job] }] });

async function countRowsByTable() {
  const { pool } = server.context;
  const { rows } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname = 'public' OR tablename = 'job'`,
  );
  return Object.fromEntries(
    await Promise.all(
      rows.map(async ({ name }) => [name, (await pool.query(`SELECT FROM ${name}`)).rowCount]),
    ),
  );
}

it('sends sign-in codes to an email address only while it is confirmed, unless SMS is requested', async () => {
  const user = await server.signIn();
  const getSignInEmail = async (body = {}) => {
    await server.request('POST', '/auth/code', { phone: user.phone, ...body });
    return server.mailer.messages.at(-1).email;
  };
  await user.request('POST', '/me/email/code', { email: ' User@Example.com ' });
  const code = server.mailer.getLastCode(EMAIL);
  expect(await getSignInEmail({ email: EMAIL })).toBeUndefined();

  expect((await user.request('PUT', '/me/email', { email: 'other@example.com', code })).status).toBe(400);
  expect((await user.request('PUT', '/me/email', { email: EMAIL, code })).body.email).toBe(EMAIL);
  expect(await getSignInEmail()).toBe(EMAIL);
  expect(await getSignInEmail({ channel: 'sms' })).toBeUndefined();

  await user.request('DELETE', '/me/email');
  expect(await getSignInEmail()).toBeUndefined();
});

it('updates displayName and no other column', async () => {
  const user = await server.signIn();
  await user.request('PATCH', '/me', { displayName: 'Олена', plan: 'pro', email: EMAIL });
  expect((await user.request('GET', '/me')).body).toMatchObject({
    displayName: 'Олена',
    plan: 'free',
    email: null,
  });
});

it('leaves no row of a deleted account in any table', async () => {
  // Creates the per-address and per-country counters, which all users share.
  await server.request('POST', '/auth/code', { phone: '+380671234567' });
  const initialRowCounts = await countRowsByTable();

  const user = await server.signIn();
  await server.request('POST', '/auth/code', { phone: user.phone });
  await user.request('POST', '/me/email/code', { email: EMAIL });
  const { body } = await user.request('POST', '/questions', { text: 'Запитання' });
  await user.request('POST', `/messages/${body.messageId}/report`, { reason: 'other' });
  await enqueueJob(server.context, job, { userId: user.userId });
  expect(await countRowsByTable()).not.toEqual(initialRowCounts);

  expect((await user.request('DELETE', '/me')).status).toBe(204);
  expect(await countRowsByTable()).toEqual(initialRowCounts);
});

it('cascades every foreign key that leads to User', async () => {
  const { rows } = await server.context.pool.query(`
    WITH RECURSIVE dependents AS (
      SELECT conrelid, conname, confdeltype FROM pg_constraint WHERE confrelid = '"User"'::regclass
      UNION
      SELECT child.conrelid, child.conname, child.confdeltype
      FROM pg_constraint child JOIN dependents ON child.confrelid = dependents.conrelid
    )
    SELECT conname, confdeltype FROM dependents`);
  expect(rows.map(({ conname }) => conname)).toContain('StoredFile_documentId_fkey');
  expect(rows.filter(({ confdeltype }) => confdeltype !== 'c')).toEqual([]);
});
