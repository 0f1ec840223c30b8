import { residenceInputSchema, type Membership } from '../../../../domain/membership';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useForm } from '../../../hooks/useForm';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { TowerField, UnitField } from '../../onboarding/ResidenceFields';

export function ResidenceForm({ member: { userId, towerId, unit } }: { member: Membership }) {
  const { members } = useMemberServices();
  const { closeSheet } = useSheet();
  const showToast = useToast();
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
      <TowerField
        {...form.getErrorProps('towerId')}
        value={form.values.towerId}
        onChange={id => form.setValue('towerId', id)}
      />
      <UnitField
        {...form.getFieldProps('unit')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save" />
    </>
  );
}
