import { compareReleases } from './release';

test('releases compare by number, not as text', () => {
  expect(['0.10.0', '1.0.0', '0.9.1', '0.9.0'].sort(compareReleases)).toEqual([
    '0.9.0',
    '0.9.1',
    '0.10.0',
    '1.0.0',
  ]);
});
