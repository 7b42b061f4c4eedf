import { join } from 'node:path';
import { buildSync } from 'esbuild';

/** The `robot-parts` command as one file. Its libraries stay outside, in node_modules. */
export function bundleServer(outfile: string): void {
  buildSync({
    absWorkingDir: join(__dirname, '..'),
    entryPoints: ['server/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  });
}
