import type { Irregularity } from '@spruceline/contract';
import { createFormatter } from '../../i18n/createFormatter';
import { createTranslator } from '../../i18n/createTranslator';
import { getDomainTranslator } from '../../i18n/domainTexts';
import type { CompanyEntity, UserEntity } from '../accounts/entities';
import type { Mail } from '../mail/Mail';

const getTranslate = createTranslator({
  en: {
    subject: 'High-severity irregularity at {{siteName}}',
    customer: 'Customer',
    category: 'Category',
    reportedBy: 'Reported by',
    time: 'Time',
    action: 'Open the irregularity',
    footnote:
      'You receive this e-mail because you are an admin of {{companyName}}.',
  },
  de: {
    subject: 'Schwerer Vorfall im Objekt {{siteName}}',
    customer: 'Kunde',
    category: 'Kategorie',
    reportedBy: 'Gemeldet von',
    time: 'Zeitpunkt',
    action: 'Vorfall öffnen',
    footnote:
      'Sie erhalten diese E-Mail, weil Sie Admin bei {{companyName}} sind.',
  },
  es: {
    subject: 'Incidencia de gravedad alta en {{siteName}}',
    customer: 'Cliente',
    category: 'Categoría',
    reportedBy: 'Comunicada por',
    time: 'Hora',
    action: 'Abrir la incidencia',
    footnote:
      'Recibe este correo porque administra la cuenta de {{companyName}}.',
  },
});

export function createAlertMail(
  irregularity: Irregularity,
  admin: UserEntity,
  company: CompanyEntity,
): Mail {
  const t = getTranslate(admin.language);
  const { formatDateTime } = createFormatter(admin.language, company.timeZone);
  const subject = t('subject', { siteName: irregularity.siteName });
  return {
    to: admin.email,
    language: admin.language,
    companyName: company.name,
    subject,
    heading: subject,
    paragraphs: [irregularity.description],
    details: [
      {
        label: t('category'),
        value: getDomainTranslator(admin.language)(irregularity.category),
      },
      { label: t('customer'), value: irregularity.customerName },
      { label: t('reportedBy'), value: irregularity.reportedByName },
      { label: t('time'), value: formatDateTime(irregularity.at) },
    ],
    action: { label: t('action'), path: `irregularities/${irregularity.id}` },
    footnote: t('footnote', { companyName: company.name }),
  };
}
