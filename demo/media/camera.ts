import { aroundLoop, cornersOf, measure, spanOf, type Body, type Point, type Shape } from './geometry';

/** On screen, x runs right, y down and z towards the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

/** A flat face, as its outline and then its holes. */
export interface Face {
  loops: Vector[][];
  normal: Vector;
}

const TURN = 0.62;
const TILT = 0.72;
const SHARE_OF_PICTURE = 0.82;

/** A yard of tube would be a hairline, so a long part is drawn no longer than this many widths. */
const LONGEST = 6;

function facesOf({ outline, holes, bottom, top }: Body): Face[] {
  const loops = [cornersOf(outline), ...holes.map((hole) => [...cornersOf(hole)].reverse())];
  const at = ([x, y]: Point, z: number): Vector => [x, y, z];
  const cap = (z: number, facing: number): Face => ({
    loops: loops.map((loop) => loop.map((corner) => at(corner, z))),
    normal: [0, 0, facing],
  });
  const walls = loops.flatMap(aroundLoop).map(([from, to]): Face => {
    const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
    const length = Math.hypot(dx, dy);
    return {
      loops: [[at(from, bottom), at(to, bottom), at(to, top), at(from, top)]],
      normal: [dy / length, -dx / length, 0],
    };
  });
  return [cap(bottom, -1), cap(top, 1), ...walls];
}

/** The faces that look towards a viewer above one corner of the bench, fitted into a square of `size` pixels. */
export function photograph(shape: Shape, size: number): Face[] {
  const extent = measure(shape);
  const width = Math.max(extent.x.length, extent.y.length);
  const liesDown = extent.z.length > 0.9 * width;
  const shortening = Math.min(1, (LONGEST * width) / extent.z.length);

  const view = ([x, y, z]: Vector): Vector => {
    const [away, up] = liesDown ? [-z, y] : [y, z];
    const across = x * Math.cos(TURN) + away * Math.sin(TURN);
    const behind = away * Math.cos(TURN) - x * Math.sin(TURN);
    return [
      across,
      -up * Math.cos(TILT) - behind * Math.sin(TILT),
      up * Math.sin(TILT) - behind * Math.cos(TILT),
    ];
  };
  const faces = shape
    .flatMap(facesOf)
    .map(({ loops, normal }) => ({
      loops: loops.map((loop) => loop.map(([x, y, z]) => view([x, y, z * shortening]))),
      normal: view(normal),
    }))
    .filter(({ normal }) => normal[2] > 0);

  const corners = faces.flatMap(({ loops }) => loops.flat());
  const across = spanOf(corners.map(([x]) => x));
  const down = spanOf(corners.map(([, y]) => y));
  const scale = (SHARE_OF_PICTURE * size) / Math.max(across.length, down.length);
  const fit = ([x, y, z]: Vector): Vector => [
    size / 2 + (x - across.middle) * scale,
    size / 2 + (y - down.middle) * scale,
    z * scale,
  ];
  return faces.map(({ loops, normal }) => ({ normal, loops: loops.map((loop) => loop.map(fit)) }));
}
