import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { ApiProblem, isProblem } from '@/src/lib/api/problem';
import { adviceOnUnreachable, serverAddressField } from '@/src/lib/serverAddress';
import { changeServerAddress, currentAccount } from '@/src/stores/account';
import { useSession } from '@/src/stores/session';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { SERVER_INPUT } from './AddressFields';

const formSchema = z.object({ server: serverAddressField });

/** For a phone only: the web app talks to the server that served it. */
export function ServerAddressRow(): ReactElement | null {
  const [editing, setEditing] = useState(false);
  const signedIn = useSession(({ user }) => user !== null);
  if (!signedIn) return null;
  const { serverUrl } = currentAccount();
  return (
    <>
      <ListRow icon={Server} title="Server address" detail={serverUrl} onPress={() => setEditing(true)} />
      {editing && <ServerAddressSheet serverUrl={serverUrl} onClose={() => setEditing(false)} />}
    </>
  );
}

function ServerAddressSheet({
  serverUrl,
  onClose,
}: {
  serverUrl: string;
  onClose: () => void;
}): ReactElement {
  const form = useSchemaForm(formSchema, { server: serverUrl });
  const submission = useSubmit(form, async ({ server }) => {
    await changeServerAddress(server).catch((error: unknown) => {
      throw isProblem(error, 'unreachable', 'timeout')
        ? new ApiProblem(error.kind, adviceOnUnreachable(server))
        : error;
    });
    toast({ message: 'Connected at the new address.', tone: 'done' });
    onClose();
  });
  return (
    <FormSheet
      title="Change server address"
      submitLabel="Connect"
      submission={submission}
      closesFreely
      onClose={onClose}
    >
      <Text tone="muted">
        For when your team’s server has moved. You stay signed in, and keep your parts and waiting changes.
      </Text>
      <TextField {...SERVER_INPUT} control={form.control} name="server" onSubmitEditing={submission.submit} />
    </FormSheet>
  );
}
