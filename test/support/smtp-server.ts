import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const USERNAME = 'freguesia';
const PASSWORD = 'smtp-test-password';

export interface ReceivedMail {
  from: string;
  /** The envelope's recipients, comma-separated. */
  to: string;
  subject: string;
  text: string;
}

/** Starts a real SMTP server on loopback. `environment` holds the `SMTP_*` variables that point at it. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid username or password'));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        const to = envelope.rcptTo.map((recipient) => recipient.address).join(',');
        messages.push({ from: from?.value[0]?.address ?? '', to, subject, text: text.trimEnd() });
        callback();
      }, callback);
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String((listener.address() as AddressInfo).port),
      SMTP_USERNAME: USERNAME,
      SMTP_PASSWORD: PASSWORD,
      SMTP_FROM: 'Freguesia <contato@freguesia.example>',
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
