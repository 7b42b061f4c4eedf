import { z } from 'zod';
import { idField } from '../common/fields';
import { defineRefusal } from '../common/refusals';
import { canResolve } from '../parts/notes';
import type { Note } from '../parts/parts';
import { isManager } from '../teams/roles';
import { ALREADY_SO, isNotFound, stampSchema, type WriteKind } from './kind';
import { ON_NOTES, type NotesSubject } from './notes';

const schema = stampSchema.extend({ type: z.literal('resolveNote'), partId: idField, noteId: idField });
export type ResolveNote = z.infer<typeof schema>;

const problemGone = defineRefusal('problemGone', 404, () => 'That problem no longer exists.');
const resolveDenied = defineRefusal(
  'resolveDenied',
  403,
  () => 'Only whoever reported a problem, or a mentor, can resolve it.',
);

export const resolveNote: WriteKind<ResolveNote, NotesSubject, Note[]> = {
  type: 'resolveNote',
  schema,
  target: ON_NOTES,

  check({ notes }, { noteId }, { author }) {
    const note = notes.find(({ id, problem }) => id === noteId && problem);
    if (!note) return problemGone();
    if (note.resolvedAt) return ALREADY_SO;
    return canResolve(author, note) ? null : resolveDenied();
  },

  apply: ({ notes }, { noteId }, { at }) =>
    notes.map((note) => (note.id === noteId ? { ...note, resolvedAt: at } : note)),

  awaits: (_subject, { noteId }, objection, { author }) =>
    isManager(author.role) && isNotFound(objection) ? noteId : undefined,

  askAgain: ({ partId, noteId }) => ({ partId, noteId }),
  label: ({ partNumber }) => `Resolve a problem with ${partNumber}`,
};
