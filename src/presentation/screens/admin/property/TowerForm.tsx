import {
  defineTowerInput,
  getNextSort,
  PROPERTY_LIMITS,
  type Tower,
} from '../../../../domain/property';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';

/** Renames `tower`, or adds one after `towers`. */
export function TowerForm({ tower, towers }: { tower?: Tower; towers: Tower[] }) {
  const { property } = useServices();
  const { closeSheet } = useSheet();
  const form = useForm({
    initialValues: { name: tower?.name ?? '' },
    schema: defineTowerInput(towers.filter(other => other !== tower).map(other => other.name)),
    onSubmit: ({ name }, id) =>
      property.saveTower({ id, sort: getNextSort(towers), ...tower, name }),
    onSuccess: closeSheet,
  });
  return (
    <>
      <TextField
        {...form.getFieldProps('name')}
        label="Tower name"
        lengthLimit={PROPERTY_LIMITS.maxNameLength}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save tower" />
    </>
  );
}
