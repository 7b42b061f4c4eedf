import { Directory, File, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';
import { SerialTasks } from '../sync/support';

// iOS looks for a picture without an extension under ".png" instead.
const SAVED = '.bin';
const WRITING = '.draft';
const WRITTEN = '.ready';

/** Few enough to encode well within a frame. */
const SLICE_BYTES = 32 * 1024;

/** A folder in the app's sandbox holding one file per key, for what is too big for AsyncStorage. */
export class FileFolder {
  private opened?: Directory;
  /** In order, so that wiping the folder also finds a file that was still being written. */
  private readonly tasks = new SerialTasks();

  constructor(private readonly name: string) {}

  file(key: string, extension = SAVED): File {
    return new File(this.folder(), toFileName(key) + extension);
  }

  keys(prefix: string): Promise<string[]> {
    return this.tasks.run(async () => keysIn(this.folder(), SAVED).filter((key) => key.startsWith(prefix)));
  }

  async get(key: string): Promise<string | null> {
    const file = this.file(key);
    return file.exists ? file.text() : null;
  }

  /** Replacing a file deletes it first, so the new one is whole and marked as such before that. */
  set(key: string, contents: string | Uint8Array): Promise<void> {
    return this.tasks.run(async () => {
      const file = this.file(key, WRITING);
      try {
        await write(file, contents);
      } catch (error) {
        if (file.exists) file.delete();
        throw error;
      }
      file.moveSync(this.file(key, WRITTEN), { overwrite: true });
      this.putInPlace(key);
    });
  }

  remove(keys: string[]): Promise<void> {
    return this.tasks.run(async () => {
      for (const file of keys.map((key) => this.file(key))) if (file.exists) file.delete();
    });
  }

  private putInPlace(key: string): void {
    this.file(key, WRITTEN).moveSync(this.file(key), { overwrite: true });
  }

  /** On first use, tidies up after any save that a kill cut short. */
  private folder(): Directory {
    if (this.opened) return this.opened;
    const folder = new Directory(Paths.document, this.name);
    folder.create({ idempotent: true });
    this.opened = folder;
    for (const key of keysIn(folder, WRITING)) this.file(key, WRITING).delete();
    for (const key of keysIn(folder, WRITTEN)) this.putInPlace(key);
    return folder;
  }
}

/** `File.write` holds up the JS thread until it is done. Only the older API doesn't, and it takes only text. */
async function write({ uri }: File, contents: string | Uint8Array): Promise<void> {
  if (typeof contents === 'string') return writeAsStringAsync(uri, contents);
  await writeAsStringAsync(uri, '');
  for (let start = 0; start < contents.length; start += SLICE_BYTES) {
    const slice = contents.subarray(start, start + SLICE_BYTES);
    const base64 = btoa(Reflect.apply(String.fromCharCode, null, slice) as string);
    await writeAsStringAsync(uri, base64, { encoding: 'base64', append: true });
  }
}

function keysIn(folder: Directory, extension: string): string[] {
  const names = folder.list().map(({ name }) => name);
  return names
    .filter((name) => name.endsWith(extension))
    .map((name) => fromFileName(name.slice(0, -extension.length)));
}

// Not plain percent-encoding: a file's URI would decode that again.
const toFileName = (key: string): string => encodeURIComponent(key).replaceAll('%', '+');
const fromFileName = (name: string): string => decodeURIComponent(name.replaceAll('+', '%'));
