import { useNavigation } from '@react-navigation/native';
import { CATEGORY_LABELS } from '../../../domain/category';
import { postInputSchema, type PostInput } from '../../../domain/post';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { PostForm } from './PostForm';

export function NewPostScreen() {
  const { category } = useRouteParams<'NewPost'>();
  const { goBack } = useNavigation();
  const { community } = useMemberServices();
  const showToast = useToast();
  const form = useForm<PostInput, PostInput>({
    draftKey: 'post',
    initialValues: { text: '', mentions: [], category, photoUris: [] },
    schema: postInputSchema,
    onSubmit: (input, postId) => community.publishPost(postId, input),
    onSuccess: input => {
      showToast(`Posted in ${CATEGORY_LABELS[input.category]}`);
      goBack();
    },
  });
  return <PostForm title="New post" submitLabel="Post" form={form} />;
}
