/** The adapters of the camera, the signature pad, the keychain and the network state. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';

import { createNetworkMonitor } from './networkMonitor';
import { cameraScanner } from './scanner';
import { WebViewSignaturePad } from './signaturePad';
import { secureTokenStore } from './tokenStore';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => jest.clearAllMocks());

describe('camera', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'denied'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('the permission %j is %s', async (response, expected) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

    expect(await cameraScanner.requestPermission()).toBe(expected);
  });

  test('a scan reports the text of the code', () => {
    const onScan = jest.fn();
    render(<cameraScanner.Preview isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

    fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'K7M2Q' });

    expect(onScan).toHaveBeenCalledWith('K7M2Q');
  });
});

describe('signature pad', () => {
  function renderPad() {
    const props = { onChange: jest.fn(), onDrawingChange: jest.fn() };
    const webView = { injectJavaScript: jest.fn() };
    render(<WebViewSignaturePad ref={null} {...props} />, { createNodeMock: () => webView });
    return { ...props, webView };
  }

  function postMessage(data) {
    fireEvent(screen.UNSAFE_getByType('WebView'), 'message', { nativeEvent: { data } });
  }

  test('a stroke reports its start and its end', () => {
    const { onDrawingChange } = renderPad();

    postMessage('BEGIN');
    postMessage('END');

    expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
  });

  test('the end of a stroke requests the image', () => {
    const { webView } = renderPad();

    postMessage('END');

    expect(webView.injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('readSignature'));
  });

  test('the image that the page posts becomes the signature', () => {
    const { onChange } = renderPad();

    postMessage('data:image/png;base64,AAAA');

    expect(onChange).toHaveBeenCalledWith('data:image/png;base64,AAAA');
  });
});

describe('token store', () => {
  beforeEach(() => secureTokenStore.saveToken('secret'));

  test('a saved token is loaded', async () => {
    expect(await secureTokenStore.loadToken()).toBe('secret');
  });

  test('a deleted token is not loaded', async () => {
    await secureTokenStore.deleteToken();

    expect(await secureTokenStore.loadToken()).toBeNull();
  });

  test('a token that outlived an uninstall in the keychain is not loaded', async () => {
    await AsyncStorage.clear();

    expect(await secureTokenStore.loadToken()).toBeNull();
  });

  test('tokens to revoke outlast the deletion of the current token', async () => {
    await secureTokenStore.saveTokensToRevoke(['secret']);

    await secureTokenStore.deleteToken();

    expect(await secureTokenStore.loadTokensToRevoke()).toEqual(['secret']);
  });
});

describe('network monitor', () => {
  function subscribeToNetwork() {
    const listener = jest.fn();
    createNetworkMonitor('https://foyer.example').subscribe(listener);
    return listener;
  }

  test('reachability is probed at our own server', () => {
    subscribeToNetwork();

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://foyer.example/health' }),
    );
  });

  test.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('the state %j means isOnline=%s', (state, expected) => {
    const listener = subscribeToNetwork();
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('the state is read again when the app returns to the foreground', () => {
    subscribeToNetwork();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
