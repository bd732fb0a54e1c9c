import { beforeEach, expect, it } from 'vitest';
import { drawPortrait } from '../../../../../dev/seed/drawPortrait.ts';
import { signInOperator } from '../../../../../test/support/operators.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';

const server = await setUpTestServer();
const { addLawyer } = await signInOperator(server);

beforeEach(() => server.context.pool.query('DELETE FROM "Lawyer"'));

async function listIds(query) {
  const { status, body } = await server.request('GET', `/lawyers?${query}`);
  expect(status).toBe(200);
  return body.lawyers.map(({ id }) => id);
}

it('applies each filter and sorts by descending yearsPractice', async () => {
  const junior = await addLawyer({ yearsPractice: 1, categories: ['tcc', 'traffic'], onlineConsult: true });
  const senior = await addLawyer({ yearsPractice: 30, languages: ['uk', 'en'] });
  const lviv = await addLawyer({ city: 'Львів', categories: ['tcc'] });

  expect(await listIds('category&city&online&language')).toEqual([senior, lviv, junior]);
  expect(await listIds('online=false')).toEqual([senior, lviv, junior]);
  expect(await listIds('category=tcc')).toEqual([lviv, junior]);
  expect(await listIds('category=tcc&city=Київ')).toEqual([junior]);
  expect(await listIds('online=true')).toEqual([junior]);
  expect(await listIds('language=en')).toEqual([senior]);
  expect(await listIds('language=en&online=true')).toEqual([]);
  expect(await listIds("city=%25'")).toEqual([]);
});

it('treats all spellings of a city as one', async () => {
  const spellings = ['Київ', 'київ', 'м. Київ', 'Киев', 'Kyiv'];
  for (const city of [...spellings, 'Одеса']) await addLawyer({ city });

  for (const city of spellings) expect(await listIds(`city=${city}`)).toHaveLength(5);
  expect((await server.request('GET', '/lawyer-cities')).body).toEqual({ cities: ['Київ', 'Одеса'] });
});

it('returns every lawyer once across pages with equal yearsPractice', async () => {
  for (const yearsPractice of [5, 0, 5, 9, 5, 5, 0]) await addLawyer({ yearsPractice });
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await server.request('GET', `/lawyers?limit=2&cursor=${cursor}`);
    ids.push(...body.lawyers.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  expect(ids).toHaveLength(7);
  expect(ids).toEqual(await listIds(''));
});

it.each(['category=tax', 'online=maybe', 'limit=101', 'cursor=5_x', 'city=a&city=b'])(
  'returns 400 for %s',
  async (query) => {
    expect((await server.request('GET', `/lawyers?${query}`)).status).toBe(400);
  },
);

it.each([
  ['listed', 200],
  ['unverified', 404],
  ['hidden', 404],
])('responds to every public route of a %s lawyer with %i', async (status, expectedStatus) => {
  const photo = await drawPortrait({ hairstyle: 'bob', hairColor: 'grey' }, 0);
  const id = await addLawyer({ photo: photo.toString('base64') }, status);

  for (const path of [`/lawyers/${id}`, `/lawyers/${id}/photo`, `/lawyer/${id}`]) {
    expect((await server.request('GET', path)).status, path).toBe(expectedStatus);
  }
  const expectedCount = status === 'listed' ? 1 : 0;
  expect(await listIds('verified=false&active=false&status=hidden')).toHaveLength(expectedCount);
  expect((await server.request('GET', '/lawyer-cities')).body.cities).toHaveLength(expectedCount);
});
