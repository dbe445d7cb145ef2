import type { Mailer, MailMessage } from '../src/auth/mailer.js';

/** Prints each message instead of sending it, and keeps it for tests. */
export class PrintingMailer implements Mailer {
  private readonly messages: MailMessage[] = [];

  constructor(private readonly printText: (text: string) => void) {}

  async sendMessage(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.printText(`\nTo: ${message.to}\nSubject: ${message.subject}\n\n${message.text}\n`);
  }

  /** The reset codes that were sent to `email`, oldest first. */
  listResetCodes(email: string): string[] {
    return this.messages
      .filter(({ to }) => to === email)
      .flatMap(({ text }) => text.match(/^\w{4}-\w{4}$/m) ?? []);
  }
}
