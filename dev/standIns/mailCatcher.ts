import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Attachment, type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_TIMEOUT_MS = 30_000;

export interface CaughtMail {
  to: string;
  senderName: string;
  senderAddress: string;
  subject: string;
  text: string;
  html: string;
  attachments: Attachment[];
  receivedAt: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Every mail received, oldest first. */
  mails: CaughtMail[];
  /** Resolves to the oldest matching mail that no earlier call returned. */
  waitForMail(to: string, subjectPattern?: RegExp): Promise<CaughtMail>;
  /** Answers the next `count` deliveries with a temporary SMTP error. */
  failDeliveries(count: number): void;
  close(): Promise<void>;
}

function toCaughtMail(to: string, mail: ParsedMail): CaughtMail {
  const sender = mail.from?.value[0];
  return {
    to,
    senderName: sender?.name ?? '',
    senderAddress: sender?.address ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    attachments: mail.attachments,
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server on a free loopback port that keeps mail in memory. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const returnedMails = new Set<CaughtMail>();
  const emitter = new EventEmitter().setMaxListeners(0);
  let remainingFailures = 0;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(_address, _session, callback) {
      if (remainingFailures === 0) {
        return callback();
      }
      remainingFailures -= 1;
      callback(Object.assign(new Error('Retry later'), { responseCode: 451 }));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        mails.push(
          ...envelope.rcptTo.map(({ address }) => toCaughtMail(address, mail)),
        );
        emitter.emit('mail');
        callback();
      }, callback);
    },
  });
  // A client that resets its connection raises an error on the server.
  smtpServer.on('error', error => console.warn(`Mail catcher: ${error}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    async waitForMail(to, subjectPattern = /^/) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      while (true) {
        const match = mails.find(
          mail =>
            mail.to === to &&
            subjectPattern.test(mail.subject) &&
            !returnedMails.has(mail),
        );
        if (match !== undefined) {
          returnedMails.add(match);
          return match;
        }
        await once(emitter, 'mail', { signal }).catch(() => {
          throw new Error(`No mail to ${to} matched ${subjectPattern} in time`);
        });
      }
    },
    failDeliveries(count) {
      remainingFailures = count;
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
