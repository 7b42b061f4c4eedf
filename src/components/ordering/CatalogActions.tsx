import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { catalogCalls } from '@/domain/api/catalog';
import { counted } from '@/domain/common/wording';
import { saveOnline, toastFailure } from '@/src/hooks/api/useAction';
import { messageOf } from '@/src/lib/api/problem';
import { pickFile, type PickedFile } from '@/src/lib/pickFile';
import { useTeamId } from '@/src/stores/team';
import { CatalogSheet } from './CatalogSheet';

export function CatalogActions(): ReactElement {
  const teamId = useTeamId();
  const [editing, setEditing] = useState(false);
  // Not a toast: a row and column must stay on screen while the file is being fixed.
  const {
    mutate,
    isPending,
    data: counts,
    error,
  } = useMutation({
    mutationFn: (file: PickedFile) =>
      saveOnline(catalogCalls.importFile, { params: { id: teamId }, form: file.toForm() }),
  });
  const importFile = (): void =>
    void pickFile(['.csv', '.xlsx']).then((file) => file && mutate(file), toastFailure);

  return (
    <Section label="Catalog">
      <View className="flex-row gap-3">
        <Button
          label="Add or edit"
          spokenLabel="Add or edit catalog items"
          icon={Pencil}
          variant="quiet"
          className="flex-1"
          onPress={() => setEditing(true)}
        />
        <Button
          label="Import CSV"
          icon={Upload}
          variant="quiet"
          className="flex-1"
          busy={isPending}
          onPress={importFile}
        />
      </View>
      {error && (
        <Callout tone="danger" icon={CircleAlert}>
          {messageOf(error)}
        </Callout>
      )}
      {counts && (
        <Callout tone="done" icon={CircleCheck}>
          {counted(counts.added, 'item')} added, {counts.updated} updated, {counts.unchanged} unchanged.
        </Callout>
      )}
      {editing && <CatalogSheet onClose={() => setEditing(false)} />}
    </Section>
  );
}
