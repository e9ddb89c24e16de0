import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { screenBoundary } from './ScreenBoundary';
import { lazyTabs } from './screens/tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      {Object.entries(lazyTabs).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
