import { wordRefusal, type WriteRefusal } from '@/domain/common/refusals';
import { nameOf } from '@/domain/teams/teams';
import { kindOf, type WriteRequest } from '@/domain/writes';
import { ALREADY_SO, malformed, type HeldRecords } from '@/domain/writes/kind';
import { authorshipOf, type TeamView } from './teamView';
import type { WaitingWrite } from './writeQueue';

/** A write that the rules turn down on the spot. The message is fit to show. */
export class WriteRefused extends Error {}

interface Moment {
  view: TeamView;
  partIdOf: HeldRecords['partIdOf'];
  waiting: readonly WaitingWrite[];
  clientId: string;
  tappedAt: number;
}

export type Composed = Omit<WaitingWrite, 'key'> | undefined;

/** Turns a request into a write, or into nothing when what it asks for is already so, as after a double tap. */
export function composeWrite(
  request: WriteRequest,
  { view, partIdOf, waiting, clientId, tappedAt }: Moment,
): Composed {
  const refuse = (refusal: WriteRefusal): WriteRefused =>
    new WriteRefused(wordRefusal(refusal, { nameOf: (id) => nameOf(view.members, id), onTheSpot: true }));

  const kind = kindOf(request);
  const { data: asked, error } = kind.schema.safeParse({
    ...request,
    clientId,
    tappedAt: new Date(tappedAt).toISOString(),
  });
  if (!asked) throw refuse(malformed(error));

  const { target } = kind;
  const held = { records: view, partIdOf };
  const record = view[target.collection].get(target.recordId(asked, held) ?? '');
  const subject = record && target.subjectIn(record, asked, held);
  if (!subject) throw refuse(target.gone);

  const memory = { waiting: waiting.map(({ write }) => write), ownMarks: view.ownMarks };
  const write = kind.withWhatWasSeen?.(subject, asked, memory) ?? asked;
  const objection = kind.check(subject, write, authorshipOf(write, view));
  if (objection === ALREADY_SO) return undefined;
  if (objection) throw refuse(objection);
  return { write, label: kind.label(subject, write) };
}
