import { useState, type ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { teamCalls } from '@/domain/api/teams';
import { counted } from '@/domain/common/wording';
import { newTeamSchema, teamLabelSchema, type TeamLabel } from '@/domain/teams/teams';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { isProblem } from '@/src/lib/api/problem';
import { useTeamView } from '@/src/stores/team';
import { DeleteByNameSheet } from '../form/DeleteByNameSheet';
import { NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  team: TeamLabel;
  onClose: () => void;
}

export function RenameTeamSheet({ team, onClose }: Props): ReactElement {
  const [opened] = useState(team);
  const [expected, setExpected] = useState(opened);
  const form = useSchemaForm(newTeamSchema, { name: opened.name, number: opened.number });
  const submission = useSubmit(form, async ({ name, number }) => {
    const changed = { ...(name !== opened.name && { name }), ...(number !== opened.number && { number }) };
    try {
      await saveOnline(teamCalls.edit, { params: { id: team.id }, body: { ...changed, expected } });
    } catch (error) {
      // The refusal shows the other admin's, so saving again replaces it knowingly.
      const { data: theirs } = teamLabelSchema.safeParse(isProblem(error, 'refused') && error.details);
      if (theirs) setExpected(theirs);
      throw error;
    }
    onClose();
  });
  return (
    <FormSheet title="Rename team" submitLabel="Save" submission={submission} onClose={onClose}>
      <TextField control={form.control} name="name" label="Team name" autoCapitalize="words" />
      <NumberField
        control={form.control}
        name="number"
        label="Team number"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

export function DeleteTeamSheet({ team, onClose }: Props): ReactElement {
  const teammates = useTeamView(({ members }) => members.size - 1);
  const robots = useTeamView((view) => view.robots.size);
  const remove = async (): Promise<void> => {
    await saveOnline(teamCalls.remove, { params: { id: team.id } });
    toast({ message: `${team.name} is deleted.` });
  };
  return (
    <DeleteByNameSheet noun="team" name={team.name} onDelete={remove} onClose={onClose}>
      <Text tone="muted">
        {teammates > 0
          ? `You and ${counted(teammates, 'other person', 'other people')} lose the team, and keep your accounts.`
          : 'You are the only person on this team, so it can’t go on without you.'}{' '}
        Everything in it is deleted:{' '}
        {robots > 0 && `${counted(robots, 'robot')} with all parts, progress and files, and `}
        its machines, stock and catalog.
      </Text>
    </DeleteByNameSheet>
  );
}
