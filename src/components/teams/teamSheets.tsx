import type { ReactElement } from 'react';
import { teamCalls } from '@/domain/api/teams';
import { joinSchema, newTeamSchema, type TeamLabel } from '@/domain/teams/teams';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  onOpen: (team: TeamLabel) => void;
  onClose: () => void;
}

export function CreateTeamSheet({ onOpen, onClose }: Props): ReactElement {
  const form = useSchemaForm(newTeamSchema, { name: '' });
  const submission = useSubmit(form, async (body) => {
    const team = await saveOnline(teamCalls.create, { body });
    onClose();
    onOpen(team);
  });
  return (
    <FormSheet title="Create team" submitLabel="Create" submission={submission} onClose={onClose}>
      <TextField control={form.control} name="name" label="Team name" autoCapitalize="words" />
      <NumberField
        control={form.control}
        name="number"
        label="Team number"
        hint="You’ll be its admin, and can invite the others."
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

export function JoinTeamSheet({ onOpen, onClose }: Props): ReactElement {
  const form = useSchemaForm(joinSchema, { code: '' });
  const submission = useSubmit(form, async (body) => {
    const result = await saveOnline(teamCalls.join, { body });
    onClose();
    if (result.status === 'joined') onOpen(result.team);
  });
  return (
    <FormSheet title="Join with code" submitLabel="Join" submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="ABCD-2345"
        hint="An invite lets you straight in. The team’s join code asks a mentor first."
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
