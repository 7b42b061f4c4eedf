import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import type { ReactElement } from 'react';
import { Clipboard } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { toast } from '@/components/ui/toast';
import { toastFailure } from '@/src/hooks/api/useAction';
import { readDiagnostics } from '@/src/lib/faultLog';

async function copyDiagnostics(): Promise<void> {
  Clipboard.setString(await readDiagnostics());
  toast({ message: 'Copied. Paste it into a message to whoever is helping you.', tone: 'done' });
}

export function DiagnosticsRow(): ReactElement {
  return (
    <ListRow
      icon={ClipboardCopy}
      title="Copy diagnostics"
      detail="Recent errors, with no names or passwords"
      onPress={() => void copyDiagnostics().catch(toastFailure)}
    />
  );
}
