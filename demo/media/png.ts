import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGBA = Buffer.from([8, 6, 0, 0, 0]);

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...data: Buffer[]): Buffer {
  const typed = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([uint32(typed.length - type.length), typed, uint32(crc32(typed))]);
}

export function encodeSquarePng(rgba: Uint8Array, size: number): Buffer {
  const rowBytes = 4 * size;
  // Each row starts with its filter, here 0 for none.
  const rows = Buffer.alloc(size * (1 + rowBytes));
  for (let y = 0; y < size; y += 1)
    rows.set(rgba.subarray(y * rowBytes, (y + 1) * rowBytes), y * (1 + rowBytes) + 1);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(size), uint32(size), EIGHT_BIT_RGBA),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND'),
  ]);
}
