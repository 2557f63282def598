import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Text } from 'react-native';

import { AppErrorBoundary } from './AppErrorBoundary';
import { renderScreen } from '../../../test/render';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

describe('a screen that cannot render a response', () => {
  function CustomerName({ fetchCustomer }) {
    const { data } = useQuery({ queryKey: [{ tags: ['customers'] }], queryFn: fetchCustomer });
    return <Text>{data?.name.trim()}</Text>;
  }

  beforeEach(async () => {
    const fetchCustomer = jest.fn().mockResolvedValueOnce({}).mockResolvedValue({ name: 'Mei' });
    await renderScreen(<CustomerName fetchCustomer={fetchCustomer} />);
    await screen.findByText('This screen stopped working');
  });
  afterEach(async () => {
    await screen.unmountAsync();
    onlineManager.setOnline(true);
  });

  test('loads a new response on a retry', async () => {
    await pressButton('Try again');

    expect(await screen.findByText('Mei')).toBeOnTheScreen();
  });

  test('keeps the cached response on a retry offline', async () => {
    onlineManager.setOnline(false);

    await pressButton('Try again');

    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });
});

describe('an error outside the screens', () => {
  const storedEntries = {
    'foyer.branchId': 'branch',
    'foyer.cache': '{}',
    'foyer.hasToken': 'true',
    'foyer.punchQueue': '[{}]',
  };

  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(storedEntries));
    const Content = jest.fn(() => {
      throw new Error('account has no memberships');
    });
    await renderAsync(<Content />, { wrapper: AppErrorBoundary });
    Content.mockImplementation(() => <Text>Home</Text>);
  });

  test('hides the splash screen', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test.each(['Restart', 'Clear offline data'])('ends with "%s"', async (buttonName) => {
    await pressButton(buttonName);

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('loses only the cache when offline data is cleared', async () => {
    await pressButton('Clear offline data');

    expect(await AsyncStorage.getAllKeys()).toEqual([
      'foyer.branchId',
      'foyer.hasToken',
      'foyer.punchQueue',
    ]);
  });
});
