import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { roundCoordinates } from '@/geo/coordinates';
import { findFix } from '@/location/findFix';
import { moveCamera } from '@/map/cameraCommands';
import { useServices } from '@/platform/services';
import { showToast } from '@/ui/toastStore';

/** Centres the map on the user's area, or says why it cannot. */
export function useLocateMe() {
  const { t } = useTranslation();
  const { location, openSystemSettings } = useServices();

  async function locate() {
    const result = await findFix(location);
    // Rounded, so that nothing derived from the camera holds the exact fix.
    if (result.status === 'found') return moveCamera(roundCoordinates(result.fix, 2));
    showToast({
      icon: 'locationOff',
      text: t(`location.${result.status}.title`),
      action:
        result.status === 'denied'
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : undefined,
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: locate,
    onError: () => showToast({ icon: 'locationOff', text: t('location.timeout.title') }),
  });
  return { locate: () => mutate(), isLocating: isPending };
}
