import type { RequestFilter, StatusFilter } from '../../../../domain/maintenance';
import { REQUEST_STATUSES, STATUS_LABELS } from '../../../../domain/requestStatus';
import { Chip, ChipBar, type Option } from '../../../components/Chips';
import { useTowers } from '../../../hooks/useAccount';
import { useSheet } from '../../../providers/SheetProvider';
import { ChoiceSheet } from '../ChoiceSheet';
import { useAreas } from '../useAreas';

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: 'open', label: 'Open' },
  ...REQUEST_STATUSES.map(value => ({ value, label: STATUS_LABELS[value] })),
];

interface FilterChipProps<Value> {
  title: string;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({ title, anyLabel, options, ...choice }: FilterChipProps<Value>) {
  const { openSheet } = useSheet();
  const selectedOption = options.find(option => option.value === choice.value);
  const allOptions = [{ value: null, label: anyLabel }, ...options];
  return (
    <Chip
      role="button"
      label={selectedOption?.label ?? anyLabel}
      trailingIcon="expand-more"
      isSelected={choice.value !== null}
      onPress={() => openSheet(title, <ChoiceSheet {...choice} options={allOptions} />)}
    />
  );
}

function buildOptions(rows: { id: string; name: string }[]): Option<string>[] {
  return rows.map(row => ({ value: row.id, label: row.name }));
}

interface RequestFilterBarProps {
  filter: RequestFilter;
  onChange(filter: RequestFilter): void;
}

export function RequestFilterBar({ filter, onChange }: RequestFilterBarProps) {
  const towers = useTowers();
  const areas = useAreas().rows;
  return (
    <ChipBar>
      <FilterChip
        title="Status"
        anyLabel="All statuses"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <FilterChip
        title="Tower"
        anyLabel="All towers"
        options={buildOptions(towers)}
        value={filter.towerId}
        onChange={towerId => onChange({ ...filter, towerId })}
      />
      <FilterChip
        title="Area"
        anyLabel="All areas"
        options={buildOptions(areas)}
        value={filter.areaId}
        onChange={areaId => onChange({ ...filter, areaId })}
      />
    </ChipBar>
  );
}
