import Constants from 'expo-constants';

/** The development server listens on the bundler's host, one port higher. */
function findServerUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}

export const serverUrl = findServerUrl();
