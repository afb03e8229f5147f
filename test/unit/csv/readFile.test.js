import { ASSET_IMPORT_FIELDS } from '../../../helpers/csv/assetFields';
import { guessColumns, setColumnIndex } from '../../../helpers/csv/guessColumns';
import { getCellText, parseTable, treatHeaderAsData } from '../../../helpers/csv/parseTable';
import { readFileText } from '../../../helpers/csv/readFileText';
import { SITE_IMPORT_FIELDS } from '../../../helpers/csv/siteFields';

function createFile(bytes) {
  return { size: bytes.length, readBytes: async () => bytes };
}

function parseSites(text) {
  return parseTable(text, SITE_IMPORT_FIELDS);
}

function withUserMessage(text) {
  return expect.objectContaining({ userMessage: expect.stringContaining(text) });
}

describe('readFileText', () => {
  test('decodes accents and drops the byte order mark', async () => {
    expect(await readFileText(createFile(Buffer.from('\uFEFFSão Tomé')))).toBe('São Tomé');
  });

  test.each([
    ['an .xlsx file', Buffer.from('504b0304140006000800c8a3cd34', 'hex')],
    ['UTF-16', Buffer.from('\uFEFFCode', 'utf16le')],
    ['Windows-1252', Buffer.from('São Tomé', 'latin1')],
  ])('says how to save %s', async (_, bytes) => {
    await expect(readFileText(createFile(bytes))).rejects.toEqual(withUserMessage('“CSV UTF-8”'));
  });

  test('refuses a file over 10 MB without reading it', async () => {
    const file = { size: 10_485_761, readBytes: jest.fn() };

    await expect(readFileText(file)).rejects.toEqual(withUserMessage('larger than 10 MB'));
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('parseTable', () => {
  test.each([
    ['commas', 'Code,Name\nA1,"Hill, north"\n'],
    ['semicolons', 'Code;Name\nA1;Hill, north\n'],
    ['tabs', 'Code\tName\nA1\tHill, north\n'],
    ['CRLF', 'Code,Name\r\nA1,"Hill, north"\r\n'],
    ['mixed line ends', 'Code,Name\rA1,"Hill, north"\n\r\n'],
    ['a title', 'Sites, by region, 2026\n\nCode;Name\nA1;Hill, north\n'],
    ['export details', 'Region,North\nDate,2026\nCode,Name\nA1,"Hill, north"\n'],
    ['a separator line', 'sep=;\nCode;Name\nA1;Hill, north\n'],
    ['empty rows', '\nCode,Name\n,\n \nA1,"Hill, north"\n,\n'],
    ['spaces after separators', 'Code, Name\nA1, "Hill, north"\n'],
    ['a repeated header', 'Code,Name\nA1,"Hill, north"\nCode,Name\n'],
    ['no-break spaces', 'Code,Name\nA1\u00A0,"Hill,\u00A0north"\n'],
  ])('reads a file with %s like a clean one', (_, text) => {
    const { headers, rows } = parseSites(text);

    expect([headers, ...rows.map((row) => [getCellText(row, 0), getCellText(row, 1)])]).toEqual([
      ['Code', 'Name'],
      ['A1', 'Hill, north'],
    ]);
  });

  test('numbers lines past a title, an empty row and a line break in a cell', () => {
    const { rows } = parseSites('Sites\nCode,Address\nA1,"first\nsecond"\n\nA2,third\n');

    expect(rows.map((row) => row.lineNumber)).toEqual([3, 6]);
  });

  test('finds a header whose names are all unknown', () => {
    const { headers } = parseSites('Standorte\nKennung;Breite;Länge\nA1;48,1;11,5\n');

    expect(headers).toEqual(['Kennung', 'Breite', 'Länge']);
  });

  test('keeps the first row of a file without column names', () => {
    const { rows } = treatHeaderAsData(parseSites('A1\nA2\n'));

    expect(rows.map((row) => row.cells)).toEqual([['A1'], ['A2']]);
  });

  test('accepts 20,000 rows', () => {
    expect(parseSites(`Code\n${'A1\n'.repeat(20_000)}`).rows).toHaveLength(20_000);
  });

  test.each([
    ['This file is empty', ' \n'],
    ['no rows below its column names', 'Code,Name\n'],
    ['Line 3 has a quotation mark', 'Code,Name\nA1,Hill\nA2,"Ridge\nA3,Vale\n'],
    ['more than 20,000 rows', `Code\n${'A1\n'.repeat(20_001)}`],
    ['more than 500 columns', `Code${',x'.repeat(500)}\nA1\n`],
  ])('refuses a file with the cause "%s"', (cause, text) => {
    expect(() => parseSites(text)).toThrow(withUserMessage(cause));
  });
});

describe('guessColumns', () => {
  test.each([
    [['SITE_ID', 'SiteName', 'Région'], { code: 0, name: 1, groupName: 2 }],
    [['Year', 'RFNSA ID', 'Latitude (WGS84)', 'GPS Long'], { code: 1, lat: 2, lng: 3 }],
    [['ID', 'Gateway ID', 'Site code'], { code: 2, gatewayId: 1 }],
    [['Postal code', 'Landlord name', 'Lat/Long'], { coordinates: 2 }],
    [['Coordinates', 'Lat', 'Lon'], { lat: 1, lng: 2 }],
  ])('matches the site headers %j', (headers, expectedIndexes) => {
    expect(guessColumns(headers, SITE_IMPORT_FIELDS)).toEqual(expectedIndexes);
  });

  test('tells a tank capacity from a rated capacity', () => {
    const headers = ['Fuel tank capacity', 'DG capacity (kVA)'];

    expect(guessColumns(headers, ASSET_IMPORT_FIELDS)).toEqual({ tankLitres: 0, ratedValue: 1 });
  });

  test('drops latitude and longitude when one column is chosen for both', () => {
    const field = SITE_IMPORT_FIELDS.find(({ key }) => key === 'coordinates');

    expect(setColumnIndex({ code: 0, lat: 1, lng: 2 }, field, 3)).toEqual({
      code: 0,
      coordinates: 3,
    });
  });
});
