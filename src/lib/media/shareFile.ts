import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './sharing';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export function shareFile(name: string, contents: string | Uint8Array, mimeType: string): Promise<void> {
  return shareCopy(name, mimeType, async (copy) => copy.write(contents));
}

/** The share sheet shows a file's own name, so it is given a copy that `fill` makes under that name. */
export async function shareCopy(
  name: string,
  mimeType: string,
  fill: (copy: File) => Promise<void>,
): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const copy = new File(folder, safeFileName(name));
  await fill(copy);
  await shareAsync(copy.uri, { mimeType });
}

export function removeSharedCopies(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
