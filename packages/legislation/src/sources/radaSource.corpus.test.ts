import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getActFileName } from '@legal-rights/content/acts';
import { expect, it } from 'vitest';
import { startRadaServer } from '../../../../test/support/startRadaServer.ts';
import { createDirectorySource, readActs } from './index.ts';

const directory = process.env.LEGISLATION_SOURCE;
const readResponse = (fileName) => readFileSync(join(directory, '../rada-api', fileName), 'utf8');
const getHashes = ([act]) => act.provisions.map(({ id, hash, paragraphs }) => [id, hash, paragraphs.length]);

function serveAct(actId, card, html, text) {
  return startRadaServer({
    [`/laws/card/${actId}.json`]: card,
    [`/laws/show/${actId}`]: html,
    [`/laws/show/${actId}.txt`]: text,
  });
}

function serveSavedLaw(textLength) {
  const text = readResponse('show-1103-16.txt').slice(0, textLength);
  return serveAct('1103-16', readResponse('card-1103-16.json'), readResponse('show-1103-16.html'), text);
}

// Only the Constitution has both formats saved. For the others, the directory's text stands in, flattened.
it.each([
  ['254к/96-вр', '20200101', 'show-254к_96-вр.ed20200101.txt'],
  ['154-2022-п', '20251009'],
  ['559-2024-п', '20251216'],
  ['1103-2008-п', '20240618'],
  ['z1413-15', '20250704'],
])(
  'gives %s the same identifiers and hashes as the directory',
  async (actId, datred, textFileName = undefined) => {
    const text = textFileName
      ? readResponse(textFileName)
      : readFileSync(join(directory, `${actId}.txt`), 'utf8').replace(/^(\d+)-(?=\d)/gm, '$1');
    const html = readResponse(`show-${getActFileName(actId)}.ed${datred}.html`);
    const { source } = await serveAct(actId, JSON.stringify({ nreg: actId, datred, status: 5 }), html, text);
    const acts = await readActs(source, new Set([actId]));
    expect(getHashes(acts)).toEqual(
      getHashes(await readActs(createDirectorySource(directory), new Set([actId]))),
    );
    expect(acts[0].provisions.filter(({ anchor }) => !anchor)).toEqual([]);
  },
);

it('reads the edition from a saved card', async () => {
  const { source } = await serveSavedLaw();
  expect(await source.downloadAct('1103-16')).toMatchObject({
    status: 'downloaded',
    editionDate: '2026-03-02',
  });
});

it('rejects a saved text that lacks its last 300 characters', async () => {
  const { source } = await serveSavedLaw(-300);
  await expect(source.downloadAct('1103-16')).rejects.toThrow('truncated');
});

it('rejects the archived copy of the code of offences', async () => {
  const { source } = await serveAct('80731-10', readResponse('show-80731-10-archived.json'));
  await expect(source.downloadAct('80731-10')).rejects.toThrow('archived');
});
