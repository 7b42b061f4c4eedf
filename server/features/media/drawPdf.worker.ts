import { readFileSync } from 'node:fs';
import { PDFiumLibrary, type PDFiumPage, type PDFiumPageRender } from '@hyzyla/pdfium';
import { PNG } from 'pngjs';
import { MOST_DRAWN_PAGES } from '@/domain/parts/media';
import { serveTask } from '@/server/core/workers/serveTask';

/** 240 dots an inch. The largest picture is what every phone's graphics chip can hold. */
const PIXELS_PER_POINT = 240 / 72;
const LONG_SIDE = { least: 2400, most: 4096 };
/** Line drawings come to a tenth of this. A scan or a photograph is drawn smaller to fit it. */
const PAGE_BYTES = 3 * 1024 * 1024;
const PDFIUM_MEMORY_BYTES = 256 * 1024 * 1024;
const PNG_COLOURS = { grey: 0, rgb: 2, rgba: 6 } as const;
const PNG_FILTER_UP = 2;

const pdfiumCode = new WebAssembly.Module(readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')));
let pdfium: PDFiumLibrary | undefined;

/** A worker's memory cap doesn't reach WebAssembly, which would grow to 2 GB. */
function startPdfium(): Promise<PDFiumLibrary> {
  return PDFiumLibrary.init({
    instantiateWasm(imports, onReady) {
      const grow = imports.env?.emscripten_resize_heap as (bytes: number) => boolean;
      const growWithinCap = (bytes: number): boolean => bytes >>> 0 <= PDFIUM_MEMORY_BYTES && grow(bytes);
      const env = { ...imports.env, emscripten_resize_heap: growWithinCap };
      const instance = new WebAssembly.Instance(pdfiumCode, { ...imports, env });
      onReady(instance);
      return instance.exports;
    },
  });
}

/** One byte a pixel, or null if any pixel has colour. */
function greysOf(rgba: Uint8Array): Uint8Array | null {
  const greys = new Uint8Array(rgba.length / 4);
  for (let at = 0; at < rgba.length; at += 4) {
    const red = rgba[at] ?? 0;
    if (red !== rgba[at + 1] || red !== rgba[at + 2]) return null;
    greys[at / 4] = red;
  }
  return greys;
}

function toPng({ width, height, data }: PDFiumPageRender): Buffer {
  const greys = greysOf(data);
  const pixels = greys ?? data;
  const picture = { width, height, data: Buffer.from(pixels.buffer, pixels.byteOffset, pixels.length) };
  return PNG.sync.write(picture as PNG, {
    filterType: PNG_FILTER_UP,
    inputHasAlpha: !greys,
    inputColorType: greys ? PNG_COLOURS.grey : PNG_COLOURS.rgba,
    colorType: greys ? PNG_COLOURS.grey : PNG_COLOURS.rgb,
  });
}

/** Rendering closes a page, so each try opens it again. */
async function drawPage(open: () => PDFiumPage, shrink = 1): Promise<Buffer> {
  const page = open();
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const points = Math.max(originalWidth, originalHeight);
  const pixels = Math.min(Math.max(points * PIXELS_PER_POINT, LONG_SIDE.least), LONG_SIDE.most);
  const png = toPng(await page.render({ scale: (shrink * pixels) / points, render: 'bitmap' }));
  return png.length <= PAGE_BYTES ? png : drawPage(open, shrink * 0.9 * Math.sqrt(PAGE_BYTES / png.length));
}

/** A PNG of each page, or none for a PDF that is damaged, locked or too heavy. */
export default serveTask(async (pdf: Uint8Array): Promise<Uint8Array[]> => {
  pdfium ??= await startPdfium();
  try {
    const document = await pdfium.loadDocument(pdf);
    const pages = [];
    for (let index = 0; index < Math.min(document.getPageCount(), MOST_DRAWN_PAGES); index++)
      pages.push(await drawPage(() => document.getPage(index)));
    document.destroy();
    return pages;
  } catch {
    // Its memory can't be trusted after a failure.
    pdfium = undefined;
    return [];
  }
});
