import { randomUUID } from 'node:crypto';
import { createSignInLink } from '@/server/features/auth/signInLinks';
import { clientFor, PASSWORD } from '@/server/testing/people';
import { mark } from '@/server/testing/shop';
import { daysAgo } from '../season';

export async function teamsStory({ call, server, admin, team, made, round }) {
  const email = `${randomUUID()}@example.org`;
  const login = { email, password: PASSWORD };
  const { token, user } = await call('POST /auth/register', [], { ...login, displayName: 'New Student' });
  const newcomer = { as: clientFor(server.url, token) };
  const second = await call('POST /auth/login', [], login);
  await call('POST /auth/logout', [], undefined, { as: clientFor(server.url, second.token) });
  await call('POST /auth/magic-link', [], { email });
  const link = await createSignInLink(server.context, { email, serverUrl: server.url, delivery: 'printed' });
  await call('POST /auth/magic-link/verify', [], { token: new URL(link).searchParams.get('token') });

  await call('PUT /account/password', [], { currentPassword: PASSWORD, password: PASSWORD }, newcomer);

  const invite = await call('POST /teams/:id/invites', [team], { role: 'member', days: 7 });
  await call('DELETE /invites/:id', [invite]);
  const { joinCode } = await call('POST /teams/:id/join-code', [team]);
  await call('GET /teams/:id/join-link', [team]);
  const ask = async () => (await call('POST /join', [], { code: joinCode }, newcomer)).joinRequest;
  await call('POST /join/withdraw', [], { requestId: (await ask()).id }, newcomer);
  await call('PATCH /teams/:id/join-requests', [team], { requestIds: [(await ask()).id], status: 'denied' });
  const joinRequest = await ask();
  await call('PATCH /join-requests/:id', [joinRequest], { status: 'approved' });
  const marked = { sentAt: daysAgo(0), since: (await newcomer.as.get(`/teams/${team.id}/changes`)).cursor };
  const [{ id: stepId }] = (
    await admin.patch(`/parts/${made[round].id}`, { steps: [{ name: 'Cut', assigneeId: user.id }] })
  ).steps;
  await call(
    'POST /teams/:id/writes (a mark)',
    [team],
    { ...marked, writes: [mark({ id: stepId })] },
    newcomer,
  );
  await call('PATCH /account', [], { displayName: 'Renamed Student' }, newcomer);
  await call('POST /notifications/read', [], { upTo: 1 }, newcomer);
  await call('POST /teams/:id/members/:userId/sign-in-link', [team, user]);
  await call('PATCH /teams/:id/members/:userId', [team, user], { role: 'mentor' });
  await call('DELETE /teams/:id/members/:userId', [team, user]);
  await call('PATCH /account (having left)', [], { displayName: 'Graduate' }, newcomer);

  const mistake = await call('POST /teams', [], { name: 'Mistkae', number: 1 });
  await call('PATCH /teams/:id', [mistake], { name: 'Mistake' });
  await call('DELETE /teams/:id', [mistake]);
  await call('DELETE /account', [], { currentPassword: PASSWORD }, newcomer);
}
