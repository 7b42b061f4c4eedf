import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  /** The verb on the confirming button. */
  action: string;
  destructive?: boolean;
}

const useQuestion = create<{ open: (Question & { answer: (confirmed: boolean) => void }) | null }>(() => ({
  open: null,
}));

export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useQuestion.setState({ open: null });
      resolve(confirmed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet
      title={open.title}
      onClose={() => open.answer(false)}
      footer={
        <>
          <Button
            label={open.action}
            variant={open.destructive ? 'danger' : 'primary'}
            guarded={open.title}
            onPress={() => open.answer(true)}
          />
          <Button label="Cancel" variant="quiet" onPress={() => open.answer(false)} />
        </>
      }
    >
      <Text tone="muted">{open.message}</Text>
    </Sheet>
  );
}
