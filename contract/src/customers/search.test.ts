import { expect, test } from 'vitest';
import { applyCustomerEdit, createBlankCustomer } from './changes';
import type { UpdateCustomer } from './requests';
import { getDuplicateKeys, toSearchTerms, toSearchText } from './search';

function isMatch(fields: UpdateCustomer, query: string) {
  const blankCustomer = createBlankCustomer({
    id: 'customer',
    companyId: 'company',
    createdAt: '',
  });
  const text = toSearchText(
    applyCustomerEdit(blankCustomer, { type: 'update_customer', fields }),
  );
  return toSearchTerms(query).every(term => text.includes(term));
}

test.each([
  ['cafe muller', { name: 'Café Müller' }],
  ['MÜLLER café', { name: 'Café Müller'.normalize('NFD') }],
  ['lodz', { name: 'Łódź Büro' }],
  ['strasse', { name: 'Straße 1' }],
  ['oneill', { name: 'O’Neill' }],
  ["o'neill", { name: 'O’Neill' }],
  ['istanbul', { name: 'İstanbul' }],
  ['abc', { name: 'A.B.C. Ltd' }],
  ['олена', { contactName: 'Олена' }],
  ['芳', { contactName: '王芳' }],
  ['k-1042', { number: 'K 1042' }],
  ['0305550100', { phone: '030 555-0100' }],
  ['(030) 555 01', { phone: '030 555-0100' }],
  ['+49 30 5550100', { phone: '030 555-0100' }],
  ['030 5550100', { phone: '+49 30 555-0100' }],
])('"%s" finds %j', (query, fields) => {
  expect(isMatch(fields, query)).toBe(true);
});

test.each([
  ['cafe schmidt', { name: 'Café Müller' }],
  ['0305550199', { phone: '030 555-0100' }],
  ['late', { name: 'Alder', notes: 'Pays late' }],
])('"%s" does not find %j', (query, fields) => {
  expect(isMatch(fields, query)).toBe(false);
});

test('two spellings of one customer have the same duplicate keys', () => {
  const expectedKeys = {
    name: ['cafemuller'],
    email: ['jana@cafe.example'],
    phone: ['305550100'],
  };
  expect(
    getDuplicateKeys({
      name: 'Café Müller',
      contacts: [{ email: 'jana@cafe.example', phone: '030 555-0100 x12' }],
    }),
  ).toEqual(expectedKeys);
  expect(
    getDuplicateKeys({
      name: 'CAFE-MULLER',
      contacts: [{ email: 'Jana@Cafe.example ', phone: '+49 30 5550100' }],
    }),
  ).toEqual(expectedKeys);
});
