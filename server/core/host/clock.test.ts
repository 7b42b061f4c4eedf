import { constants, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { clientFor } from '@/server/testing/people';
import { startProcess, withDatabase } from '@/server/testing/process';
import { mark, openShop } from '@/server/testing/shop';
import { createStorage } from '@/server/testing/storage';

const HOUR_MS = 3_600_000;

/** Loaded before the server, whose computer's clock is then off by the hours in the file `offset`. */
const SETTABLE_CLOCK = `
  const { openSync, readSync } = require('fs');
  const [file, hours] = [openSync(__dirname + '/offset'), new Int8Array(1)];
  const Real = Date;
  const now = () => (readSync(file, hours, 0, 1, 0), Real.now() + hours[0] * ${HOUR_MS});
  globalThis.Date = new Proxy(Real, {
    construct: (_, given) => new Real(...(given.length ? given : [now()])),
    get: (_, name) => (name === 'now' ? now : Real[name]),
  });`;

let storage, server, shop, env;
beforeEach(async () => {
  storage = await createStorage();
  writeFileSync(join(storage.data, 'clock.cjs'), SETTABLE_CLOCK);
  env = { NODE_OPTIONS: `--require ${JSON.stringify(join(storage.data, 'clock.cjs'))}`, BACKUPS_KEPT: '0' };
  setClockOff(0);
  server = await startProcess({ ...storage, env });
  shop = await withDatabase(storage, server, openShop);
});
afterEach(async () => {
  await server.kill();
  await storage.remove();
});

function setClockOff(hours) {
  writeFileSync(join(storage.data, 'offset'), Int8Array.of(hours), {
    flag: constants.O_CREAT | constants.O_WRONLY,
  });
}

async function hoursOffOfMark(person = shop.member) {
  const part = await shop.addPart();
  await shop.send(person, mark(part.steps[0]));
  const [{ doneAt }] = (await person.get(`/parts/${part.id}`)).steps;
  return Math.round((Date.parse(doneAt) - Date.now()) / HOUR_MS) || 0;
}

const health = async () => (await clientFor(server.url).get('/health')).status;

test('a clock that goes back a day dates no mark yesterday, and is named until it is put right', async () => {
  setClockOff(-24);
  for (const person of [shop.member, shop.teammate, shop.mentor])
    expect(await hoursOffOfMark(person)).toBe(0);
  expect(await health()).toBe('clock_behind');

  setClockOff(0);
  expect([await hoursOffOfMark(), await health()]).toEqual([0, 'ok']);
});

test('one that went back while the server was off carries on from the last mark', async () => {
  await hoursOffOfMark();
  await server.kill();
  setClockOff(-24);
  server = await startProcess({ ...storage, port: server.port, env });
  expect(await hoursOffOfMark()).toBe(0);
  expect(server.output.stdout).toContain('clock has gone back');
});

test('a fast clock that is put right is believed once two people’s devices agree with it', async () => {
  setClockOff(24);
  expect(await hoursOffOfMark()).toBe(24);
  setClockOff(0);
  expect([await hoursOffOfMark(), await hoursOffOfMark()]).toEqual([24, 24]);
  expect([await hoursOffOfMark(shop.teammate), await hoursOffOfMark(), await health()]).toEqual([0, 0, 'ok']);
});
