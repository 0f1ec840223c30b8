import { OFFLINE_MESSAGE } from '../../errorMessages';
import { useIsOffline } from '../../hooks/useConnection';
import type { FormStatus } from '../../hooks/useForm';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { Column } from '../Stack';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  form: FormStatus;
  isLoading?: boolean;
}

/** A form's primary button, under the reason that it cannot be sent or that it failed. */
export function SubmitButton({ form, isLoading, ...button }: SubmitButtonProps) {
  const isOffline = useIsOffline();
  const failure = form.submitError === OFFLINE_MESSAGE ? null : form.submitError;
  return (
    <Column gap="sm">
      {isOffline && <Notice tone="warning" icon="cloud-off" message={OFFLINE_MESSAGE} />}
      {!isOffline && failure && <Notice tone="error" message={failure} />}
      <Button
        {...button}
        isLoading={form.isSubmitting || isLoading}
        isDisabled={isOffline}
        onPress={form.submitForm}
      />
    </Column>
  );
}
