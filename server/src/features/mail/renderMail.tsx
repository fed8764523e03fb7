import type { Language } from '@spruceline/contract';
import { compact } from 'es-toolkit';
import { renderToStaticMarkup } from 'react-dom/server';
import type { MailMessage } from '../../adapters/Adapters';
import type { Mail } from './Mail';
import { MailLayout } from './MailLayout';

const CREDITS: Record<Language, string> = {
  en: 'Sent with Spruceline',
  de: 'Gesendet mit Spruceline',
  es: 'Enviado con Spruceline',
};

function renderText(mail: Mail, appUrl: string): string {
  return compact([
    mail.companyName,
    mail.heading,
    ...mail.paragraphs,
    mail.code,
    mail.details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    mail.action && `${mail.action.label}: ${appUrl}${mail.action.path}`,
    mail.footnote,
    CREDITS[mail.language],
  ]).join('\n\n');
}

export function renderMail(mail: Mail, publicUrl: string): MailMessage {
  const appUrl = `${publicUrl}/app/`;
  const markup = renderToStaticMarkup(
    <MailLayout mail={mail} appUrl={appUrl} credit={CREDITS[mail.language]} />,
  );
  return {
    to: mail.to,
    senderName: mail.companyName,
    subject: mail.subject,
    text: renderText(mail, appUrl),
    html: `<!doctype html>${markup}`,
    attachments: mail.attachments,
  };
}
