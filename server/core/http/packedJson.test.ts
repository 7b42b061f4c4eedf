import { gunzipSync } from 'node:zlib';
import { Packed } from './packedJson';

// Unpacking checks the stream's checksum and length as well.
test.each([0, 1, 500, 501, 1700])(
  'a packed list of %i items reads back from anywhere in a reply',
  async (length) => {
    const items = Array.from({ length }, (_, index) => ({ name: `Ø${index} "plate" 🔩` }));
    const packed = await Packed.array(items.map((item) => Buffer.from(JSON.stringify(item))));
    const around = (list) => ({
      first: list,
      left: undefined,
      inner: { role: 'é', list, ids: [1] },
      last: null,
    });

    const text = gunzipSync(Buffer.concat(Packed.object(around(packed)).toGzip())).toString();
    expect(text).toBe(JSON.stringify(around(items)));
  },
);
