import { addPerson, PASSWORD } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { KEY } from '../cad/testing/standIn';

let server, shop, team, admin, mentor, member;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  ({ team, admin, mentor, member } = shop);
});
afterEach(() => server.stop());

const setRole = (by, person, role) => by.call('PATCH', `/teams/${team.id}/members/${person.id}`, { role });
const remove = (by, person) => by.call('DELETE', `/teams/${team.id}/members/${person.id}`);
const changes = (person, since = '') => person.get(`/teams/${team.id}/changes?since=${since}`);
const adminCount = async () => (await changes(member)).members.filter(({ role }) => role === 'admin').length;

test('only admins change roles', async () => {
  expect((await setRole(mentor, member, 'mentor')).status).toBe(403);
  expect((await setRole(admin, member, 'mentor')).status).toBe(200);
  expect((await changes(member)).role).toBe('mentor');
});

test('mentors remove members, admins remove anyone, and anyone can leave', async () => {
  const otherMentor = await addPerson(server, team, 'Max Mentor', 'mentor');
  expect((await remove(member, shop.teammate)).status).toBe(403);
  expect((await remove(mentor, otherMentor)).status).toBe(403);
  expect((await remove(mentor, admin)).status).toBe(403);
  expect((await remove(mentor, shop.teammate)).status).toBe(200);
  expect((await remove(admin, otherMentor)).status).toBe(200);
  expect((await remove(member, member)).status).toBe(200);
  expect((await remove(admin, member)).status).toBe(404);
  expect((await changes(admin)).members).toHaveLength(2);
});

test('the last admin can’t be demoted, and can’t leave', async () => {
  for (const { status, body } of [await setRole(admin, admin, 'mentor'), await remove(admin, admin)]) {
    expect(status).toBe(422);
    expect(body.message).toMatch(/must keep at least one admin/);
  }
  await setRole(admin, mentor, 'admin');
  expect((await remove(admin, admin)).status).toBe(200);
});

test.each([
  ['demoting each other', (a, b) => setRole(a, b, 'member')],
  ['removing each other', remove],
  ['leaving', (a) => remove(a, a)],
])('two admins %s at once leave one admin', async (_, act) => {
  await setRole(admin, mentor, 'admin');
  const replies = await Promise.all([act(admin, mentor), act(mentor, admin)]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(await adminCount()).toBe(1);
});

test('removal clears assignments, keeps completions, and reaches devices', async () => {
  const mine = { designerId: member.id, assigneeId: member.id };
  const part = await shop.addPart(
    [
      { name: 'Cut', ...mine },
      { name: 'Tap', assigneeId: mentor.id },
    ],
    {
      designerId: member.id,
      fabricatorId: member.id,
    },
  );
  await shop.addPart();
  await shop.send(member, mark(part.steps[0]));
  const { cursor } = await changes(admin);

  await remove(admin, member);

  const delta = await changes(admin, cursor);
  expect(delta.removed).toEqual({ members: [member.id] });
  expect(delta.parts).toMatchObject([
    {
      designerId: null,
      fabricatorId: null,
      stepsVersion: part.stepsVersion + 1,
      steps: [
        { designerId: null, assigneeId: null, status: 'done', doneBy: member.id },
        { assigneeId: mentor.id },
      ],
    },
  ]);
  await expect(changes(member)).rejects.toThrow('team_not_found');
});

test('removal from one team leaves their work on another alone', async () => {
  const other = await openShop(server);
  const { code } = await other.admin.post(`/teams/${other.team.id}/invites`, { role: 'member', days: 1 });
  await member.post('/join', { code });
  await other.addPart([{ name: 'Cut', assigneeId: member.id }], { fabricatorId: member.id });
  await remove(admin, member);
  const { parts } = await member.get(`/robots/${other.robot.id}/parts`);
  expect(parts).toMatchObject([{ fabricatorId: member.id, steps: [{ assigneeId: member.id }] }]);
});

test.each([
  ['is removed', () => remove(admin, mentor)],
  ['leaves', () => remove(mentor, mentor)],
  ['deletes their account', () => mentor.delete('/account', { currentPassword: PASSWORD })],
])('the CAD key is deleted when whoever saved it %s', async (_, go) => {
  const path = `/teams/${team.id}/cad-key`;
  await mentor.put(path, KEY);
  await remove(admin, member);
  expect((await admin.get(path)).keySavedAt).not.toBeNull();
  await go();
  expect((await admin.get(path)).keySavedAt).toBeNull();
});
