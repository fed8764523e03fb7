import removeAccents from 'remove-accents';
import type { Customer } from './records';

const NON_ASCII = /[^\0-\x7f]/;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
const PHONE_QUERY = /^[\d\s()+./-]+$/;
const MIN_PHONE_DIGITS = 6;

// Short enough to exclude the country code or trunk prefix of most numbers.
const PHONE_KEY_LENGTH = 9;

function foldCharacters(text: string): string {
  // remove-accents maps letters with no decomposition, such as Ł and ø.
  return removeAccents(text.replace(/[‘’´]/g, "'").normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßẞ]/g, 'ss')
    .replace(/[Σς]/g, 'σ')
    .replace(/[\u2010-\u2015]/g, '-');
}

/** Removes differences of case, accents, apostrophes and white space. */
export function foldText(text: string): string {
  return (NON_ASCII.test(text) ? foldCharacters(text) : text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Folds `text` and removes its punctuation and spaces. */
export function toCompactText(text: string): string {
  return foldText(text).replace(SEPARATORS, '');
}

/**
 * Returns a key that the national and international forms of a number share,
 * or the empty string when `phone` has too few digits. Ignores an extension.
 */
function toPhoneKey(phone: string): string {
  const digits = phone.replace(/(\d)\s*(x|ext).*/i, '$1').replace(/\D/g, '');
  return digits.length < MIN_PHONE_DIGITS
    ? ''
    : digits.replace(/^0+/, '').slice(-PHONE_KEY_LENGTH);
}

/** A customer matches a query when this text contains each of its search terms. */
export function toSearchText(customer: Customer): string {
  const { name, number, contacts, sites } = customer;
  const texts = [
    name,
    ...contacts.map(contact => `${contact.name} ${contact.email}`),
    ...sites.map(site => `${site.name} ${site.address}`),
  ];
  const compactTexts = [
    name,
    number ?? '',
    ...contacts.map(contact => contact.phone),
  ].map(toCompactText);
  return [foldText(texts.join(' ')), ...compactTexts].join(' ');
}

export function toSearchTerms(query: string): string[] {
  const foldedQuery = foldText(query);
  const phoneKey = PHONE_QUERY.test(foldedQuery) ? toPhoneKey(foldedQuery) : '';
  if (phoneKey !== '') {
    return [phoneKey];
  }
  const words = foldedQuery.split(SEPARATORS).filter(word => word !== '');
  const isOnlyPunctuation = words.length === 0 && foldedQuery !== '';
  return isOnlyPunctuation ? [foldedQuery] : words;
}

export type DuplicateReason = 'name' | 'email' | 'phone';

/** Customers that share one of these keys are likely duplicates. */
export function getDuplicateKeys(customer: {
  name: string;
  contacts: { email: string; phone: string }[];
}): Record<DuplicateReason, string[]> {
  const { name, contacts } = customer;
  return {
    name: [toCompactText(name)].filter(Boolean),
    email: contacts
      .map(contact => contact.email.trim().toLowerCase())
      .filter(Boolean),
    phone: contacts.map(contact => toPhoneKey(contact.phone)).filter(Boolean),
  };
}
