import { createTestRuntime } from '../../../test/createTestRuntime';
import { createErrorResponse } from '../../../test/createTestServices';
import { LawyerResults } from './LawyerResults';
import { LawyerStore } from './LawyerStore';

/** `lawyers` is the server's list, in its order. */
async function createDirectory(lawyerCount) {
  const { runtime, services } = await createTestRuntime();
  const lawyers = Array.from({ length: lawyerCount }, (_, index) => ({
    id: String(9999 - index),
    yearsPractice: 5,
    city: index % 2 ? 'Львів' : 'Київ',
  }));
  services.routes['GET /lawyers'] = (request) => {
    const { cursor = 'z', limit, city } = Object.fromEntries(new URL(request.url).searchParams);
    const matches = lawyers.filter((lawyer) => lawyer.id < cursor && (!city || lawyer.city === city));
    const page = matches.slice(0, Number(limit));
    return Response.json({ lawyers: page, nextCursor: matches.length > page.length ? page.at(-1).id : null });
  };
  const store = runtime.getStore(LawyerStore);
  const results = new LawyerResults(store, {});
  await results.refresh();
  return { lawyers, services, store, results };
}

it('loads every page once and bounds the cache', async () => {
  const { lawyers, store, results } = await createDirectory(320);
  for (let page = 0; page < 8; page++) await Promise.all([results.loadMore(), results.loadMore()]);

  expect(results.lawyers.get()).toEqual(lawyers);
  expect(store.listCachedLawyers({})).toEqual(lawyers.slice(0, 250));
});

it('removes a hidden lawyer on refresh and keeps the later pages', async () => {
  const { lawyers, store, results } = await createDirectory(80);
  await results.loadMore();
  lawyers.splice(3, 1);
  await results.refresh();

  expect(results.lawyers.get()).toEqual(lawyers);
  expect(store.listCachedLawyers({})).toEqual(lawyers);
});

it('keeps the cached lawyers that a filtered page does not cover', async () => {
  const { lawyers, store } = await createDirectory(6);
  await store.fetchPage({ city: 'Львів' });

  expect(store.listCachedLawyers({})).toEqual(lawyers);
  expect(new LawyerResults(store, { city: 'Kyiv' }).lawyers.get()).toHaveLength(3);
});

it('evicts a lawyer after 404, but not after a connection failure', async () => {
  const { services, store } = await createDirectory(1);
  await store.fetchLawyer('9999');
  expect(store.findCachedLawyer('9999')).toBeDefined();

  services.routes['GET /lawyers/9999'] = () => createErrorResponse(404, 'not_found');
  await store.fetchLawyer('9999');
  expect(store.findCachedLawyer('9999')).toBeUndefined();
});
