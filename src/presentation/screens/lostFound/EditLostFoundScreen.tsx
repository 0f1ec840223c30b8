import { useNavigation } from '@react-navigation/native';
import { defineLostFoundInput, type LostFoundItem } from '../../../domain/lostFound';
import { FormScreen } from '../../components/forms/FormScreen';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useForm } from '../../hooks/useForm';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { UNAVAILABLE_MESSAGE } from './lostFoundDisplay';
import { LostFoundFields } from './LostFoundFields';
import { useToday } from './useToday';

const TITLE = 'Edit item';

function EditLostFoundForm({ item }: { item: LostFoundItem }) {
  const { id, kind, title, locationText, date, photoUrls, description } = item;
  const { goBack } = useNavigation();
  const { lostFound } = useMemberServices();
  const showToast = useToast();
  const form = useForm({
    initialValues: { kind, title, locationText, date, photoUris: photoUrls, description },
    schema: defineLostFoundInput(useToday()),
    onSubmit: input => lostFound.updateItem(id, input),
    onSuccess: () => {
      showToast('Changes saved');
      goBack();
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save changes">
      <LostFoundFields form={form} />
    </FormScreen>
  );
}

export function EditLostFoundScreen() {
  const { itemId } = useRouteParams<'EditLostFound'>();
  const document = useLiveDocument(useMemberServices().lostFound.watchItem(itemId));
  return document.row ? (
    <EditLostFoundForm item={document.row} />
  ) : (
    <DocumentFallback title={TITLE} document={document} unavailableMessage={UNAVAILABLE_MESSAGE} />
  );
}
