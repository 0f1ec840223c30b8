import { useNavigation } from '@react-navigation/native';
import { defineProfileInput } from '../../../domain/account';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { FormScreen } from '../../components/forms/FormScreen';
import { useComplex, useUser } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useAccountSession, useServices } from '../../providers/contexts';
import { NameField, PhoneField } from './ContactFields';

export function EditProfileScreen() {
  const { goBack } = useNavigation();
  const { account } = useServices();
  const { userId } = useAccountSession();
  const { countryCode } = useComplex();
  const { displayName, phone } = useUser();
  const showToast = useToast();
  const form = useForm({
    initialValues: { displayName, phone: formatPhoneNumber(phone ?? '', countryCode) },
    schema: defineProfileInput(countryCode),
    onSubmit: input => account.updateProfile(userId, input),
    onSuccess: () => {
      showToast('Profile saved');
      goBack();
    },
  });

  return (
    <FormScreen title="Edit profile" form={form} submitLabel="Save">
      <NameField
        {...form.getFieldProps('displayName')}
        onSubmitEditing={() => form.focusField('phone')}
      />
      <PhoneField {...form.getFieldProps('phone')} onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
