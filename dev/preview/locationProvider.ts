import type { LocationProvider } from '@/platform/location';

import { controls, updateControls } from './controlsStore';

const FIX_INTERVAL_MS = 400;

export const previewLocationProvider: LocationProvider = {
  areServicesEnabled: async () => controls.location.areServicesEnabled,

  getPermission: async () =>
    controls.hasPromptedForLocation ? controls.location.permission : 'undetermined',

  async requestPermission() {
    updateControls({ hasPromptedForLocation: true });
    return controls.location.permission;
  },

  async watchFixes(_accuracy, onFix) {
    const timer = setInterval(() => {
      const { fix } = controls.location;
      if (fix) onFix({ ...fix, timestamp: Date.now() });
    }, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
