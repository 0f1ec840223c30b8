import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { TABS } from './tabs';
import type { TabName } from './types';

const MAX_LABEL_SIZE = 12;
/** The five labels and their gaps span this many times the font size. */
const LABELS_WIDTH_EM = 35.5;

// VoiceOver reads the children of a tab bar as tabs; it has no trait for a single tab.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const fontSize = Math.min(MAX_LABEL_SIZE, useWindowDimensions().width / LABELS_WIDTH_EM);
  const appearance = { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <View
      accessibilityRole={BAR_ROLE}
      style={[styles.bar, appearance, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = TABS[route.name as TabName];
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors.secondaryText;
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.tones.info.fill }]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <Text
              variant="badge"
              color={color}
              allowFontScaling={false}
              style={[styles.label, { fontSize }]}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  label: { fontWeight: '500' },
});
