import { startServer } from '@/server/testing/server';
import { count, mark, openShop, undo } from '@/server/testing/shop';
import { robotOf } from '../cad/testing/robot';
import { CHICAGO, chicagoClock } from './testing/workedCase';

const HOUR = 3_600_000;

let server, shop, sam, setClock, send;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  sam = shop.member;
  ({ setClock, send } = chicagoClock(server, shop));
  setClock('10 09:00');
});
afterEach(() => server.stop());

/** January 10 to 14, or those days of it. */
async function read(from = 10, to = 14) {
  setClock('14 23:00');
  const query = new URLSearchParams({ from: `2024-01-${from}`, to: `2024-01-${to}`, timeZone: CHICAGO });
  const figures = await shop.mentor.get(`/robots/${shop.robot.id}/analytics?${query}`);
  return {
    ...figures,
    left: figures.burndown.map(({ remaining }) => remaining),
    done: figures.burndown.map(({ done }) => done),
    hours: figures.cycleTimes.map(({ medianMs }) => medianMs / HOUR),
  };
}

function edit(part, fields, time) {
  setClock(time);
  return shop.admin.patch(`/parts/${part.id}`, fields);
}

describe('two pieces cut on the 11th', () => {
  let part, cut;
  beforeEach(async () => {
    part = await shop.addPart(['Cut'], { quantity: 2 });
    cut = mark(part.steps[0]);
    await send(sam, cut, '11 09:00');
  });

  it.each([
    ['a higher quantity', () => shop.admin.patch(`/parts/${part.id}`, { quantity: 6 })],
    ['a remake', () => shop.mentor.post(`/parts/${part.id}/remake`, { pieces: 1 })],
  ])('are left to do from the day of %s, and timed from then', async (_, reopen) => {
    setClock('13 20:00');
    await reopen();
    expect(await read()).toMatchObject({ left: [1, 0, 0, 1, 1], done: [0, 1, 0, 0, 0], hours: [24] });

    await send(shop.teammate, mark(part.steps[0]), '14 08:00');
    expect(await read()).toMatchObject({
      left: [1, 0, 0, 1, 0],
      done: [0, 1, 0, 0, 1],
      byMember: [
        { name: 'Sam Student', steps: 1 },
        { name: 'Tia Teammate', steps: 1 },
      ],
    });
    expect((await read(14)).hours).toEqual([12]);
  });

  it('count once when the quantity rises and goes back', async () => {
    await edit(part, { quantity: 6 }, '12 09:00');
    await edit(part, { quantity: 2 }, '14 09:00');
    expect(await read()).toMatchObject({ left: [1, 0, 1, 1, 0], done: [0, 1, 0, 0, 0], hours: [24] });
  });

  it.each([[[]], [[6]], [[6, 2]]])(
    'count nowhere once undone, after the quantities %j',
    async (quantities) => {
      for (const quantity of quantities) await edit(part, { quantity }, '12 09:00');
      await send(shop.mentor, undo(cut), '13 09:00');
      expect(await read()).toMatchObject({
        left: [1, 1, 1, 1, 1],
        done: [0, 0, 0, 0, 0],
        hours: [],
        byMember: [],
      });
    },
  );

  it('add nothing to the time of a step that is added days later and marked at once', async () => {
    const steps = [{ id: part.steps[0].id, name: 'Cut' }, { name: 'Anodize' }];
    const planned = await edit(part, { steps }, '13 18:00');
    await send(sam, mark(planned.steps[1]), '13 18:01');
    expect((await read(13)).cycleTimes).toEqual([{ type: null, medianMs: 60_000, steps: 1 }]);
  });
});

it('finishes a step on the day that the quantity falls to its count, timed to its last piece', async () => {
  const part = await shop.addPart(['Cut'], { quantity: 12 });
  await send(sam, count(part.steps[0], 7), '11 09:00');
  await edit(part, { quantity: 7 }, '13 09:00');
  expect(await read()).toMatchObject({ left: [1, 1, 1, 0, 0], done: [0, 0, 0, 1, 0], hours: [24] });
});

it('leaves a part out only for the days that it was out of CAD', async () => {
  const robot = robotOf(shop);
  const without = 'Name,Quantity\nArm plate,1\n';
  const whole = `${without}Pivot gusset,1\n`;
  const link = await robot.upload(whole);
  const steps = ['Cut', 'Deburr', 'Tap'].map((name) => ({ name }));
  const gusset = await edit(await robot.part('Pivot gusset'), { steps }, '10 10:00');
  await send(sam, mark(gusset.steps[0]), '11 09:00');

  setClock('12 09:00');
  await robot.replace(link, without);
  expect(await read()).toMatchObject({ left: [3, 2, 0, 0, 0], done: [0, 1, 0, 0, 0] });
  setClock('14 09:00');
  await robot.replace(link, whole);
  expect((await read()).left).toEqual([3, 2, 0, 0, 2]);
});

it('keeps the days that a part was COTS as they were, however often it changes', async () => {
  const part = await shop.addPart();
  await edit(part, { classification: 'cots' }, '11 09:00');
  await edit(part, { classification: 'custom' }, '12 09:00');
  await edit(part, { classification: 'cots' }, '13 09:00');
  await edit(part, { classification: 'custom' }, '14 09:00');
  expect((await read()).left).toEqual([3, 1, 3, 1, 3]);
});

it('keeps the wait for a vendor apart from shop work with no machine', async () => {
  const plate = await shop.addPart(['Deburr']);
  const motor = await edit(await shop.addPart([]), { classification: 'cots' }, '10 09:00');
  await send(sam, mark(plate.steps[0]), '10 10:00');
  expect((await read()).received).toBeNull();

  await send(shop.mentor, mark(motor.steps[0]), '14 09:00');
  expect(await read()).toMatchObject({
    cycleTimes: [{ type: null, medianMs: HOUR, steps: 1 }],
    received: { medianMs: 96 * HOUR, steps: 1 },
    done: [1, 0, 0, 0, 1],
  });
});

it('lists machines with as many steps in natural order', async () => {
  for (const name of ['Mill 10', 'mill 2']) {
    const machine = await shop.admin.post(`/teams/${shop.team.id}/machines`, { name, type: 'mill' });
    const part = await shop.addPart([{ name: 'Face', machineId: machine.id }]);
    await send(sam, mark(part.steps[0]), '10 10:00');
  }
  expect((await read()).byMachine.map(({ name }) => name)).toEqual(['mill 2', 'Mill 10']);
});
