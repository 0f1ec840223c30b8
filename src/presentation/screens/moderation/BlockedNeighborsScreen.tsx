import { memo } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { Notice } from '../../components/Notice';
import { ResidentLine } from '../../components/ResidentLine';
import { Row } from '../../components/Stack';
import { LiveList } from '../../components/states/LiveList';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLiveList } from '../../hooks/useLiveList';
import { useResident } from '../../hooks/useResident';
import { useMemberServices } from '../../providers/contexts';
import { useBlockAction } from './useBlockAction';

const BlockedNeighborCard = memo(function BlockedNeighborCardView({ userId }: { userId: string }) {
  const { displayName } = useResident(userId);
  const { label, onPress } = useBlockAction()(userId);
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="md" justify="space-between" isWrapping={isLargeText}>
        <ResidentLine userId={userId} />
        <Button
          label={label}
          accessibilityLabel={`${label} ${displayName}`}
          variant="tonal"
          isCompact
          onPress={onPress}
        />
      </Row>
    </Card>
  );
});

export function BlockedNeighborsScreen() {
  const list = useLiveList(useMemberServices().blocks.watchBlocks());
  return (
    <Screen header={<Header title="Blocked neighbors" />}>
      <LiveList
        list={list}
        header={
          list.rows.length > 0 && (
            <Notice message="You don't see what these neighbors share, and they can't message you. Announcements from the office always reach you." />
          )
        }
        empty={{
          icon: 'block',
          tone: 'neutral',
          title: "You haven't blocked anyone",
          message: 'To block a neighbor, open the menu on their post, item or conversation.',
        }}
        renderRow={block => <BlockedNeighborCard userId={block.blockedId} />}
      />
    </Screen>
  );
}
