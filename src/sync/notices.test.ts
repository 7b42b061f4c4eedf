import { mark, undo } from '../../server/testing/shop';
import { setScene } from './testing/scene';

let server, clock, shop, part, savedSteps, device;
beforeEach(async () => {
  const scene = await setScene();
  ({ server, clock, shop, part, savedSteps } = scene);
  device = Object.assign(await scene.openDevice(), { online: false });
});
afterEach(() => server.stop());

const renameDeburr = (name) =>
  shop.mentor.patch(`/parts/${part.id}`, {
    steps: part.steps.map((step) => ({ id: step.id, name: step.name === 'Deburr' ? name : step.name })),
  });

test('a mark on a step that was renamed meanwhile is a notice with both names, and can be made again', async () => {
  await device.mark(part, 1);
  await renameDeburr('Anodize');
  await device.drain();
  expect((await savedSteps())[1].status).toBe('todo');
  expect(device.state.notices).toMatchObject([
    { refusal: expect.stringMatching(/Deburr.*Anodize/), canRedo: true },
  ]);

  await clock.finish(device.team.redo(device.state.notices[0].key));
  await device.drain();
  expect((await savedSteps())[1]).toMatchObject({ name: 'Anodize', status: 'done' });
  expect(device.state.notices).toEqual([]);
});

test('a change of case or spacing is no renaming', async () => {
  await device.mark(part, 1);
  await renameDeburr('DE burr');
  await device.drain();
  expect((await savedSteps())[1].status).toBe('done');
});

test('a teammate’s slip doesn’t stop my mark', async () => {
  await device.mark(part);
  const slip = mark(part.steps[0]);
  await shop.send(shop.teammate, slip, undo(slip));
  await device.drain();
  expect((await savedSteps())[0].doneBy).toBe(shop.member.id);
  expect(device.state.notices).toEqual([]);
});

test('a notice keeps what was typed, and offers nothing that would be refused again', async () => {
  await device.tap({ type: 'addNote', partId: part.id, text: 'The hole is off', problem: true });
  await shop.admin.delete(`/teams/${shop.team.id}/members/${shop.member.id}`);
  device.online = true;
  await clock.until(() => device.state.notices.length > 0);
  expect(device.state.notices).toMatchObject([{ typed: 'The hole is off', canRedo: false }]);
});

test('a mark that is made again counts the pieces that it first showed', async () => {
  await device.mark(part, 1);
  await renameDeburr('Deburr edges');
  await shop.mentor.patch(`/parts/${part.id}`, { quantity: 6 });
  await device.drain();

  await clock.finish(device.team.redo(device.state.notices[0].key));
  await device.drain();
  expect((await savedSteps())[1]).toMatchObject({ made: 1, status: 'todo' });
});
