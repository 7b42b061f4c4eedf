import fc from 'fast-check';
import { barsFor, fitOf, statedLength } from './lengths';

test.each([
  ['Hex (1.5" L, 13.75mm OD)', 1.5],
  ['Spacer (1/8" L, 1-1/2" OD)', 0.125],
  ['Shaft, 1-1/2 in long', 1.5],
  ['6” L x 0.5” x 0.5” Nutstrip (0.500” Spacing)', 6],
  ['.500" OD Hex Stock (36")', 36],
  ['1/2in Hex Shaft - 36.0in (not tapped)', 36],
  ['Nut Strip (1/2" Square ,1"  , Tapped)', 1],
  ['Strip (1/2" Square, 1.25" and 3", Tapped)', 3],
  ['Hex shaft 1/2" x 36"', 36],
  ['Roller Chain (10 feet)', 120],
  ['Extrusion, length: 254mm', 10],
  ['Hex shaft (1/2")', null],
  ['Wheel (45A, 1" Wide, 1/2" Hex Bore)', null],
  ['Tube Plugs - 2x1 in. / 0.125 in.', null],
  ['43T 5M 9mm Wide Belt', null],
  ['Timing belt, 5M', null],
  ['73L #25 Chain', null],
  ['Shaft (1/0" L)', null],
])('%s is %s in long', (name, inches) => {
  expect(statedLength(name)).toEqual(inches && expect.closeTo(inches));
});

test.each([
  [3, 'Angle (12" L)', 'cut'],
  [1.0625, 'Hex (1.062" L)', 'whole'],
  [12, 'Angle (3" L)', 'tooLong'],
  [0.375, '#10-32 x 1" L SHCS', 'another'],
  [4, 'Lead screw (24" L)', 'cut'],
  [3, 'Angle', 'unknown'],
])('a %s in part of %s is %s', (inches, name, fit) => expect(fitOf(inches, name)).toBe(fit));

test.each([
  [[[8.875, 4]], 1],
  [[[9, 4]], 2],
  [[[20, 3]], 3],
  [
    [
      [20, 3],
      [15, 3],
    ],
    3,
  ],
  [
    [
      [36, 2],
      [35.95, 1],
    ],
    3,
  ],
  [[[5, 0]], 0],
])('the pieces %j take %d bars of 36 in', (cuts, bars) => {
  expect(
    barsFor(
      cuts.map(([inches, pieces]) => ({ inches, pieces })),
      36,
    ),
  ).toBe(bars);
});

test('it takes as many bars as placing each piece, longest first, in the first with room', () => {
  const cut = fc.record({ inches: fc.integer({ min: 1, max: 287 }).map((n) => n / 8), pieces: fc.nat(12) });
  fc.assert(
    fc.property(fc.array(cut, { maxLength: 8 }), (cuts) => {
      const rooms = [];
      for (const size of cuts
        .flatMap(({ inches, pieces }) => Array(pieces).fill(inches + 1 / 8))
        .sort((a, b) => b - a)) {
        const bar = rooms.findIndex((room) => room >= size);
        if (bar < 0) rooms.push(36 - size);
        else rooms[bar] -= size;
      }
      expect(barsFor(cuts, 36)).toBe(rooms.length);
    }),
    { seed: 2027 },
  );
});
