import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync, gunzipSync } from 'node:zlib';
import { chunked } from '@/domain/common/collections';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const LAST_BLOCK = deflateRawSync('');
/** Ends on a whole byte and leaves the stream open, so that another piece can follow. */
const OPEN_ENDED = { finishFlush: constants.Z_SYNC_FLUSH };
const COMMA = Buffer.from(',');
const ITEMS_PER_PIECE = 500;

const deflateOffThread = promisify(deflateRaw);

/** A stretch of JSON that is compressed once, and can then stand anywhere in any number of gzipped replies. */
export class Packed {
  private constructor(
    private readonly blocks: readonly Buffer[],
    private readonly checksum: number,
    readonly textBytes: number,
  ) {}

  static text(json: string): Packed {
    const bytes = Buffer.from(json);
    return new Packed([deflateRawSync(bytes, OPEN_ENDED)], crc32(bytes), bytes.length);
  }

  /** An array of these JSON values, compressed a piece at a time. */
  static async array(items: readonly Buffer[]): Promise<Packed> {
    const pieces: Packed[] = [];
    for (const some of chunked(items, ITEMS_PER_PIECE)) {
      const bytes = Buffer.concat(some.flatMap((item) => [COMMA, item])).subarray(pieces.length > 0 ? 0 : 1);
      pieces.push(new Packed([await deflateOffThread(bytes, OPEN_ENDED)], crc32(bytes), bytes.length));
    }
    return Packed.join([Packed.text('['), ...pieces, Packed.text(']')]);
  }

  /** The JSON of an object whose fields, or whose fields' fields, may be packed already. */
  static object(value: object): Packed {
    const pieces: Packed[] = [];
    let text = '';
    for (const fragment of fragmentsOf(value)) {
      if (typeof fragment === 'string') text += fragment;
      else {
        pieces.push(Packed.text(text), fragment);
        text = '';
      }
    }
    return Packed.join([...pieces, Packed.text(text)]);
  }

  private static join(pieces: readonly Packed[]): Packed {
    return new Packed(
      pieces.flatMap(({ blocks }) => blocks),
      pieces.reduce((sum, { checksum, textBytes }) => (shifted(sum, textBytes) ^ checksum) >>> 0, 0),
      pieces.reduce((sum, { textBytes }) => sum + textBytes, 0),
    );
  }

  unpack(): unknown {
    return JSON.parse(gunzipSync(Buffer.concat(this.toGzip())).toString());
  }

  /** The chunks of one gzip stream. Browsers read only the first of several. */
  toGzip(): Buffer[] {
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(this.checksum, 0);
    trailer.writeUInt32LE(this.textBytes >>> 0, 4);
    return [GZIP_HEADER, ...this.blocks, LAST_BLOCK, trailer];
  }
}

const hasFields = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const holdsPacked = (value: unknown): boolean =>
  value instanceof Packed || (hasFields(value) && Object.values(value).some(holdsPacked));

function* fragmentsOf(value: unknown): Generator<string | Packed> {
  if (value instanceof Packed) return yield value;
  if (!holdsPacked(value)) return yield JSON.stringify(value);
  const fields = Object.entries(value as object).filter(([, field]) => field !== undefined);
  for (const [index, [name, field]] of fields.entries()) {
    yield `${index === 0 ? '{' : ','}${JSON.stringify(name)}:`;
    yield* fragmentsOf(field);
  }
  yield '}';
}

const CRC_POLYNOMIAL = 0xedb88320;
/** x⁸, with the bits in CRC-32's reversed order. */
const ONE_BYTE_SHIFT = 1 << 23;

/** What a checksum adds to that of a text `byteCount` longer. This is zlib's `crc32_combine`, which Node lacks. */
function shifted(checksum: number, byteCount: number): number {
  let result = checksum;
  for (let left = byteCount, shift = ONE_BYTE_SHIFT; left > 0; left >>>= 1, shift = product(shift, shift))
    if (left & 1) result = product(shift, result);
  return result;
}

function product(a: number, b: number): number {
  let result = 0;
  for (let bit = 2 ** 31, term = b; bit > 0; bit >>>= 1) {
    if (a & bit) result ^= term;
    term = term & 1 ? (term >>> 1) ^ CRC_POLYNOMIAL : term >>> 1;
  }
  return result;
}
