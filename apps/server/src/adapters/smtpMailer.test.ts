import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './smtpMailer.ts';

const MESSAGE = { purpose: 'sign_in', code: '042917', phone: '+380671234567' };

async function startSmtpServer(password) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, callback) =>
      callback(auth.password === 'secret' ? null : new Error('Invalid password'), { user: auth.username }),
    async onData(stream, session, callback) {
      const [, body] = (await text(stream)).split('\r\n\r\n');
      messages.push({
        recipients: session.envelope.rcptTo.map(({ address }) => address),
        text: Buffer.from(body, 'base64').toString().trim(),
      });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://user:${password}@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'no-reply@example.com',
    SMS_GATEWAY_ADDRESS: '{phone}@sms.example.com',
  });
  return { mailer, messages };
}

it('sends one SMS segment through the gateway', async () => {
  const { mailer, messages } = await startSmtpServer('secret');
  await mailer.sendCode(MESSAGE);
  expect(messages).toEqual([
    { recipients: ['380671234567@sms.example.com'], text: expect.stringContaining('042917') },
  ]);
  expect(messages[0].text.length).toBeLessThanOrEqual(67);
});

it('sends to the email address when the message has one', async () => {
  const { mailer, messages } = await startSmtpServer('secret');
  await mailer.sendCode({ ...MESSAGE, email: 'user@example.com' });
  expect(messages[0].recipients).toEqual(['user@example.com']);
});

it('rejects when the server refuses the credentials', async () => {
  const { mailer } = await startSmtpServer('wrong');
  await expect(mailer.sendCode(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});
