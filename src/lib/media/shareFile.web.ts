import { toast } from '@/components/ui/toast';
import { safeFileName, ShareRefused } from './sharing';

/** Long enough for a browser to ask where the download should go. */
const LINK_LIFE_MS = 60_000;

/** Only iOS has this flag, and only there does a home-screen app ignore `<a download>`. */
const isOnIosHomeScreen = (): boolean => 'standalone' in navigator && navigator.standalone === true;

export async function shareFile(
  name: string,
  contents: string | Uint8Array,
  mimeType: string,
): Promise<void> {
  const file = new File([contents as BlobPart], safeFileName(name), { type: mimeType });
  if (!isOnIosHomeScreen()) return download(file);
  // Browsers have a share sheet only over HTTPS.
  if (!navigator.canShare?.({ files: [file] }))
    throw new ShareRefused('Open your team’s address in Safari to download it.');
  await openShareSheet(file);
}

async function openShareSheet(file: File): Promise<void> {
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name === 'AbortError') return;
    if (error.name !== 'NotAllowedError') throw error;
    // The sheet opens only just after a tap, and fetching the file took longer than that.
    toast({
      message: `${file.name} is ready.`,
      action: { label: 'Save', onPress: () => void openShareSheet(file) },
    });
  });
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}
