import { Directory, File, Paths } from 'expo-file-system';

// iOS looks for a picture without an extension under ".png" instead.
const EXTENSION = '.bin';

/** A folder in the app's sandbox holding one file per key, for what is too big for AsyncStorage. */
export class FileFolder {
  constructor(private readonly name: string) {}

  file(key: string): File {
    return new File(this.folder(), toFileName(key) + EXTENSION);
  }

  async keys(prefix: string): Promise<string[]> {
    return this.folder()
      .list()
      .filter(({ name }) => name.endsWith(EXTENSION))
      .map(({ name }) => fromFileName(name.slice(0, -EXTENSION.length)))
      .filter((key) => key.startsWith(prefix));
  }

  async get(key: string): Promise<string | null> {
    const file = this.file(key);
    return file.exists ? file.text() : null;
  }

  /** Written aside and then moved, so that a kill midway leaves the old contents. */
  async set(key: string, contents: string | Uint8Array): Promise<void> {
    const draft = new File(this.folder(), `${toFileName(key)}.draft`);
    draft.write(contents);
    await draft.move(this.file(key), { overwrite: true });
  }

  async remove(keys: string[]): Promise<void> {
    for (const file of keys.map((key) => this.file(key))) if (file.exists) file.delete();
  }

  private folder(): Directory {
    const folder = new Directory(Paths.document, this.name);
    folder.create({ idempotent: true });
    return folder;
  }
}

// Not plain percent-encoding: a file's URI would decode that again.
const toFileName = (key: string): string => encodeURIComponent(key).replaceAll('%', '+');
const fromFileName = (name: string): string => decodeURIComponent(name.replaceAll('+', '%'));
