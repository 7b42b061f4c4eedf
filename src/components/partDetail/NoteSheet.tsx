import type { ReactElement } from 'react';
import { z } from 'zod';
import { toast } from '@/components/ui/toast';
import { noteTextField } from '@/domain/parts/notes';
import { useWriteForm } from '@/src/hooks/form/useWriteForm';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

export const NOTE_KINDS = {
  problem: {
    title: 'Report a problem',
    submitLabel: 'Report',
    label: 'What is wrong?',
    hint: 'The designer and the mentors are told. It doesn’t block the part.',
  },
  note: { title: 'Add a note', submitLabel: 'Add', label: 'Note', hint: 'Everyone on the team can read it.' },
};

const formSchema = z.object({ text: noteTextField });

interface Props {
  partId: string;
  kind: keyof typeof NOTE_KINDS;
  onClose: () => void;
}

export function NoteSheet({ partId, kind, onClose }: Props): ReactElement {
  const { title, submitLabel, ...field } = NOTE_KINDS[kind];
  const problem = kind === 'problem';
  const [form, submission] = useWriteForm({
    schema: formSchema,
    defaults: { text: '' },
    writeFor: ({ text }) => ({ type: 'addNote', partId, text, problem }),
    onQueued() {
      onClose();
      // It goes above the steps, which may be out of view.
      if (problem) toast({ message: 'Problem added to this part.', tone: 'done' });
    },
  });
  return (
    <FormSheet title={title} submitLabel={submitLabel} submission={submission} onClose={onClose}>
      <TextField control={form.control} name="text" multiline autoFocus {...field} />
    </FormSheet>
  );
}
