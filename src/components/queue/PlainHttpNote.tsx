import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { REOPENS_OFFLINE } from '@/src/lib/webInstall';

export function PlainHttpNote(): ReactElement | null {
  if (REOPENS_OFFLINE) return null;
  return (
    <Callout tone="waiting" icon={TriangleAlert}>
      This address isn’t HTTPS, so a closed tab won’t reopen offline. Keep the tab open when you have no
      signal. Waiting marks are saved in this browser, but Safari may erase them after seven days without a
      visit: send them before then.
    </Callout>
  );
}
