import { ChipGroup, ChipOptions, type Option } from '../../components/Chips';
import { ListPlaceholder } from '../../components/states/ListPlaceholder';
import { CardSkeletons } from '../../components/states/Skeleton';
import type { LiveListResult } from '../../hooks/useLiveList';
import { useSheet } from '../../providers/SheetProvider';

export interface Choice<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface ChoiceSheetProps<Value> extends Choice<Value> {
  options: Option<Value>[];
  /** The source of `options`, if it may still be loading. */
  list?: LiveListResult<unknown>;
}

/**
 * The content of a sheet that closes on the first choice. A sheet keeps the props that it opened
 * with, so options from a live list need a component inside the sheet that subscribes to it.
 */
export function ChoiceSheet<Value>({ list, onChange, ...props }: ChoiceSheetProps<Value>) {
  const { closeSheet } = useSheet();
  if (list && list.status !== 'ready') {
    return <ListPlaceholder list={list} skeleton={<CardSkeletons count={1} />} />;
  }
  return (
    <ChipGroup>
      <ChipOptions
        {...props}
        onChange={value => {
          closeSheet();
          onChange(value);
        }}
      />
    </ChipGroup>
  );
}
