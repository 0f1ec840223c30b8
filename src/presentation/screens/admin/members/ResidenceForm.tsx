import {
  MEMBERSHIP_LIMITS,
  residenceInputSchema,
  type Membership,
} from '../../../../domain/membership';
import { ChipGroup, ChipOptions } from '../../../components/Chips';
import { Field } from '../../../components/forms/Field';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { useTowers } from '../../../hooks/useAccount';
import { useForm } from '../../../hooks/useForm';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';

export function ResidenceForm({ member: { userId, towerId, unit } }: { member: Membership }) {
  const { members } = useMemberServices();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const towers = useTowers();
  const form = useForm({
    initialValues: { towerId, unit },
    schema: residenceInputSchema,
    onSubmit: residence => members.updateMembership({ userId, kind: 'residence', ...residence }),
    onSuccess: () => {
      closeSheet();
      showToast('Tower and unit saved');
    },
  });
  return (
    <>
      <Field label="Tower" error={form.getError('towerId')}>
        <ChipGroup>
          <ChipOptions
            options={towers.map(({ id, name }) => ({ value: id, label: name }))}
            value={form.values.towerId}
            onChange={id => form.setValue('towerId', id)}
          />
        </ChipGroup>
      </Field>
      <TextField
        {...form.getFieldProps('unit')}
        label="Unit"
        lengthLimit={MEMBERSHIP_LIMITS.maxUnitLength}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save" />
    </>
  );
}
