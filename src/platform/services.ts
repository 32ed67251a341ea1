import type { Stack } from 'expo-router';
import { createContext, use, type ComponentProps, type ComponentType } from 'react';

import type { ColorScheme } from '@/ui/palette';

import type { AssetReader } from './assets';
import type { SqlDatabase } from './database';
import type { FileDirectory } from './files';
import type { LocationProvider } from './location';
import type { Sharing } from './sharing';
import type { WebPageProps } from './webPage';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export type StackNavigator = ComponentType<
  Pick<ComponentProps<typeof Stack>, 'children' | 'screenLayout' | 'screenOptions'>
> & { Screen: ComponentType<Pick<ComponentProps<typeof Stack.Screen>, 'name' | 'options'>> };

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  fetch(request: Request, init: RequestInit): Promise<Response>;
  /** Calls the listener with the current state and on each change; returns the unsubscribe function. */
  watchConnectivity(listener: (isOnline: boolean) => void): () => void;

  assets: AssetReader;
  openCacheDirectory(name: string): FileDirectory;
  openDatabase(name: string): Promise<SqlDatabase>;
  secureStore: SecureStore;

  location: LocationProvider;
  sharing: Sharing;
  /** Asks before a destructive action; resolves to true when the user confirms. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Applies a colour scheme to native views; null follows the system. */
  setNativeColorScheme(colorScheme: ColorScheme | null): void;

  Stack: StackNavigator;
  WebPage: ComponentType<WebPageProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns a getter that calls `create` once for each Services object, on first use. */
export function memoizePerServices<Instance extends object>(
  create: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();
  return (services) => {
    const instance = instances.get(services) ?? create(services);
    instances.set(services, instance);
    return instance;
  };
}
