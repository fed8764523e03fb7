const NUMBER_FIRST_COUNTRIES = [
  'au',
  'ca',
  'fr',
  'gb',
  'ie',
  'in',
  'lu',
  'nz',
  'sg',
  'us',
  'za',
];
const POSTCODE_LAST_COUNTRIES = [
  'au',
  'ca',
  'gb',
  'ie',
  'in',
  'nz',
  'sg',
  'us',
  'za',
];

interface AddressParts {
  street: string;
  number?: string;
  postcode?: string;
  city?: string;
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** For example "12 Quay Street, Bristol BS1 4DB" or "Torstraße 12, 10119 Berlin". */
export function formatAddress(
  { street, number, postcode, city }: AddressParts,
  countryCode: string,
): string {
  const streetParts = NUMBER_FIRST_COUNTRIES.includes(countryCode)
    ? [number, street]
    : [street, number];
  const cityParts = POSTCODE_LAST_COUNTRIES.includes(countryCode)
    ? [city, postcode]
    : [postcode, city];
  return joinParts(
    [joinParts(streetParts, ' '), joinParts(cityParts, ' ')],
    ', ',
  );
}
