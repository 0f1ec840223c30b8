import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { defineJoinInput, MEMBERSHIP_LIMITS } from '../../../domain/membership';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { defineApplicationInput, NO_TERMS_VERSION } from '../../../domain/terms';
import { ChipGroup, ChipOptions } from '../../components/Chips';
import { Field } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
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
import { TermsField } from './TermsField';

export function JoinScreen() {
  const navigation = useNavigation();
  const { account, auth } = useServices();
  const complex = useComplex();
  const towers = useTowers();
  const previous = useLiveValue(useAccountSession().membership);
  const scrollView = useRef<ScrollView>(null);
  const form = useForm({
    draftKey: 'join',
    initialValues: {
      displayName: previous?.displayName ?? auth.getSuggestedName(),
      towerId: towers.find(tower => tower.id === previous?.towerId)?.id ?? '',
      unit: previous?.unit ?? '',
      phone: formatPhoneNumber(previous?.phone ?? '', complex.countryCode),
      acceptedTermsVersion: NO_TERMS_VERSION,
    },
    schema: defineApplicationInput(complex.countryCode),
    onSubmit: account.submitMembership,
    // A first application needs no navigation: the new membership replaces the routes.
    onSuccess: () => previous && navigation.goBack(),
  });

  // The form reveals an invalid text field by focusing it, and the terms switch is not one.
  function submitForm(): void {
    if (defineJoinInput(complex.countryCode).isValidSync(form.values)) {
      scrollView.current?.scrollToEnd();
    }
    form.submitForm();
  }

  const header = previous ? (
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
    <Screen
      isSurface
      header={header}
      footer={<SubmitButton form={{ ...form, submitForm }} label="Ask to join" />}
    >
      <ScrollContent ref={scrollView} topPadding={SPACING.xl}>
        <Introduction
          title={`Join ${complex.name}`}
          message="The office checks that you live here before you can see your neighbors."
        />
        <NameField
          {...form.getFieldProps('displayName')}
          onSubmitEditing={() => form.focusField('unit')}
        />
        <Field label="Tower" error={form.getError('towerId')}>
          <ChipGroup>
            <ChipOptions
              options={towers.map(tower => ({ value: tower.id, label: tower.name }))}
              value={form.values.towerId}
              onChange={towerId => form.setValue('towerId', towerId)}
            />
          </ChipGroup>
        </Field>
        <TextField
          {...form.getFieldProps('unit')}
          label="Unit"
          hint="Only the office sees your unit."
          lengthLimit={MEMBERSHIP_LIMITS.maxUnitLength}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('phone')}
        />
        <PhoneField {...form.getFieldProps('phone')} />
        <TermsField
          acceptedVersion={form.values.acceptedTermsVersion}
          error={form.getError('acceptedTermsVersion')}
          onChange={version => form.setValue('acceptedTermsVersion', version)}
        />
      </ScrollContent>
    </Screen>
  );
}
