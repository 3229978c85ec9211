import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/useThemedStyles';
import type { TabParamList } from './paramLists';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(createStyles);
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }) {
    // The event lets a tab that is already selected scroll to its top.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, 0) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t(TABS[name].labelKey);
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TABS[name].icon} color={color} />
      </View>
      <Text variant="captionStrong" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.background,
      borderTopColor: colors.divider,
      borderTopWidth: 1,
      flexDirection: 'row',
    },
    tab: { alignItems: 'center', flex: 1, gap: 1, paddingVertical: SPACING.xs + 1 },
    indicator: {
      alignItems: 'center',
      borderRadius: RADII.pill,
      height: 30,
      justifyContent: 'center',
      overflow: 'hidden',
      width: 56,
    },
    selectedIndicator: { backgroundColor: colors.accentContainer },
    label: { fontSize: 11 },
  });
