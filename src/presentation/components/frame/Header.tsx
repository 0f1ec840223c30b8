import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close' | 'none';
  /** One icon button, so that the title stays centered. */
  trailing?: ReactNode;
}

export function Header({ title, subtitle, leading = 'back', trailing }: HeaderProps) {
  const { goBack } = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        {leading === 'back' && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
        {leading === 'close' && <IconButton icon="close" label="Close" onPress={goBack} />}
      </View>
      <Column isFlexible>
        <Text role="heading" variant="subheading" isCentered {...TEXT_PROPS}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isSecondary isCentered {...TEXT_PROPS}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.side}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  side: { minWidth: TOUCH_TARGET },
});
