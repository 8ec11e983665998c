import { countLitSegments, formatDbfs } from '../meter-scale';

test.each([
  [-Infinity, 0],
  [-60, 0],
  [-36, 7],
  [-24, 14],
  [-12, 22],
  [-6, 29],
  [0, 36],
  [6, 36],
])('%d dBFS lights %d segments', (dbfs, expectedCount) => {
  expect(countLitSegments(dbfs)).toBe(expectedCount);
});

test.each([
  [-Infinity, '−∞'],
  [-3.21, '−3.2'],
  [-0.01, '0.0'],
  [0, '0.0'],
  [0.4, '+0.4'],
  [700, '+99.9'],
])('%d dBFS is displayed as %s', (dbfs, expectedText) => {
  expect(formatDbfs(dbfs)).toBe(expectedText);
});
