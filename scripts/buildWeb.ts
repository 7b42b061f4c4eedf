import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { filesAt, fingerprint } from './fingerprint';

export const WEB = join('dist', 'web');

function exportWebApp(): void {
  const expo = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', WEB];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
  };
  // Standard output stays clear for `npm pack`, whose callers read the archive's name there.
  execFileSync(process.execPath, expo, { stdio: ['ignore', process.stderr, process.stderr], env });
  rmSync(join(WEB, 'metadata.json'));
}

/** Its text changes with any file of the app, which is what makes browsers fetch the new version. */
function buildServiceWorker(): void {
  const files = filesAt(WEB);
  buildSync({
    entryPoints: ['src/serviceWorker.ts'],
    outfile: join(WEB, 'service-worker.js'),
    define: {
      APP_FILES: JSON.stringify(files.map((file) => `/app/${relative(WEB, file).replaceAll(sep, '/')}`)),
      APP_VERSION: JSON.stringify(fingerprint(files)),
    },
  });
}

function precompress(): void {
  for (const file of filesAt(WEB).filter((name) => /\.(js|css)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

export function buildWeb(): void {
  exportWebApp();
  buildServiceWorker();
  precompress();
}
