import { interpretTexts } from '../../../helpers/csv/notations';

function readDate(text) {
  return interpretTexts('dateOrder', [text], ',').getValue(text);
}

function readNumber(text) {
  return interpretTexts('decimalMark', [text], ';').getValue(text);
}

describe('dates', () => {
  test.each([
    '2024-03-31',
    '2024/3/31',
    '20240331',
    '31/03/2024',
    '3/31/2024',
    '3/31/24',
    '31.03.2024',
    '31 Mar 2024',
    '31-MAR-24',
    'March 31st, 2024',
    'Sunday, 31 March 2024',
    '2024-03-31T23:30:00+03:00',
    '3/31/2024 12:00 AM',
    '45382',
  ])('reads %s', (text) => {
    expect(readDate(text)).toBe('2024-03-31');
  });

  test.each(['30/02/2024', '2024', 'Mar-24', '2024-31-03', 'soon'])(
    'finds no date in %s',
    (text) => {
      expect(readDate(text)).toBeNull();
    },
  );

  test('asks when no date shows the order', () => {
    const { question } = interpretTexts('dateOrder', ['05/05/2024', '01/02/2024'], ',');

    expect(question).toEqual({
      text: '01/02/2024',
      choices: [
        { option: 'dayFirst', value: '2024-02-01' },
        { option: 'monthFirst', value: '2024-01-02' },
      ],
    });
  });

  test('follows the answer', () => {
    const { getValue } = interpretTexts('dateOrder', ['01/02/2024'], ',');

    expect(getValue('01/02/2024', 'monthFirst')).toBe('2024-01-02');
  });

  test('takes the order from another date of the file', () => {
    const { question, getValue } = interpretTexts('dateOrder', ['01/02/2024', '1/31/2024'], ',');

    expect([question, getValue('01/02/2024')]).toEqual([null, '2024-01-02']);
  });

  test('takes no order from an ISO date', () => {
    const { question } = interpretTexts('dateOrder', ['2024-01-31', '01/02/2024'], ',');

    expect(question.text).toBe('01/02/2024');
  });

  test('asks when the file mixes orders', () => {
    const { question } = interpretTexts('dateOrder', ['31/1/2024', '1/31/2024', '1/2/2024'], ',');

    expect(question.text).toBe('1/2/2024');
  });
});

describe('numbers', () => {
  test.each([
    '1234.5',
    '1234,5',
    '1,234.5',
    '1.234,5',
    '1 234,5',
    "1'234.5",
    '1.2345E+03',
    '1234.5 L',
  ])('reads %s', (text) => {
    expect(readNumber(text)).toBe(1234.5);
  });

  test.each(['about 12', '1,2,3', '2 x 100', 'Infinity'])('finds no number in %s', (text) => {
    expect(readNumber(text)).toBeNull();
  });

  test.each(['1,200', '1.200'])('asks what %s means', (text) => {
    expect(interpretTexts('decimalMark', [text], ',').question.text).toBe(text);
  });

  test('takes the decimal mark from another number of the file', () => {
    expect(interpretTexts('decimalMark', ['1.125', '16,5'], ',').getValue('1.125')).toBe(1125);
  });

  test('reads three decimals between commas without asking', () => {
    const { question, getValue } = interpretTexts('decimalMark', ['1.125', '200'], ',');

    expect([question, getValue('1.125')]).toEqual([null, 1.125]);
  });
});
