import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { BomUpload } from '@/src/hooks/cad/useBomUpload';
import { MatchAnswers } from './MatchAnswers';

/** Why a file wasn't imported, or the question that it raised. */
export function UploadOutcome({
  upload: { failure, question, answer, dismiss },
}: {
  upload: BomUpload;
}): ReactElement | null {
  if (question) {
    return (
      <Sheet title="Replace the existing link?" onClose={dismiss} footer={<MatchAnswers onAnswer={answer} />}>
        <Text tone="muted">{question}</Text>
      </Sheet>
    );
  }
  if (!failure) return null;
  return (
    <Callout tone="danger" icon={CircleAlert}>
      {failure}
    </Callout>
  );
}
