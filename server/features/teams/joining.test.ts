import fc from 'fast-check';
import { toDataURL } from 'qrcode';
import { DAY_MS } from '@/domain/common/time';
import { joinSchema } from '@/domain/teams/teams';
import { everythingStored } from '@/server/testing/everythingStored';
import { addPerson, PASSWORD, signUp } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';

let server, team, admin, mentor, member, newcomer;
beforeEach(async () => {
  server = await startServer();
  ({ team, admin, mentor, member } = await openShop(server));
  newcomer = await signUp(server, 'Nia Newcomer');
});
afterEach(() => server.stop());

const invite = (by, role = 'member', days = 7) => by.post(`/teams/${team.id}/invites`, { role, days });
const join = (person, code) => person.call('POST', '/join', { code });
const roster = (person = admin) => person.get(`/teams/${team.id}/members`);
const decide = (person, request, status) => person.call('PATCH', `/join-requests/${request.id}`, { status });

describe('teams', () => {
  test('members are never sent the join code, nor anyone’s email', async () => {
    expect((await mentor.get('/teams')).teams).toEqual([{ ...team, role: 'mentor' }]);
    const seen = [await member.get('/teams'), await member.get(`/teams/${team.id}/changes`)];
    expect(seen[0].teams).toMatchObject([{ id: team.id, role: 'member' }]);
    expect(JSON.stringify(seen)).not.toContain(team.joinCode);
    expect(JSON.stringify(seen)).not.toContain('@example.org');
  });

  test('two teams can have one number', async () => {
    const twin = await newcomer.post('/teams', { name: team.name, number: team.number });
    expect(twin).toMatchObject({
      number: team.number,
      role: 'admin',
      joinCode: expect.stringMatching(/^\w{8}$/),
    });
  });

  test.each([0, 100_000, 1.5, '9999'])('team number %p is refused', async (number) => {
    const { status, body } = await newcomer.call('POST', '/teams', { name: 'Gears', number });
    expect([status, body.message]).toEqual([422, 'Team number must be a whole number from 1 to 99999.']);
  });
});

describe('the join code', () => {
  test('makes one request, however often it is sent, and no member', async () => {
    await Promise.all([join(newcomer, team.joinCode), join(newcomer, team.joinCode)]);
    expect(await newcomer.get('/teams')).toMatchObject({
      teams: [],
      joinRequests: [{ teamName: 'Test Team', teamNumber: 9999, status: 'pending' }],
    });
    expect((await roster()).joinRequests).toMatchObject([
      { displayName: 'Nia Newcomer', email: newcomer.email },
    ]);
    expect((await newcomer.call('GET', `/teams/${team.id}/changes`)).status).toBe(404);
  });

  test('a mentor’s approval admits a member, once', async () => {
    const { joinRequest } = (await join(newcomer, team.joinCode)).body;
    expect((await decide(mentor, joinRequest, 'approved')).status).toBe(200);
    expect((await decide(admin, joinRequest, 'denied')).status).toBe(409);
    expect(await newcomer.get('/teams')).toMatchObject({ teams: [{ role: 'member' }], joinRequests: [] });
  });

  test('someone who was denied stays out, and can ask again', async () => {
    await decide(admin, (await join(newcomer, team.joinCode)).body.joinRequest, 'denied');
    expect(await newcomer.get('/teams')).toEqual({ teams: [], joinRequests: [] });
    expect((await join(newcomer, team.joinCode)).body.status).toBe('pending');
  });

  test('only an admin replaces it, and the old one stops working', async () => {
    expect((await mentor.call('POST', `/teams/${team.id}/join-code`)).status).toBe(403);
    const { joinCode } = await admin.post(`/teams/${team.id}/join-code`);
    expect((await join(newcomer, team.joinCode)).status).toBe(404);
    expect((await join(newcomer, joinCode)).status).toBe(200);
  });
});

describe('a request to join', () => {
  const ask = async (person) => (await join(person, team.joinCode)).body.joinRequest;
  const told = async (person) =>
    (await person.get('/notifications')).notifications.map(({ message }) => message);
  const withdraw = (person, { id }) => person.call('POST', '/join/withdraw', { requestId: id });

  test('is told to mentors and admins, in one notification however many ask', async () => {
    await ask(newcomer);
    expect(await told(admin)).toEqual(['Nia Newcomer asked to join Test Team (9999).']);
    await ask(await signUp(server, 'Rae Rival'));
    expect(await told(mentor)).toEqual(['Rae Rival and 1 other asked to join Test Team (9999).']);
    expect(await told(member)).toEqual([]);
  });

  test('leaves no name behind once its account is deleted', async () => {
    await ask(newcomer);
    await newcomer.delete('/account', { currentPassword: PASSWORD });
    expect(await everythingStored(server)).not.toContain('Nia');
  });

  test('can be withdrawn by its sender alone, until it is decided', async () => {
    const request = await ask(newcomer);
    expect((await withdraw(admin, request)).status).toBe(404);
    expect((await withdraw(newcomer, request)).status).toBe(200);
    expect([(await roster()).joinRequests, await told(admin)]).toEqual([[], []]);
    expect((await decide(admin, request, 'approved')).body.message).toMatch(/withdrawn/);

    const again = await ask(newcomer);
    await decide(admin, again, 'approved');
    expect((await withdraw(newcomer, again)).body.message).toMatch(/already been approved/);
  });

  test('can be approved with others, skipping those that are decided or another team’s', async () => {
    const [rae, una] = [await signUp(server, 'Rae'), await signUp(server, 'Una')];
    const other = await member.post('/teams', { name: 'Other', number: 1 });
    const foreign = (await join(una, other.joinCode)).body.joinRequest;
    const requests = [await ask(newcomer), await ask(rae), await ask(una), foreign];
    await decide(admin, requests[2], 'denied');
    const requestIds = requests.map(({ id }) => id);
    const { decidedIds } = await mentor.patch(`/teams/${team.id}/join-requests`, {
      requestIds,
      status: 'approved',
    });
    expect(decidedIds.sort()).toEqual(requestIds.slice(0, 2).sort());
    expect(await told(rae)).toEqual(['Your request to join Test Team (9999) was approved.']);
    expect(await una.get('/teams')).toMatchObject({ teams: [], joinRequests: [{ id: foreign.id }] });
    expect((await roster()).members).toHaveLength(6);
  });
});

