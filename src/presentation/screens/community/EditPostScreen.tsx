import { useNavigation } from '@react-navigation/native';
import { postInputSchema, requireEditable, type Post } from '../../../domain/post';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useForm } from '../../hooks/useForm';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices, useServices } from '../../providers/contexts';
import { PostForm } from './PostForm';

const TITLE = 'Edit post';

function EditPostForm({ post }: { post: Post }) {
  const { text, mentions, category, imageUrls } = post;
  const { goBack } = useNavigation();
  const { clock } = useServices();
  const { community } = useMemberServices();
  const showToast = useToast();
  const form = useForm({
    draftKey: `post:${post.id}`,
    initialValues: { text, mentions, category, photoUris: imageUrls },
    schema: postInputSchema,
    onSubmit: input => {
      requireEditable(post, clock.getNow());
      return community.editPost(post.id, input);
    },
    onSuccess: () => {
      showToast('Post updated');
      goBack();
    },
  });
  return <PostForm title={TITLE} submitLabel="Save changes" form={form} />;
}

export function EditPostScreen() {
  const { postId } = useRouteParams<'EditPost'>();
  const document = useLiveDocument(useMemberServices().community.watchPost(postId));
  return document.row ? (
    <EditPostForm post={document.row} />
  ) : (
    <DocumentFallback
      title={TITLE}
      document={document}
      unavailableMessage="This post has been deleted."
    />
  );
}
