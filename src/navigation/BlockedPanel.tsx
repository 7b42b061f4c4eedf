import Cookie from 'lucide-react-native/icons/cookie';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

/** With no storage there is nowhere to keep a session, or a mark that waits to be sent. */
export function BlockedPanel(): ReactElement {
  return (
    <Page>
      <EmptyState
        icon={Cookie}
        title="This browser is blocking the panel"
        message="Allow third-party cookies for this page and reload it, or use Robot Parts in a tab of its own."
      >
        <Button
          label="Open in a tab"
          onPress={() => window.open(window.location.href, '_blank', 'noopener')}
        />
      </EmptyState>
    </Page>
  );
}
