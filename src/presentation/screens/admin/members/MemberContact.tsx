import { Linking } from 'react-native';
import type { Membership } from '../../../../domain/membership';
import { formatPhoneNumber } from '../../../../domain/phoneNumber';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useComplex } from '../../../hooks/useAccount';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useToast } from '../../../hooks/useToast';

export function MemberContact({ member: { email, phone } }: { member: Membership }) {
  const { countryCode } = useComplex();
  const callPhone = useCallPhone();
  const showToast = useToast();

  function composeEmail(): void {
    const address = email.split('@').map(encodeURIComponent).join('@');
    Linking.openURL(`mailto:${address}`).catch(() =>
      showToast('This device has no e-mail app.', 'error'),
    );
  }

  return (
    <Section title="Contact">
      {email !== '' && (
        <ListRow
          icon="mail-outline"
          title="Send an e-mail"
          subtitle={email}
          onPress={composeEmail}
        />
      )}
      {phone ? (
        <ListRow
          icon="phone"
          title="Call"
          subtitle={formatPhoneNumber(phone, countryCode)}
          onPress={() => callPhone(phone)}
        />
      ) : (
        <ListRow icon="phone" tone="neutral" title="No phone number" />
      )}
    </Section>
  );
}
