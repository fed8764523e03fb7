import type { Language } from '@spruceline/contract';
import type { MailMessage } from '../../adapters/Adapters';

/** The content of one mail. Every string is plain text, and is shown in this order. */
export interface Mail extends Pick<
  MailMessage,
  'to' | 'subject' | 'attachments'
> {
  language: Language;
  /** The cleaning firm. It is the sender's name and the first line. */
  companyName: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  details?: { label: string; value: string }[];
  /** `path` is relative to the browser app, for example `jobs/ID`. */
  action?: { label: string; path: string };
  /** Small print, for example why the recipient gets the mail. */
  footnote?: string;
}
