import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { render, screen } from '@testing-library/react-native';
import App from '@/App';
import { emailOf, type Person } from '@/demo/sample/team';
import { accountCalls } from '@/domain/api/accounts';
import { teamCalls } from '@/domain/api/teams';
import { createApi } from '../lib/api/client';
import { connection, signIn } from '../stores/account';
import { reachableServers } from './phoneNetwork';

const STARTING_MS = 180_000;

/** Runs `robot-parts demo` for a test file: the real server, with the sample team. */
export function withSampleTeam() {
  const server = { url: '', password: '' };
  let child;

  beforeAll(async () => {
    child = spawn(process.execPath, ['--import', 'tsx', 'server/cli/main.ts', 'demo', '--port', '0'], {
      cwd: join(__dirname, '../..'),
      env: { PATH: process.env.PATH } as any,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let output = '';
    [, server.url, server.password] = await new Promise<string[]>((resolve, reject) => {
      child.on('exit', () => reject(new Error(`The demo ended: ${output}`)));
      child.stdout.on('data', (text) => {
        const started = /running at (\S+)\n[^@]+@\S+ +(\S+)\n/.exec((output += text));
        if (started) resolve(started);
      });
    });
  }, STARTING_MS);

  beforeEach(() => {
    reachableServers.clear();
    reachableServers.add(server.url);
  });

  afterAll(async () => {
    if (child.kill()) await once(child, 'exit');
  });

  async function sessionOf(person: Person) {
    const body = { email: emailOf(person), password: server.password };
    const session = await createApi(server.url)(accountCalls.signIn, { body });
    const api = createApi(server.url, session.token);
    const [team] = (await api(teamCalls.list, {})).teams;
    return { session, api, team };
  }

  /** The whole app, signed in and on My Parts. */
  async function launch(person: Person) {
    const { session, team } = await sessionOf(person);
    render(<App />);
    await screen.findByRole('button', { name: 'Sign in' });
    await signIn(server.url, session);
    connection().openTeam(team);
    await screen.findByRole('tab', { name: 'My Parts' });
  }

  return Object.assign(server, { sessionOf, launch });
}
