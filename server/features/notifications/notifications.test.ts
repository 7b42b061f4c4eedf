import { KEPT_NOTIFICATIONS } from '@/domain/teams/notifications';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { signUp } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { editParts } from '../parts/editParts';

let server, shop, admin, member;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  ({ admin, member } = shop);
});
afterEach(() => server.stop());

const feed = (person, since = '') => person.get(`/notifications?since=${since}`);
const assignNewPart = () => shop.addPart([{ name: 'Cut', assigneeId: member.id }]);

test('an assignment notifies that person once, and never whoever made it', async () => {
  const part = await shop.addPart([{ name: 'Cut', assigneeId: member.id }], {
    designerId: admin.id,
    fabricatorId: member.id,
  });
  await admin.patch(`/parts/${part.id}`, { priority: 1, fabricatorId: member.id });
  expect((await feed(member)).notifications).toMatchObject([
    {
      kind: 'assigned',
      message: 'You were assigned Plate 1 (27-INT-001).',
      partId: part.id,
      team: { id: shop.team.id },
    },
  ]);
  expect((await feed(admin)).notifications).toEqual([]);
  expect((await feed(shop.teammate)).notifications).toEqual([]);
});

test('40 parts at once are one notification', async () => {
  const edits = new Map();
  while (edits.size < 40) edits.set((await shop.addPart()).id, { fabricatorId: member.id });
  await writeTeam(server.context, shop.team.id, (tx) => editParts(tx, admin.id, edits));
  expect((await feed(member)).notifications).toMatchObject([
    { message: 'You were assigned 40 parts.', partId: null },
  ]);
});

test.each([
  ['approved', 'joinApproved'],
  ['denied', 'joinDenied'],
])('a request that is %s notifies its sender', async (status, kind) => {
  const newcomer = await signUp(server, 'Nia');
  const { joinRequest } = await newcomer.post('/join', { code: shop.team.joinCode });
  await admin.patch(`/join-requests/${joinRequest.id}`, { status });
  expect((await feed(newcomer)).notifications).toMatchObject([
    { kind, message: `Your request to join Test Team (9999) was ${status}.` },
  ]);
});

test('a cursor gives only what is newer, and one that doesn’t apply gives everything', async () => {
  await assignNewPart();
  const { cursor } = await feed(member);
  expect(await feed(member, cursor)).toEqual({ cursor, notifications: [] });
  const part = await assignNewPart();
  expect((await feed(member, cursor)).notifications).toMatchObject([{ partId: part.id }]);
  for (const since of ['99', '-1e30', 'nonsense'])
    expect((await feed(member, since)).notifications).toHaveLength(2);
});

test('reading moves forward only, and never past what exists', async () => {
  await assignNewPart();
  for (const upTo of [1, 0, 5]) await member.post('/notifications/read', { upTo });
  await assignNewPart();
  expect((await feed(member)).notifications.map(({ read }) => read)).toEqual([true, false]);
});

test('the latest are kept, and a team’s go when the person leaves it', async () => {
  for (let count = 0; count <= KEPT_NOTIFICATIONS; count++) await assignNewPart();
  const { notifications } = await feed(member);
  expect([notifications.length, notifications[0].id]).toEqual([KEPT_NOTIFICATIONS, 2]);
  await admin.delete(`/teams/${shop.team.id}/members/${member.id}`);
  expect((await feed(member)).notifications).toEqual([]);
});
