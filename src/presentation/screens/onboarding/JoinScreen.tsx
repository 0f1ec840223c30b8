import { useNavigation } from '@react-navigation/native';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { defineApplicationInput, NO_TERMS_VERSION } from '../../../domain/terms';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { SPACING } from '../../constants/layout';
import { useComplex, useTowers } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useLiveValue } from '../../hooks/useLiveState';
import { useAccountSession, useServices } from '../../providers/contexts';
import { NameField, PhoneField } from '../profile/ContactFields';
import { AccountMenuButton } from './AccountMenuButton';
import { Introduction } from './Introduction';
import { TowerField, UnitField } from './ResidenceFields';
import { TermsField } from './TermsField';

export function JoinScreen() {
  const navigation = useNavigation();
  const { account, auth } = useServices();
  const complex = useComplex();
  const towers = useTowers();
  const membership = useLiveValue(useAccountSession().membership);
  const form = useForm({
    draftKey: 'join',
    initialValues: {
      displayName: membership?.displayName ?? auth.getSuggestedName(),
      towerId: towers.find(tower => tower.id === membership?.towerId)?.id ?? '',
      unit: membership?.unit ?? '',
      phone: formatPhoneNumber(membership?.phone ?? '', complex.countryCode),
      acceptedTermsVersion: NO_TERMS_VERSION,
    },
    schema: defineApplicationInput(complex.countryCode),
    onSubmit: account.submitMembership,
    // A first application needs no navigation: the new membership replaces the routes.
    onSuccess: () => membership && navigation.goBack(),
  });

  const header = membership ? (
    <Header title="Your details" />
  ) : (
    <Header
      title="Your details"
      subtitle={auth.getEmail() ?? undefined}
      leading="none"
      trailing={<AccountMenuButton />}
    />
  );
  return (
    <Screen isSurface header={header} footer={<SubmitButton form={form} label="Ask to join" />}>
      <ScrollContent topPadding={SPACING.xl}>
        <Introduction
          title={`Join ${complex.name}`}
          message="The office checks that you live here before you can see your neighbors."
        />
        <NameField
          {...form.getFieldProps('displayName')}
          onSubmitEditing={() => form.focusField('unit')}
        />
        <TowerField
          {...form.getErrorProps('towerId')}
          value={form.values.towerId}
          onChange={towerId => form.setValue('towerId', towerId)}
        />
        <UnitField
          {...form.getFieldProps('unit')}
          hint="Only the office sees your unit."
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('phone')}
        />
        <PhoneField {...form.getFieldProps('phone')} />
        <TermsField
          {...form.getErrorProps('acceptedTermsVersion')}
          acceptedVersion={form.values.acceptedTermsVersion}
          onChange={version => form.setValue('acceptedTermsVersion', version)}
        />
      </ScrollContent>
    </Screen>
  );
}
