import { cornersOf, isCircle, measure, type Point, type Shape } from './geometry';

export interface TitleBlock {
  team: string;
  name: string;
  partNumber: string;
  material: string;
  quantity: number;
  steps: readonly string[];
}

// US Letter on its side, in points from the bottom left.
const PAGE = { width: 792, height: 612, margin: 24 };
const VIEWS = { width: 540, height: 330, gap: 90, middle: 370 };
const BLOCK = { left: 408, rowHeight: 34 };

const place = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

const line = (...points: Point[]): string =>
  `${points.map((point, index) => `${place(point)} ${index === 0 ? 'm' : 'l'}`).join(' ')} S`;

const box = (corner: Point, size: Point): string => `${place(corner)} ${place(size)} re S`;

/** ASCII only, in the reader's own Helvetica. */
const text = (at: Point, size: number, words: string): string =>
  `BT /F1 ${size} Tf ${place(at)} Td (${words.replace(/[\\()]/g, '\\$&')}) Tj ET`;

function widthDimension(left: number, right: number, y: number, inches: number): string[] {
  const ticks = [left, right].map((x) => line([x, y - 4], [x, y + 14]));
  return [
    line([left, y], [right, y]),
    ...ticks,
    text([(left + right) / 2 - 13, y - 15], 10, inches.toFixed(3)),
  ];
}

function heightDimension(bottom: number, top: number, x: number, inches: number): string[] {
  const ticks = [bottom, top].map((y) => line([x - 4, y], [x + 14, y]));
  return [
    line([x, bottom], [x, top]),
    ...ticks,
    text([x - 40, (bottom + top) / 2 - 3], 10, inches.toFixed(3)),
  ];
}

/** The outline seen face on and, beside it, from the side. */
function views(shape: Shape): string[] {
  const { x, y, z } = measure(shape);
  const scale = Math.min((VIEWS.width - VIEWS.gap) / (x.length + z.length), VIEWS.height / y.length, 144);
  const left = (PAGE.width - VIEWS.gap - (x.length + z.length) * scale) / 2;
  const right = left + x.length * scale;
  const side = right + VIEWS.gap;
  const bottom = VIEWS.middle - (y.length * scale) / 2;
  const onPage = ([u, v]: Point): Point => [
    (left + right) / 2 + (u - x.middle) * scale,
    VIEWS.middle + (v - y.middle) * scale,
  ];

  const faceOn = shape
    .flatMap(({ outline, holes }) => [outline, ...holes])
    .map((loop) => cornersOf(loop).map(onPage));
  const sideOn = shape.map((body) => {
    const height = measure([body]).y.length * scale;
    return box(
      [side + body.bottom * scale, VIEWS.middle - height / 2],
      [(body.top - body.bottom) * scale, height],
    );
  });
  return [
    '1.1 w 1 j',
    ...faceOn.map((corners) => line(...corners, ...corners.slice(0, 1))),
    ...sideOn,
    '0.4 w',
    ...widthDimension(left, right, bottom - 20, x.length),
    ...widthDimension(side, side + z.length * scale, bottom - 20, z.length),
    ...heightDimension(bottom, bottom + y.length * scale, left - 20, y.length),
  ];
}

function notes(shape: Shape, { steps }: TitleBlock): string[] {
  const holes = shape.flatMap((body) => body.holes.filter(isCircle));
  const diameters = new Set(holes.map(({ radius }) => (2 * radius).toFixed(3)));
  const sentences = [
    'Dimensions are in inches, +/- 0.005. Do not scale.',
    ...(diameters.size > 0 ? [`Holes go through. Diameters: ${[...diameters].join(', ')}.`] : []),
    ...(steps.length > 0 ? [`Process: ${steps.join(', ')}.`] : []),
    'A sample part, not a tested design.',
  ];
  return sentences.map((words, index) =>
    text([PAGE.margin + 16, 104 - 16 * index], 9, `${index + 1}. ${words}`),
  );
}

function titleBlock({ team, name, partNumber, material, quantity }: TitleBlock): string[] {
  const rowsFromBottom = [
    { TEAM: team, QUANTITY: String(quantity) },
    { 'PART NUMBER': partNumber, MATERIAL: material },
    { PART: name },
  ];
  return rowsFromBottom.flatMap((cells, row) =>
    Object.entries(cells).flatMap(([label, value], column, { length }) => {
      const width = (PAGE.width - PAGE.margin - BLOCK.left) / length;
      const [x, y] = [BLOCK.left + column * width, PAGE.margin + row * BLOCK.rowHeight];
      return [
        box([x, y], [width, BLOCK.rowHeight]),
        text([x + 6, y + 24], 6, label),
        text([x + 6, y + 8], 12, value),
      ];
    }),
  );
}

function onePagePdf(content: string): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE.width} ${PAGE.height}] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let file = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [number, object] of objects.entries()) {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${number + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + index + trailer, 'latin1');
}

/** A dimensioned shop drawing, as a PDF. */
export function drawSheet(shape: Shape, title: TitleBlock): Buffer {
  const { width, height, margin } = PAGE;
  const border = box([margin, margin], [width - 2 * margin, height - 2 * margin]);
  return onePagePdf([border, ...titleBlock(title), ...notes(shape, title), ...views(shape)].join('\n'));
}
