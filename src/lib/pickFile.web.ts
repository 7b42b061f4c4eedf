import type { PickedFile } from './pickFile';

export function pickFile(extensions: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: extensions.join() });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const toForm = (): FormData => {
        const form = new FormData();
        form.append('file', file);
        return form;
      };
      resolve({ name: file.name, size: file.size, toForm });
    };
    input.click();
  });
}
