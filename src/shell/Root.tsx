import { ExpoRoot } from 'expo-router';
import { ctx as routeContext } from 'expo-router/_ctx';

import { ServicesContext, type Services } from '@/platform/services';
import { FontScaleContext } from '@/ui/theme';

interface RootProps {
  services: Services;
  fontScale: number;
}

export function Root({ services, fontScale }: RootProps) {
  return (
    <ServicesContext value={services}>
      <FontScaleContext value={fontScale}>
        <ExpoRoot context={routeContext} />
      </FontScaleContext>
    </ServicesContext>
  );
}
