import { getCatalogAct } from '@legal-rights/content/acts';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { startRadaServer } from '../../../../../test/support/startRadaServer.ts';
import { loadActRecords, loadCurrentProvisions, storeAct } from './actStore.ts';
import { getLegislationReport } from './getLegislationReport.ts';
import { importAct } from './importAct.ts';
import { importLegislation } from './importLegislation.ts';

const ACT_ID = '8073-10';
const CARD_PATH = `/laws/card/${ACT_ID}.json`;
const HTML_PATH = `/laws/show/${ACT_ID}`;
const TEXT_PATH = `${HTML_PATH}.txt`;
const ERROR_PAGE = '<html><body>Підтвердьте, що ви не робот.</body></html>';

const server = await setUpTestServer();
const { context } = server;

function createCard(fields = {}) {
  return JSON.stringify({ nreg: ACT_ID, datred: 20260601, status: 5, ...fields });
}

function createResponses(date = '01.06.2026') {
  return {
    [CARD_PATH]: createCard({ datred: Number(date.split('.').reverse().join('')) }),
    [HTML_PATH]: `<html><head><meta name="Nreg" content="${ACT_ID}">
      <meta name="Description" content="Кодекс (Редакція станом на ${date})"></head><body><div id=article>
      <p><a name="n7"></a>Ста т тя 210 - 1 . Неявка</p><p><a name="n8"></a>Нове правило про об’єкти 30 - 34.</p>
      <p><a name="n9"></a>Останнє речення.</p></div></body></html>`,
    [TEXT_PATH]: "Стаття 2101. Неявка\r\nНове правило про об'єкти 30 - 34.\r\nОстаннє речення.\r\n",
  };
}

async function getProvision(article, hash) {
  const query = new URLSearchParams({ actId: ACT_ID, article, ...(hash && { hash }) });
  return (await server.request('GET', `/provisions?${query}`)).body;
}

async function importFrom({ source }) {
  const outcome = await importAct(context, source, getCatalogAct(ACT_ID));
  await context.legislation.refreshIndex();
  return outcome;
}

beforeEach(async () => {
  await context.pool.query('DELETE FROM "Act"');
  await server.runJob('update-legislation');
});

describe('directory import', () => {
  it('serves the text with its notes and summaries, unconfirmed and without a token', async () => {
    expect(await getProvision('210-1')).toMatchObject({
      label: 'ст. 210-1 КУпАП',
      editionDate: '2026-01-01',
      status: 'current',
      confirmedAt: null,
      rules: [{ paragraphIndexes: [2, 3] }],
    });
    expect((await getProvision('289')).notes).toMatchObject([{ paragraphIndex: 1 }]);
    expect(await getProvision('999')).toMatchObject({ error: { code: 'not_found' } });
    expect((await server.request('GET', '/health')).body).toMatchObject({ provisionCount: 6 });
  });

  it('changes nothing when repeated', async () => {
    const { index, source } = context.legislation;
    expect(await importFrom({ source })).toBe('unchanged');
    expect(context.legislation.index).toBe(index);
  });

  it('keeps the stored act when a write fails', async () => {
    const provisions = await loadCurrentProvisions(context, ACT_ID);
    const invalidAct = {
      actId: ACT_ID,
      editionDate: '2026-09-01',
      provisions: [{ ...provisions[0], label: null }],
    };
    await expect(storeAct(context, invalidAct, {})).rejects.toThrow();
    expect(await loadCurrentProvisions(context, ACT_ID)).toEqual(provisions);
    expect((await loadActRecords(context)).get(ACT_ID).editionDate).toBe('2026-01-01');
  });
});

