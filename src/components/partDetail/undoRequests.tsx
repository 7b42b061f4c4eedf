import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { optionalTextField } from '@/domain/common/fields';
import { openProblems } from '@/domain/parts/notes';
import type { Part, Step } from '@/domain/parts/parts';
import { nameOf } from '@/domain/teams/teams';
import type { WriteRequest } from '@/domain/writes';
import { useWriteForm } from '@/src/hooks/form/useWriteForm';
import { useTeamView } from '@/src/stores/team';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const markOn = ({ id, completionId }: Step): { stepId: string; completionId: string } => ({
  stepId: id,
  completionId: completionId ?? '',
});

/** A mentor's undo of someone else's mark, which asks first. */
export function SendBackButton({ step }: { step: Step }): ReactElement {
  const members = useTeamView((view) => view.members);
  const [asked, ask] = useState<Step | null>(null);
  return (
    <>
      <Button
        label="Undo"
        details={[step.name]}
        spokenLabel={`Undo: ${step.name}`}
        variant="quiet"
        size="tile"
        guarded={step.completionId ?? true}
        onPress={() => ask(step)}
      />
      {asked && (
        <ReasonSheet
          title={`Undo ${asked.name}?`}
          message={`${nameOf(members, asked.doneBy)} marked it done, and will be told.`}
          submitLabel="Send back"
          writeFor={(reason) => ({ type: 'undoStep', ...markOn(asked), reason: reason || undefined })}
          onClose={() => ask(null)}
        />
      )}
    </>
  );
}

/** What Undo becomes after its 10 minutes. It files a problem that a mentor settles in one tap. */
export function AskToUndoButton({ part, step }: { part: Part; step: Step }): ReactElement {
  const [asking, setAsking] = useState(false);
  if (openProblems(part).some(({ undoOf }) => undoOf?.completionId === step.completionId)) {
    return (
      <Text variant="caption" tone="waiting" className="text-center">
        Asked a mentor to undo
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Ask a mentor"
        details={['to undo']}
        spokenLabel={`Ask a mentor to undo: ${step.name}`}
        variant="hairline"
        size="tile"
        guarded
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          title={`Ask a mentor to undo ${step.name}?`}
          message="It stays done until a mentor agrees."
          submitLabel="Ask"
          writeFor={(reason) => ({
            type: 'addNote',
            partId: part.id,
            text: `Please undo ${step.name}. ${reason}`.trim(),
            problem: true,
            undoOf: markOn(step),
          })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const reasonSchema = z.object({ reason: optionalTextField('The reason') });

interface SheetProps {
  title: string;
  message: string;
  submitLabel: string;
  writeFor: (reason: string) => WriteRequest;
  onClose: () => void;
}

function ReasonSheet({ message, writeFor, ...sheet }: SheetProps): ReactElement {
  const [form, submission] = useWriteForm({
    schema: reasonSchema,
    defaults: { reason: '' },
    writeFor: ({ reason }) => writeFor(reason),
    onQueued: sheet.onClose,
  });
  return (
    <FormSheet {...sheet} submission={submission}>
      <Text tone="muted">{message}</Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
