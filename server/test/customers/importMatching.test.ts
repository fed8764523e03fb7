import { randomUUID } from 'node:crypto';
import type { Customer } from '@spruceline/contract';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planImport } from '../../src/features/customers/import/plan/planImport';
import { parseRows } from '../../src/features/customers/import/rows/parseRows';
import { readCsv } from '../../src/features/customers/import/table/readCsv';

const companyId = randomUUID();

/** Imports each file in turn. Returns the last result and all customers. */
async function importFiles(...files: string[]) {
  let customers: Customer[] = [];
  let result;
  for (const file of files) {
    result = await planImport(
      parseRows(readCsv(Buffer.from(file))),
      { id: companyId, customers },
      updates => {
        customers = uniqBy(
          [...updates.map(update => update.after), ...customers],
          customer => customer.id,
        );
      },
    );
  }
  return { ...result, customers };
}

test('a known number renames its customer', async () => {
  expect(
    await importFiles(
      'Customer no,Name\n1,Alder',
      'Customer no,Name\n1,Alder & Finch',
    ),
  ).toMatchObject({
    updated: 1,
    customers: [{ name: 'Alder & Finch' }],
  });
});

test.each(['1042.0', '1.042E+03', '"1,042"', '1.042', '1 042', '１０４２'])(
  'the formatted number %s matches 1042',
  async number => {
    expect(
      await importFiles(
        'Customer no,Name\n1042,Alder',
        `Customer no,Name\n${number},Alder`,
      ),
    ).toMatchObject({ created: 0, unchanged: 1 });
  },
);

test('leading zeros make a different number', async () => {
  expect(
    await importFiles('Customer no,Name\n00417,Alder\n417,Birch'),
  ).toMatchObject({ created: 2 });
});

test('a known number needs no name', async () => {
  const { customers } = await importFiles(
    'Customer no,Name\n1,Alder',
    'Customer no,Name,Notes\n1,,Pays late',
  );
  expect(customers).toMatchObject([{ name: 'Alder', notes: 'Pays late' }]);
});

test('a name matches without regard to case and accents', async () => {
  expect(
    await importFiles('Name\nCafé Müller', 'Name\nCAFE  MULLER'),
  ).toMatchObject({
    unchanged: 1,
    customers: [{ name: 'Café Müller' }],
  });
});

test('a customer with no number receives the one in the file', async () => {
  const { customers } = await importFiles(
    'Name\nAlder',
    'Customer no,Name\n7,Alder',
  );
  expect(customers).toMatchObject([{ number: '7' }]);
});

test('a different number never merges with a customer of the same name', async () => {
  expect(
    await importFiles('Customer no,Name\n1,Alder', 'Customer no,Name\n2,Alder'),
  ).toMatchObject({ created: 1, updated: 0 });
});

test('a name that fits several customers is left out', async () => {
  expect(
    await importFiles(
      'Customer no,Name\n1,Alder\n2,Alder',
      'Name,Notes\nAlder,Pays late',
    ),
  ).toMatchObject({
    created: 0,
    updated: 0,
    problems: [{ row: 2, code: 'ambiguous_name' }],
  });
});

test('a second name under one number is left out', async () => {
  expect(await importFiles('Customer no,Name\n1,Alder\n1,Birch')).toMatchObject(
    {
      customers: [{ name: 'Alder' }],
      problems: [{ row: 3, code: 'conflicting_value', field: 'name' }],
    },
  );
});

test('the notes of several rows are all kept', async () => {
  const { customers } = await importFiles(
    'Name,Notes\nAlder,Pays late\nAlder,Has a dog\nAlder,Pays late',
  );
  expect(customers).toMatchObject([{ notes: 'Pays late\nHas a dog' }]);
});

test('a note that repeats beside a second notes column is stored once', async () => {
  const { customers } = await importFiles(
    'Name,Notes,Remarks\nAlder,Pays late,Has a dog\nAlder,Pays late,No lift',
  );
  expect(customers).toMatchObject([{ notes: 'Pays late\nHas a dog\nNo lift' }]);
});

test('an empty cell erases nothing', async () => {
  const header = 'Name,Notes,Contact,Phone,Site,Address,Lat,Lng';
  const result = await importFiles(
    `${header}\nAlder,Pays late,Maya,333,Depot,1 Quay,52,13`,
    `${header}\nAlder,,Maya,,Depot,,,`,
  );
  expect(result).toMatchObject({ updated: 0, unchanged: 1 });
});

test('a new address of a known person updates that contact', async () => {
  const { customers } = await importFiles(
    'Name,Contact,Email\nAlder,Maya,old@a.example',
    'Name,Contact,Email\nAlder,Maya,new@a.example',
  );
  expect(customers).toMatchObject([
    { contacts: [{ name: 'Maya', email: 'new@a.example' }] },
  ]);
});

test('a phone with no person belongs to the main contact', async () => {
  const { customers } = await importFiles(
    'Name,Contact,Phone\nAlder,Maya,111',
    'Name,Phone\nAlder,222',
  );
  expect(customers).toMatchObject([
    { contacts: [{ name: 'Maya', phone: '222' }] },
  ]);
});

test('another person is added after the main contact', async () => {
  const { customers } = await importFiles(
    'Name,Contact,Phone\nAlder,Maya,111',
    'Name,Contact,Phone\nAlder,Tom,111',
  );
  expect(customers).toMatchObject([
    { contacts: [{ name: 'Maya', isMain: true }, { name: 'Tom' }] },
  ]);
});

test('two people who share an address stay two contacts', async () => {
  const { customers } = await importFiles(
    'Name,Contact,Email\nAlder,Maya,info@a.example\nAlder,Tom,info@a.example',
  );
  expect(customers).toMatchObject([
    { contacts: [{ name: 'Maya' }, { name: 'Tom' }] },
  ]);
});

test('two floors at one address stay two sites', async () => {
  const { customers } = await importFiles(
    'Name,Site,Address\nAlder,Floor 1,1 Quay',
    'Name,Site,Address\nAlder,Floor 2,1 Quay',
  );
  expect(customers).toMatchObject([
    { sites: [{ name: 'Floor 1' }, { name: 'Floor 2' }] },
  ]);
});

test('a site with no name is named after its street', async () => {
  const { customers } = await importFiles(
    'Name,Street,City\nAlder,12 Quay Street,Bristol',
  );
  expect(customers).toMatchObject([
    { sites: [{ name: '12 Quay Street', address: '12 Quay Street, Bristol' }] },
  ]);
});

test('importing any file a second time changes nothing', async () => {
  const createCell = (...values: string[]) => fc.constantFrom('', ...values);
  const row = fc.tuple(
    createCell('1', '2', '3'),
    createCell('Alder', 'ALDER', 'Birch'),
    createCell('Pays late', 'Has a dog'),
    createCell('Maya', 'maya', 'Tom'),
    createCell('a@a.example', 'b@a.example'),
    createCell('111', '222'),
    createCell('Depot', 'Office'),
    createCell('1 Quay', '2 Quay'),
  );
  const file = fc
    .array(row, { minLength: 1, maxLength: 6 })
    .map(rows =>
      ['Customer no,Name,Notes,Contact,Email,Phone,Site,Address', ...rows].join(
        '\n',
      ),
    );
  await fc.assert(
    fc.asyncProperty(file, file, async (earlierFile, repeatedFile) => {
      expect(
        await importFiles(earlierFile, repeatedFile, repeatedFile),
      ).toMatchObject({ created: 0, updated: 0 });
    }),
    { seed: 4, numRuns: 300 },
  );
});
