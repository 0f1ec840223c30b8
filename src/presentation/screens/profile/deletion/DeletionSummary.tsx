import { useState } from 'react';
import type { DeletionOptions } from '../../../../domain/accountDeletion';
import { FORMER_RESIDENT_NAME } from '../../../../domain/resident';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { SwitchRow } from '../../../components/ListRow';
import { Divider } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useColors } from '../../../hooks/useTheme';

const DELETED_ITEMS = [
  'Your name, e-mail, phone and sign-in',
  'Your listings and lost and found items',
  'Your notifications and settings',
];
const KEPT_ITEMS = ['Messages you sent to neighbors', 'Maintenance requests, for the office'];

interface ItemListProps {
  title: string;
  items: string[];
  icon: IconName;
  iconColor: string;
}

function ItemList({ title, items, icon, iconColor }: ItemListProps) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {items.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon name={icon} size={20} isInline color={iconColor} />
          <Column isFlexible>
            <Text isSecondary>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

interface DeletionSummaryProps {
  initialOptions: DeletionOptions;
  onContinue(options: DeletionOptions): void;
  onCancel(): void;
}

export function DeletionSummary({ initialOptions, onContinue, onCancel }: DeletionSummaryProps) {
  const colors = useColors();
  const [shouldDeletePosts, setShouldDeletePosts] = useState(initialOptions.shouldDeletePosts);
  const deletedItems = shouldDeletePosts
    ? [...DELETED_ITEMS, 'Your posts and replies']
    : DELETED_ITEMS;
  const keptItems = shouldDeletePosts
    ? KEPT_ITEMS
    : [`Posts and replies, as "${FORMER_RESIDENT_NAME}"`, ...KEPT_ITEMS];

  return (
    <>
      <ItemList
        title="What goes, for good"
        items={deletedItems}
        icon="remove-circle-outline"
        iconColor={colors.tones.error.text}
      />
      <ItemList
        title="What stays, without your name"
        items={keptItems}
        icon="check-circle-outline"
        iconColor={colors.secondaryText}
      />
      <Column>
        <Divider />
        <SwitchRow
          title="Delete my posts and replies too"
          value={shouldDeletePosts}
          onChange={setShouldDeletePosts}
        />
        <Divider />
      </Column>
      <Column gap="sm">
        <Button
          label="Continue"
          variant="destructive"
          onPress={() => onContinue({ shouldDeletePosts })}
        />
        <Button label="Cancel" variant="outline" onPress={onCancel} />
      </Column>
    </>
  );
}
