import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Select } from '@/components/ui/select';
import { SectionLabel, Text } from '@/components/ui/text';
import {
  BOM_FIELD_LABELS,
  BOM_FIELDS,
  type BomField,
  type BomReading,
  type ColumnChoices,
} from '@/domain/cad/bomFile';

interface Props {
  reading: BomReading;
  choices: ColumnChoices;
  onChoose: (field: BomField, heading: string | null) => void;
}

/** Which columns were used and which weren't. A field that is in question, or was chosen, always shows its choice. */
export function ColumnChooser({ reading, choices, onChoose }: Props): ReactElement | null {
  const { columns, headings, unusedColumns, question } = reading;
  const [changing, setChanging] = useState(false);
  if (headings.length === 0) return null;

  const isAsked = (field: BomField): boolean => question?.fields.includes(field) ?? false;
  const isOpen = (field: BomField): boolean => changing || isAsked(field) || field in choices;
  const options = [...headings.map((value) => ({ value, label: value })), { value: null, label: 'None' }];
  function valueOf(field: BomField): string | null | undefined {
    if (field in choices) return choices[field];
    return isAsked(field) ? undefined : (columns[field] ?? null);
  }

  return (
    <View className="gap-2">
      <SectionLabel>Columns</SectionLabel>
      {BOM_FIELDS.filter((field) => isOpen(field) || columns[field]).map((field) => (
        <View key={field} className="flex-row items-center gap-3">
          <Text variant="small" tone="muted" className="w-2/5">
            {BOM_FIELD_LABELS[field]}
          </Text>
          <View className="flex-1">
            {isOpen(field) ? (
              <Select<string | null | undefined>
                label={`${BOM_FIELD_LABELS[field]} column`}
                options={options}
                value={valueOf(field)}
                onChange={(heading) => onChoose(field, heading ?? null)}
              />
            ) : (
              <Text variant="smallStrong">{columns[field]}</Text>
            )}
          </View>
        </View>
      ))}
      {unusedColumns.length > 0 && (
        <Text variant="small" tone="muted">
          Not used: {unusedColumns.join(', ')}
        </Text>
      )}
      {!changing && (
        <Button
          label="Change columns"
          size="small"
          variant="quiet"
          className="self-start"
          onPress={() => setChanging(true)}
        />
      )}
    </View>
  );
}
