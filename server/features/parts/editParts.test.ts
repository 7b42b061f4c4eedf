import { randomUUID } from 'node:crypto';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { editedFieldsOf } from './cadFields';

let server, shop, rivals;
beforeAll(async () => {
  server = await startServer();
  [shop, rivals] = [await openShop(server), await openShop(server)];
});
afterAll(() => server.stop());

const edit = (part, fields) => shop.mentor.patch(`/parts/${part.id}`, fields);
const tryEdit = (part, fields, person = shop.mentor) => person.call('PATCH', `/parts/${part.id}`, fields);
const reload = (part) => shop.member.get(`/parts/${part.id}`);
const kept = ({ id, name }) => ({ id, name });
const summary = (part) => part.steps.map(({ name, status }) => `${name} ${status}`);
const completionsOf = (step) =>
  server.context.db.selectFrom('completions').selectAll().where('stepId', '=', step.id).execute();

describe('fields', () => {
  test('an edit changes only the fields that it names', async () => {
    const part = await shop.addPart(['Cut'], { material: '6061', blocked: true, designerId: shop.member.id });
    const saved = await edit(part, { quantity: 4 });
    expect(saved).toEqual({ ...part, quantity: 4, updatedAt: saved.updatedAt });
  });

  test('two mentors saving different fields at once both land', async () => {
    const part = await shop.addPart();
    await Promise.all([edit(part, { material: 'Delrin' }), tryEdit(part, { priority: 1 }, shop.admin)]);
    expect(await reload(part)).toMatchObject({ material: 'Delrin', priority: 1 });
  });

  test('text is trimmed, and a blank material clears it', async () => {
    const part = await shop.addPart([], { material: '6061' });
    expect(await edit(part, { name: ' Gusset ', material: '  ' })).toMatchObject({
      name: 'Gusset',
      material: null,
    });
  });

  test('blocked overrides the status until it is cleared', async () => {
    const part = await shop.addPart();
    expect((await edit(part, { blocked: true })).status).toBe('blocked');
    await shop.send(shop.member, mark(part.steps[0]));
    expect((await reload(part)).status).toBe('blocked');
    expect((await edit(part, { blocked: false })).status).toBe('in_progress');
  });

  test.each([
    [{ quantity: 0 }, 'quantity', /1 to 999/],
    [{ quantity: 1000 }, 'quantity', /1 to 999/],
    [{ quantity: 1.5 }, 'quantity', /whole number/],
    [{ priority: 5 }, 'priority', /1 to 4/],
    [{ partNumber: 'x'.repeat(41) }, 'partNumber', /40 characters/],
    [{ partNumber: ' ' }, 'partNumber', /required/],
    [{ name: 'x'.repeat(201) }, 'name', /200 characters/],
    [{ material: 'a\0b' }, 'material', /plain text/],
    [{ classification: 'bought' }, 'classification', /custom, cots or hardware/],
    [{ steps: [{ name: 'Cut' }, { name: '' }] }, 'steps.1.name', /required/],
    [{ steps: Array(31).fill({ name: 'Cut' }) }, 'steps', /30 steps/],
    [{ quantitiy: 2 }, undefined, /quantitiy/],
  ])('bad input %# is refused beside its field', async (fields, field, message) => {
    const part = await shop.addPart();
    const { status, body } = await tryEdit(part, fields);
    expect([status, body.field, body.message]).toEqual([422, field, expect.stringMatching(message)]);
    expect(await reload(part)).toEqual(part);
  });

  test('the limits themselves are allowed', async () => {
    const fields = { quantity: 999, partNumber: 'n'.repeat(40), name: 'x'.repeat(200) };
    const part = await shop.addPart(Array(30).fill('Cut'), fields);
    expect(part).toMatchObject(fields);
    expect(part.steps).toHaveLength(30);
  });

  test('a field stays edited until it is set back to CAD’s value', async () => {
    const part = await shop.addPart([], { material: '6061' });
    const { db } = server.context;
    const fromCad = { cadMaterial: '6061', cadQuantity: 1, editedFields: '[]' };
    await db.updateTable('parts').set(fromCad).where('id', '=', part.id).execute();
    const editedAfter = async (fields) => {
      await edit(part, fields);
      return editedFieldsOf(
        await db.selectFrom('parts').selectAll().where('id', '=', part.id).executeTakeFirst(),
      );
    };
    expect(await editedAfter({ partNumber: part.partNumber, priority: 1 })).toEqual([]);
    expect(await editedAfter({ material: '7075', quantity: 2 })).toEqual(['material', 'quantity']);
    expect(await editedAfter({ material: '7075' })).toEqual(['material', 'quantity']);
    expect(await editedAfter({ material: '6061' })).toEqual(['quantity']);
  });
});

