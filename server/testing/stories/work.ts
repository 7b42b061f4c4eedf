import { daysAgo } from '../season';
import { count, note } from '../shop';

export async function workStory({ call, admin, team, made, round }) {
  const part = await admin.patch(`/parts/${made[10 + round].id}`, {
    quantity: 4,
    steps: [{ name: 'Cut' }],
  });
  const { cursor: since } = await admin.get(`/teams/${team.id}/changes`);
  const send = (what, write) =>
    call(`POST /teams/:id/writes (${what})`, [team], { sentAt: daysAgo(0), since, writes: [write] });
  await send('a count', count(part.steps[0], 4));
  await send('a note', note(part, 'The second hole is oversize.', { problem: true }));
  await call('POST /parts/:id/remake', [part], { pieces: 1 });
  await call('POST /parts/:id/keep', [part]);
}
