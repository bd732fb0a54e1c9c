import { gunzipSync } from 'node:zlib';
import { Hono } from 'hono';
import { setUpLoopbackServer } from '../support/setUpLoopbackServer.ts';

/** Collects the envelopes that an SDK sends to `dsn`. */
export async function setUpSentryServer(): Promise<{ dsn: string; envelopes: string[] }> {
  const envelopes: string[] = [];
  const url = await setUpLoopbackServer(
    new Hono().post('/api/1/envelope/', async (http) => {
      const body = Buffer.from(await http.req.arrayBuffer());
      envelopes.push((http.req.header('Content-Encoding') === 'gzip' ? gunzipSync(body) : body).toString());
      return http.json({});
    }),
  );
  return { dsn: `${url.replace('//', '//key@')}/1`, envelopes };
}
