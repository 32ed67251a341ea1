import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { subscribeKey } from 'valtio/utils';

import type { Services } from '@/platform/services';

import { previewAssetReader } from './assetReader';
import { openPreviewCacheDirectory } from './cacheDirectory';
import { controls } from './controlsStore';
import { previewLocationProvider } from './locationProvider';
import { PreviewStack } from './PreviewStack';
import { PreviewWebPage } from './PreviewWebPage';
import { previewSharing } from './sharing';

const getSecureKey = (key: string) => `secure:${key}`;

export const previewServices: Services = {
  // The preview server proxies this path to the API.
  apiUrl: `${window.location.origin}/api`,
  async fetch(request, init) {
    if (!controls.isOnline) throw new TypeError('Network request failed');
    // The browser's cache does not follow the development server's clock.
    return fetch(request, { ...init, cache: 'no-store' });
  },
  watchConnectivity(listener) {
    listener(controls.isOnline);
    return subscribeKey(controls, 'isOnline', listener);
  },
  assets: previewAssetReader,
  openCacheDirectory: openPreviewCacheDirectory,
  openDatabase: (name) => openDatabaseAsync(name),
  secureStore: {
    getItem: (key) => AsyncStorage.getItem(getSecureKey(key)),
    setItem: (key, value) => AsyncStorage.setItem(getSecureKey(key), value),
    removeItem: (key) => AsyncStorage.removeItem(getSecureKey(key)),
  },
  location: previewLocationProvider,
  sharing: previewSharing,
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  openSystemSettings: async () => window.alert('A phone opens its Settings app here.'),
  setNativeColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
  },
  Stack: PreviewStack,
  WebPage: PreviewWebPage,
};
