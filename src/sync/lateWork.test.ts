import { robotOf } from '@/server/features/cad/testing/robot';
import { told } from '@/server/features/work/testing/told';
import { fileForm } from '@/server/testing/people';
import { count, mark, undo } from '@/server/testing/shop';
import { setScene } from './testing/scene';

let server, clock, shop, part, cut, device, savedCut;
beforeEach(async () => {
  const scene = await setScene();
  ({ server, clock, shop } = scene);
  part = await shop.addPart(['Cut'], { quantity: 11 });
  [cut] = part.steps;
  savedCut = async () => (await scene.savedSteps(part))[0];
  device = Object.assign(await scene.openDevice(), { online: false });
});
afterEach(() => server.stop());

const remake = (pieces) => shop.mentor.post(`/parts/${part.id}/remake`, { pieces });
const SENT_BACK = [{ refusal: expect.stringContaining('sent back by Mel Mentor'), canRedo: true }];

describe.each([
  ['a late mark', { type: 'completeStep' }],
  ['a late count of every piece', { type: 'countPieces', delta: 11 }],
])('%s', (_, tap) => {
  test.each([0, 7, 11])('doesn’t cancel a remake that found %i pieces on its step', async (made) => {
    await device.tap({ ...tap, stepId: cut.id });
    if (made > 0) await shop.send(shop.teammate, count(cut, made));
    await remake(11);
    await device.drain();
    expect(await savedCut()).toMatchObject({ made: 0, status: 'todo' });
    expect(device.state.notices).toMatchObject(SENT_BACK);

    await clock.finish(device.team.redo(device.state.notices[0].key));
    await device.drain();
    expect(await savedCut()).toMatchObject({ status: 'done' });
  });

  test('doesn’t revive work that a mentor undid', async () => {
    await device.tap({ ...tap, stepId: cut.id });
    const done = mark(cut);
    await shop.send(shop.teammate, done);
    await shop.send(shop.mentor, undo(done));
    await device.drain();
    expect(await savedCut()).toMatchObject({ status: 'todo' });
    expect(device.state.notices).toMatchObject(SENT_BACK);
  });

  test('warns that CAD has changed the material since the device last saw it', async () => {
    const cad = robotOf(shop);
    const bom = (material) => `Part Number,Name,Quantity,Material\n27-A-1,Spacer,11,${material}\n`;
    const link = await cad.upload(bom('Aluminium'));
    const { id } = (await cad.parts()).find(({ name }) => name === 'Spacer');
    const spacer = await shop.admin.patch(`/parts/${id}`, { steps: [{ name: 'Cut' }] });
    await Object.assign(device, { online: true }).open();
    device.online = false;
    await device.tap({ ...tap, stepId: spacer.steps[0].id });
    await cad.replace(link, bom('Polycarbonate'));
    await device.drain();

    expect(device.state.view.parts.get(id)).toMatchObject({
      status: 'done',
      changedSinceWork: [{ field: 'material', from: 'Aluminium', to: 'Polycarbonate' }],
    });
    expect(await told(shop.member, spacer, 'partChanged')).toHaveLength(1);
  });

  test.each([
    ['warns of a drawing that was replaced meanwhile', ['first'], ['second'], [{ field: 'drawing' }]],
    ['doesn’t warn of the same drawing, stored again meanwhile', ['first'], ['first'], []],
    ['doesn’t warn of a drawing that was replaced and put back', ['first'], ['second', 'first'], []],
    ['doesn’t warn of a first drawing that came meanwhile', [], ['first'], []],
    ['doesn’t warn of a replacement that the device had seen', ['first', 'second'], [], []],
  ])('%s', async (_, seen, unseen, changedSinceWork) => {
    const upload = (text) =>
      shop.mentor.post(`/parts/${part.id}/media/drawing`, fileForm('plate.pdf', `%PDF-1.4 ${text}`));
    for (const text of seen) await upload(text);
    await Object.assign(device, { online: true }).open();
    device.online = false;
    await device.tap({ ...tap, stepId: cut.id });
    for (const text of unseen) await upload(text);
    await device.drain();

    expect(device.state.view.parts.get(part.id)).toMatchObject({ status: 'done', changedSinceWork });
    expect(await told(shop.member, part, 'partChanged')).toHaveLength(changedSinceWork.length);
  });

  test('counts after its author’s own undo, made offline too', async () => {
    await device.tap({ ...tap, stepId: cut.id });
    await device.undo(part);
    await device.tap({ ...tap, stepId: cut.id });
    await device.drain();
    expect(await savedCut()).toMatchObject({ status: 'done' });
  });
});

test('a late count that leaves the step open adds to what a remake left', async () => {
  await device.tap({ type: 'countPieces', stepId: cut.id, delta: 3 });
  await shop.send(shop.teammate, count(cut, 7));
  await remake(2);
  await device.drain();
  expect(await savedCut()).toMatchObject({ made: 8 });
});

test('taking a piece back late doesn’t bring back a warning that a mentor has settled', async () => {
  await shop.send(shop.member, count(cut, 5));
  await Object.assign(device, { online: true }).open();
  device.online = false;
  await device.tap({ type: 'countPieces', stepId: cut.id, delta: -1 });
  await shop.mentor.patch(`/parts/${part.id}`, { name: 'Bracket' });
  await shop.mentor.post(`/parts/${part.id}/keep`);
  await device.drain();
  expect(device.state.view.parts.get(part.id)).toMatchObject({ steps: [{ made: 4 }], changedSinceWork: [] });
});
