import NetInfo from '@react-native-community/netinfo';
import { Stack } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Alert, Appearance, Linking } from 'react-native';

import type { Confirmation, Services } from '../services';
import { deviceAssetReader } from './assetReader';
import { openDeviceCacheDirectory } from './cacheDirectory';
import { DeviceWebPage } from './DeviceWebPage';
import { deviceLocationProvider } from './locationProvider';
import { deviceSharing } from './sharing';

const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  // By default NetInfo probes a third party's URL; the app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

function confirm({ title, message, confirmLabel, cancelLabel }: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    watchConnectivity,
    assets: deviceAssetReader,
    openCacheDirectory: openDeviceCacheDirectory,
    openDatabase: (name) => openDatabaseAsync(name),
    secureStore: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    location: deviceLocationProvider,
    sharing: deviceSharing,
    confirm,
    openSystemSettings: () => Linking.openSettings(),
    setNativeColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'auto'),
    Stack,
    WebPage: DeviceWebPage,
  };
}
