import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { getQueryClient } from '@/api/queryClient';
import { mapStore } from '@/map/mapStore';
import { ServicesContext } from '@/platform/services';
import { dismissToast } from '@/ui/toastStore';

import type { FakePhone } from './fakePhone';
import { NOW } from './fixtures';

let quitApp: (() => Promise<void>) | undefined;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => quitApp?.());

/** Starts the whole app on fake timers, after quitting a running one. */
export async function launchApp(phone: FakePhone, initialUrl = '/') {
  await quitApp?.();
  const services = phone.createServices();
  await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  quitApp = async () => {
    quitApp = undefined;
    await cleanup();
    getQueryClient(services).clear();
    dismissToast();
    Object.assign(mapStore, {
      view: null,
      selection: null,
      forecastTime: null,
      isStartUpComplete: false,
    });
  };
  await advanceTime(100);
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setAppState(state: string) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}
