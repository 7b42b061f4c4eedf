import { randomUUID } from 'node:crypto';
import { addPerson, signUp } from './people';

/** A team with one person of each role, a second member and a robot. */
export async function openShop(server) {
  const admin = await signUp(server, 'Ada Admin');
  const team = await admin.post('/teams', { name: 'Test Team', number: 9999 });
  const robot = await admin.post(`/teams/${team.id}/robots`, { name: 'Test Robot', season: 2027 });
  let partCount = 0;

  return {
    team,
    robot,
    admin,
    mentor: await addPerson(server, team, 'Mel Mentor', 'mentor'),
    member: await addPerson(server, team, 'Sam Student'),
    teammate: await addPerson(server, team, 'Tia Teammate'),

    /** A custom part with these steps (names, or step edits) and any other editable fields. */
    async addPart(steps = ['Cut', 'Deburr', 'Tap'], fields = {}) {
      partCount += 1;
      const { id } = await admin.post(`/robots/${robot.id}/parts`, {
        name: `Plate ${partCount}`,
        partNumber: `27-INT-${String(partCount).padStart(3, '0')}`,
        quantity: 1,
        classification: 'custom',
        subsystem: 'Intake',
      });
      const stepEdits = steps.map((step) => (typeof step === 'string' ? { name: step } : step));
      return admin.patch(`/parts/${id}`, { steps: stepEdits, ...fields });
    },

    /** Sends writes as this person, and returns their results. */
    async send(person, ...writes) {
      const reply = await person.post(`/teams/${team.id}/writes`, {
        sentAt: new Date().toISOString(),
        writes,
      });
      return reply.results;
    },
  };
}

const tap = (type, fields) => ({
  type,
  clientId: randomUUID(),
  tappedAt: new Date().toISOString(),
  ...fields,
});

export const mark = (step, fields = {}) => tap('completeStep', { stepId: step.id, ...fields });

export const undo = (markWrite, fields = {}) =>
  tap('undoStep', { stepId: markWrite.stepId, completionId: markWrite.clientId, ...fields });

export const count = (step, delta, fields = {}) => tap('countPieces', { stepId: step.id, delta, ...fields });

export const note = (part, text, fields = {}) =>
  tap('addNote', { partId: part.id, text, problem: false, ...fields });

export const adjust = (item, delta, fields = {}) =>
  tap('adjustStock', { inventoryItemId: item.id, delta, reason: 'Counted', ...fields });