describe('part numbers', () => {
  const byHand = { name: 'Shaft', quantity: 2, classification: 'custom', subsystem: 'intake' };

  test('are unique on a robot whatever their case, when editing or adding', async () => {
    const [first, second] = [await shop.addPart(), await shop.addPart()];
    const partNumber = first.partNumber.toLowerCase();
    const message = `${partNumber} is already the number of ${first.name} on this robot.`;
    const refusal = { status: 422, body: { field: 'partNumber', message } };
    expect(await tryEdit(second, { partNumber })).toMatchObject(refusal);
    const adding = shop.mentor.call('POST', `/robots/${shop.robot.id}/parts`, { ...byHand, partNumber });
    expect(await adding).toMatchObject(refusal);
    expect((await edit(first, { partNumber })).partNumber).toBe(partNumber);
  });

  test('are free again once changed, and free on another robot', async () => {
    const [first, second] = [await shop.addPart(), await shop.addPart()];
    await edit(first, { partNumber: 'MOVED-1' });
    expect((await tryEdit(second, { partNumber: first.partNumber })).status).toBe(200);
    expect((await tryEdit(second, { partNumber: 'moved-1' })).status).toBe(422);
    const robot = await shop.admin.post(`/teams/${shop.team.id}/robots`, { name: 'Practice', season: 2027 });
    const twin = await shop.mentor.post(`/robots/${robot.id}/parts`, { ...byHand, partNumber: 'MOVED-1' });
    expect((await shop.member.get(`/robots/${robot.id}/parts`)).parts).toEqual([twin]);
  });

  test('a part added by hand joins the subsystem of that name, and no CAD link', async () => {
    const { subsystemId } = await shop.addPart();
    const added = await shop.mentor.post(`/robots/${shop.robot.id}/parts`, {
      ...byHand,
      partNumber: 'HAND-1',
    });
    expect(added).toMatchObject({
      subsystemIds: [subsystemId],
      cadPartId: null,
      status: 'not_started',
      steps: [],
    });
  });
});

describe('steps', () => {
  test('those that stay keep their identity and done state, even when marked while the form was open', async () => {
    const part = await shop.addPart([{ name: 'Cut', assigneeId: shop.member.id }, 'Deburr', 'Tap']);
    const [cut, , tap] = part.steps;
    await shop.send(shop.member, mark(cut));
    const steps = [kept(tap), { id: cut.id, name: 'Rough cut', status: 'todo' }, { name: 'Anodise' }];
    const saved = await edit(part, { steps, stepsVersion: part.stepsVersion });
    expect(summary(saved)).toEqual(['Tap todo', 'Rough cut done', 'Anodise todo']);
    expect(saved.steps[1]).toMatchObject({
      id: cut.id,
      order: 2,
      doneBy: shop.member.id,
      assigneeId: shop.member.id,
    });
  });

  test('a finished step that is taken off keeps its history', async () => {
    const part = await shop.addPart(['Cut']);
    await shop.send(shop.member, mark(part.steps[0]));
    expect(await edit(part, { steps: [] })).toMatchObject({ steps: [], status: 'not_started' });
    expect(await completionsOf(part.steps[0])).toHaveLength(1);
  });

  test('a list saved over a newer one gets a 409 and changes nothing', async () => {
    const part = await shop.addPart();
    const { stepsVersion } = part;
    const newer = await edit(part, { steps: [{ name: 'Print' }], stepsVersion });
    const stale = await tryEdit(part, { steps: [{ name: 'Turn' }], quantity: 7, stepsVersion });
    expect(stale).toMatchObject({ status: 409, body: { field: 'steps' } });
    expect(await reload(part)).toEqual(newer);
    expect((await edit(part, { quantity: 7, stepsVersion })).quantity).toBe(7);
  });

  test('a step listed twice, or another part’s, is refused', async () => {
    const [part, foreign] = [await shop.addPart(), await rivals.addPart()];
    expect((await tryEdit(part, { steps: [kept(part.steps[0]), kept(part.steps[0])] })).status).toBe(422);
    expect((await tryEdit(part, { steps: [{ id: foreign.steps[0].id, name: 'Ours' }] })).status).toBe(409);
    expect(await reload(part)).toEqual(part);
    expect(await rivals.admin.get(`/parts/${foreign.id}`)).toEqual(foreign);
  });
});

