import { photograph, type Face, type Vector } from './camera';
import { aroundLoop, type Shape } from './geometry';
import { encodeSquarePng } from './png';

export type Colour = readonly [red: number, green: number, blue: number];

const SIZE = 256;
/** Drawn at twice the size and averaged down, which smooths the edges. */
const DRAWN = 2 * SIZE;
const LIGHT: Vector = [-0.38, -0.72, 0.58];
const EDGE_WIDTH = 2;
const EDGE_BRIGHTNESS = 0.42;

/** The nearest face at each pixel, and how near it is. */
interface Picture {
  faces: (Face | undefined)[];
  nearness: Float32Array;
}

const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** Fills each row between alternate crossings of the face's edges, which leaves its holes open. */
function paint({ faces, nearness }: Picture, face: Face): void {
  const crossingsByRow = new Map<number, number[]>();
  let plane = 0;
  for (const [from, to] of face.loops.flatMap(aroundLoop)) {
    plane = dot(face.normal, from);
    for (let y = Math.ceil(Math.min(from[1], to[1])); y < Math.max(from[1], to[1]); y += 1) {
      const x = from[0] + ((y - from[1]) * (to[0] - from[0])) / (to[1] - from[1]);
      crossingsByRow.set(y, [...(crossingsByRow.get(y) ?? []), x]);
    }
  }
  const [normalX, normalY, normalZ] = face.normal;
  for (const [y, crossings] of crossingsByRow) {
    for (const [index, [left, right]] of aroundLoop(crossings.sort((a, b) => a - b)).entries()) {
      if (index % 2 === 1) continue;
      for (let x = Math.ceil(left); x < right; x += 1) {
        const pixel = y * DRAWN + x;
        const z = (plane - normalX * x - normalY * y) / normalZ;
        if (faces[pixel] && z <= (nearness[pixel] ?? z)) continue;
        faces[pixel] = face;
        nearness[pixel] = z;
      }
    }
  }
}

const NEIGHBOURS = [1, -1, DRAWN, -DRAWN].map((step) => step * EDGE_WIDTH);

/** Dark lines along the silhouette and the creases make a pale part show on a pale tile. */
function brightnessAt({ faces, nearness }: Picture, pixel: number, face: Face): number {
  for (const step of NEIGHBOURS) {
    const beside = faces[pixel + step];
    if (beside === face) continue;
    if (!beside) return EDGE_BRIGHTNESS;
    const drop = Math.abs((nearness[pixel] ?? 0) - (nearness[pixel + step] ?? 0));
    if (step > 0 && (dot(face.normal, beside.normal) < 0.8 || drop > 12)) return EDGE_BRIGHTNESS;
  }
  const sheen = 0.08 - (0.16 * pixel) / DRAWN ** 2;
  return 0.68 + 0.38 * dot(face.normal, LIGHT) + sheen;
}

const SAMPLES = [0, 1, DRAWN, DRAWN + 1];

/** A shaded picture of the shape on a transparent ground. */
export function drawThumbnail(shape: Shape, [red, green, blue]: Colour): Buffer {
  const picture: Picture = { faces: new Array(DRAWN ** 2), nearness: new Float32Array(DRAWN ** 2) };
  for (const face of photograph(shape, DRAWN)) paint(picture, face);

  const rgba = new Uint8ClampedArray(4 * SIZE ** 2);
  for (let pixel = 0; pixel < SIZE ** 2; pixel += 1) {
    const corner = 2 * (Math.floor(pixel / SIZE) * DRAWN + (pixel % SIZE));
    let covered = 0;
    let brightness = 0;
    for (const offset of SAMPLES) {
      const face = picture.faces[corner + offset];
      if (!face) continue;
      covered += 1;
      brightness += brightnessAt(picture, corner + offset, face);
    }
    if (covered === 0) continue;
    const mean = brightness / covered;
    rgba.set([red * mean, green * mean, blue * mean, (255 * covered) / SAMPLES.length], 4 * pixel);
  }
  return encodeSquarePng(new Uint8Array(rgba.buffer), SIZE);
}
