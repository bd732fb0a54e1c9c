import { DRAFTS, findDraft, getMaxLength } from '@legal-rights/content/drafts';
import { beforeEach, expect, it } from 'vitest';
import { createDraftValues } from '../../../../../test/support/draftValues.ts';
import { readDocxText } from '../../../../../test/support/readDocxText.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { draftsFeature } from './feature.ts';

const server = await setUpTestServer({
  features: [draftsFeature],
  environment: { RATE_LIMIT_MULTIPLIER: '1' },
});

function postDraft(overrides = {}, draftId = 'tcc-fine-claim') {
  const values = { ...createDraftValues(findDraft(draftId), '2027-01-04'), ...overrides };
  return server.request('POST', '/drafts/docx', { draftId, values });
}

const readText = ({ body }) => readDocxText(Buffer.from(body.contentBase64, 'base64'));

beforeEach(async () => {
  server.clock.setTime('2027-01-08T10:00:00Z');
  await server.context.pool.query('DELETE FROM "RateLimit"');
});

it.each(DRAFTS)('returns $id as a DOCX file without a token', async ({ id, title }) => {
  const response = await postDraft({ fullName: 'вигаданенко марія' }, id);
  expect(response.body.fileName).toBe(`${title}.docx`);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
  expect(readText(response)).toMatch(/_ Вигаданенко Марія\n$/);
});

it('adds the request for renewal after midnight in Kyiv', async () => {
  server.clock.setTime('2027-01-14T21:50:00Z');
  expect(readText(await postDraft())).not.toContain('поновлення строку');
  server.clock.setTime('2027-01-14T22:00:00Z');
  expect(readText(await postDraft())).toContain('поновлення строку');
});

it('escapes markup and drops characters that XML forbids', async () => {
  const response = await postDraft({ circumstances: 'Текст </w:t><w:br/> & \u0001\uffff{fullName}.' });
  expect(readText(response)).toContain('Текст &lt;/w:t&gt;&lt;w:br/&gt; &amp; {fullName}.');
});

it('writes neither the values nor the draft id to the database, the log or an error', async () => {
  await postDraft();
  const refusal = await postDraft({ taxId: 'Вигаданенко' });
  const { rows } = await server.context.pool.query(
    "SELECT schema_to_xml('public', false, false, '')::text AS dump",
  );

  expect(refusal).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
  expect(server.logLines.join()).toContain('/drafts/docx');
  expect(rows[0].dump).toContain('draft_address');
  expect(JSON.stringify([refusal.body, server.logLines, rows])).not.toMatch(
    /Вигаданенко|380670000000|tcc-fine-claim/,
  );
});

it('accepts the longest form with every free-text field at its limit', async () => {
  const textFields = findDraft('tcc-fine-claim').fields.filter(
    ({ type }) => type === 'text' || type === 'multiline',
  );
  const response = await postDraft(
    Object.fromEntries(textFields.map((field) => [field.id, '№'.repeat(getMaxLength(field))])),
  );
  expect(response.status).toBe(200);
});

it.each([
  [{ draftId: 'unknown', values: {} }, 'not_found'],
  [{ draftId: 'wage-demand', values: {} }, 'text_empty'],
  [{ draftId: 'wage-demand', values: { employment: ['ended'] } }, 'invalid_request'],
  [{ draftId: 'wage-demand', values: null }, 'invalid_request'],
  [{ draftId: 'wage-demand', values: { evidence: 'a'.repeat(70_000) } }, 'payload_too_large'],
])('refuses invalid request %#', async (request, expectedCode) => {
  expect((await server.request('POST', '/drafts/docx', request)).body.error.code).toBe(expectedCode);
});

it('refuses request 31 from one address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 31 }, () => postDraft({}, 'loan-withdrawal-notice')),
  );
  expect(responses.map(({ status }) => status).filter((status) => status !== 200)).toEqual([429]);
});
