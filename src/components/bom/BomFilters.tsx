import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { optionsFrom, Select, type Option } from '@/components/ui/select';
import type { Facets } from '@/domain/parts/bom';
import { STATUS_LABELS } from '@/domain/parts/parts';
import type { Subsystem } from '@/domain/parts/robots';
import { CLASSIFICATION_OPTIONS, PRIORITY_OPTIONS, withBlank } from '../partEdit/options';

interface Props {
  subsystems: readonly Subsystem[];
  facets: Facets;
  onChange: (facets: Facets) => void;
}

export const BomFilters = memo(function BomFilters({ subsystems, facets, onChange }: Props): ReactElement {
  const chip = <Facet extends keyof Facets>(
    facet: Facet,
    label: string,
    anyLabel: string,
    options: Option<Facets[Facet]>[],
  ): ReactElement => (
    <Select
      appearance="chip"
      label={label}
      options={withBlank(anyLabel, options)}
      value={facets[facet]}
      onChange={(value) => onChange({ ...facets, [facet]: value })}
    />
  );
  const subsystemOptions = subsystems.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View className="flex-row flex-wrap gap-2">
      {chip('subsystemId', 'Subsystem', 'All subsystems', subsystemOptions)}
      {chip('status', 'Status', 'Any status', optionsFrom(STATUS_LABELS))}
      {chip('priority', 'Priority', 'Any priority', PRIORITY_OPTIONS)}
      {chip('classification', 'Classification', 'Any class', CLASSIFICATION_OPTIONS)}
    </View>
  );
});
