import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { RobotSelect } from './RobotSelect';

/** Stands in for parts that a new device has yet to fetch. */
export function StillDownloading({ title }: { title: string }): ReactElement {
  return (
    <EmptyState
      icon={CloudDownload}
      title={title}
      message="The current robot comes first. Keep the app open and connected for the rest."
    />
  );
}

export function PendingRobotPage(): ReactElement {
  return (
    <Page>
      <RobotSelect />
      <StillDownloading title="This robot is still downloading" />
    </Page>
  );
}
