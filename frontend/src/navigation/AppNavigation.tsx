import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { useColors } from '../theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

// A linked screen opens above the tabs, so that Back leads to Home.
const linking = { enabled: true, prefixes: [createURL('/')], config: { initialRouteName: 'Tabs' } };

export function AppNavigation() {
  const { background } = useColors();
  return (
    <Navigation
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    />
  );
}
