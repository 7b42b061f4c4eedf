import { distinctNumber } from './distinctNumber';

test.each([
  ['Side plate', '27-INT-001', '27-INT-001'],
  ['Side plate', 'SIDE-PLATE', null],
  ['Side plate', 'SIDE-PLATE #2', '#2'],
  ['0.201" ID Custom Spacer (0.375" OD,0.625" L)', '0.201-ID-CUSTOM-SPACER-0.375-OD-0.625-L', null],
  ['1/2" Hex Bore Custom Spacer (0.75" OD,10.125" L)', '1/2-HEX-BORE-CUSTOM-SPACER-0.75-OD', null],
  ['26-HOP-010', '-010', null],
  ['A frame', 'A', 'A'],
  ['27-INT-0012', '27-INT-001', '27-INT-001'],
])('“%s” numbered %s shows %s', (name, partNumber, shown) => {
  expect(distinctNumber({ name, partNumber })).toBe(shown);
});
