// A second server process on DATABASE_URL whose engine never answers.
import { startTestServer } from '../support/startTestServer.ts';

const server = await startTestServer({ environment: { DATABASE_URL: process.env.DATABASE_URL } });
server.answerEngine.implementation = () => {
  process.send('generating');
  return new Promise(() => {});
};
process.on('disconnect', () => process.exit());
process.send(server.url);
