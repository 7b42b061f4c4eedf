import { z } from 'zod';
import { idField } from '../common/fields';
import { defineRefusal } from '../common/refusals';
import { NOTES_PER_PART, noteTextField } from '../parts/notes';
import type { Note } from '../parts/parts';
import { ALREADY_SO, stampSchema, type WriteKind } from './kind';
import { ON_NOTES, type NotesSubject } from './notes';

const schema = stampSchema.extend({
  type: z.literal('addNote'),
  partId: idField,
  text: noteTextField,
  problem: z.boolean().default(false),
  undoOf: z.object({ stepId: idField, completionId: idField }).optional(),
});
export type AddNote = z.infer<typeof schema>;

const tooManyNotes = defineRefusal(
  'tooManyNotes',
  422,
  () => `A part can have up to ${NOTES_PER_PART} notes.`,
);

export const addNote: WriteKind<AddNote, NotesSubject, Note[]> = {
  type: 'addNote',
  schema,
  target: ON_NOTES,

  check({ notes }, { clientId }) {
    if (notes.some(({ id }) => id === clientId)) return ALREADY_SO;
    return notes.length >= NOTES_PER_PART ? tooManyNotes() : null;
  },

  apply: ({ notes }, { clientId, text, problem, undoOf = null }, { author, at }) =>
    [...notes, { id: clientId, text, problem, authorId: author.userId, at, resolvedAt: null, undoOf }].sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at),
    ),

  askAgain: ({ partId, text, problem, undoOf }) => ({ partId, text, problem, undoOf }),
  typed: ({ text }) => text,
  label: ({ partNumber }, { problem }) =>
    `${problem ? 'Report a problem with' : 'Add a note to'} ${partNumber}`,
};
