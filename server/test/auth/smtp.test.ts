import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/modules/auth/mailer.js';
import { createRecordingLogger, createTestApp, createTestConfig } from '../support/app.js';
import { createAnonymousClient } from '../support/clients.js';

const CODE_PATTERN = /\d{6}/;

async function createClientWithSmtpServer(options: SMTPServerOptions = {}) {
  const messages: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => {
      callback(password === 'p@ss' ? null : new Error('Invalid password'), { user: username });
    },
    onData: (stream, _session, callback) => {
      simpleParser(stream, (error, message) => {
        messages.push(message);
        callback(error);
      });
    },
    ...options,
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const { port } = smtpServer.server.address() as AddressInfo;
  const config = createTestConfig({ SMTP_URL: `smtp://bowlwise:p%40ss@127.0.0.1:${port}` });
  const { lines: logLines, logger } = createRecordingLogger();
  const client = await createAnonymousClient(createTestApp({ mailer: createSmtpMailer(config), logger }));
  return { messages, logLines, client };
}

describe('sign-in over SMTP', () => {
  it('delivers a code that signs the user in', async () => {
    const { client, messages } = await createClientWithSmtpServer();
    await client.post('/auth/code').send({ email: 'sam@bowlwise.test' });
    const code = messages[0]?.text?.match(CODE_PATTERN)?.[0];

    const response = await client.post('/auth/verify').send({ email: 'sam@bowlwise.test', code });

    expect(response.status).toBe(200);
  });

  it('addresses the message from MAIL_FROM to the user', async () => {
    const { client, messages } = await createClientWithSmtpServer();

    await client.post('/auth/code').send({ email: "O'Neil+pets@bowlwise.test" });

    expect(messages).toMatchObject([
      {
        from: { value: [{ name: 'Bowlwise', address: 'hello@bowlwise.test' }] },
        to: { value: [{ address: "o'neil+pets@bowlwise.test" }] },
      },
    ]);
  });

  it('writes in the requested language', async () => {
    const { client, messages } = await createClientWithSmtpServer();

    await client.post('/auth/code').send({ email: 'jo@bowlwise.test', language: 'de' });

    expect(messages[0]?.text).toContain('Dein Anmeldecode für Bowlwise');
  });

  it('returns 503 when the SMTP server refuses the message', async () => {
    const { client } = await createClientWithSmtpServer({
      onMailFrom: (_address, _session, callback) => callback(new Error('Quota exceeded')),
    });

    const response = await client.post('/auth/code').send({ email: 'kim@bowlwise.test' });

    expect(response.body).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  it('logs a refusal without the address and the code', async () => {
    const { client, logLines } = await createClientWithSmtpServer({
      onData: (stream, _session, callback) => {
        simpleParser(stream, (_error, { subject }) => callback(new Error(`Spam for lee@bowlwise.test: ${subject}`)));
      },
    });

    await client.post('/auth/code').send({ email: 'lee@bowlwise.test' });

    expect(logLines[0]).toContain('Spam for [email]: [code] is your Bowlwise code');
    expect(logLines[0]).not.toContain('lee@');
  });
});
