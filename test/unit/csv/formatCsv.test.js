import { formatCsv, formatCsvTime } from '../../../helpers/csv/formatCsv';

function formatCell(value) {
  const text = formatCsv([{ header: 'Value', getValue: (record) => record.value }], [{ value }]);
  return text.slice('\uFEFFValue\r\n'.length, -'\r\n'.length);
}

test('writes a byte order mark, the header and CRLF line ends', () => {
  const columns = [
    { header: 'Code', getValue: (site) => site.code },
    { header: 'Latitude', getValue: (site) => site.lat },
  ];

  const text = formatCsv(columns, [{ code: 'NK-1', lat: 0 }]);

  expect(text).toBe('\uFEFFCode,Latitude\r\nNK-1,0\r\n');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+254 700', `"'+254 700"`],
  ['-48 V plant', `"'-48 V plant"`],
  ['@gate', `"'@gate"`],
  ['=A1\nsecond line', `"'=A1\nsecond line"`],
])('keeps %j as text in a spreadsheet', (value, expectedCell) => {
  expect(formatCell(value)).toBe(expectedCell);
});

test('keeps a negative number a number', () => {
  expect(formatCell(-33.87)).toBe('-33.87');
});

test('writes null as an empty cell', () => {
  expect(formatCell(null)).toBe('');
});

test('quotes text that holds a semicolon', () => {
  expect(formatCell('gate; key')).toBe('"gate; key"');
});

test.each([
  ['Africa/Nairobi', '2025-05-03T00:05:00+03:00'],
  ['Asia/Kolkata', '2025-05-03T02:35:00+05:30'],
  ['America/St_Johns', '2025-05-02T18:35:00-02:30'],
  ['UTC', '2025-05-02T21:05:00+00:00'],
])('writes a time with the offset of %s', (timeZone, expectedText) => {
  expect(formatCsvTime(Date.parse('2025-05-02T21:05:00Z'), timeZone)).toBe(expectedText);
});
