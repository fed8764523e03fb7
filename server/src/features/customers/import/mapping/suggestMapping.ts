import {
  type ImportField,
  type ImportMapping,
  toCompactText,
} from '@spruceline/contract';
import { describeHeader, type HeaderMeaning } from './describeHeader';

const BARE_NAME_HEADERS = ['name', 'nom', 'nombre'];
const BARE_NUMBER_HEADERS = ['number', 'nummer', 'numero'];

/** "Name" is the last name beside "Vorname", and "Nombre" the first name beside "Apellidos". */
function resolveBareName(mapping: ImportMapping): ImportField {
  const hasFirstName = mapping.includes('firstName');
  const hasLastName = mapping.includes('lastName');
  if (hasFirstName !== hasLastName) {
    return hasFirstName ? 'lastName' : 'firstName';
  }
  const hasCompanyColumn =
    mapping.includes('company') ||
    mapping.filter(field => field === 'name').length > 1;
  return hasCompanyColumn && !mapping.includes('contactName')
    ? 'contactName'
    : 'name';
}

function resolveAddressField(
  meaning: HeaderMeaning,
  meanings: (HeaderMeaning | null)[],
): ImportField | null {
  const hasPart = (
    field: ImportField,
    part: HeaderMeaning['addressPart'],
  ): boolean =>
    meanings.some(
      other => other?.field === field && other.addressPart === part,
    );
  if (hasPart(meaning.field, 'formatted')) {
    // Google Contacts writes the whole address and then each part again.
    return meaning.addressPart === 'formatted' ? meaning.field : null;
  }
  // A plain "City" belongs to "Billing street" when no other street column exists.
  return !hasPart('siteAddress', 'street') &&
    hasPart('billingAddress', 'street')
    ? 'billingAddress'
    : meaning.field;
}

export function suggestMapping(headers: string[]): ImportMapping {
  const meanings = headers.map(describeHeader);
  const literalMapping = meanings.map(meaning => meaning?.field ?? null);
  const mapping = meanings.map((meaning, index) => {
    const compactHeader = toCompactText(headers[index] ?? '');
    if (BARE_NAME_HEADERS.includes(compactHeader)) {
      return resolveBareName(literalMapping);
    }
    if (
      BARE_NUMBER_HEADERS.includes(compactHeader) &&
      !literalMapping.includes('number')
    ) {
      return 'number';
    }
    return meaning?.addressPart
      ? resolveAddressField(meaning, meanings)
      : (meaning?.field ?? null);
  });
  // Accounting tools such as Xero call the customer itself a contact.
  const contactIndex = mapping.indexOf('contactName');
  if (
    contactIndex >= 0 &&
    !mapping.includes('name') &&
    !mapping.includes('company')
  ) {
    mapping[contactIndex] = 'name';
  }
  return mapping;
}
