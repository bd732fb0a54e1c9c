import { close, flush } from '@sentry/react-native';
import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { createTestRuntime } from '../../test/createTestRuntime';
import { createErrorResponse } from '../../test/createTestServices';
import { createSentryMonitoring } from './sentryMonitoring';

const MARKERS = {
  question: 'маркерзапитання',
  phone: '380675550142',
  code: 'code-204816',
  documentText: 'маркердокумента',
  contact: 'Маркеренко',
  coordinates: '49.83971,24.02972',
};
/** Its later lines resemble stack frames to the SDK's parser. */
const USER_TEXT = [
  Object.values(MARKERS).join(' '),
  `${MARKERS.contact}@https://maps.google.com/?q=${MARKERS.coordinates}`,
  `    at ${MARKERS.question}`,
].join('\n');

const envelopes = [];
const server = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end();
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // The presets' fetch needs a native module.
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, { method, body }) => {
    const [response] = await once(sendHttpRequest(url, { method, agent: false }).end(body), 'response');
    return new Response(await text(response));
  });
});

afterAll(async () => {
  await close();
  server.close();
});

it('sends crashes and failed calls with the user id and no marker', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  // In development the SDK sends each stack to Metro.
  jest.replaceProperty(globalThis, '__DEV__', false);
  const crash = new Promise((resolve) => ErrorUtils.setGlobalHandler(resolve));
  const monitoring = createSentryMonitoring(`http://key@127.0.0.1:${server.address().port}/1`);
  const { runtime, services } = await createTestRuntime({ monitoring });
  services.routes[`POST /messages/${MARKERS.phone}/report`] = () =>
    createErrorResponse(500, 'internal_error', { message: USER_TEXT });

  monitoring.setUserId('user-1');
  console.log(USER_TEXT);
  await runtime.api.request('POST /messages/:id/report', {
    id: MARKERS.phone,
    query: MARKERS,
    json: MARKERS,
  });
  monitoring.reportError(new RangeError(USER_TEXT, { cause: new SyntaxError(USER_TEXT) }));
  monitoring.reportError(USER_TEXT);
  monitoring.reportError({ ...MARKERS, message: USER_TEXT });
  ErrorUtils.getGlobalHandler()(new TypeError(USER_TEXT), true);
  await crash;
  await flush();

  const events = envelopes
    .map((envelope) => JSON.parse(envelope.split('\n')[2]))
    .filter((event) => event.event_id);
  expect(events.map(({ user }) => user.id)).toEqual(Array(5).fill('user-1'));
  expect(events.map(({ message }) => message)).toContain('POST /messages/:id/report failed: internal_error');
  const [exception] = events.find(({ level }) => level === 'fatal').exception.values;
  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace.frames).not.toEqual([]);
  expect(envelopes.join().match(new RegExp(`.{0,80}(${Object.values(MARKERS).join('|')})`, 'g'))).toBeNull();
});
