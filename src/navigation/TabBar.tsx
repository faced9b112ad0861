import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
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
  return (
    <BottomBar role="tablist" className="flex-row">
      {(state.routeNames as (keyof TabParamList)[]).map((name, index) => {
        const isActive = index === state.index;
        return (
          <BottomBarButton
            key={name}
            role="tab"
            aria-selected={isActive}
            isActive={isActive}
            icon={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </BottomBar>
  );
}
