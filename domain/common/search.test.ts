import { searchFor } from './search';

test.each([
  ['', true],
  ['ac-1 ECROU', true],
  ['1/2”', true],
  ['ecrou gear', false],
])('searching for “%s” finds the nut: %s', (search, found) => {
  expect(searchFor(search)('1/2" Écrou', null, 'AC-1')).toBe(found);
});
