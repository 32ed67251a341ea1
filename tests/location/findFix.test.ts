import { findFix } from '@/location/findFix';
import type { LocationProvider } from '@/platform/location';

test('a search that is aborted during the permission prompt never starts the location updates', async () => {
  const controller = new AbortController();
  const provider: LocationProvider = {
    areServicesEnabled: async () => true,
    getPermission: async () => 'undetermined',
    async requestPermission() {
      controller.abort();
      return 'precise';
    },
    watchFixes: jest.fn(async () => () => {}),
  };

  await findFix(provider, { signal: controller.signal });

  expect(provider.watchFixes).not.toHaveBeenCalled();
});
