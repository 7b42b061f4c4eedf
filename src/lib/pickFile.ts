import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  /** A request body with the file as the multipart field `file`. */
  toForm: () => FormData;
}

/** Null when the user backs out. Phones label CSV and STEP files too unevenly to filter by type. */
export async function pickFile(_extensions: string[]): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return null;
  const toForm = (): FormData => {
    const form = new FormData();
    // React Native's FormData streams a file given its address.
    form.append('file', {
      uri: file.uri,
      name: file.name,
      type: 'application/octet-stream',
    } as unknown as Blob);
    return form;
  };
  return { name: file.name, size: file.size, toForm };
}
