import { formatPhoneNumber } from '../../../domain/phoneNumber';
import type { Complex } from '../../../domain/property';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useComplex } from '../../hooks/useAccount';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useColors } from '../../hooks/useTheme';

export function hasOfficeContacts({ officePhone, emergencyPhone, officeHours }: Complex): boolean {
  return Boolean(officePhone || emergencyPhone || officeHours);
}

export function OfficeContacts({ title }: { title?: string }) {
  const colors = useColors();
  const complex = useComplex();
  const callPhone = useCallPhone();
  const { officePhone, emergencyPhone, officeHours, countryCode } = complex;

  if (!hasOfficeContacts(complex)) {
    return null;
  }
  return (
    <Section title={title}>
      {officePhone && (
        <ListRow
          icon="support-agent"
          title="Call the office"
          subtitle={formatPhoneNumber(officePhone, countryCode)}
          trailing={<Icon name="call" color={colors.primary} />}
          onPress={() => callPhone(officePhone)}
        />
      )}
      {emergencyPhone && (
        <ListRow
          icon="emergency"
          tone="error"
          title="Call in an emergency"
          subtitle={formatPhoneNumber(emergencyPhone, countryCode)}
          trailing={<Icon name="call" color={colors.tones.error.text} />}
          onPress={() => callPhone(emergencyPhone)}
        />
      )}
      {officeHours && (
        <ListRow icon="schedule" tone="neutral" title="Office hours" subtitle={officeHours} />
      )}
    </Section>
  );
}
