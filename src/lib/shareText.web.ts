import { mediaFiles } from './mediaFiles';

export async function shareText(text: string, fileName: string): Promise<void> {
  // Browsers have a share sheet only over HTTPS, and few do on a desktop.
  if (!('share' in navigator)) {
    return mediaFiles.handOver(
      `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
      fileName,
      'text/plain',
    );
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
}
