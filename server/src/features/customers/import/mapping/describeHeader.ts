import { type ImportField, toCompactText } from '@spruceline/contract';
import {
  PATTERN_BY_ADDRESS_PART,
  PATTERNS_BY_FIELD,
  PHONE_PATTERNS,
  QUALIFIERS_BY_ADDRESS_FIELD,
} from './headerPatterns';

export type AddressPart = keyof typeof PATTERN_BY_ADDRESS_PART;

export interface HeaderMeaning {
  field: ImportField;
  /** Lower is preferred. */
  phoneRank?: number;
  addressPart?: AddressPart;
}

const MAX_HEADER_LENGTH = 100;

function createRule(
  pattern: string,
  meaning: HeaderMeaning,
): { regex: RegExp; meaning: HeaderMeaning } {
  return { regex: new RegExp(`^(?:${pattern})$`), meaning };
}

const RULES = [
  ...Object.entries(PATTERNS_BY_FIELD).map(([field, patterns]) =>
    createRule(patterns.join('|'), { field: field as ImportField }),
  ),
  ...PHONE_PATTERNS.map((pattern, phoneRank) =>
    createRule(pattern, { field: 'phone', phoneRank }),
  ),
  ...Object.entries(PATTERN_BY_ADDRESS_PART).flatMap(([key, part]) => {
    const addressPart = key as AddressPart;
    return [
      createRule(part, { field: 'siteAddress', addressPart }),
      ...Object.entries(QUALIFIERS_BY_ADDRESS_FIELD).map(([field, qualifier]) =>
        createRule(
          `(?:${qualifier})(?:${part})|(?:${part})(?:${qualifier})\\d?`,
          {
            field: field as ImportField,
            addressPart,
          },
        ),
      ),
    ];
  }),
];

function findMeaning(header: string): HeaderMeaning | undefined {
  const compactHeader = toCompactText(header.replace('#', 'no'));
  return RULES.find(rule => rule.regex.test(compactHeader))?.meaning;
}

/** Returns null for an unknown header. */
export function describeHeader(header: string): HeaderMeaning | null {
  if (header === '' || header.length > MAX_HEADER_LENGTH) {
    return null;
  }
  // Parentheses hold either part of the name, "Rue (bureau)", or a remark, "Name (required)".
  const meaning =
    findMeaning(header) ?? findMeaning(header.replace(/\(.*\)/, ''));
  const isExcluded =
    /fax|\((?:domicile|autre)\)/i.test(header) && !findMeaning(header);
  return meaning && !isExcluded ? meaning : null;
}
