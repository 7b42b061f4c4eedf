import { aroundLoop, isCircle, polar, type Body, type Loop, type Point, type Shape } from './geometry';

const MM_PER_INCH = 25.4;

type Triple = readonly [number, number, number];
const UP: Triple = [0, 0, 1];

const flag = (value: boolean): string => (value ? '.T.' : '.F.');
const millimetres = (inches: number): string => (inches * MM_PER_INCH).toFixed(8);

/** The numbered entities of an ISO 10303-21 file. Each method returns a reference to what it added. */
class Entities {
  readonly lines: string[] = [];

  add(entity: string): string {
    const reference = `#${this.lines.length + 1}`;
    this.lines.push(`${reference}=${entity};`);
    return reference;
  }

  point(at: Triple): string {
    return this.add(`CARTESIAN_POINT('',(${at.map(millimetres)}))`);
  }

  direction(along: Triple): string {
    return this.add(`DIRECTION('',(${along.map((part) => (part / Math.hypot(...along)).toFixed(12))}))`);
  }

  axes(at: Triple, normal = UP, across: Triple = [1, 0, 0]): string {
    return this.add(
      `AXIS2_PLACEMENT_3D('',${this.point(at)},${this.direction(normal)},${this.direction(across)})`,
    );
  }

  line(from: Triple, along: Triple): string {
    return this.add(`LINE('',${this.point(from)},${this.add(`VECTOR('',${this.direction(along)},1.)`)})`);
  }

  edge(from: string, to: string, curve: string, withCurve = true): string {
    return this.add(`EDGE_CURVE('',${from},${to},${curve},${flag(withCurve)})`);
  }

  bound(edges: [edge: string, forward: boolean][], isOuter: boolean, forward = true): string {
    const oriented = edges.map(([edge, sense]) => this.add(`ORIENTED_EDGE('',*,*,${edge},${flag(sense)})`));
    const loop = this.add(`EDGE_LOOP('',(${oriented}))`);
    return this.add(`${isOuter ? 'FACE_OUTER_BOUND' : 'FACE_BOUND'}('',${loop},${flag(forward)})`);
  }

  face(bounds: string[], surface: string, facesOutward = true): string {
    return this.add(`ADVANCED_FACE('',(${bounds}),${this.add(surface)},${flag(facesOutward)})`);
  }
}

/** The walls along one loop, with their top and bottom edges. A hole's run clockwise, and a circle is two halves. */
function addWalls(
  file: Entities,
  loop: Loop,
  isOuter: boolean,
  { bottom, top }: Body,
): Record<'face' | 'bottom' | 'top', string>[] {
  const anticlockwise = isCircle(loop)
    ? [0, 0.5].map((turns) => polar(loop.radius, turns, loop.centre))
    : loop;
  const posts = (isOuter ? anticlockwise : [...anticlockwise].reverse()).map((at: Point) => {
    const vertex = (z: number): string => file.add(`VERTEX_POINT('',${file.point([...at, z])})`);
    const [foot, head] = [vertex(bottom), vertex(top)];
    return { at, foot, head, edge: file.edge(foot, head, file.line([...at, bottom], UP)) };
  });

  return aroundLoop(posts).map(([from, to]) => {
    const along: Triple = [to.at[0] - from.at[0], to.at[1] - from.at[1], 0];
    const sense = isOuter || !isCircle(loop);
    const curve = (z: number): string =>
      isCircle(loop)
        ? file.add(`CIRCLE('',${file.axes([...loop.centre, z])},${millimetres(loop.radius)})`)
        : file.line([...from.at, z], along);
    const surface = isCircle(loop)
      ? `CYLINDRICAL_SURFACE('',${file.axes([...loop.centre, bottom])},${millimetres(loop.radius)})`
      : `PLANE('',${file.axes([...from.at, bottom], [along[1], -along[0], 0], along)})`;
    const lower = file.edge(from.foot, to.foot, curve(bottom), sense);
    const upper = file.edge(from.head, to.head, curve(top), sense);
    const bound = file.bound(
      [
        [lower, true],
        [to.edge, true],
        [upper, false],
        [from.edge, false],
      ],
      true,
    );
    return { face: file.face([bound], surface, sense), bottom: lower, top: upper };
  });
}

