import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer.js';

const MESSAGE = { to: 'user@example.com', subject: 'Subject line', text: 'Body text' };

/** Starts a minimal SMTP server, and returns a mailer for it with the lines that the server receives. */
async function startSmtpServer({ recipientReply = '250 OK' } = {}) {
  const lines: string[] = [];
  const server = createServer((socket) => {
    let isReadingMessage = false;
    socket.write('220 Ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      lines.push(line);
      if (isReadingMessage && line !== '.') return;
      isReadingMessage = line === 'DATA';
      const commandReply = line.startsWith('RCPT') ? recipientReply : '250 OK';
      socket.write(`${isReadingMessage ? '354 Continue' : commandReply}\r\n`);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'Kitcall <mail@example.com>',
  });
  return { mailer, lines };
}

it('delivers a message to the configured SMTP server', async () => {
  const { mailer, lines } = await startSmtpServer();

  await mailer.sendMessage(MESSAGE);

  expect(lines).toEqual(
    expect.arrayContaining([
      'MAIL FROM:<mail@example.com>',
      'RCPT TO:<user@example.com>',
      'Subject: Subject line',
      'Body text',
    ]),
  );
});

it('rejects if the server refuses the recipient', async () => {
  const { mailer } = await startSmtpServer({ recipientReply: '550 No such user' });

  await expect(mailer.sendMessage(MESSAGE)).rejects.toMatchObject({ code: 'EENVELOPE' });
});
