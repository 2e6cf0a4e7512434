import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { waitUntil } from './processes';

interface ResetMail {
  recipient: string;
  content: string;
  code: string | undefined;
}

/** Runs an SMTP server on a free port until the test ends. */
export async function startSmtpInbox(): Promise<{
  url: string;
  waitForMail(): Promise<ResetMail>;
}> {
  const mails: ResetMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMail) {
      const content = await text(stream);
      const code = /^\d{6}$/m.exec(content)?.[0];
      mails.push({ recipient: envelope.rcptTo[0].address, content, code });
      acceptMail();
    },
  });
  // A sender that is killed at the end of its test resets the connection.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    waitForMail: () => waitUntil(() => mails[0]),
  };
}
