import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';

const server = await setUpTestServer({ environment: { METRICS_PORT: '0' } });
const { port } = server.logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg.startsWith('Metrics'));
const scrapeMetrics = async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text();

it('counts requests by route pattern, without identifiers and not on the public port', async () => {
  const user = await server.signIn();
  await user.request('GET', `/conversations/${user.userId}`);
  await user.request('GET', '/private-marker');
  expect((await server.request('GET', '/metrics')).status).toBe(404);

  const metrics = await scrapeMetrics();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/conversations/:id",status="404"} 1',
  );
  expect(metrics).toContain('http_request_errors_total{code="not_found"} 1');
  expect(metrics).toContain('queued_jobs{queue="analyze-document"} 0');
  expect(metrics).toContain('legislation_confirmed_timestamp_seconds{act="8073-10"} 0');
  expect(metrics).not.toMatch(new RegExp(`${user.userId}|private-marker`));
});

it('serves the process metrics while the database fails', async () => {
  using _getQueues = vi.spyOn(server.context.jobQueue, 'getQueues').mockRejectedValue(new Error('Refused'));
  const metrics = await scrapeMetrics();
  expect(metrics).toContain('process_resident_memory_bytes');
  expect(metrics).not.toContain('queued_jobs{');
});
