import { defineRefusal } from '../common/refusals';
import type { Note, Part } from '../parts/parts';
import type { Target } from './kind';

export type NotesSubject = Pick<Part, 'id' | 'partNumber' | 'notes'>;

export const partGone = defineRefusal('partGone', 404, () => 'That part no longer exists.');

/** The target of a write that changes a part's notes. */
export const ON_NOTES: Target<{ partId: string }, NotesSubject, Note[], 'parts'> = {
  collection: 'parts',
  namedId: ({ partId }) => partId,
  recordId: ({ partId }) => partId,
  subjectIn: (part) => part,
  merge: (part, notes) => ({ ...part, notes }),
  gone: partGone(),
};
