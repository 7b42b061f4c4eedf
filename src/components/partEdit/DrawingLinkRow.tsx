import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { cadCalls } from '@/domain/api/cad';
import { drawingUrlSchema } from '@/domain/cad/cadLinks';
import type { Part } from '@/domain/parts/parts';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const TITLE = 'Drawing’s CAD link';

export function DrawingLinkRow({ part }: { part: Part }): ReactElement {
  const [editing, setEditing] = useState(false);
  const verb = part.drawingUrl ? 'Change' : 'Add';
  return (
    <>
      <ListRow
        title={TITLE}
        detail={part.drawingUrl ? 'Linked' : 'From Onshape'}
        trailing={
          <Button
            label={verb}
            spokenLabel={`${verb} ${TITLE}`}
            size="small"
            variant="quiet"
            onPress={() => setEditing(true)}
          />
        }
      />
      {editing && <DrawingLinkSheet part={part} onClose={() => setEditing(false)} />}
    </>
  );
}

const linkFormSchema = z
  .object({ url: z.string() })
  .transform(({ url }) => ({ url: url.trim() || null }))
  .pipe(drawingUrlSchema);

function DrawingLinkSheet({ part, onClose }: { part: Part; onClose: () => void }): ReactElement {
  const form = useSchemaForm(linkFormSchema, { url: part.drawingUrl ?? '' });
  const submission = useSubmit(form, async (body) => {
    await saveOnline(cadCalls.linkDrawing, { params: { id: part.id }, body });
    onClose();
  });
  return (
    <FormSheet title={TITLE} submitLabel="Save link" submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="url"
        label="Link"
        hint="Its PDF is fetched from Onshape, and each sync checks it for changes. Leave this empty to unlink."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
