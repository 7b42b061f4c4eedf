import { shareFile } from './media/shareFile';

export async function shareText(text: string, fileName: string): Promise<void> {
  // Browsers have a share sheet only over HTTPS, and few do on a desktop.
  if (!('share' in navigator)) return shareFile(fileName, text, 'text/plain');
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
}
