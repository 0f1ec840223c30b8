import { useIsOffline } from '../../hooks/useConnection';
import type { FormStatus } from '../../hooks/useForm';
import { Button, type ButtonProps } from '../Button';
import { useDiscardGuard } from '../sheets/DiscardGuard';
import { Column } from '../Stack';
import { SubmitNotice } from './SubmitNotice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  form: FormStatus;
  isLoading?: boolean;
}

/** A form's primary button, under the reason that it cannot be sent or that it failed. */
export function SubmitButton({ form, isLoading, ...button }: SubmitButtonProps) {
  const isOffline = useIsOffline();
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Column gap="sm">
      <SubmitNotice submitError={form.submitError} />
      <Button
        {...button}
        isLoading={form.isSubmitting || isLoading}
        isDisabled={isOffline}
        onPress={form.submitForm}
      />
    </Column>
  );
}
