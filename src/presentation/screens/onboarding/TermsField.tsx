import { useNavigation } from '@react-navigation/native';
import { NO_TERMS_VERSION, TERMS_VERSION } from '../../../domain/terms';
import { Button } from '../../components/Button';
import { Field, type FieldErrorProps } from '../../components/forms/Field';
import { SwitchRow } from '../../components/ListRow';
import { Divider } from '../../components/Section';
import { Column, Row } from '../../components/Stack';

interface TermsFieldProps extends FieldErrorProps {
  acceptedVersion: number;
  onChange(acceptedVersion: number): void;
}

export function TermsField({ acceptedVersion, onChange, ...errorProps }: TermsFieldProps) {
  const { navigate } = useNavigation();
  return (
    <Column gap="xs">
      <Divider />
      <Field {...errorProps}>
        <SwitchRow
          title="I agree to the community rules and the privacy notice"
          value={acceptedVersion === TERMS_VERSION}
          onChange={isAccepted => onChange(isAccepted ? TERMS_VERSION : NO_TERMS_VERSION)}
        />
        <Row gap="md" isWrapping>
          <Button
            label="Community rules"
            variant="text"
            onPress={() => navigate('CommunityRules')}
          />
          <Button label="Privacy notice" variant="text" onPress={() => navigate('PrivacyNotice')} />
        </Row>
      </Field>
    </Column>
  );
}
