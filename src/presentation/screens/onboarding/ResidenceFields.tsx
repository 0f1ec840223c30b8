import { MEMBERSHIP_LIMITS } from '../../../domain/membership';
import { ChipGroup, ChipOptions } from '../../components/Chips';
import { Field, type FieldErrorProps } from '../../components/forms/Field';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { useTowers } from '../../hooks/useAccount';

interface TowerFieldProps extends FieldErrorProps {
  value: string;
  onChange(towerId: string): void;
}

export function TowerField({ value, onChange, ...errorProps }: TowerFieldProps) {
  const options = useTowers().map(tower => ({ value: tower.id, label: tower.name }));
  return (
    <Field label="Tower" {...errorProps}>
      <ChipGroup>
        <ChipOptions options={options} value={value} onChange={onChange} />
      </ChipGroup>
    </Field>
  );
}

export function UnitField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Unit"
      lengthLimit={MEMBERSHIP_LIMITS.maxUnitLength}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
