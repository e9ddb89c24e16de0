import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { writingDirection } from '@periyol/shared/rules/languages';
import { memo, type ComponentType, type ReactNode } from 'react';
import { Background } from '../background/Background';
import { useLanguage } from '../i18n/useLanguage';
import { useTheme } from '../theme/useTheme';
import { screenBoundary } from './ScreenBoundary';
import { stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

/** With it, a link from one place to another opens a new page instead of replacing the one being read. */
function entryId({ params }: { params?: object }): string | undefined {
  return params && 'id' in params ? String(params.id) : undefined;
}

export const Navigation = memo(function Navigation(): ReactNode {
  const { colors, scheme, reducedMotion } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer
      theme={theme}
      direction={writingDirection(useLanguage())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // A back swipe from anywhere on the screen would fight panning the map and swiping a stop.
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation: reducedMotion ? 'none' : 'default',
        }}
        screenLayout={screenBoundary}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(stackScreens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} getId={entryId} />
        ))}
      </Stack.Navigator>
      <Background />
    </NavigationContainer>
  );
});
