import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useForm';
import { useSheet } from '../../providers/SheetProvider';
import { Header } from '../frame/Header';
import { Screen } from '../frame/Screen';
import { ScrollContent } from '../frame/ScrollContent';
import { IconButton } from '../IconButton';
import { DISCARD_MESSAGE, DISCARD_TITLE } from '../sheets/DiscardGuard';
import { SubmitButton } from './SubmitButton';

const DRAFT_SUBTITLES: Record<FormStatus['draftStatus'], string | undefined> = {
  none: undefined,
  restored: 'Draft restored',
  saved: 'Draft saved',
};

interface FormScreenProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  isLoading?: boolean;
  /** Replaces the submit button while it is set, as suggestions above the keyboard do. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen(props: FormScreenProps) {
  const { title, form, submitLabel, isLoading, footer, children } = props;
  const navigation = useNavigation();
  const { confirmAction } = useSheet();

  function confirmDiscard(sheetTitle: string, onDiscarded?: () => void): void {
    confirmAction({
      title: sheetTitle,
      message: DISCARD_MESSAGE,
      confirmLabel: 'Discard',
      isDestructive: true,
      worksOffline: true,
      onConfirm: async () => {
        form.resetForm();
        onDiscarded?.();
      },
    });
  }

  usePreventRemove(form.hasUnsavedChanges(), ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    // A successful submit leaves before the next render can lift the guard.
    if (form.hasUnsavedChanges()) {
      confirmDiscard(DISCARD_TITLE, leaveScreen);
    } else {
      leaveScreen();
    }
  });

  const discardButton = form.draftStatus !== 'none' && (
    <IconButton
      icon="delete-outline"
      label="Discard draft"
      onPress={() => confirmDiscard('Discard this draft?')}
    />
  );
  return (
    <Screen
      isSurface
      header={
        <Header
          title={title}
          subtitle={DRAFT_SUBTITLES[form.draftStatus]}
          leading="close"
          trailing={discardButton}
        />
      }
      footer={footer || <SubmitButton form={form} label={submitLabel} isLoading={isLoading} />}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
