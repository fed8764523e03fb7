import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestCustomer } from '../../../test/support/createTestCustomer';
import { createCustomerSearch, findDuplicates } from './customerSearch';

const customers = [
  createTestCustomer({
    name: 'Café Müller',
    phone: '030 555-0100',
    contactEmail: 'jana@cafe.example',
  }),
  createTestCustomer({ name: 'Müller & Söhne', phone: '+49 30 5550101' }),
  createTestCustomer({ name: 'Northgate Labs' }),
];

test('a name that starts with the query comes first', () => {
  const names = createCustomerSearch(customers)('muller').map(
    customer => customer.name,
  );
  expect(names).toEqual(['Müller & Söhne', 'Café Müller']);
});

test('a result does not depend on earlier queries', () => {
  const query = fc
    .tuple(
      fc.constantFrom('cafe muller', 'muller sohne', '030 5550101', 'labs'),
      fc.nat(12),
    )
    .map(([text, length]) => text.slice(0, length));
  const searchCustomers = createCustomerSearch(customers);
  fc.assert(
    fc.property(query, text => {
      expect(searchCustomers(text)).toEqual(
        createCustomerSearch(customers)(text),
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  [{ name: 'cafe muller' }, ['name']],
  [{ contactEmail: 'Jana@Cafe.example' }, ['email']],
  [{ phone: '+49 30 5550100' }, ['phone']],
])('%j is a duplicate by %j', (fields, reasons) => {
  const values = { name: 'New', contactEmail: '', phone: '', ...fields };
  expect(findDuplicates(customers, values)).toEqual([
    { customer: customers[0], reasons },
  ]);
});

test('empty fields make no duplicate', () => {
  expect(
    findDuplicates(customers, { name: 'New', contactEmail: '', phone: '' }),
  ).toEqual([]);
});
