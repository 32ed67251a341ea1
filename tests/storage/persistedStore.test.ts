import AsyncStorage from '@react-native-async-storage/async-storage';

import { settingsStore } from '@/settings/settingsStore';
import { createPersistedStore } from '@/storage/persistedStore';

const createDefaults = () => ({ name: 'default', count: 0 });

test('a change is there after a reload', async () => {
  const store = createPersistedStore({ key: 'test', createDefaults });
  await store.load();
  store.state.count = 3;
  await Promise.resolve();

  const reloaded = createPersistedStore({ key: 'test', createDefaults });
  await reloaded.load();

  expect(reloaded.state).toEqual({ name: 'default', count: 3 });
});

test('an older document passes through the migrations after its version', async () => {
  await AsyncStorage.setItem('test', JSON.stringify({ version: 2, state: { title: 'kept' } }));
  const migrations = [() => ({ title: 'version 1 only' }), (state: any) => ({ name: state.title })];
  const store = createPersistedStore({ key: 'test', createDefaults, migrations });

  await store.load();

  expect(store.state).toEqual({ name: 'kept', count: 0 });
});

test('a document that cannot be read is not overwritten', async () => {
  await AsyncStorage.setItem('test', '{"version":1,');
  const store = createPersistedStore({ key: 'test', createDefaults });

  await expect(store.load()).rejects.toThrow();
  store.state.count = 1;
  await Promise.resolve();

  expect(await AsyncStorage.getItem('test')).toBe('{"version":1,');
});

test('settings of format version 1 open whole', async () => {
  const state = {
    units: 'imperial',
    windUnit: 'milesPerHour',
    appearance: 'dark',
    windLayer: false,
  };
  await AsyncStorage.setItem('settings', JSON.stringify({ version: 1, state }));

  await settingsStore.load();

  expect(settingsStore.state).toEqual(state);
});
