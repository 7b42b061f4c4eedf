import { Share } from 'react-native';

/** Hands text to the share sheet. On the web it may be downloaded as `fileName` instead. */
export async function shareText(text: string, _fileName: string): Promise<void> {
  await Share.share({ message: text });
}