test('the join link is at the address that the mentor uses, with its QR code', async () => {
  const path = `/app/join?code=${team.joinCode}`;
  expect((await mentor.get(`/teams/${team.id}/join-link`)).url).toBe(server.url + path);
  const { url, qrCode } = await mentor.get(`/teams/${team.id}/join-link?origin=https://parts.example.org`);
  expect(url).toBe(`https://parts.example.org${path}`);
  expect(qrCode).toBe(await toDataURL(url, { scale: 12 }));
});

describe('an invite', () => {
  test('admits at once with its role, and settles a waiting request', async () => {
    await join(newcomer, team.joinCode);
    const { code } = await invite(admin, 'mentor');
    const typed = ` ${code.slice(0, 4)}-${code.slice(4, 8)} ${code.slice(8)}\n`.toLowerCase();
    expect((await join(newcomer, typed)).body).toMatchObject({ status: 'joined', team: { role: 'mentor' } });
    expect(await roster()).toMatchObject({ joinRequests: [], invites: [] });
  });

  test('admits one of two people racing for it', async () => {
    const { code } = await invite(admin);
    const rival = await signUp(server, 'Rae Rival');
    const replies = await Promise.all([join(newcomer, code), join(rival, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await roster()).members).toHaveLength(5);
  });

  test('isn’t used up by someone already on the team', async () => {
    const { code } = await invite(admin, 'admin');
    expect((await join(member, code)).body.message).toBe('You are already on Test Team (9999).');
    expect((await join(newcomer, code)).status).toBe(200);
  });

  test('expires', async () => {
    const { code } = await invite(admin, 'member', 1);
    server.advanceClock(DAY_MS + 1000);
    expect((await join(newcomer, code)).body.message).toMatch(/has expired/);
    expect((await roster()).invites).toEqual([]);
  });

  test.each([0, 31, 2.5])('can’t last %p days', (days) =>
    expect(invite(admin, 'member', days)).rejects.toThrow('a whole number from 1 to 30'),
  );

  test('shows its code to its maker only, and works for whoever is given it', async () => {
    const { code, ...listed } = await invite(admin);
    expect((await roster(mentor)).invites).toEqual([{ ...listed, makerName: 'Ada Admin' }]);
    expect((await roster(admin)).invites).toMatchObject([{ code }]);
    expect((await join(newcomer, code)).body.status).toBe('joined');
  });

  test('can be revoked', async () => {
    const { id, code } = await invite(admin);
    await mentor.delete(`/invites/${id}`);
    expect(await join(newcomer, code)).toMatchObject({
      status: 404,
      body: { message: expect.stringContaining('was withdrawn') },
    });
  });

  test('above member is made, seen and revoked by admins only', async () => {
    await expect(invite(mentor, 'mentor')).rejects.toThrow('403');
    const forMember = await invite(mentor);
    const forAdmin = await invite(admin, 'admin');
    expect((await roster(mentor)).invites).toMatchObject([forMember]);
    expect((await mentor.call('DELETE', `/invites/${forAdmin.id}`)).status).toBe(404);
    expect((await roster()).invites).toHaveLength(2);
  });

  test('lapses when its maker can no longer make it', async () => {
    const second = await addPerson(server, team, 'Bo Admin', 'admin');
    await invite(second, 'admin');
    const forMember = await invite(second);
    await admin.patch(`/teams/${team.id}/members/${second.id}`, { role: 'mentor' });
    expect((await roster()).invites).toMatchObject([{ id: forMember.id }]);
    await admin.delete(`/teams/${team.id}/members/${second.id}`);
    expect((await roster()).invites).toEqual([]);
  });
});

test('a code reads the same in any case, with any spaces or dashes', () => {
  const typedCharacter = fc.tuple(fc.boolean(), fc.constantFrom('', ' ', '-', '–', '\u00a0', '\t'));
  fc.assert(
    fc.property(fc.array(typedCharacter, { minLength: 8, maxLength: 8 }), (typing) => {
      const code = typing.map(([lower, gap], at) => gap + (lower ? 'abcd2345' : 'ABCD2345')[at]).join('');
      expect(joinSchema.parse({ code }).code).toBe('ABCD2345');
    }),
    { seed: 1 },
  );
});
