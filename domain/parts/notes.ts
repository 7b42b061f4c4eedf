import { z } from 'zod';
import { isManager, type Viewer } from '../teams/roles';
import type { Note, Part } from './parts';

export const NOTE_LENGTH = 500;
export const NOTES_PER_PART = 200;

export const noteTextField = z
  .string('Write a note first.')
  .trim()
  .min(1, 'Write a note first.')
  .max(NOTE_LENGTH, `A note can be up to ${NOTE_LENGTH} characters.`)
  .regex(/^([^\p{Cc}]|[\n\r\t])*$/u, 'A note must be plain text.');

export const openProblems = ({ notes }: Pick<Part, 'notes'>): Note[] =>
  notes.filter(({ problem, resolvedAt }) => problem && !resolvedAt);

export const canResolve = ({ userId, role }: Viewer, { authorId }: Note): boolean =>
  authorId === userId || isManager(role);

/** It has an open problem, or has changed since work on it began. */
export const needsAttention = (part: Pick<Part, 'notes' | 'changedSinceWork'>): boolean =>
  part.changedSinceWork.length > 0 || openProblems(part).length > 0;
