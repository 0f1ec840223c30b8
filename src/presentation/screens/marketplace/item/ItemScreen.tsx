import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { IconButton } from '../../../components/IconButton';
import { PhotoGallery } from '../../../components/photos/PhotoGallery';
import type { SheetAction } from '../../../components/sheets/ActionList';
import { Column } from '../../../components/Stack';
import { GUTTER } from '../../../constants/layout';
import { useMember } from '../../../hooks/useAccount';
import { useSheet } from '../../../providers/SheetProvider';
import { HiddenNotice } from '../../moderation/HiddenNotice';
import { useModerationActions } from '../../moderation/useModerationActions';

interface ItemScreenProps {
  title: string;
  item: { id: string; photoUrls: string[]; hidden: boolean; isRemoved: boolean };
  targetType: 'listing' | 'lostfound';
  ownerId: string;
  /** The header's menu for the owner. Everyone else gets the moderation actions. */
  ownerActions: SheetAction[];
  footer: ReactNode;
  children: ReactNode;
}

function OptionsButton({ title, item, targetType, ownerId, ownerActions }: ItemScreenProps) {
  const { userId, isManager } = useMember();
  const { showActions } = useSheet();
  const { getContentActions } = useModerationActions();
  const isOwner = ownerId === userId;
  const { id: targetId, hidden: isHidden, isRemoved } = item;
  const target = { targetType, targetId, authorId: ownerId, isHidden, isRemoved };
  const actions = isOwner ? ownerActions : getContentActions(target);
  const openMenu = () => showActions(title, actions);
  if (actions.length === 0) {
    return null;
  }
  return isOwner || isManager ? (
    <IconButton icon="more-horiz" label="Options" onPress={openMenu} />
  ) : (
    <IconButton icon="outlined-flag" label="Report or block" onPress={openMenu} />
  );
}

/** The frame of a listing's or a Lost & Found item's detail. */
export function ItemScreen(props: ItemScreenProps) {
  const { title, item, footer, children } = props;
  const hasPhotos = item.photoUrls.length > 0;
  return (
    <Screen
      header={<Header title={title} trailing={<OptionsButton {...props} />} />}
      footer={footer}
    >
      <ScrollContent gutter={0} topPadding={hasPhotos ? 0 : undefined}>
        {hasPhotos && <PhotoGallery key={item.photoUrls.join()} uris={item.photoUrls} />}
        <Column gap="md" style={styles.content}>
          <HiddenNotice content={item} />
          {children}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER } });
