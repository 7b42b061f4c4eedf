import type { PickedFile } from './pickFile';

/** Asked for a type that it doesn't know, such as `.step`, iOS greys those files out. */
const KNOWN_TO_PHONES = /^\.(csv|tsv|txt|json|xlsx|pdf|png|jpe?g|webp)$/;

let lastInput: HTMLInputElement | undefined;

function choose(extensions: string[]): Promise<File | undefined> {
  const accept = extensions.every((extension) => KNOWN_TO_PHONES.test(extension)) ? extensions.join() : '';
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept });
  // Safari may collect an input that isn't in the page while its picker is open. Older ones send no `cancel`.
  lastInput?.remove();
  lastInput = document.body.appendChild(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export async function pickFile(extensions: string[]): Promise<PickedFile | null> {
  const file = await choose(extensions);
  if (!file) return null;
  const toForm = (): FormData => {
    const form = new FormData();
    form.append('file', file);
    return form;
  };
  return { name: file.name, size: file.size, toForm };
}