describe('COTS parts', () => {
  const addCots = () =>
    shop.mentor.post(`/robots/${shop.robot.id}/parts`, {
      name: 'Motor',
      partNumber: randomUUID(),
      quantity: 1,
      classification: 'cots',
      subsystem: 'Intake',
    });

  test('have one step, Received, which can be assigned but not changed', async () => {
    const part = await addCots();
    expect(summary(part)).toEqual(['Received todo']);
    const saved = await edit(part, { steps: [{ name: 'received', assigneeId: shop.member.id }] });
    expect(saved.steps).toEqual([{ ...part.steps[0], assigneeId: shop.member.id }]);
    for (const steps of [[], [{ name: 'Cut' }], [{ name: 'Received' }, { name: 'Cut' }]]) {
      expect(await tryEdit(part, { steps })).toMatchObject({ status: 422, body: { field: 'steps' } });
    }
  });

  test('reclassifying loses no history, either way', async () => {
    const part = await shop.addPart(['Cut', 'Tap']);
    await shop.send(shop.member, mark(part.steps[0]));
    const made = await reload(part);
    const bought = await edit(part, { classification: 'cots' });
    expect(summary(bought)).toEqual(['Received todo']);
    await shop.send(shop.member, mark(bought.steps[0]));
    expect((await edit(part, { classification: 'hardware' })).steps).toEqual(made.steps);
    expect((await edit(part, { classification: 'custom' })).steps).toEqual(made.steps);
    expect(summary(await edit(part, { classification: 'cots' }))).toEqual(['Received done']);
  });

  test('made custom and given steps in one save, it gets back those that it had by name', async () => {
    const part = await shop.addPart(['Cut']);
    await shop.send(shop.member, mark(part.steps[0]));
    await edit(part, { classification: 'cots' });
    const saved = await edit(part, { classification: 'custom', steps: [{ name: 'Cut' }, { name: 'Tap' }] });
    expect(summary(saved)).toEqual(['Cut done', 'Tap todo']);
  });
});

describe('rights and other teams’ ids', () => {
  test('members can’t edit or add, and to outsiders the part doesn’t exist', async () => {
    const part = await shop.addPart();
    expect((await tryEdit(part, { quantity: 2 }, shop.member)).status).toBe(403);
    expect((await shop.member.call('POST', `/robots/${shop.robot.id}/parts`, {})).status).toBe(403);
    expect((await tryEdit(part, { quantity: 2 }, rivals.admin)).status).toBe(404);
    expect((await rivals.admin.call('GET', `/parts/${part.id}`)).status).toBe(404);
  });

  test('another team’s people and machines are refused, by field', async () => {
    const part = await shop.addPart();
    const machine = await rivals.admin.post(`/teams/${rivals.team.id}/machines`, {
      name: 'Mill',
      type: 'mill',
    });
    const outsider = rivals.member.id;
    const secondStep = (fields) => ({ steps: [{ name: 'Cut' }, { name: 'Tap', ...fields }] });
    for (const [field, fields] of Object.entries({
      designerId: { designerId: outsider },
      fabricatorId: { fabricatorId: outsider },
      'steps.1.assigneeId': secondStep({ assigneeId: outsider }),
      'steps.1.designerId': secondStep({ designerId: outsider }),
      'steps.1.machineId': secondStep({ machineId: machine.id }),
    })) {
      expect(await tryEdit(part, fields)).toMatchObject({ status: 422, body: { field } });
    }
  });
});
