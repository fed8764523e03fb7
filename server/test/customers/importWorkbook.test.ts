import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { escape, mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { planFile } from './planFile';

function createNumberCell(value: number, format: string) {
  return { type: Number, value, format };
}

/** Produces XML that write-excel-file cannot write. */
function replaceXml(
  workbook: Uint8Array,
  pattern: string | RegExp,
  xml: string,
) {
  return zipSync(
    mapValues(unzipSync(workbook), part =>
      strToU8(strFromU8(part).replace(pattern, xml)),
    ),
  );
}

async function createWorkbook(column: string, value: number, format: string) {
  const workbook = await writeExcelFile([
    ['Customer', 'Street', 'Latitude', 'Longitude', column],
    ['Alder', '5 Main St', 52, 13, createNumberCell(value, 'PATTERN')],
  ]).toBuffer();
  return replaceXml(workbook, 'PATTERN', escape(format));
}

describe('a workbook', () => {
  test('gives number cells as text and coordinates as numbers', async () => {
    const content = await writeExcelFile([
      ['Customer list'],
      [],
      ['Customer no.', 'Customer', 'Phone', 'Latitude', 'Longitude'],
      [1042, 'Alder', 4930555010012, 52.52, -1.5],
    ]).toBuffer();
    expect((await planFile(content)).customers).toMatchObject([
      {
        number: '1042',
        phone: '4930555010012',
        sites: [{ name: 'Alder', lat: 52.52, lng: -1.5 }],
      },
    ]);
  });

  test('is read from its customer sheet, and a second list is reported', async () => {
    const content = await writeExcelFile([
      { sheet: 'Cover', data: [['Exported by the office']] },
      {
        sheet: 'North',
        data: [
          ['Name', 'Phone'],
          ['Alder', '333'],
        ],
      },
      {
        sheet: 'South',
        data: [
          ['Name', 'Phone'],
          ['Birch', '444'],
        ],
      },
    ]).toBuffer();
    expect(await planFile(content)).toMatchObject({
      customers: [{ name: 'Alder' }],
      problems: [{ code: 'other_sheet', value: 'South' }],
    });
  });
});

describe('a number format', () => {
  test.each([
    [42, '00000', '00042'],
    [42, '"K-"0000', 'K-0042'],
    [12.1, '0.00', '12.10'],
    [42, 'General', '42'],
    [42, '@', '42'],
  ])(
    'gives the customer number %d in %s as %s',
    async (value, format, number) => {
      const content = await createWorkbook('Customer no.', value, format);
      expect((await planFile(content)).customers).toMatchObject([{ number }]);
    },
  );

  test.each([
    [
      2125550100,
      '[<=9999999]###\\-####;\\(###\\)\\ ###\\-####',
      '(212) 555-0100',
    ],
    [142685300, '0#" "##" "##" "##" "##', '01 42 68 53 00'],
    [4930555010012, '\\+0', '+4930555010012'],
    [4930555010012, '0.00E+00', '4930555010012'],
    [4930555010012, '@', '4930555010012'],
  ])('gives the phone %d in %s as %s', async (value, format, phone) => {
    const content = await createWorkbook('Phone', value, format);
    expect((await planFile(content)).customers).toMatchObject([{ phone }]);
  });

  test.each([
    [1067, '00000', '01067'],
    [1067, '\\D\\-00000', 'D-01067'],
    [21341234, '00000\\-0000', '02134-1234'],
  ])('gives the postcode %d in %s as %s', async (value, format, postcode) => {
    const content = await createWorkbook('Postcode', value, format);
    expect((await planFile(content)).customers).toMatchObject([
      { sites: [{ address: `5 Main St, ${postcode}` }] },
    ]);
  });

  test('that is built in is applied', async () => {
    const content = replaceXml(
      await createWorkbook('Customer no.', 12.1, '0'),
      /(?<=<xf [^>]*numFmtId=")\d{3}/,
      '2',
    );
    expect((await planFile(content)).customers).toMatchObject([
      { number: '12.10' },
    ]);
  });

  test('is applied in a sheet that holds a control character', async () => {
    const content = replaceXml(
      await createWorkbook('Customer no.', 42, '00000'),
      '</worksheet>',
      '<headerFooter><oddFooter>\v</oddFooter></headerFooter></worksheet>',
    );
    expect((await planFile(content)).customers).toMatchObject([
      { number: '00042' },
    ]);
  });

  test('for a date gives the ISO date', async () => {
    const content = await createWorkbook('Notes', 46023, 'd/m/yy');
    expect((await planFile(content)).customers).toMatchObject([
      { notes: '2026-01-01' },
    ]);
  });

  test('that hides digits or the sign does not move a position', async () => {
    const content = await writeExcelFile([
      ['Customer', 'Latitude', 'Longitude'],
      [
        'Alder',
        createNumberCell(53.8213, '0.0'),
        createNumberCell(-1.5, '0.0;[Red]0.0'),
      ],
    ]).toBuffer();
    expect((await planFile(content)).customers).toMatchObject([
      { sites: [{ lat: 53.8213, lng: -1.5 }] },
    ]);
  });

  test('is found on a later sheet, below blank rows and past column Z', async () => {
    const padding = Array(26).fill(null);
    const content = await writeExcelFile([
      { sheet: 'Cover', data: [[createNumberCell(7, '000')]] },
      {
        sheet: 'North & South',
        data: [
          [],
          ['Customer', ...padding, 'Customer no.'],
          [],
          ['Alder', ...padding, createNumberCell(42, '00000')],
        ],
      },
    ]).toBuffer();
    expect((await planFile(content)).customers).toMatchObject([
      { name: 'Alder', number: '00042' },
    ]);
  });
});

test('a row with an error cell is left out, as in a CSV file', async () => {
  const content = replaceXml(
    await createWorkbook('Phone', 333, '0'),
    /<c r="E2".*?<\/c>/,
    '<c r="E2" t="e"><f>#REF!</f><v>#REF!</v></c>',
  );
  expect(await planFile(content)).toMatchObject({
    customers: [],
    problems: [{ row: 2, code: 'invalid_value', value: '#REF!' }],
  });
});