function addSolid(file: Entities, body: Body): string {
  const loops = [body.outline, ...body.holes].map((loop, index) => addWalls(file, loop, index === 0, body));
  const caps = (['bottom', 'top'] as const).map((end) => {
    const bounds = loops.map((walls, index) =>
      file.bound(
        walls.map((wall) => [wall[end], true]),
        index === 0,
        end === 'top',
      ),
    );
    return file.face(bounds, `PLANE('',${file.axes([0, 0, body[end]])})`, end === 'top');
  });
  const shell = file.add(`CLOSED_SHELL('',(${[...caps, ...loops.flat().map(({ face }) => face)]}))`);
  return file.add(`MANIFOLD_SOLID_BREP('',${shell})`);
}

function addUnits(file: Entities): string {
  const length = file.add('(LENGTH_UNIT() NAMED_UNIT(*) SI_UNIT(.MILLI.,.METRE.))');
  const angle = file.add('(NAMED_UNIT(*) PLANE_ANGLE_UNIT() SI_UNIT($,.RADIAN.))');
  const solidAngle = file.add('(NAMED_UNIT(*) SI_UNIT($,.STERADIAN.) SOLID_ANGLE_UNIT())');
  const accuracy = file.add(
    `UNCERTAINTY_MEASURE_WITH_UNIT(LENGTH_MEASURE(1.E-06),${length},'distance_accuracy_value','')`,
  );
  return file.add(
    `(GEOMETRIC_REPRESENTATION_CONTEXT(3) GLOBAL_UNCERTAINTY_ASSIGNED_CONTEXT((${accuracy})) ` +
      `GLOBAL_UNIT_ASSIGNED_CONTEXT((${length},${angle},${solidAngle})) REPRESENTATION_CONTEXT('',''))`,
  );
}

function addProduct(file: Entities, partNumber: string): string {
  const application = file.add("APPLICATION_CONTEXT('automotive design')");
  file.add(
    `APPLICATION_PROTOCOL_DEFINITION('international standard','automotive_design',2000,${application})`,
  );
  const field = file.add(`PRODUCT_CONTEXT('',${application},'mechanical')`);
  const product = file.add(`PRODUCT('${partNumber}','${partNumber}','',(${field}))`);
  const version = file.add(`PRODUCT_DEFINITION_FORMATION('','',${product})`);
  const stage = file.add(`PRODUCT_DEFINITION_CONTEXT('part definition',${application},'design')`);
  return file.add(
    `PRODUCT_DEFINITION_SHAPE('','',${file.add(`PRODUCT_DEFINITION('design','',${version},${stage})`)})`,
  );
}

/** The shape as solids in a STEP (AP214) file. */
export function writeStepFile(shape: Shape, partNumber: string): Buffer {
  const file = new Entities();
  const items = [file.axes([0, 0, 0]), ...shape.map((body) => addSolid(file, body))];
  const solids = file.add(`ADVANCED_BREP_SHAPE_REPRESENTATION('',(${items}),${addUnits(file)})`);
  file.add(`SHAPE_DEFINITION_REPRESENTATION(${addProduct(file, partNumber)},${solids})`);
  const lines = [
    'ISO-10303-21;',
    'HEADER;',
    "FILE_DESCRIPTION(('Sample part'),'2;1');",
    `FILE_NAME('${partNumber}.step','${new Date().toISOString().slice(0, 19)}',(''),(''),'Robot Parts','Robot Parts','');`,
    "FILE_SCHEMA(('AUTOMOTIVE_DESIGN { 1 0 10303 214 1 1 1 1 }'));",
    'ENDSEC;',
    'DATA;',
    ...file.lines,
    'ENDSEC;',
    'END-ISO-10303-21;',
  ];
  return Buffer.from(`${lines.join('\n')}\n`);
}
