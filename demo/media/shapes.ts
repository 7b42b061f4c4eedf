import { circle, polar, times, type Body, type Loop, type Point, type Shape } from './geometry';

const BOLT_HOLE = 0.196;
const BEARING_BORE = 1.125;

const body = (outline: Loop, top: number, holes: readonly Loop[] = [], bottom = 0): Body => ({
  outline,
  holes,
  bottom,
  top,
});

const QUADRANTS: Point[] = [
  [1, 1],
  [-1, 1],
  [-1, -1],
  [1, -1],
];

const rectangle = (width: number, height: number): Point[] =>
  QUADRANTS.map(([x, y]) => [(x * width) / 2, (y * height) / 2]);

const arc = (radius: number, from: number, to: number, centre?: Point, corners = 25): Point[] =>
  times(corners, (index) => polar(radius, from + ((to - from) * index) / (corners - 1), centre));

const rounded = (width: number, height: number, radius = 0.4): Point[] =>
  rectangle(width - 2 * radius, height - 2 * radius).flatMap((centre, quarter) =>
    arc(radius, quarter / 4, (quarter + 1) / 4, centre, 5),
  );

const hexagon = (acrossFlats = 0.5): Point[] =>
  times(6, (side) => polar(acrossFlats / Math.sqrt(3), side / 6));

const toothed = (teeth: number, radius: number, depth: number): Point[] =>
  times(teeth, (tooth) => [
    polar(radius - depth, tooth / teeth),
    polar(radius + depth, (tooth + 0.22) / teeth),
    polar(radius + depth, (tooth + 0.44) / teeth),
    polar(radius - depth, (tooth + 0.66) / teeth),
  ]).flat();

const holeRing = (count: number, radius: number, diameter: number, centre?: Point): Loop[] =>
  times(count, (index) => circle(diameter, polar(radius, (index + 0.5) / count, centre)));

const cornerHoles = (width: number, height: number): Loop[] =>
  rectangle(width - 0.8, height - 0.8).map((centre) => circle(BOLT_HOLE, centre));

export const panel = (width: number, height: number, thickness = 0.125): Shape => [
  body(rounded(width, height), thickness, cornerHoles(width, height)),
];

/** Lightened by a pair of triangular pockets in each cell of a grid. */
export function trussPlate(width: number, height: number, columns: number, rows = 1): Shape {
  const [cellWidth, cellHeight] = [(width - 1.2) / columns, (height - 1.2) / rows];
  const pockets = times(columns * rows, (cell) => {
    const x = ((cell % columns) - (columns - 1) / 2) * cellWidth;
    const y = (Math.floor(cell / columns) - (rows - 1) / 2) * cellHeight;
    const pocket: Point[] = [
      [-0.43, -0.43],
      [0.3, -0.43],
      [-0.43, 0.3],
    ];
    return [1, -1].map((flip) =>
      pocket.map(([u, v]): Point => [x + flip * u * cellWidth, y + flip * v * cellHeight]),
    );
  });
  return [body(rounded(width, height), 0.25, [...pockets.flat(), ...cornerHoles(width, height)])];
}

/** A row of bearing bores, each inside a ring of bolt holes. */
export function bearingPlate(width: number, height: number, bores: number): Shape {
  const holes = times(bores, (index) => {
    const centre: Point = [((index - (bores - 1) / 2) * (width - 0.8)) / bores, 0];
    return [circle(BEARING_BORE, centre), ...holeRing(6, 0.9, BOLT_HOLE, centre)];
  });
  return [body(rounded(width, height), 0.25, [...holes.flat(), ...cornerHoles(width, height)])];
}

export function gusset(leg: number): Shape {
  const outline: Point[] = [
    [0, 0],
    [leg, 0],
    [leg, 1],
    [1, leg],
    [0, leg],
  ];
  const along = times(leg - 1, (index) => index + 1.5);
  const centres = [
    [0.5, 0.5] as const,
    ...along.flatMap((at): Point[] => [
      [at, 0.5],
      [0.5, at],
    ]),
  ];
  const holes = centres.map((centre) => circle(BOLT_HOLE, centre));
  return [body(outline, 0.125, [...holes, circle(leg / 4, [leg * 0.4, leg * 0.4])])];
}

