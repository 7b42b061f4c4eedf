import type { PropsWithChildren, ReactElement } from 'react';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/sheet';
import type { Submission } from '@/src/hooks/form/useForm';
import { SubmitButton } from './SubmitButton';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    action: 'Discard',
    destructive: true,
  });

interface Props {
  title: string;
  submitLabel: string;
  destructive?: boolean;
  submission: Submission;
  /** For a form with nothing worth keeping. Any other asks before it closes on what was typed. */
  closesFreely?: boolean;
  onClose: () => void;
}

/** A short form in a sheet. */
export function FormSheet(props: PropsWithChildren<Props>): ReactElement {
  const close = async (): Promise<void> => {
    if (props.closesFreely || !props.submission.dirty || (await confirmDiscard())) props.onClose();
  };
  return (
    <Sheet
      title={props.title}
      onClose={() => void close()}
      footer={
        <SubmitButton label={props.submitLabel} destructive={props.destructive} {...props.submission} />
      }
    >
      {props.children}
    </Sheet>
  );
}
