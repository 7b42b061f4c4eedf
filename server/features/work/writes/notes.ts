import type { WriteRefusal } from '@/domain/common/refusals';
import type { Note, Part } from '@/domain/parts/parts';
import { isManager } from '@/domain/teams/roles';
import { addNote } from '@/domain/writes/addNote';
import { partGone, type NotesSubject } from '@/domain/writes/notes';
import { resolveNote } from '@/domain/writes/resolveNote';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { toColumns } from '@/server/core/db/records';
import { ownRow } from '@/server/core/db/scope';
import { namePart, notifyMembers } from '../tellPeople';

type LoadedNotes = NotesSubject & Pick<Part, 'name' | 'designerId'>;

async function loadNotes(
  tx: TeamTransaction,
  { partId }: { partId: string },
): Promise<{ subject: LoadedNotes } | WriteRefusal> {
  const row = await tx.db
    .selectFrom('parts')
    .select(['id', 'name', 'partNumber', 'designerId', 'notes'])
    .where(ownRow(tx, partId))
    .executeTakeFirst();
  return row ? { subject: { ...row, notes: JSON.parse(row.notes) as Note[] } } : partGone();
}

export async function saveNotes({ db, now }: TeamTransaction, partId: string, notes: Note[]): Promise<void> {
  await db
    .updateTable('parts')
    .set(toColumns({ notes, updatedAt: now }))
    .where('id', '=', partId)
    .execute();
}

export const addNoteHandler = handleWrite(addNote, {
  load: loadNotes,

  async save(tx, notes, { write, author, subject: part }) {
    await saveNotes(tx, part.id, notes);
    if (!write.problem) return;
    // Without its text or author, which must go if that account does.
    const message = `${write.undoOf ? 'An undo was asked for' : 'A problem was reported'} on ${namePart(part)}.`;
    await notifyMembers(tx, ({ id, role }) =>
      id !== author.userId && (isManager(role) || id === part.designerId)
        ? { kind: 'problem', partId: part.id, message }
        : null,
    );
  },
});

export const resolveNoteHandler = handleWrite(resolveNote, {
  load: loadNotes,
  save: (tx, notes, { subject }) => saveNotes(tx, subject.id, notes),
});

/** Undoing a mark settles the problems that asked for it. */
export async function resolveRequestsToUndo(
  tx: TeamTransaction,
  partId: string,
  markId: string,
  at: string,
): Promise<void> {
  const loaded = await loadNotes(tx, { partId });
  const notes = 'subject' in loaded ? loaded.subject.notes : [];
  const asks = (note: Note): boolean => note.undoOf?.completionId === markId && !note.resolvedAt;
  if (notes.some(asks))
    await saveNotes(
      tx,
      partId,
      notes.map((note) => (asks(note) ? { ...note, resolvedAt: at } : note)),
    );
}
