import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getServerUrl } from '../api/client';
import { useColors } from '../theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(
  RootStack.with(function RootNavigator({ Navigator }) {
    return <Navigator screenOptions={{ animation: useReducedMotion() ? 'fade' : 'default' }} />;
  }),
);

function createLinking() {
  return {
    enabled: true,
    prefixes: [createURL('/'), getServerUrl()],
    // A linked screen opens above the tabs, so that Back leads to Home.
    config: { initialRouteName: 'Tabs' },
  };
}

export function AppNavigation() {
  const { background } = useColors();
  const [linking] = useState(createLinking);
  return (
    <Navigation
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    />
  );
}
