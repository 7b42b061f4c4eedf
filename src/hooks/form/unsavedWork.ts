import { useEffect } from 'react';
import { confirm } from '@/components/ui/confirm';

let unsavedForms = 0;

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    action: 'Discard',
    destructive: true,
  });

export function useUnsavedWork(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    unsavedForms += 1;
    return () => void (unsavedForms -= 1);
  }, [unsaved]);
}

/** For what closes every screen at once, as changing team does. It asks only where something would be lost. */
export const mayCloseAllForms = async (): Promise<boolean> => unsavedForms === 0 || confirmDiscard();
