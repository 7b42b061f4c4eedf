import Sqlite from 'better-sqlite3';

// Run as a process, not a thread: a thread can't be stopped in the middle of a statement.
const [database, copy] = process.argv.slice(2);
try {
  const sqlite = new Sqlite(database, { readonly: true });
  sqlite.prepare('vacuum into ?').run(copy);
  sqlite.close();
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  console.log(JSON.stringify({ code, message }));
}
