import { mark, undo } from '@/server/testing/shop';

export const CHICAGO = 'America/Chicago';

/** A time in January 2024 in Chicago, six hours behind UTC: `chicago('09 20:30')`. */
const chicago = (dayAndTime) => new Date(`2024-01-${dayAndTime.replace(' ', 'T')}:00-06:00`).toISOString();

/** Sets the server's clock to times in Chicago, and sends writes at them. */
export function chicagoClock(server, { team }) {
  const setClock = (time) => (server.context.now = () => new Date(chicago(time)));
  const send = async (person, write, tapped, sent = tapped) => {
    setClock(sent);
    const batch = { sentAt: chicago(sent), writes: [{ ...write, tappedAt: chicago(tapped) }] };
    const { results } = await person.post(`/teams/${team.id}/writes`, batch);
    if (results[0].status !== 200) throw new Error(results[0].message);
  };
  return { setClock, send };
}

/** Plays the example that docs/figures.md works by hand. */
export async function playWorkedCase(server, shop) {
  const { admin, member: sam, teammate: tia, team } = shop;
  const realClock = server.context.now;
  const { setClock, send } = chicagoClock(server, shop);

  setClock('08 15:00');
  const router = await admin.post(`/teams/${team.id}/machines`, { name: 'Big router', type: 'router' });
  const lathe = await admin.post(`/teams/${team.id}/machines`, { name: 'Old lathe', type: 'lathe' });
  const rout = { name: 'Rout', machineId: router.id };
  const plate = await shop.addPart([rout, 'Deburr', 'Tap'], { quantity: 4 });
  const shaft = await shop.addPart(['Turn', 'Groove'].map((name) => ({ name, machineId: lathe.id })));

  await send(sam, mark(plate.steps[0]), '08 17:00');
  const mistake = mark(plate.steps[1]);
  await send(sam, mistake, '09 16:00');
  await send(sam, undo(mistake), '09 16:05');
  await send(tia, mark(shaft.steps[0]), '09 20:30');
  await send(tia, mark(shaft.steps[1]), '10 18:30');
  setClock('11 16:00');
  const bracket = await shop.addPart([rout]);
  await send(sam, mark(bracket.steps[0]), '11 17:00');
  await send(sam, mark(plate.steps[1]), '10 17:00', '12 09:00');

  server.context.now = realClock;
  return { lathe, plate };
}