describe('Rada import', () => {
  it('takes superscripts and anchors from the HTML and spacing from the plain text', async () => {
    const rada = await startRadaServer(createResponses());
    expect(await importFrom(rada)).toBe('imported');
    expect(await getProvision('210-1')).toMatchObject({
      paragraphs: ['Нове правило про об’єкти 30 - 34.', 'Останнє речення.'],
      url: 'https://zakon.rada.gov.ua/laws/show/8073-10#n7',
      editionDate: '2026-06-01',
      confirmedAt: expect.any(String),
    });
    expect(rada.requests.map(({ headers }) => headers['user-agent'])).toEqual(Array(3).fill('OpenData'));
  });

  it('keeps the cited wording readable and reports that it changed or was excluded', async () => {
    const citedWordings = [await getProvision('210-1'), await getProvision('122')];
    await importFrom(await startRadaServer(createResponses()));
    for (const [index, status] of ['changed', 'excluded'].entries()) {
      const { article, hash, paragraphs } = citedWordings[index];
      expect(await getProvision(article, hash)).toMatchObject({
        status,
        paragraphs,
        editionDate: '2026-01-01',
      });
    }
    const provisions = [...citedWordings, await getProvision('210-1')].map(({ actId, article, hash }) => ({
      actId,
      article,
      hash,
    }));
    const { body } = await server.request('POST', '/provisions/changes', { provisions });
    expect(body.provisions).toEqual(provisions.slice(0, 2));
    expect((await getLegislationReport(context)).outdatedContent).toContainEqual(
      expect.objectContaining({
        kind: 'guides',
        provisionId: '8073-10:210-1',
        newText: expect.stringContaining('Нове правило'),
      }),
    );
  });

  it('confirms an act on 304 without downloading it', async () => {
    const rada = await startRadaServer(createResponses());
    await importFrom(rada);
    await context.pool.query(`UPDATE "Act" SET "confirmedAt" = '2000-01-01'`);
    rada.responses[CARD_PATH] = (request, response) =>
      response.writeHead(request.headers['if-modified-since'] ? 304 : 400).end();
    expect(await importFrom(rada)).toBe('unchanged');
    expect(rada.requests).toHaveLength(4);
    expect((await getProvision('210-1')).confirmedAt).not.toMatch(/^2000/);
  });

  it('retries after 429', async () => {
    const rada = await startRadaServer(createResponses());
    rada.responses[CARD_PATH] = (_request, response) => {
      rada.responses[CARD_PATH] = createCard();
      response.writeHead(429, { 'retry-after': '0' }).end();
    };
    expect(await importFrom(rada)).toBe('imported');
  });

  it('stops the whole import when the API keeps answering 429', async () => {
    const rada = await startRadaServer({
      [CARD_PATH]: (_request, response) => response.writeHead(429).end(),
    });
    await expect(importLegislation(context, rada.source)).rejects.toThrow('unreachable');
    expect(new Set(rada.requests.map(({ url }) => url))).toEqual(new Set([CARD_PATH]));
  });

  it('removes a repealed act and its annotations from search', async () => {
    await importFrom(await startRadaServer({ [CARD_PATH]: createCard({ status: 1 }) }));
    const { results } = await context.legislation.index.searchProvisions({ question: 'неявка за повісткою' });
    expect(results.map(({ provision }) => provision.actId)).not.toContain(ACT_ID);
  });

  it.each([
    ['an archived copy', { [CARD_PATH]: createCard({ is_archive: 1 }) }, 'archived'],
    ['an earlier edition', createResponses('07.05.2017'), 'earlier than the stored edition'],
    ['an error page as the card', { [CARD_PATH]: ERROR_PAGE }, 'not the card'],
    ['an error page as the HTML', { [HTML_PATH]: ERROR_PAGE }, 'not that document'],
    ['an error page as the text', { [TEXT_PATH]: ERROR_PAGE }, 'differs'],
    ['HTML of another edition', { [CARD_PATH]: createCard({ datred: 20260701 }) }, 'its card has'],
    ['truncated HTML', { [HTML_PATH]: createResponses()[HTML_PATH].slice(0, -40) }, 'truncated'],
    ['truncated text', { [TEXT_PATH]: createResponses()[TEXT_PATH].slice(0, -6) }, 'truncated'],
  ])('keeps the stored text and records the failure after %s', async (_name, overrides, expectedError) => {
    const provisions = await loadCurrentProvisions(context, ACT_ID);
    const { source } = await startRadaServer({ ...createResponses(), ...overrides });
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(importLegislation(context, source, options)).rejects.toThrow('aborted');
    expect(await loadCurrentProvisions(context, ACT_ID)).toEqual(provisions);
    expect((await loadActRecords(context)).get(ACT_ID)).toMatchObject({
      editionDate: '2026-01-01',
      confirmedAt: null,
      lastError: expect.stringContaining(expectedError),
    });
  });
});
