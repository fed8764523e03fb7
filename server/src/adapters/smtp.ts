import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';
import type { Mailer } from './Adapters';

const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Returns undefined when the settings name no SMTP server. */
export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer | undefined {
  if (smtpUrl === undefined) {
    return undefined;
  }
  const transport = createTransport(getTransportOptions(smtpUrl));
  const address = addressparser(mailFrom, { flatten: true })[0]?.address;
  return {
    async sendMail({ senderName, to, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: senderName, address: address ?? mailFrom },
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}

interface TransportOptions {
  url: string;
  requireTLS: boolean;
  ignoreTLS: boolean;
  connectionTimeout: number;
  greetingTimeout: number;
  socketTimeout: number;
}

export function getTransportOptions(smtpUrl: string): TransportOptions {
  const url = new URL(smtpUrl);
  // nodemailer lets query parameters override options, `requireTLS` included.
  url.search = '';
  // A relay on loopback rarely has a certificate that is valid for that name.
  const isLoopback = LOOPBACK_HOSTNAME.test(url.hostname);
  return {
    url: url.href,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
}
