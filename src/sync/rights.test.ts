import { randomUUID } from 'node:crypto';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { addMember } from '@/server/features/teams/members';
import { signUp } from '../../server/testing/people';
import { composeWrite } from './composeWrite';
import { stepControl } from './stepControl';
import { Device, markTap } from './testing/device';
import { setScene } from './testing/scene';

const TABLE = `
                       |          | undo own,     | undo own,     | undo
                       |          | same device   | other device  | another's
role      assignment   | mark     | 9:59   10:01  | 9:59   10:01  | 9:59    10:01
member    self         | yes      | yes    late   | yes    late   | theirs  theirs
member    other        | assigned | yes    late   | yes    late   | theirs  theirs
member    nobody       | yes      | yes    late   | yes    late   | theirs  theirs
member    designer     | assigned | yes    late   | yes    late   | theirs  theirs
member    fabricator   | assigned | yes    late   | yes    late   | theirs  theirs
mentor    self         | yes      | yes    yes    | yes    yes    | yes     yes
mentor    other        | yes      | yes    yes    | yes    yes    | yes     yes
mentor    nobody       | yes      | yes    yes    | yes    yes    | yes     yes
mentor    designer     | yes      | yes    yes    | yes    yes    | yes     yes
mentor    fabricator   | yes      | yes    yes    | yes    yes    | yes     yes
admin     self         | yes      | yes    yes    | yes    yes    | yes     yes
admin     other        | yes      | yes    yes    | yes    yes    | yes     yes
admin     nobody       | yes      | yes    yes    | yes    yes    | yes     yes
admin     designer     | yes      | yes    yes    | yes    yes    | yes     yes
admin     fabricator   | yes      | yes    yes    | yes    yes    | yes     yes
removed   self         | hidden   | hidden hidden | hidden hidden | hidden  hidden
removed   other        | hidden   | hidden hidden | hidden hidden | hidden  hidden
removed   nobody       | hidden   | hidden hidden | hidden hidden | hidden  hidden
removed   designer     | hidden   | hidden hidden | hidden hidden | hidden  hidden
removed   fabricator   | hidden   | hidden hidden | hidden hidden | hidden  hidden
outsider  self         | hidden   | hidden hidden | hidden hidden | hidden  hidden
outsider  other        | hidden   | hidden hidden | hidden hidden | hidden  hidden
outsider  nobody       | hidden   | hidden hidden | hidden hidden | hidden  hidden
outsider  designer     | hidden   | hidden hidden | hidden hidden | hidden  hidden
outsider  fabricator   | hidden   | hidden hidden | hidden hidden | hidden  hidden`;

/** What each word in the table means for the button and for the server. */
const VERDICTS = {
  yes: { button: null, status: 200 },
  assigned: { button: 'assignedToOther', status: 403, message: 'is assigned to Tia Teammate' },
  late: { button: 'undoExpired', status: 403, message: 'over 10 minutes ago' },
  theirs: { button: 'markedByOther', status: 403, message: 'was marked done by Tia Teammate' },
  hidden: { button: 'no button', status: 404, message: 'not on that team' },
};

const COLUMNS = [
  { action: 'mark' },
  ...[
    ['undo own mark from this device', 'this device'],
    ['undo own mark from another device', 'own other device'],
    ['undo another’s mark', 'teammate'],
  ].flatMap(([action, markedOn]) => [
    { action: `${action} at 9:59`, markedOn, elapsedMs: 599_000 },
    { action: `${action} at 10:01`, markedOn, elapsedMs: 601_000 },
  ]),
];

const CELLS = TABLE.split('\n')
  .slice(4)
  .flatMap((row) => {
    const [role, assignment, ...verdicts] = row.split(/[\s|]+/);
    return COLUMNS.map((column, index) => ({ role, assignment, ...column, verdict: verdicts[index] }));
  });

const HOUR_MS = 60 * 60_000;

let server, world, clock, shop, openDevice, savedSteps, people;
beforeAll(async () => {
  ({ server, world, clock, shop, openDevice, savedSteps } = await setScene());
  people = {
    ...shop,
    removed: await signUp(server, 'Rae Removed'),
    outsider: await signUp(server, 'Oz Outsider'),
  };
});
afterEach(() => world.clear());
afterAll(() => server.stop());

/** "designer" designs the part and the step, and "fabricator" makes the part, while the step is someone else's. */
function assign(part, assignment, userId) {
  const assigneeId = assignment === 'nobody' ? null : assignment === 'self' ? userId : shop.teammate.id;
  const designerId = assignment === 'designer' ? userId : null;
  return shop.admin.patch(`/parts/${part.id}`, {
    designerId,
    fabricatorId: assignment === 'fabricator' ? userId : null,
    steps: [{ id: part.steps[0].id, name: 'Cut', assigneeId, designerId }],
  });
}

/** The write that the device would queue were its button never disabled. */
function writeRegardless(view, part, tappedAt) {
  const { completionId } = view.parts.get(part.id).steps[0];
  return composeWrite(
    { ...markTap(part), ...(completionId && { type: 'undoStep', completionId }) },
    {
      view: { ...view, viewer: { ...view.viewer, role: 'admin' } },
      partIdOf: () => part.id,
      waiting: [],
      clientId: randomUUID(),
      tappedAt,
    },
  ).write;
}

test.each(CELLS)('$role, assignment $assignment, $action: $verdict', async (cell) => {
  const { role, assignment, markedOn, elapsedMs = 0, verdict } = cell;
  const person = people[role];
  // An outsider can't be assigned or have marked, so they send the very write that a member could.
  const insider = role === 'outsider' ? shop.member : person;
  if (role === 'removed')
    await writeTeam(server.context, shop.team.id, (tx) => addMember(tx, person.id, 'member'));

  const part = await shop.addPart(['Cut']);
  let device = await openDevice(insider, { skewMs: 5 * HOUR_MS });
  let markedAt = clock.now;
  if (markedOn) {
    const marker =
      markedOn === 'this device'
        ? device
        : await openDevice(markedOn === 'teammate' ? shop.teammate : insider, { skewMs: -3 * HOUR_MS });
    markedAt = clock.now;
    await marker.mark(part);
    await marker.drain();
  }
  await assign(part, assignment, insider.id);
  await clock.run(200);
  const lastView = device.state.view;

  if (role === 'removed') await shop.admin.delete(`/teams/${shop.team.id}/members/${person.id}`);
  if (role === 'outsider')
    device = new Device(world, person, shop.team.id, { skewMs: device.skewMs }).launch();
  await clock.run(200);
  clock.sleep(Math.max(0, markedAt + elapsedMs - clock.now));
  const view = device.state?.view;
  const button = view ? stepControl(view, device.step(part), device.now).denial : 'no button';

  const write = writeRegardless(lastView, part, device.now);
  const reply = await person.call('POST', `/teams/${shop.team.id}/writes`, {
    sentAt: write.tappedAt,
    writes: [write],
  });
  const { status, message } = reply.body.results?.[0] ?? { ...reply.body, status: reply.status };
  const expected = VERDICTS[verdict];
  expect({ button, status, message }).toEqual({
    ...expected,
    message: expected.message && expect.stringContaining(expected.message),
  });
  const [before, after] = markedOn ? ['done', 'todo'] : ['todo', 'done'];
  expect((await savedSteps(part))[0].status).toBe(verdict === 'yes' ? after : before);
});
