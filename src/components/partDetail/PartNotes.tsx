import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { canResolve, openProblems } from '@/domain/parts/notes';
import type { Note, Part } from '@/domain/parts/parts';
import { isManager } from '@/domain/teams/roles';
import { nameOf } from '@/domain/teams/teams';
import { formatMoment } from '@/src/lib/time';
import { useQueues } from '@/src/stores/queue';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { queueFromButton } from '@/src/stores/writes';
import { QueuedClock } from '../part/badges';
import { undoMark } from '../part/stepWrites';
import { NOTE_KINDS, NoteSheet } from './NoteSheet';

/** They stand above the steps, to be read before the next cut. */
export function OpenProblems({ part }: { part: Part }): ReactElement {
  return (
    <>
      {openProblems(part).map((note) => (
        <View key={note.id} testID="problem" className="gap-3 rounded-2xl bg-danger-soft p-4">
          <View className="flex-row gap-2">
            <Icon as={CircleAlert} tone="danger" label="Problem" />
            <NoteBody note={note} />
          </View>
          <ProblemActions part={part} note={note} />
        </View>
      ))}
    </>
  );
}

function ProblemActions({ part, note }: { part: Part; note: Note }): ReactElement | null {
  const viewer = useTeamView((view) => view.viewer);
  if (!canResolve(viewer, note)) return null;
  const { undoOf } = note;
  const toUndo =
    undoOf && isManager(viewer.role)
      ? part.steps.find(({ completionId }) => completionId === undoOf.completionId)
      : undefined;
  const button = { size: 'small', className: 'grow', guarded: Boolean(toUndo).toString() } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {toUndo && <Button label={`Undo ${toUndo.name}`} {...button} onPress={() => undoMark(toUndo)} />}
      <Button
        label={toUndo ? 'Leave it done' : 'Resolve'}
        variant="outline"
        {...button}
        onPress={() => queueFromButton({ type: 'resolveNote', partId: part.id, noteId: note.id }, 'Resolved')}
      />
    </View>
  );
}

/** The ways to write one, then notes and resolved problems, newest first. */
export function PartNotes({ part }: { part: Part }): ReactElement {
  const [writing, setWriting] = useState<keyof typeof NOTE_KINDS | null>(null);
  const notes = part.notes.filter(({ problem, resolvedAt }) => !problem || resolvedAt).reverse();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {(['problem', 'note'] as const).map((kind) => (
          <Button
            key={kind}
            label={NOTE_KINDS[kind].title}
            variant="quiet"
            className="grow"
            onPress={() => setWriting(kind)}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <RowGroup>
          {notes.map((note) => (
            <View key={note.id} testID="note" className="flex-row gap-2 px-4 py-3">
              <NoteBody note={note} />
            </View>
          ))}
        </RowGroup>
      )}
      {writing && <NoteSheet partId={part.id} kind={writing} onClose={() => setWriting(null)} />}
    </>
  );
}

function NoteBody({ note }: { note: Note }): ReactElement {
  const members = useTeamView((view) => view.members);
  const teamId = useTeamId();
  const queued = useQueues((queues) =>
    queues[teamId]?.waiting.some(
      ({ write }) => ('noteId' in write ? write.noteId : write.clientId) === note.id,
    ),
  );
  return (
    <>
      <View className="flex-1 gap-0.5">
        <Text selectable tone={note.resolvedAt ? 'muted' : 'ink'}>
          {note.text}
        </Text>
        <Text variant="small" tone="muted">
          {joinDetails(nameOf(members, note.authorId), formatMoment(note.at), note.resolvedAt && 'Resolved')}
        </Text>
      </View>
      {queued && <QueuedClock />}
    </>
  );
}
