import { Directory, File, Paths } from 'expo-file-system';
import { LIMITS } from '@/domain/common/limits';

export interface PickedFile {
  name: string;
  size: number;
  /** A request body with the file as the multipart field `file`. */
  toForm: () => FormData;
}

/** React Native percent-encodes a file's name, then sends it in a field that servers take as it stands. */
class PhoneForm extends FormData {
  constructor(private readonly file: File) {
    super();
  }

  /** What React Native sends. Given a file's address, it streams the file. */
  getParts(): object[] {
    const name = encodeURIComponent(this.file.name).replace(
      /['()*]/g,
      (mark) => `%${mark.charCodeAt(0).toString(16)}`,
    );
    const headers = {
      'content-disposition': `form-data; name="file"; filename*=UTF-8''${name}`,
      'content-type': 'application/octet-stream',
    };
    return [{ fieldName: 'file', uri: this.file.uri, headers }];
  }
}

let copiesMade = 0;

/** Android hands over a document's id, such as `msf:1000123`. A copy of it gets the name that people see. */
async function withItsName(picked: File): Promise<File> {
  if (!picked.uri.startsWith('content:') || picked.size > LIMITS.mediaBytes) return picked;
  const copies = new Directory(Paths.cache, 'picked');
  // Those of this launch stay, as one may still be uploading.
  if (copiesMade === 0 && copies.exists) copies.delete();
  const folder = new Directory(copies, String((copiesMade += 1)));
  folder.create({ intermediates: true });
  await picked.copy(folder);
  return folder.list()[0] as File;
}

/** Null when the user backs out. Phones label CSV and STEP files too unevenly to filter by type. */
export async function pickFile(_extensions: string[]): Promise<PickedFile | null> {
  const { result: picked } = await File.pickFileAsync();
  if (!picked) return null;
  const file = await withItsName(picked).catch((cause: unknown) => {
    throw new Error('That file couldn’t be read. Save it to this phone, and choose it again.', { cause });
  });
  return { name: file.name, size: file.size, toForm: () => new PhoneForm(file) };
}
