import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../../dev/standIns/mailCatcher';
import { createSmtpMailer, getTransportOptions } from '../../src/adapters/smtp';

test.each([
  ['smtp://mail.example.com', true],
  ['smtp://127.0.0.1.example.com', true],
  ['smtp://localhost@example.com', true],
  ['smtp://localhost:25', false],
  ['smtp://127.0.0.1:25', false],
  ['smtp://[::1]:25', false],
])('%s sets requireTLS to %s', (smtpUrl, requireTLS) => {
  expect(getTransportOptions(smtpUrl).requireTLS).toBe(requireTLS);
});

test('a query parameter cannot turn TLS off', () => {
  expect(
    getTransportOptions('smtp://mail.example.com?requireTLS=false').url,
  ).toBe('smtp://mail.example.com');
});

test("a remote host's options send nothing to a server without TLS", async () => {
  const mailCatcher = await startMailCatcher();
  onTestFinished(() => mailCatcher.close());
  const transport = createTransport({
    ...getTransportOptions('smtp://mail.example.com'),
    url: mailCatcher.smtpUrl,
  });

  const delivery = transport.sendMail({
    from: 'no-reply@example.com',
    to: 'maya@example.com',
    text: 'Report',
  });

  await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
  expect(mailCatcher.mails).toEqual([]);
});

test('an attachment arrives unchanged', async () => {
  const mailCatcher = await startMailCatcher();
  onTestFinished(() => mailCatcher.close());
  const mailer = createSmtpMailer({
    smtpUrl: mailCatcher.smtpUrl,
    mailFrom: 'no-reply@example.com',
  })!;
  const attachment = {
    filename: 'Bäckerei Müller.pdf',
    content: Buffer.from([0, 10, 13, 255]),
  };

  await mailer.sendMail({
    to: 'maya@example.com',
    senderName: 'Clearview Cleaning',
    subject: 'Report',
    text: 'Report',
    html: '<p>Report</p>',
    attachments: [attachment],
  });

  expect(
    (await mailCatcher.waitForMail('maya@example.com')).attachments,
  ).toMatchObject([{ ...attachment, contentType: 'application/pdf' }]);
});
