import { partCalls } from '@/domain/api/parts';
import type { PartEdit } from '@/domain/parts/partEdit';
import { SESSIONS, type Diary } from './diary';
import type { ImportedPart } from './importRobot';
import type { SamplePart } from './sample/part';
import type { Person } from './sample/team';
import type { Workshop } from './workshop';

const makerOf = ({ crew }: SamplePart, stepIndex: number): Person | undefined =>
  crew[stepIndex] ?? crew.at(-1);

/** From 0 to 1. Multiples of the golden ratio spread evenly, look irregular and are the same on every run. */
const scatter = (index: number): number => ((index + 1) * 0.618034) % 1;

/** The session in which each of the part's finished steps was done. Unfinished parts were touched more lately. */
export function sessionsOfWork({ sample, subsystem }: ImportedPart, index: number): number[] {
  let elapsed = 0;
  const offsets = sample.steps
    .slice(0, sample.stepsDone)
    .map(({ wait }, step) => (elapsed += wait * (0.5 + scatter(7 * index + step))));
  const lateness = sample.stepsDone < sample.steps.length ? scatter(index) ** 0.3 : scatter(index) ** 1.3;
  const start = subsystem.plannedIn + lateness * (SESSIONS - subsystem.plannedIn - elapsed);
  return offsets.map((offset) => start + offset);
}

function planOf({ people, machineIds }: Workshop, { sample, subsystem }: ImportedPart): PartEdit {
  const { classification, priority, crew } = sample;
  if (classification !== 'custom') return { classification };
  const idOf = (person?: Person): string | undefined => person && people[person].id;
  return {
    priority,
    designerId: crew.length > 0 ? idOf(subsystem.designer) : null,
    fabricatorId: idOf(crew[0]),
    steps: sample.steps.map(({ name, machine }, index) => ({
      name,
      machineId: machine && machineIds[machine],
      assigneeId: idOf(makerOf(sample, index)),
    })),
  };
}

/** Each part is planned, worked on as far as the sample says, and perhaps put on hold. */
export function addShopWork(diary: Diary, workshop: Workshop, parts: readonly ImportedPart[]): void {
  for (const [index, part] of parts.entries()) {
    const { sample, subsystem, saved } = part;
    let { steps } = saved;
    const edit = async (changes: PartEdit): Promise<void> => {
      ({ steps } = await workshop.admin.call(partCalls.edit, { params: { id: saved.id }, body: changes }));
    };
    diary.add(subsystem.plannedIn, () => edit(planOf(workshop, part)));
    for (const [step, session] of sessionsOfWork(part, index).entries()) {
      const maker = makerOf(sample, step) ?? 'marcus';
      diary.add(session, () =>
        workshop.sendWrite(maker, { type: 'completeStep', stepId: steps[step]?.id ?? '' }),
      );
    }
    if (sample.blocked) diary.add(SESSIONS - 1, () => edit({ blocked: true }));
  }
}
