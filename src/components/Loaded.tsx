import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState, Skeleton } from '@/components/ui/states';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** An online read's loading and error states. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState icon={CloudOff} title="Couldn’t load this" message={query.error.message}>
      <Button
        label="Try again"
        variant="outline"
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}
