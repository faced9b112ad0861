import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/design-system/components/BottomBar';
import { BottomBarButton } from '@/design-system/components/BottomBarButton';
import type { TabParamList } from '@/routes/params';

const TAB_ICONS = {
  Home: 'home',
  Browse: 'grid',
  Study: 'school',
  Favourites: 'bookmark',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');

  function selectTab({ key, name }: Route<string>): void {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <BottomBar role="tablist" className="flex-row">
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;
        return (
          <BottomBarButton
            key={name}
            role="tab"
            aria-selected={isActive}
            isActive={isActive}
            icon={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            label={t(`tabs.${name}`)}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </BottomBar>
  );
}
