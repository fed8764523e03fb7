import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { createImage } from '../support/jobFixture';
import { planFile } from './planFile';

const photo = await createImage().jpeg().toBuffer();

const CLEAN_FILE =
  'Name,Contact,E-mail\nCafé Müller,Jana Vogt,jana@cafe.example\nHill Books,,\n';
const CLEAN_RESULT = {
  customers: [
    {
      name: 'Café Müller',
      contactName: 'Jana Vogt',
      contactEmail: 'jana@cafe.example',
    },
    { name: 'Hill Books', contacts: [] },
  ],
  problems: [],
};

describe('a file as people save it', () => {
  test.each(
    Object.entries({
      semicolons: CLEAN_FILE.replaceAll(',', ';'),
      tabs: CLEAN_FILE.replaceAll(',', '\t'),
      pipes: CLEAN_FILE.replaceAll(',', '|'),
      'Windows line ends': CLEAN_FILE.replaceAll('\n', '\r\n'),
      'classic Mac line ends': CLEAN_FILE.replaceAll('\n', '\r'),
      'mixed line ends': CLEAN_FILE.replace('\n', '\r\n'),
      'a sep= line': `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`,
      'a title with separators': `Customers; as of May 3, 2026\n\n${CLEAN_FILE}`,
      'an upper-case header': CLEAN_FILE.replace(/.*/, header =>
        header.toUpperCase(),
      ),
      'short rows': CLEAN_FILE.replace(',,', ''),
      'blank rows': CLEAN_FILE.replaceAll('\n', '\n\n,,\n \n'),
      'spaces around quoted cells': CLEAN_FILE.replace(
        'Jana Vogt',
        ' "Jana Vogt" ',
      ),
      'a repeated header': CLEAN_FILE.replace(
        'Hill',
        'Name,Contact,E-mail\nHill',
      ),
      'decomposed accents': CLEAN_FILE.normalize('NFD'),
      'no-break spaces': CLEAN_FILE.replaceAll(' ', '\u00a0'),
      'a mailto link': CLEAN_FILE.replace('jana@', 'mailto:jana@'),
      'a name around the address': CLEAN_FILE.replace(
        'jana@cafe.example',
        'Jana <jana@cafe.example>',
      ),
      'Windows-1252': iconv.encode(CLEAN_FILE, 'windows-1252'),
      'UTF-16BE': iconv.encode(CLEAN_FILE, 'utf-16be', { addBOM: true }),
    }),
  )('gives the clean result with %s', async (_kind, content) => {
    expect(await planFile(content)).toMatchObject(CLEAN_RESULT);
  });

  test('keeps a comma in a list with one column', async () => {
    const { customers } = await planFile('Firma\nMeier, Schulz KG\n');
    expect(customers).toMatchObject([{ name: 'Meier, Schulz KG' }]);
  });

  test('keeps typed quotation marks', async () => {
    const { customers } = await planFile(
      'Name,Notes\n"The Mill" Ltd,Use the 12" pad\n',
    );
    expect(customers).toMatchObject([
      { name: '"The Mill" Ltd', notes: 'Use the 12" pad' },
    ]);
  });

  test.each(['-1.5', '"-1,5"', '(1.5)', '1.5-', '-1.5E+00', '−１.５'])(
    'reads the coordinate %s',
    async lng => {
      const { customers } = await planFile(`Name,Lat,Lng\nAlder,53,${lng}`);
      expect(customers).toMatchObject([{ sites: [{ lng: -1.5 }] }]);
    },
  );

  test('puts the street first in any column order', async () => {
    const { customers } = await planFile(
      'City,Street,Name\nBristol,12 Quay Street,Alder',
    );
    expect(customers).toMatchObject([
      { sites: [{ address: '12 Quay Street, Bristol' }] },
    ]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { problems } = await planFile(
      'Title\n\nName,Notes\nAlder,"Two\nlines"\n\n,No name\n',
    );
    expect(problems).toMatchObject([{ row: 6 }]);
  });
});

describe('column names', () => {
  test.each([
    [
      'Outlook',
      'First Name,Last Name,Company,Business Street,Business City,Business State,Business Postal Code,Business Fax,Home Phone,Business Phone,E-mail Address,E-mail Type\nMaya,Okafor,Alder,5 Main St,Austin,TX,78701,111,222,333,maya@alder.example,SMTP',
      '5 Main St, Austin, TX 78701',
    ],
    [
      'Google Contacts',
      'Name,Given Name,Family Name,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Phone 3 - Type,Phone 3 - Value,Address 1 - Formatted,Address 1 - Street,Organization 1 - Name\nMaya Okafor,Maya,Okafor,maya@alder.example,Work Fax,111,Mobile,222,Work,333,"5 Main St\nAustin",5 Main St,Alder',
      '5 Main St, Austin',
    ],
    [
      'German',
      'Firma;Vorname;Name;Straße;Hausnummer;PLZ;Ort;Telefax;Mobil;Telefon geschäftlich;E-Mail-Adresse\nAlder;Maya;Okafor;Hauptstraße;5;10115;Berlin;111;222;333;maya@alder.example',
      'Hauptstraße 5, 10115 Berlin',
    ],
    [
      'French',
      'Société;Prénom;Nom;Rue (bureau);Code postal (bureau);Ville (bureau);Rue (domicile);Télécopie (bureau);Téléphone (bureau);Adresse de messagerie\nAlder;Maya;Okafor;5 rue Haute;75001;Paris;9 rue Basse;111;333;maya@alder.example',
      '5 rue Haute, 75001 Paris',
    ],
    [
      'Spanish',
      'Razón social;Nombre;Apellidos;Dirección;C.P.;Población;Fax;Móvil;Teléfono;Correo electrónico\nAlder;Maya;Okafor;Calle Mayor 5;28013;Madrid;111;222;333;maya@alder.example',
      'Calle Mayor 5, 28013 Madrid',
    ],
  ])(
    'of %s give the firm, its contact and the business phone',
    async (_source, content, address) => {
      const { customers } = await planFile(content);
      expect(customers).toMatchObject([
        {
          name: 'Alder',
          contacts: [
            { name: 'Maya Okafor', email: 'maya@alder.example', phone: '333' },
          ],
          sites: [{ address }],
        },
      ]);
    },
  );

  test('"Name" beside a company column is the contact', async () => {
    const { customers } = await planFile('Name,Company\nMaya Okafor,Alder');
    expect(customers).toMatchObject([
      { name: 'Alder', contactName: 'Maya Okafor' },
    ]);
  });

  test('a fax is never the phone', async () => {
    const { customers } = await planFile(
      'Company,Phone (fax),Fax number,Phone\nAlder,111,222,',
    );
    expect(customers).toMatchObject([{ phone: '' }]);
  });
});

test.each([
  ['extra_cells', 'Name,Phone\nMeier, Schulz KG,333'],
  ['invalid_position', 'Name,Lat,Lng\nAlder,52.5,'],
  ['invalid_position', 'Name,Lat,Lng\nAlder,525.2,13'],
  ['rounded_number', 'Name,Phone\nAlder,4.93056E+11'],
  ['invalid_value', 'Name,Active\nAlder,maybe'],
  ['too_long', `Name,Phone\n${'A'.repeat(201)},333`],
  ['invalid_value', 'Name,Phone\nAlder,#NAME?'],
  ['summary_row', 'Name,Balance\n-----,-----'],
  ['summary_row', 'Name,Balance\nTOTAL,120.00'],
  ['summary_row', 'First name,Last name,Company\nTotal,,'],
  ['summary_row', 'First name,Last name,Company\n```'],
  ['invalid_value', 'Name,Phone\nAlder\0,333'],
])('a row is left out as %s', async (code, content) => {
  expect(await planFile(content)).toMatchObject({
    customers: [],
    problems: [{ row: 2, code }],
  });
});

test.each([
  ['an empty file', 'import_empty', () => ''],
  ['a PDF', 'import_not_a_table', () => '%PDF-1.7\n/Name\nAlder'],
  [
    'an image',
    'import_not_a_table',
    () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
  ],
  ['a photo', 'import_not_a_table', () => photo],
  ['JSON', 'import_not_a_table', () => '[{"name": "Alder"}]'],
  [
    'a ZIP that is no workbook',
    'import_not_a_table',
    () => zipSync({ 'a.txt': Buffer.from('Name') }),
  ],
  [
    'an XLS workbook',
    'import_legacy_workbook',
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  ],
  [
    'a table with no name column',
    'import_no_name_column',
    () => 'Phone,E-mail\n333,a@b.example',
  ],
  [
    'an unclosed quotation mark',
    'import_unclosed_quote',
    () => 'Name,Notes\n"Alder,x\nBirch,y',
  ],
  [
    'a quotation mark that joins rows',
    'import_unclosed_quote',
    () => 'Name,Notes\n"Alder,x\nBirch,"y"\n',
  ],
  [
    '20,001 rows',
    'import_too_many_rows',
    () => `Name\n${'Alder\n'.repeat(20_001)}`,
  ],
  [
    '501 columns',
    'import_too_many_columns',
    () => `Name${',x'.repeat(500)}\nAlder`,
  ],
  [
    '101 MB unpacked',
    'import_too_large',
    () => zipSync({ 'a.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 }),
  ],
])('refuses %s', async (_kind, code, createContent) => {
  await expect(planFile(createContent())).rejects.toMatchObject({
    problem: { code },
  });
});
