import type { ReactElement } from 'react';
import { CreateAccountForm } from '@/src/components/account/CreateAccountForm';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { useServerAddress } from '@/src/components/auth/signedOutApi';

export default function CreateAccountScreen(): ReactElement {
  return (
    <AuthColumn title="Welcome" subtitle="Next you’ll join your team, or start one.">
      <CreateAccountForm serverUrl={useServerAddress()} submitLabel="Create account" />
    </AuthColumn>
  );
}
