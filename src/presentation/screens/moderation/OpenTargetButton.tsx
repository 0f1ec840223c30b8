import { useNavigation } from '@react-navigation/native';
import { REPORT_TARGET_NOUNS, type ContentType, type ReportGroup } from '../../../domain/report';
import { Button } from '../../components/Button';

/** Opens the reported content as it is now. Managers cannot open a conversation. */
export function OpenTargetButton({ group }: { group: ReportGroup }) {
  const { targetType, targetId, postId } = group;
  const { navigate } = useNavigation();
  if (targetType === 'conversation') {
    return null;
  }
  const openThread = () => navigate('PostDetail', { postId: postId ?? targetId });
  const openers: Record<ContentType, () => void> = {
    post: openThread,
    reply: openThread,
    listing: () => navigate('ListingDetail', { listingId: targetId }),
    lostfound: () => navigate('LostFoundDetail', { itemId: targetId }),
  };
  return (
    <Button
      label="Open"
      accessibilityLabel={`Open the reported ${REPORT_TARGET_NOUNS[targetType]}`}
      variant="text"
      onPress={openers[targetType]}
    />
  );
}
