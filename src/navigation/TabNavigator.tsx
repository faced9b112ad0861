import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BrowseScreen } from '@/features/browse/BrowseScreen';
import { FavouritesScreen } from '@/features/favourites/FavouritesScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { StudyScreen } from '@/features/study/StudyScreen';
import type { TabParamList } from '@/routes/params';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Browse" getComponent={() => BrowseScreen} />
      <Tab.Screen name="Study" getComponent={() => StudyScreen} />
      <Tab.Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
