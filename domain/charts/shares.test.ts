import { findSliceIndex, limitShares, listShares } from './shares';

const SHARES = listShares([
  { label: 'small', value: 10 },
  { label: 'large', value: 40 },
  { label: 'medium', value: 30 },
]);

const getMergedLabel = (count: number) => `${count} others`;

test('listShares returns each fraction of the total, largest first', () => {
  expect(SHARES.map(({ label, fraction }) => [label, fraction])).toEqual([
    ['large', 0.5],
    ['medium', 0.375],
    ['small', 0.125],
  ]);
});

test('limitShares merges the shares that exceed the limit', () => {
  expect(limitShares(SHARES, 2, getMergedLabel)).toEqual([
    SHARES[0],
    { label: '2 others', value: 40, fraction: 0.5 },
  ]);
});

test('limitShares keeps a list that is at the limit', () => {
  expect(limitShares(SHARES, 3, getMergedLabel)).toEqual(SHARES);
});

test.each([
  [1, -10, 0],
  [1, 10, 0],
  [-10, 0, 1],
  [-1, -10, 2],
])('findSliceIndex maps the offset (%i, %i) to slice %i', (offsetX, offsetY, expectedIndex) => {
  expect(findSliceIndex(SHARES, offsetX, offsetY)).toBe(expectedIndex);
});
