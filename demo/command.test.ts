import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientFor } from '@/server/testing/people';
import { spawnCli } from '@/server/testing/process';

let folder, demo;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'robot-parts-'));
  // The server would refuse to start on either setting, had it read them.
  demo = spawnCli(['demo', '--port', '0'], {
    TMPDIR: folder,
    TEMP: folder,
    DATABASE_URL: 'unusable',
    SMTP_URL: 'unusable',
  });
});
afterEach(async () => {
  demo.child.kill('SIGKILL');
  await demo.ended;
  rmSync(folder, { recursive: true });
});

async function printed(text) {
  const failed = demo.ended.then(({ stderr }) => Promise.reject(new Error(`The demo ended: ${stderr}`)));
  failed.catch(() => {});
  while (!demo.output.stdout.includes(text)) await Promise.race([once(demo.child.stdout, 'data'), failed]);
  return demo.output.stdout;
}

it('prints sign-ins that work, ignores the environment, and leaves nothing behind', async () => {
  const output = await printed('when you stop the demo');
  const url = /running at (\S+)/.exec(output)[1];
  const roles = [];
  for (const [, email, password] of output.matchAll(/(\S+@example\.org) +(\S+)/g)) {
    const { token } = await clientFor(url).post('/auth/login', { email, password });
    roles.push((await clientFor(url, token).get('/teams')).teams[0].role);
  }
  expect(roles).toEqual(['admin', 'member', 'member']);
  expect(readdirSync(folder)).toHaveLength(1);

  demo.child.kill('SIGINT');
  expect(await demo.ended).toMatchObject({ status: 0, stderr: '' });
  expect(readdirSync(folder)).toEqual([]);
});

it('leaves nothing behind when stopped while it is still starting', async () => {
  await printed('Making the sample team');
  demo.child.kill('SIGTERM');
  expect((await demo.ended).stdout).not.toContain('running at');
  expect(readdirSync(folder)).toEqual([]);
});
