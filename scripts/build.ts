import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { bundleServer } from './bundleServer';

const WEB = join('dist', 'web');

function exportWebApp(): void {
  const expo = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', WEB];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
  };
  execFileSync(process.execPath, expo, { stdio: 'inherit', env });
  rmSync(join(WEB, 'metadata.json'));
}

const webFiles = (): string[] =>
  readdirSync(WEB, { recursive: true, encoding: 'utf8' }).filter((file) =>
    statSync(join(WEB, file)).isFile(),
  );

/** Its text changes with any file of the app, which is what makes browsers fetch the new version. */
function buildServiceWorker(): void {
  const files = webFiles().sort();
  const version = files.reduce(
    (hash, file) => hash.update(readFileSync(join(WEB, file))),
    createHash('sha256'),
  );
  buildSync({
    entryPoints: ['src/serviceWorker.ts'],
    outfile: join(WEB, 'service-worker.js'),
    define: {
      APP_FILES: JSON.stringify(files.map((file) => `/app/${file.replaceAll(sep, '/')}`)),
      APP_VERSION: JSON.stringify(version.digest('hex')),
    },
  });
}

function precompress(): void {
  for (const file of webFiles().filter((name) => /\.(js|css)$/.test(name))) {
    const bytes = readFileSync(join(WEB, file));
    writeFileSync(join(WEB, `${file}.br`), brotliCompressSync(bytes));
    writeFileSync(join(WEB, `${file}.gz`), gzipSync(bytes, { level: 9 }));
  }
}

bundleServer('dist/cli.js');
if (!process.argv.includes('--server-only')) {
  exportWebApp();
  buildServiceWorker();
  precompress();
}
