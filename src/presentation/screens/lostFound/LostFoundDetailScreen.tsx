import type { LostFoundItem } from '../../../domain/lostFound';
import { formatCalendarDate } from '../../../domain/time';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { Text } from '../../components/Text';
import { useMember } from '../../hooks/useAccount';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useRequest } from '../../hooks/useRequest';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToast } from '../../hooks/useToast';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { ContactButton } from '../marketplace/item/ContactButton';
import { ItemScreen } from '../marketplace/item/ItemScreen';
import { OwnerCard } from '../marketplace/item/OwnerCard';
import { getItemBadge, UNAVAILABLE_MESSAGE } from './lostFoundDisplay';
import { usePosterActions } from './usePosterActions';

const TEXTS = {
  lost: {
    title: 'Lost item',
    location: 'Last seen here',
    date: 'Date lost',
    contact: 'I found this',
    advice: 'Meet in a common area such as the lobby to hand it back.',
  },
  found: {
    title: 'Found item',
    location: 'Found here',
    date: 'Date found',
    contact: 'I think this is mine',
    advice: "Before it changes hands, the owner should name a detail that isn't shown here.",
  },
};

function ResolveButton({ item }: { item: LostFoundItem }) {
  const { lostFound } = useMemberServices();
  const { runRequest, isRunning } = useRequest();
  const showToast = useToast();
  const isOpen = item.status === 'open';

  async function toggleStatus(): Promise<void> {
    if (await runRequest(() => lostFound.setItemStatus(item.id, isOpen ? 'resolved' : 'open'))) {
      showToast(isOpen ? 'Marked as resolved' : 'Back in Lost & Found');
    }
  }

  return (
    <Button
      label={isOpen ? 'Mark as resolved' : 'Reopen'}
      variant={isOpen ? 'primary' : 'tonal'}
      isDisabled={isRunning}
      onPress={toggleStatus}
    />
  );
}

function LostFoundDetail({ item }: { item: LostFoundItem }) {
  const { id, posterId, kind } = item;
  const texts = TEXTS[kind];
  const timeContext = useTimeContext();
  const isPoster = useMember().userId === posterId;
  const isActive = item.status === 'open' && !item.hidden;

  const posterFooter = !item.isRemoved && <ResolveButton item={item} />;
  const neighborFooter = isActive && (
    <ContactButton
      label={texts.contact}
      subjectType="lostfound"
      subjectId={id}
      ownerId={posterId}
    />
  );
  return (
    <ItemScreen
      title={texts.title}
      item={item}
      targetType="lostfound"
      ownerId={posterId}
      ownerActions={usePosterActions(item)}
      footer={isPoster ? posterFooter : neighborFooter}
    >
      <Column gap="xs">
        <Row>
          <Badge {...getItemBadge(item)} />
        </Row>
        <Text role="heading" variant="heading" selectable>
          {item.title}
        </Text>
        {item.description !== '' && (
          <Text isSecondary selectable>
            {item.description}
          </Text>
        )}
      </Column>
      <Section>
        <ListRow icon="place" title={item.locationText} subtitle={texts.location} />
        <ListRow
          icon="event"
          title={formatCalendarDate(item.date, timeContext)}
          subtitle={texts.date}
        />
      </Section>
      <OwnerCard ownerId={posterId} verb="Posted" createdAt={item.createdAt} />
      {isActive && <Notice icon="shield" message={texts.advice} />}
    </ItemScreen>
  );
}

export function LostFoundDetailScreen() {
  const { itemId } = useRouteParams<'LostFoundDetail'>();
  const document = useLiveDocument(useMemberServices().lostFound.watchItem(itemId));
  useViewedTarget(itemId);
  return document.row ? (
    <LostFoundDetail item={document.row} />
  ) : (
    <DocumentFallback
      title="Lost & Found"
      document={document}
      unavailableMessage={UNAVAILABLE_MESSAGE}
    />
  );
}
