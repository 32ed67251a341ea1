import { Stack } from 'expo-router';

import type { SqlDatabase } from '@/platform/database';
import type { FileDirectory } from '@/platform/files';
import type { LocationPermission, LocationProvider } from '@/platform/location';
import type { Services } from '@/platform/services';

import { LOCATION_PRESETS, type SimulatedLocation } from '../../dev/preview/controls';
import { createFakeApi } from './fakeApi';
import { createFakeMapPage } from './fakeMapPage';
import { fileAssetReader } from './fileAssetReader';
import { createMemoryDatabase, createMemoryDirectory } from './memoryStorage';

function getOrCreate<Value>(values: Map<string, Value>, name: string, create: () => Value): Value {
  if (!values.has(name)) values.set(name, create());
  return values.get(name)!;
}

/** A phone and its server. Its storage outlives a launch, so a test can restart the app. */
export function createFakePhone() {
  const directories = new Map<string, FileDirectory>();
  const databases = new Map<string, Promise<SqlDatabase>>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const locationProvider: LocationProvider = {
    areServicesEnabled: async () => phone.location.areServicesEnabled,
    getPermission: async () => phone.permission,
    requestPermission: async () => (phone.permission = phone.location.permission),
    async watchFixes(_accuracy, onFix) {
      const { fix } = phone.location;
      const timer = setInterval(() => fix && onFix({ ...fix, timestamp: Date.now() }), 100);
      return () => clearInterval(timer);
    },
  };

  const phone = {
    api: createFakeApi(),
    mapPage: createFakeMapPage(),
    location: LOCATION_PRESETS.beach as SimulatedLocation,
    permission: 'undetermined' as LocationPermission,
    secureItems: new Map<string, string>(),
    directories,
    sharing: { shareTextFile: jest.fn(), shareViewImage: jest.fn() },
    confirm: jest.fn(async () => true),
    openSystemSettings: jest.fn(),

    setOnline(value: boolean) {
      isOnline = value;
      phone.api.isReachable = value;
      connectivityListeners.forEach((listener) => listener(value));
    },

    /** The services of one launch. */
    createServices: (): Services => ({
      apiUrl: 'http://api.test',
      fetch: phone.api.fetch,
      watchConnectivity(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
      assets: {
        ...fileAssetReader,
        readBytes: async (name) =>
          name === 'mapPage' ? new Uint8Array() : fileAssetReader.readBytes(name),
      },
      openCacheDirectory: (name) => getOrCreate(directories, name, createMemoryDirectory),
      openDatabase: (name) => getOrCreate(databases, name, createMemoryDatabase),
      secureStore: {
        getItem: async (key) => phone.secureItems.get(key) ?? null,
        setItem: async (key, value) => void phone.secureItems.set(key, value),
        removeItem: async (key) => void phone.secureItems.delete(key),
      },
      location: locationProvider,
      sharing: phone.sharing,
      confirm: phone.confirm,
      openSystemSettings: phone.openSystemSettings,
      setNativeColorScheme: jest.fn(),
      Stack,
      WebPage: phone.mapPage.WebPage,
    }),
  };
  return phone;
}

export type FakePhone = ReturnType<typeof createFakePhone>;
