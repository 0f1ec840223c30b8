import { useNavigation } from '@react-navigation/native';
import { defineOfficeInput, OFFICE_LIMITS } from '../../../domain/office';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useComplex } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/contexts';

const PHONE_PROPS = {
  annotation: 'Optional',
  inputMode: 'tel',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export function EditOfficeScreen() {
  const { goBack } = useNavigation();
  const { property } = useServices();
  const { officePhone, emergencyPhone, officeHours, countryCode } = useComplex();
  const showToast = useToast();
  const form = useForm({
    initialValues: {
      officePhone: formatPhoneNumber(officePhone ?? '', countryCode),
      emergencyPhone: formatPhoneNumber(emergencyPhone ?? '', countryCode),
      officeHours: officeHours ?? '',
    },
    schema: defineOfficeInput(countryCode),
    onSubmit: property.updateOffice,
    onSuccess: () => {
      showToast('Office details saved');
      goBack();
    },
  });

  return (
    <FormScreen title="Office details" form={form} submitLabel="Save">
      <TextField
        {...form.getFieldProps('officePhone')}
        {...PHONE_PROPS}
        label="Office phone"
        hint="Residents and people waiting to join can call it."
        onSubmitEditing={() => form.focusField('emergencyPhone')}
      />
      <TextField
        {...form.getFieldProps('emergencyPhone')}
        {...PHONE_PROPS}
        label="Emergency number"
        hint="Your after-hours line, or a short number such as 911."
        onSubmitEditing={() => form.focusField('officeHours')}
      />
      <TextField
        {...form.getFieldProps('officeHours')}
        label="Office hours"
        annotation="Optional"
        placeholder="Monday to Friday, 9 AM to 6 PM"
        lengthLimit={OFFICE_LIMITS.maxHoursLength}
        multiline
      />
    </FormScreen>
  );
}
