import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { describeRow, type SkippedRow } from '@/domain/cad/bomFile';
import { answerShownIn, isMostOf, withPairs, type BomPreview } from '@/domain/cad/bomPreview';
import type { IfMatching } from '@/domain/cad/cadLinks';
import { counted, joinDetails } from '@/domain/common/wording';
import { CLASSIFICATION_LABELS } from '@/domain/parts/parts';
import { useBomUpload, type BomDestination, type BomUpload } from '@/src/hooks/cad/useBomUpload';
import type { PickedFile } from '@/src/lib/pickFile';
import { PartChangeLists } from '../PartChangeLists';
import { Entry, ShortList } from '../ShortList';
import { ColumnChooser } from './ColumnChooser';
import { PairChooser } from './PairChooser';

interface Props {
  destination: BomDestination;
  file: PickedFile;
  onClose: () => void;
}

/** Shows what a file would do. Nothing changes until its button is pressed. */
export function PreviewSheet({ destination, file, onClose }: Props): ReactElement {
  const upload = useBomUpload(destination, file, onClose);
  const { preview, failure } = upload;
  const footer = (
    <>
      {failure && (
        <Callout tone="danger" icon={CircleAlert}>
          {file.name} wasn’t imported. {failure.message}
        </Callout>
      )}
      {failure && <Button label="Preview again" variant="quiet" onPress={upload.readAgain} />}
      {preview && <ImportButton preview={withPairs(preview, upload.pairs)} upload={upload} />}
    </>
  );
  return (
    <Sheet title={`Import ${file.name}?`} onClose={onClose} footer={footer}>
      {preview ? <Findings preview={preview} upload={upload} /> : upload.isReading && <Spinner />}
    </Sheet>
  );
}

interface PreviewProps {
  preview: BomPreview;
  upload: BomUpload;
}

const hasParts = ({ totals }: BomPreview): boolean => totals.some(({ parts }) => parts > 0);
const removesMost = ({ removed, replaces }: BomPreview): boolean =>
  replaces !== null && isMostOf(removed.length, replaces.partCount);

/** Its label is the confirmation, so it names whatever would be lost. */
function ImportButton({ preview, upload }: PreviewProps): ReactElement {
  const oddRows = preview.skipped.filter(({ odd }) => odd).length;
  const losses = [
    preview.removed.length > 0 && `remove ${counted(preview.removed.length, 'part')}`,
    oddRows > 0 && `leave out ${counted(oddRows, 'row')}`,
  ].filter(Boolean);
  const label = ['Import', ...losses].join(' and ');
  return (
    <Button
      label={label}
      variant={removesMost(preview) ? 'danger' : 'primary'}
      guarded={label}
      busy={upload.isSaving || upload.isReading}
      disabled={!upload.isCurrent || !hasParts(preview)}
      onPress={upload.save}
    />
  );
}

function Findings({ preview, upload }: PreviewProps): ReactElement {
  const { match, question, skipped, replaces } = preview;
  const paired = withPairs(preview, upload.pairs);
  return (
    <>
      {question ? <Warning>{question.message}</Warning> : <Totals preview={paired} />}
      {match && (
        <View className="gap-2">
          <Warning>{match.message}</Warning>
          <Select<IfMatching>
            label="This file"
            options={[
              { value: 'replace', label: `Replaces ${match.name}` },
              { value: 'add', label: 'Is added beside it' },
            ]}
            value={upload.ifMatching ?? answerShownIn(preview)}
            onChange={upload.chooseIfMatching}
          />
        </View>
      )}
      {removesMost(paired) && (
        <Warning>{`Most of the parts in ${replaces?.name} would be removed. Check that this is the right file.`}</Warning>
      )}
      <SkippedRows label="Rows that can’t be read" rows={skipped.filter(({ odd }) => odd)} />
      <PairChooser preview={preview} pairs={upload.pairs} onPair={upload.pair} />
      <ColumnChooser reading={preview} choices={upload.columns} onChoose={upload.chooseColumn} />
      <PartChangeLists
        parts={paired}
        labels={{ added: 'To add', changed: 'To change', removed: 'To remove' }}
      />
      <SkippedRows label="Rows that aren’t parts" rows={skipped.filter(({ odd }) => !odd)} />
    </>
  );
}

function Totals({ preview }: { preview: BomPreview }): ReactElement {
  const { totals, added, changed, removed } = preview;
  const sum = (figure: 'parts' | 'pieces'): number => totals.reduce((all, total) => all + total[figure], 0);
  if (!hasParts(preview)) return <Warning>No row could be read as a part. Check the columns.</Warning>;
  return (
    <View>
      <Text variant="strong">
        {counted(sum('parts'), 'part')}, {counted(sum('pieces'), 'piece')}
      </Text>
      <Text variant="small" tone="muted">
        {joinDetails(
          ...totals.map(
            ({ classification, parts }) =>
              `${CLASSIFICATION_LABELS[classification]} ${parts.toLocaleString('en-US')}`,
          ),
        )}
      </Text>
      {added.length + changed.length + removed.length === 0 && (
        <Text variant="small">No part would change.</Text>
      )}
    </View>
  );
}

function SkippedRows({ label, rows }: { label: string; rows: SkippedRow[] }): ReactElement {
  return (
    <ShortList label={label} items={rows}>
      {(row) => <Entry title={joinDetails(describeRow(row), row.text)} details={[row.reason]} />}
    </ShortList>
  );
}

const Warning = ({ children }: { children: string }): ReactElement => (
  <Callout tone="waiting" icon={TriangleAlert}>
    {children}
  </Callout>
);
