import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { PointTargetScreen } from '@/screens/navigate/PointTargetScreen';
import { ReferenceTargetScreen } from '@/screens/navigate/ReferenceTargetScreen';
import { SPACING } from '@/theme/metrics';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

const TAB_NAMES = ['ReferenceTarget', 'PointTarget'] as const;

const Tab = createBottomTabNavigator<Record<(typeof TAB_NAMES)[number], undefined>>();

function TargetTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SegmentedControl
        segmentRole='tab'
        label={t('navigate.targetKind')}
        segments={TAB_NAMES.map((name) => ({ value: name, label: t(`navigate.${name}`) }))}
        value={TAB_NAMES[state.index]}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

export function NavigateTabs(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const tabs = (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <TargetTabBar {...props} />}
    >
      <Tab.Screen name='ReferenceTarget' component={ReferenceTargetScreen} />
      <Tab.Screen name='PointTarget' component={PointTargetScreen} />
    </Tab.Navigator>
  );
  // A short phone needs the title's height to show all fields of a reference.
  return isCompact ? (
    <ScreenFrame edges={['top']}>{tabs}</ScreenFrame>
  ) : (
    <TabScreen title={t('tabs.Navigate')}>{tabs}</TabScreen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
