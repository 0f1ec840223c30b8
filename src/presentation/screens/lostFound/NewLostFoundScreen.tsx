import { StackActions, useNavigation } from '@react-navigation/native';
import { defineLostFoundInput, type LostFoundInput } from '../../../domain/lostFound';
import { FormScreen } from '../../components/forms/FormScreen';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { LostFoundFields } from './LostFoundFields';
import { useToday } from './useToday';

export function NewLostFoundScreen() {
  const { kind } = useRouteParams<'NewLostFound'>();
  const { dispatch } = useNavigation();
  const { lostFound } = useMemberServices();
  const showToast = useToast();
  const today = useToday();
  const initialValues: LostFoundInput = {
    kind,
    title: '',
    locationText: '',
    date: today,
    photoUris: [],
    description: '',
  };
  const form = useForm({
    draftKey: `${kind}Item`,
    initialValues,
    schema: defineLostFoundInput(today),
    onSubmit: (input, id) => lostFound.publishItem(id, input),
    onSuccess: (_input, itemId) => {
      showToast('Posted to Lost & Found');
      // The list behind the form may be of the other kind.
      dispatch(StackActions.replace('LostFoundDetail', { itemId }));
    },
  });
  return (
    <FormScreen title="Report an item" form={form} submitLabel="Post item">
      <LostFoundFields form={form} />
    </FormScreen>
  );
}
