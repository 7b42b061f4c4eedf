import { basename, dirname, join, relative } from 'node:path';
import { buildSync, type BuildOptions } from 'esbuild';
import { filesAt } from './fingerprint';

const ROOT = join(__dirname, '..');
const BUNDLE: BuildOptions = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
};

const isWorker = (file: string): boolean => file.endsWith('.worker.ts') && !/[\\/]testing[\\/]/.test(file);

/** The `robot-parts` command as one file, with a file beside it for each worker. Libraries stay in node_modules. */
export function bundleServer(outfile: string): void {
  const workers = filesAt(join(ROOT, 'server'))
    .map((file) => relative(ROOT, file))
    .filter(isWorker);
  buildSync({
    ...BUNDLE,
    entryPoints: workers.map((file) => ({ in: file, out: basename(file, '.ts') })),
    outdir: dirname(outfile),
  });
  buildSync({
    ...BUNDLE,
    entryPoints: ['server/cli/main.ts'],
    outfile,
    banner: { js: '#!/usr/bin/env node' },
  });
}
