import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { confirmDiscard, useUnsavedWork } from '@/src/hooks/form/unsavedWork';
import type { Submission } from '@/src/hooks/form/useForm';
import { SubmitButton } from './SubmitButton';

interface Props {
  title: string;
  submitLabel: string;
  destructive?: boolean;
  submission: Submission;
  /** Stays in view over the button, to be read before pressing it. */
  warning?: ReactNode;
  /** For a form with nothing worth keeping. Any other asks before it closes on what was typed. */
  closesFreely?: boolean;
  onClose: () => void;
}

/** A short form in a sheet. */
export function FormSheet(props: PropsWithChildren<Props>): ReactElement {
  const unsaved = !props.closesFreely && props.submission.dirty;
  useUnsavedWork(unsaved && !props.submission.busy);
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirmDiscard())) props.onClose();
  };
  return (
    <Sheet
      title={props.title}
      onClose={() => void close()}
      footer={
        <>
          {props.warning}
          <SubmitButton label={props.submitLabel} destructive={props.destructive} {...props.submission} />
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}
