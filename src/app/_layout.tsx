import { AppProviders } from '@/shell/AppProviders';
import { AppStack } from '@/shell/AppStack';

export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

/** Keeps the map under a deep-linked sheet. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  return (
    <AppProviders>
      <AppStack />
    </AppProviders>
  );
}
