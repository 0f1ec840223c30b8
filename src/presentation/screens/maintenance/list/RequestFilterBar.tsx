import type { ReactNode } from 'react';
import type { RequestFilter, StatusFilter } from '../../../../domain/maintenance';
import { REQUEST_STATUSES, STATUS_LABELS } from '../../../../domain/requestStatus';
import { Chip, ChipBar, type Option } from '../../../components/Chips';
import { useTowers } from '../../../hooks/useAccount';
import { useSheet } from '../../../providers/SheetProvider';
import { ChoiceSheet, type Choice } from '../ChoiceSheet';
import { STILL_BROKEN_BADGE } from '../requestDisplay';
import { useAreas } from '../useAreas';

const STATUS_OPTIONS: Option<StatusFilter | null>[] = [
  { value: null, label: 'All statuses' },
  { value: 'open', label: 'Open' },
  { value: 'stillBroken', label: STILL_BROKEN_BADGE.label },
  ...REQUEST_STATUSES.map(value => ({ value, label: STATUS_LABELS[value] })),
];

function buildOptions(
  anyLabel: string,
  rows: { id: string; name: string }[],
): Option<string | null>[] {
  return [
    { value: null, label: anyLabel },
    ...rows.map(row => ({ value: row.id, label: row.name })),
  ];
}

function useAreaOptions(): Option<string | null>[] {
  return buildOptions('All areas', useAreas().rows);
}

function AreaSheet(choice: Choice<string | null>) {
  return <ChoiceSheet {...choice} options={useAreaOptions()} list={useAreas()} />;
}

interface FilterChipProps<Value> extends Choice<Value> {
  title: string;
  /** The option whose value is null turns the filter off. */
  options: Option<Value>[];
  /** Defaults to a sheet of `options`. */
  renderSheet?(choice: Choice<Value>): ReactNode;
}

function FilterChip<Value>({ title, options, renderSheet, ...choice }: FilterChipProps<Value>) {
  const { openSheet } = useSheet();
  const sheet = renderSheet?.(choice) ?? <ChoiceSheet {...choice} options={options} />;
  return (
    <Chip
      role="button"
      label={options.find(option => option.value === choice.value)?.label ?? title}
      trailingIcon="expand-more"
      isSelected={choice.value !== null}
      onPress={() => openSheet(title, sheet)}
    />
  );
}

export function RequestFilterBar({ value: filter, onChange }: Choice<RequestFilter>) {
  const towerOptions = buildOptions('All towers', useTowers());
  const areaOptions = useAreaOptions();
  return (
    <ChipBar>
      <FilterChip
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <FilterChip
        title="Tower"
        options={towerOptions}
        value={filter.towerId}
        onChange={towerId => onChange({ ...filter, towerId })}
      />
      <FilterChip
        title="Area"
        options={areaOptions}
        value={filter.areaId}
        onChange={areaId => onChange({ ...filter, areaId })}
        renderSheet={choice => <AreaSheet {...choice} />}
      />
    </ChipBar>
  );
}
