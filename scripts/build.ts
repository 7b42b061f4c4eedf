import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildWeb, WEB } from './buildWeb';
import { bundleServer } from './bundleServer';
import { filesAt, fingerprint } from './fingerprint';

const SERVER = join('dist', 'cli.js');
const STAMPS = join('dist', '.built-from');
const SHARED_SOURCES = ['domain', 'scripts', 'package.json', 'package-lock.json', 'tsconfig.json'];
const WEB_SOURCES = [
  'App.tsx',
  'index.ts',
  'components',
  'src',
  'public',
  'global.css',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'tailwind.config.js',
];

const isTestCode = (file: string): boolean => /\.test\.tsx?$|[\\/]testing[\\/]/.test(file);

function make(output: string, sources: string[], build: () => void): void {
  const current = fingerprint(
    [...SHARED_SOURCES, ...sources].flatMap(filesAt).filter((file) => !isTestCode(file)),
  );
  const stamp = join(STAMPS, `${basename(output)}.sha256`);
  const isFresh = existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current;
  if (isFresh && process.argv.includes('--if-changed')) return;

  // Removed first, so that an interrupted build is never taken for a finished one.
  rmSync(stamp, { force: true });
  build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
}

if (!process.env.ROBOT_PARTS_SKIP_BUILD) {
  make(SERVER, ['server', 'demo'], () => bundleServer(SERVER));
  if (!process.argv.includes('--server-only')) make(WEB, WEB_SOURCES, buildWeb);
}
