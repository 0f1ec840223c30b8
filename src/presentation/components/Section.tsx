import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="captionStrong" isSecondary style={styles.title}>
      {children}
    </Text>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

/** A titled card of rows, with a divider between each two. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card isFlush style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
  rows: { paddingHorizontal: SPACING.lg },
  divider: { height: 1 },
});
