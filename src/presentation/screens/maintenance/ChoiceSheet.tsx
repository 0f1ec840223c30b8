import { ChipGroup, ChipOptions, type Option } from '../../components/Chips';
import { useSheet } from '../../providers/SheetProvider';

interface ChoiceSheetProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The content of a sheet that closes on the first choice. */
export function ChoiceSheet<Value>({ onChange, ...props }: ChoiceSheetProps<Value>) {
  const { closeSheet } = useSheet();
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
