// A sample part is a few flat outlines, each given a thickness. Its picture, drawing and STEP file all come
// from that one description. Lengths are in inches.

export type Point = readonly [x: number, y: number];

export interface Circle {
  centre: Point;
  radius: number;
}

/** A polygon's corners run anticlockwise. */
export type Loop = Circle | readonly Point[];

export interface Body {
  outline: Loop;
  holes: readonly Loop[];
  bottom: number;
  top: number;
}

export type Shape = readonly Body[];

export const isCircle = (loop: Loop): loop is Circle => 'radius' in loop;

export const circle = (diameter: number, centre: Point = [0, 0]): Circle => ({
  centre,
  radius: diameter / 2,
});

/** `turns` is the angle as a share of a full turn. */
export const polar = (radius: number, turns: number, [x, y]: Point = [0, 0]): Point => [
  x + radius * Math.cos(2 * Math.PI * turns),
  y + radius * Math.sin(2 * Math.PI * turns),
];

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

const CIRCLE_SIDES = 48;

export const cornersOf = (loop: Loop): readonly Point[] =>
  isCircle(loop) ? times(CIRCLE_SIDES, (side) => polar(loop.radius, side / CIRCLE_SIDES, loop.centre)) : loop;

/** Each item with the one after it, and the last with the first. */
export const aroundLoop = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.map((item, index) => [item, items[(index + 1) % items.length] ?? item]);

export interface Span {
  middle: number;
  length: number;
}

export function spanOf(values: readonly number[]): Span {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, length: high - low };
}

export function measure(shape: Shape): Record<'x' | 'y' | 'z', Span> {
  const corners = shape.flatMap(({ outline }) => cornersOf(outline));
  return {
    x: spanOf(corners.map(([x]) => x)),
    y: spanOf(corners.map(([, y]) => y)),
    z: spanOf(shape.flatMap(({ bottom, top }) => [bottom, top])),
  };
}
