import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectHasAccess } from '@/store/slices/sessionSlice';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING, TAB_BAR_OVERHANG } from '@/theme/metrics';

import type { TabParamList } from './routes';

type TabName = keyof TabParamList | 'LockedLicense';

const TABS: Record<TabName, { icon: IconName; activeIcon: IconName; isRaised?: boolean }> = {
  Navigate: { icon: 'navigate-outline', activeIcon: 'navigate' },
  Saved: { icon: 'bookmark-outline', activeIcon: 'bookmark' },
  Position: { icon: 'locate', activeIcon: 'locate', isRaised: true },
  LockedLicense: { icon: 'key', activeIcon: 'key', isRaised: true },
  Offline: { icon: 'cloud-download-outline', activeIcon: 'cloud-download' },
  Settings: { icon: 'settings-outline', activeIcon: 'settings' },
};

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ name, isActive, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, activeIcon, isRaised } = TABS[name];
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable role='tab' aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <View style={isRaised && styles.raisedIcon}>
        <Icon name={isActive ? activeIcon : icon} size={25} color={isRaised ? 'onFill' : color} />
      </View>
      {/* Like the platforms' own tab bars, this one keeps its size under larger text. */}
      <AppText variant='label' color={color} allowFontScaling={false} numberOfLines={1}>
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const hasAccess = useAppSelector(selectHasAccess);
  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name === 'Position' && !hasAccess ? 'LockedLicense' : (route.name as TabName)}
          isActive={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xxs,
    paddingBottom: 6,
  },
  raisedIcon: {
    position: 'absolute',
    top: -TAB_BAR_OVERHANG,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: palette.surface,
    backgroundColor: palette.primary,
  },
}));
