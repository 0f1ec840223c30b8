import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../components/forms/SearchField';
import { Column, Row } from '../../components/Stack';
import { GUTTER, SPACING } from '../../constants/layout';

type SearchBarProps = ComponentProps<typeof SearchField> & { trailing?: ReactNode };

/** Sits above a list, not in its header, which remounts and drops the focus when no row matches. */
export function SearchBar({ trailing, ...field }: SearchBarProps) {
  return (
    <Row gap="sm" style={styles.bar}>
      <Column isFlexible>
        <SearchField {...field} />
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
