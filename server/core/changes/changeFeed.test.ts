import { once } from 'node:events';
import { connect } from 'node:net';
import { holdPoll } from '@/server/testing/polls';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { writeTeam } from './teamTransaction';

let server, shop;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterEach(() => server.stop());

const changeMembership = (person, change) =>
  writeTeam(server.context, shop.team.id, async (tx) => {
    await change(tx.db).where('userId', '=', person.id).execute();
  });

test('one commit answers every poll, each for its own role and writes', async () => {
  const part = await shop.addPart();
  const people = [shop.admin, shop.mentor, shop.member, shop.teammate];
  const polls = await Promise.all(people.map((person) => holdPoll(person, shop.team.id)));
  const write = mark(part.steps[0]);
  await shop.send(shop.member, write);

  const replies = await Promise.all(polls.map((poll) => poll.reply()));
  expect(replies.map(({ body }) => [body.role, body.includedWrites, body.parts[0].steps[0].status])).toEqual([
    ['admin', [], 'done'],
    ['mentor', [], 'done'],
    ['member', [write.clientId], 'done'],
    ['member', [], 'done'],
  ]);
});

test('a shared answer is never older than the latest commit', async () => {
  const part = await shop.addPart();
  const { cursor } = await shop.member.get(`/teams/${shop.team.id}/changes`);
  for (const step of part.steps) {
    await shop.send(shop.admin, mark(step));
    const { parts } = await shop.member.get(`/teams/${shop.team.id}/changes?since=${cursor}`);
    expect(parts[0].steps.find(({ id }) => id === step.id).status).toBe('done');
  }
});

test('a signal with nothing new behind it leaves a poll waiting', async () => {
  const poll = await holdPoll(shop.member, shop.team.id);
  server.context.commits.announce(shop.team.id);
  server.context.commits.announce(shop.team.id, 1);
  server.context.commits.announceGap();
  await shop.addPart();
  expect((await poll.reply()).body.parts).toHaveLength(1);
});

test('a poll that nothing wakes ends with its own cursor', async () => {
  const { cursor } = await shop.member.get(`/teams/${shop.team.id}/changes`);
  const changes = await shop.member.get(`/teams/${shop.team.id}/changes?since=${cursor}&wait=0.05`);
  expect(changes).toEqual({
    cursor,
    reset: false,
    role: 'member',
    includedWrites: [],
    serverTime: expect.any(String),
  });
});

test('someone removed while they wait is told so, and gets no changes', async () => {
  const [removed, staying] = [
    await holdPoll(shop.member, shop.team.id),
    await holdPoll(shop.teammate, shop.team.id),
  ];
  await changeMembership(shop.member, (db) => db.deleteFrom('memberships'));
  expect((await removed.reply()).status).toBe(404);
  expect((await staying.reply()).body.removed).toEqual({ members: [shop.member.id] });
});

test('someone demoted while they wait gets a fresh copy for their new role', async () => {
  const poll = await holdPoll(shop.mentor, shop.team.id);
  await changeMembership(shop.mentor, (db) => db.updateTable('memberships').set({ role: 'member' }));
  const { body } = await poll.reply();
  expect(body).toMatchObject({ reset: true, role: 'member' });
  expect(body).not.toHaveProperty('bins');
});

test('someone who signs out while they wait gets no changes', async () => {
  const poll = await holdPoll(shop.member, shop.team.id);
  await shop.member.post('/auth/logout');
  await shop.addPart();
  expect((await poll.reply()).status).toBe(401);
});

test('a refresh after one mark is under 1.5 KB on the wire, headers included', async () => {
  const part = await shop.addPart();
  const { cursor } = await shop.member.get(`/teams/${shop.team.id}/changes`);
  await shop.send(shop.admin, mark(part.steps[0]));

  const fetchRaw = async (acceptEncoding) => {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    await once(socket, 'connect');
    socket.write(
      `GET /teams/${shop.team.id}/changes?since=${cursor} HTTP/1.1\r\nHost: shop\r\nConnection: close\r\n` +
        `Authorization: Bearer ${shop.member.token}\r\nAccept-Encoding: ${acceptEncoding}\r\n\r\n`,
    );
    return Buffer.concat(await socket.toArray());
  };
  const compressed = await fetchRaw('gzip, deflate, br');
  expect(compressed.toString()).toMatch(/^HTTP\/1.1 200.*content-encoding: gzip/s);
  expect(compressed.length).toBeLessThan(1500);
  expect((await fetchRaw('identity')).toString()).toContain(part.partNumber);
});
