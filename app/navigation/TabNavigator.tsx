import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useTabScreenOptions } from '@/components/ui/tabBar';
import type { TabParamList } from '@/types/routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return <Tab.Navigator screenOptions={useTabScreenOptions()}>{null}</Tab.Navigator>;
}
