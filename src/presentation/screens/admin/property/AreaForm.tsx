import {
  defineAreaInput,
  getNextSort,
  PROPERTY_LIMITS,
  type Area,
} from '../../../../domain/property';
import { ChipGroup, ChipOptions } from '../../../components/Chips';
import { Field } from '../../../components/forms/Field';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { useTowers } from '../../../hooks/useAccount';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';

/** Edits `area`, or adds one after `areas`. */
export function AreaForm({ area, areas }: { area?: Area; areas: Area[] }) {
  const { property } = useServices();
  const { closeSheet } = useSheet();
  const towerOptions = useTowers().map(tower => ({ value: tower.id, label: tower.name }));
  const form = useForm({
    initialValues: { name: area?.name ?? '', towerId: area?.towerId ?? null },
    schema: defineAreaInput(areas.filter(other => other !== area).map(other => other.name)),
    onSubmit: (input, id) =>
      property.saveArea({ id, active: true, sort: getNextSort(areas), ...area, ...input }),
    onSuccess: closeSheet,
  });
  return (
    <>
      <TextField
        {...form.getFieldProps('name')}
        label="Area name"
        placeholder="For example, Pool"
        lengthLimit={PROPERTY_LIMITS.maxNameLength}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label="Belongs to">
        <ChipGroup>
          <ChipOptions
            options={[{ value: null, label: 'Shared' }, ...towerOptions]}
            value={form.values.towerId}
            onChange={towerId => form.setValue('towerId', towerId)}
          />
        </ChipGroup>
      </Field>
      <SubmitButton form={form} label="Save area" />
    </>
  );
}
