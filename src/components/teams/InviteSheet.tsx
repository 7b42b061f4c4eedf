import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { teamCalls } from '@/domain/api/teams';
import { ROLE_LABELS, rolesManagedBy } from '@/domain/teams/roles';
import { formatCode, newInviteSchema, type Invite } from '@/domain/teams/teams';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { NumberField, SelectField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { describeInvite } from './InviteList';
import { shareCode } from './shareCode';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const teamId = useTeamId();
  const roles = rolesManagedBy(useTeamView(({ viewer }) => viewer.role));
  const [invite, setInvite] = useState<Invite | null>(null);
  const form = useSchemaForm(newInviteSchema, { role: 'member', days: 7 });
  const submission = useSubmit(form, async (body) =>
    setInvite(await saveOnline(teamCalls.invite, { params: { id: teamId }, body })),
  );

  if (invite) {
    const share = <Button label="Share" icon={Share} onPress={() => shareCode(invite.code)} />;
    return (
      <Sheet title="Invite ready" onClose={onClose} footer={share}>
        <View className="items-center gap-1 rounded-2xl bg-sunken p-5">
          <Text selectable variant="title">
            {formatCode(invite.code)}
          </Text>
          <Text tone="muted">{describeInvite(invite)}</Text>
        </View>
      </Sheet>
    );
  }
  return (
    <FormSheet
      title="Invite someone"
      submitLabel="Create invite"
      submission={submission}
      closesFreely
      onClose={onClose}
    >
      <Text tone="muted">An invite lets one person in, with no approval.</Text>
      <SelectField
        control={form.control}
        name="role"
        label="Role"
        options={roles.map((value) => ({ value, label: ROLE_LABELS[value] }))}
      />
      <NumberField control={form.control} name="days" label="Days until it expires" hint="From 1 to 30." />
    </FormSheet>
  );
}
