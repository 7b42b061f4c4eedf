import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/states';
import { useTeamView } from '../stores/team';
import { StillDownloading } from './StillDownloading';

export function MissingPart(): ReactElement {
  const mayYetArrive = useTeamView(({ pendingRobots }) => pendingRobots.length > 0);
  if (mayYetArrive) return <StillDownloading title="That part isn’t on this device yet" />;
  return (
    <EmptyState icon={SearchX} title="That part isn’t on this team" message="Look for it in the BOM tab." />
  );
}
