import { cellKey, toCell } from './grid';

test.each([
  [45.4642, 9.19, '45.5,9.2'],
  [45.45, -45.45, '45.5,-45.5'],
  [0.15, -0.04, '0.2,0.0'],
  [-0.04, 179.96, '0.0,-180.0'],
  [10, 180.1, '10.0,-179.9'],
])('%f, %f is in cell %s', (lat, lon, key) => {
  const cell = toCell(lat, lon);
  expect(cellKey(cell)).toBe(key);
  expect([cell.lat, cell.lon]).toEqual(key.split(',').map(Number));
});