/** Part of a ring, `turns` of the way round. */
export function curvedPlate(radius: number, turns: number): Shape {
  const outline = [...arc(radius, 0.2, 0.2 + turns), ...arc(radius * 0.68, 0.2 + turns, 0.2)];
  const holes = arc(radius * 0.84, 0.23, 0.17 + turns, undefined, 5).map((centre) =>
    circle(radius / 8, centre),
  );
  return [body(outline, 0.25, holes)];
}

export function hook(shank: number): Shape {
  const outline: Point[] = [[1, -shank], [2, -shank], ...arc(2, 0, 0.6), ...arc(1, 0.6, 0)];
  return [
    body(
      outline,
      0.25,
      times(3, (index) => circle(BOLT_HOLE, [1.5, 0.5 + index - shank])),
    ),
  ];
}

export function bracket(leg: number, width: number): Shape {
  const outline: Point[] = [
    [0, 0],
    [leg, 0],
    [leg, 0.2],
    [0.5, 0.2],
    [0.2, 0.5],
    [0.2, leg],
    [0, leg],
  ];
  return [body(outline, width)];
}

export const block = (width: number, height: number): Shape => [
  body(rounded(width, height, 0.2), 0.75, [circle(0.875), ...cornerHoles(width, height)]),
];

export const tube = (width: number, length: number): Shape => [
  body(rectangle(width, 1), length, [rectangle(width - 0.25, 0.75)]),
];

export const hexShaft = (length: number): Shape => [body(hexagon(), length, [circle(0.159)])];

export const roller = (diameter: number, length: number): Shape => [
  body(circle(diameter), length, [circle(diameter - 0.25)]),
];

export const spacer = (diameter: number, length: number): Shape => [
  body(circle(diameter), length, [hexagon()]),
];

/** 20 teeth to each inch of diameter. */
export function gear(teeth: number): Shape {
  const pockets = teeth >= 48 ? holeRing(6, teeth / 66, teeth / 100) : [];
  return [body(toothed(teeth, teeth / 40, 0.055), 0.375, [hexagon(), ...pockets])];
}

export function pulley(teeth: number): Shape {
  const radius = teeth * 0.0313;
  return [
    body(circle(2 * radius + 0.35), 0.08, [hexagon()]),
    body(toothed(teeth, radius, 0.04), 0.7, [hexagon()], 0.08),
  ];
}

export const wheel = (diameter: number): Shape => [
  body(circle(diameter), 1, [hexagon(), ...holeRing(7, diameter * 0.3, diameter * 0.2)]),
];

export const motor = (diameter: number, length: number): Shape => [
  body(circle(diameter), length, holeRing(6, diameter * 0.4, BOLT_HOLE)),
  body(circle(0.75), length + 0.15, [], length),
  body(circle(0.315), length + 1.2, [], length + 0.15),
];

export const bearing = (): Shape => [
  body(circle(1.225), 0.06, [hexagon()]),
  body(circle(BEARING_BORE), 0.28, [hexagon()], 0.06),
  body(circle(0.75), 0.32, [hexagon()], 0.28),
];

export const enclosure = (width: number, height: number): Shape => [
  body(rounded(width, height, 0.2), 0.3, cornerHoles(width, height)),
  body(rounded(width - 1.3, height - 0.3, 0.2), 0.95, [], 0.3),
];

export const screw = (length: number): Shape => [
  body(circle(0.19), length),
  body(circle(0.31), length + 0.19, [hexagon(0.156)], length),
];

export const nut = (): Shape => [
  body(hexagon(0.375), 0.17, [circle(0.19)]),
  body(circle(0.33), 0.24, [circle(0.19)], 0.17),
];
