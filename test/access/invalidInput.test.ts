import { once } from 'node:events';
import { request } from 'node:http';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { sendSample } from '../support/routes/index.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { setUpRoutes } from './setUpRoutes.ts';

const RANDOM_RUN_COUNT = 4;
const EDGE_STRINGS = ['a\0b', '\ud800', '9'.repeat(30), '-1', "'%\\", ''];
const EDGE_VALUES = [...EDGE_STRINGS, null, 1e300, ['\0'], { toString: 1, constructor: 1 }];
const strings = fc.string({ unit: 'binary' });
const jsonValues = fc.oneof(strings, fc.jsonValue());
const files = fc.uint8Array().map((bytes) => new Blob([Uint8Array.of(0xff, 0xd8, 0xff), bytes]));

const { server, fixture, routes: allRoutes } = await setUpRoutes();
const routes = [];
for (const route of allRoutes) routes.push({ ...route, sample: await route.createSample() });
const routesWithBody = routes.filter(({ sample }) => sample.body);

const isForm = (body) => body instanceof FormData || body instanceof URLSearchParams;

function replaceField(body, key, value) {
  if (!isForm(body)) return { ...body, [key]: value };
  body.set(key, value);
  return body;
}

/** Each mutation replaces one input of a valid request, so that validation of the others lets it reach the handler. */
function listMutations({ sample: { parameter, body }, definition }) {
  const listFields = (schema) => Object.keys(schema?.fields ?? {});
  const createStringMutation = (mutateSample) => ({
    arbitrary: strings,
    examples: EDGE_STRINGS,
    mutateSample,
  });
  const createValueMutation = (mutateSample) => ({
    arbitrary: jsonValues,
    examples: EDGE_VALUES,
    mutateSample,
  });
  const mutations = [
    ...listFields(definition?.query).map((key) =>
      createStringMutation(({ query }, value) => ({ query: { ...query, [key]: value } })),
    ),
    ...listFields(definition?.headers).map((key) => ({
      arbitrary: fc.string(),
      examples: ['', 'ÿ', 'k'.repeat(5000)],
      mutateSample: (_sample, value) => ({ headers: { [key]: value } }),
    })),
    ...listFields(definition?.body).map((key) =>
      createValueMutation((sample, value) => ({ body: replaceField(sample.body, key, value) })),
    ),
    ...Array.from(isForm(body) ? body.keys() : [], (key) => ({
      ...createStringMutation((sample, value) => ({ body: replaceField(sample.body, key, value) })),
      arbitrary: files,
    })),
  ];
  if (body) mutations.push(createValueMutation((_sample, value) => ({ body: value })));
  if (parameter) {
    mutations.push({
      arbitrary: strings.map(encodeURIComponent),
      examples: ['%00', '%ff', '%ED%A0%80', '1', '00000000-0000-0000-0000-000000000000'],
      mutateSample: (_sample, value) => ({ parameter: value }),
    });
  }
  return mutations;
}

it.each(routes.filter((route) => listMutations(route).length > 0))(
  'never returns 5xx from $name',
  async (route) => {
    for (const { arbitrary, examples, mutateSample } of listMutations(route)) {
      await fc.assert(
        fc.asyncProperty(arbitrary, async (value) => {
          const sample = await route.createSample();
          const { status } = await sendSample(fixture, route.name, {
            ...sample,
            ...mutateSample(sample, value),
          });
          expect(status).toBeLessThan(500);
        }),
        { seed: 1, examples: examples.map((value) => [value]), numRuns: examples.length + RANDOM_RUN_COUNT },
      );
    }
  },
  60_000,
);

it.each(routesWithBody)('refuses a malformed or deeply nested body on $name', async ({ name, sample }) => {
  const bodies = [
    ['{"text":', 'application/json'],
    [`{"text":${'['.repeat(15_000)}${']'.repeat(15_000)}}`, 'application/json'],
    [
      '--a\r\nContent-Disposition: form-data; name="pages"; filename="a"\r\n\r\ntruncated',
      'multipart/form-data; boundary=a',
    ],
    ['no boundary', 'multipart/form-data'],
  ];
  for (const [content, type] of bodies) {
    const { status } = await sendSample(fixture, name, { ...sample, body: new Blob([content], { type }) });
    expect([400, 413, sample.expectedStatus], type).toContain(status);
  }
});

it.each(routesWithBody)('refuses an oversized body on $name before it is sent', async ({ name, sample }) => {
  const [method, pattern] = name.split(' ');
  const upload = request(fixture.url + pattern.replace(/:\w+/, sample.parameter), {
    method,
    headers: {
      ...fixture.citizen.headers,
      ...fixture.operator.headers,
      ...sample.headers,
      'Content-Length': 1e8,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

it.each([
  ['POST /documents', 3],
  ['POST /transcribe', 4],
])('limits %s to %i unfinished bodies per user, until they are abandoned', async (name, limit) => {
  const { headers } = fixture.citizen;
  server.logLines.length = 0;
  const uploads = Array.from({ length: limit + 1 }, () =>
    // Destroying an unanswered request emits an error.
    request(fixture.url + name.split(' ')[1], { method: 'POST', headers }).on('error', () => {}),
  );
  for (const upload of uploads) upload.write('chunk');
  const [response] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
  for (const upload of uploads) upload.destroy();
  expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '5']);

  await waitUntil(() => server.logLines.length === uploads.length);
  expect(server.logLines.filter((line) => line.includes('"status":500'))).toEqual([]);
  const { sample } = routes.find((route) => route.name === name);
  expect((await sendSample(fixture, name, { ...sample, credentials: headers })).status).toBeLessThan(300);
});
