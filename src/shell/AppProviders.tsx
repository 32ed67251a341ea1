import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { connectQueryManagers } from '@/api/connectivity';
import { getQueryClient } from '@/api/queryClient';
import { FormatterProvider } from '@/format/FormatterProvider';
import { i18n } from '@/i18n/i18n';
import { LogbookSync } from '@/logbook/components/LogbookSync';
import { useServices } from '@/platform/services';
import { SavedDataRefresher } from '@/saved/components/SavedDataRefresher';
import { useSettings } from '@/settings/settingsStore';
import { useAppColorScheme } from '@/settings/useAppColorScheme';
import { ColorSchemeContext } from '@/ui/theme';
import { useIsMotionReduced } from '@/ui/useIsMotionReduced';

import { loadPersistedStores } from './persistedStores';

/** Renders its children once the stored settings are read, so that nothing flashes in the defaults. */
export function AppProviders({ children }: { children: ReactNode }) {
  const services = useServices();
  const { appearance } = useSettings();
  const colorScheme = useAppColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    connectQueryManagers(services);
    void loadPersistedStores().then(() => setIsLoaded(true));
  }, [services]);

  useEffect(() => {
    services.setNativeColorScheme(appearance === 'system' ? null : appearance);
  }, [services, appearance]);

  return (
    <GestureHandlerRootView>
      {isMotionReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={getQueryClient(services)}>
          <ColorSchemeContext value={colorScheme}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            {isLoaded && <FormatterProvider>{children}</FormatterProvider>}
            {isLoaded && <LogbookSync />}
            {isLoaded && <SavedDataRefresher />}
          </ColorSchemeContext>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
