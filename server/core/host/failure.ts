/** A system error's cause, in words that a host can act on. */
const CAUSES: Record<string, string> = {
  EACCES: 'Permission was denied.',
  EPERM: 'Permission was denied.',
  EROFS: 'The disk is read-only.',
  ENOSPC: 'The disk is full.',
  ENOENT: 'The folder doesn’t exist.',
  ENOTDIR: 'A file is in the way of that folder.',
  EEXIST: 'A file of that name is in the way.',
  EADDRINUSE: 'Another program has that port. Stop it, or choose another with --port.',
  EADDRNOTAVAIL: 'That is not one of this computer’s addresses.',
  ECONNREFUSED: 'Nothing answers at that address. Is it running?',
  ENOTFOUND: 'That host name wasn’t found.',
  SQLITE_FULL: 'The disk is full.',
  SQLITE_IOERR_SHMSIZE: 'The disk is full.',
  SQLITE_CORRUPT: 'That file is damaged.',
  SQLITE_NOTADB: 'That file is not a database.',
};

/** "Can't `action`. Why." */
export function failure(action: string, cause: unknown): Error {
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return new Error(`Can’t ${action}. ${CAUSES[code] ?? message}`, { cause });
}
