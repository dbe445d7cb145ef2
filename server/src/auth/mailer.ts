import { createTransport } from 'nodemailer';
import type { MailConfig } from './authConfig.js';

const SMTP_TIMEOUT_MS = 10_000;

export type MailMessage = { to: string; subject: string; text: string };

export type Mailer = { sendMessage(message: MailMessage): Promise<void> };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: MailConfig): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMessage(message) {
      await transport.sendMail({ from: MAIL_FROM, ...message });
    },
  };
}
