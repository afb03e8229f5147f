import { range, sum, sumBy } from 'es-toolkit';
import { memoizeChunks } from '../../../helpers/memoizeChunks';

const ITEMS = range(300).map(() => ({ value: 1 }));

let sumValues;
let listChunkSums;

beforeEach(() => {
  sumValues = jest.fn((items) => sumBy(items, ({ value }) => value));
  listChunkSums = memoizeChunks(sumValues);
  listChunkSums(ITEMS);
  sumValues.mockClear();
});

test('computes only the chunk of a replaced item', () => {
  listChunkSums(ITEMS.with(200, { value: 5 }));

  expect(sumValues).toHaveBeenCalledTimes(1);
});

test.each([
  ['replaced', ITEMS.with(200, { value: 5 }), 304],
  ['inserted', ITEMS.toSpliced(1, 0, { value: 5 }), 305],
  ['removed from the end', ITEMS.slice(0, -1), 299],
])('reflects an item that is %s', (_change, items, expectedSum) => {
  expect(sum(listChunkSums(items))).toBe(expectedSum);
});
