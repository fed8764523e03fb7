import { afterAll } from 'vitest';
import { startMailCatcher } from '../../../dev/standIns/mailCatcher';
import { createSmtpMailer } from '../../src/adapters/smtp';
import { createApiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

export const PASSWORD = 'correct horse battery';
export const CODE_SUBJECT = /^\d{6} /;

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Starts a server that sends its mail to a catcher over SMTP. */
export async function startAccountFixture() {
  const mailCatcher = await startMailCatcher();
  afterAll(() => mailCatcher.close());
  const mailer = createSmtpMailer({
    smtpUrl: mailCatcher.smtpUrl,
    mailFrom: 'Reports <no-reply@example.com>',
  });
  const server = await startTestServer(
    { mailer },
    { PUBLIC_URL: 'https://reports.example.com' },
  );

  async function logIn(credentials: object) {
    const response = await server.anonymous.post('/auth/login', {
      deviceId: 'device-1',
      ...credentials,
    });
    const client = createApiClient(server.url, response.body.accessToken);
    return { ...response, client };
  }

  async function requestCode(email: string) {
    await server.anonymous.post('/auth/code', { email });
    const mail = await mailCatcher.waitForMail(email, CODE_SUBJECT);
    return mail.subject.slice(0, 6);
  }

  return { server, mailCatcher, logIn, requestCode };
}
