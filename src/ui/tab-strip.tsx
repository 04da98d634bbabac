import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Option } from './option';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

interface TabStripProps<Value> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that scroll sideways when their labels do not fit. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.strip, { borderBottomColor: colors.border }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && { borderBottomColor: colors.info }]}
            >
              <Text variant="secondaryStrong" color={isSelected ? 'info' : 'textSecondary'}>
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
});
