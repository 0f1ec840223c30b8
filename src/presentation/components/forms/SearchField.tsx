import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const colors = useColors();
  const placeholder = useIsLargeText() ? 'Search' : props.label;
  const appearance = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Row gap="sm" style={[styles.box, appearance]}>
      <Icon name="search" size={22} color={colors.secondaryText} />
      <Input
        {...props}
        role="searchbox"
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color={colors.secondaryText}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: SPACING.sm },
  box: {
    minHeight: TOUCH_TARGET + 2,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
