import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { optionsFrom, Select, type Option } from '@/components/ui/select';
import { NEED_LABELS, type Facets } from '@/domain/parts/bom';
import { STATUS_LABELS } from '@/domain/parts/parts';
import type { Subsystem } from '@/domain/parts/robots';
import {
  CLASSIFICATION_OPTIONS,
  PRIORITY_OPTIONS,
  useMachineOptions,
  usePeopleOptions,
  withBlank,
} from '../partEdit/options';

interface Props {
  subsystems: readonly Subsystem[];
  facets: Facets;
  onChange: (facets: Facets) => void;
  /** Puts most filters behind a button, until they are in use. */
  folds: boolean;
}

const NEVER_FOLDED: (keyof Facets)[] = ['subsystemId', 'status'];

export const BomFilters = memo(function BomFilters({
  subsystems,
  facets,
  onChange,
  folds,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const machineOptions = useMachineOptions();
  const peopleOptions = usePeopleOptions();
  const chip = <Facet extends keyof Facets>(
    facet: Facet,
    label: string,
    anyLabel: string,
    options: Option<Facets[Facet]>[],
  ): ReactElement | false =>
    (!folds || open || NEVER_FOLDED.includes(facet) || facets[facet] !== null) && (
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
      {folds && (
        <IconButton
          icon={open ? ChevronUp : SlidersHorizontal}
          label={open ? 'Fewer filters' : 'More filters'}
          onPress={() => setOpen(!open)}
        />
      )}
      {chip('machineId', 'Machine', 'Any machine', machineOptions)}
      {chip('personId', 'Person', 'Anyone', peopleOptions)}
      {chip('priority', 'Priority', 'Any priority', PRIORITY_OPTIONS)}
      {chip('classification', 'Classification', 'Any class', CLASSIFICATION_OPTIONS)}
      {chip('need', 'Needs', 'Any needs', optionsFrom(NEED_LABELS))}
    </View>
  );
});
