import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface TitleBlockProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** The head of a detail card. */
export function TitleBlock({ icon, title, detail }: TitleBlockProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="flex-start">
      {!isLargeText && <IconTile icon={icon} size={40} />}
      <Column isFlexible>
        <Text role="heading" variant="subheading" selectable>
          {title}
        </Text>
        <Text variant="caption" isSecondary>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
