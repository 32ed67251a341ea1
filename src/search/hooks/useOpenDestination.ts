import { useMutation, useQuery } from '@tanstack/react-query';

import { getBuoyListQuery } from '@/buoys/buoyQueries';
import type { Coordinates } from '@/geo/coordinates';
import { openFromMap } from '@/home/openFromMap';
import { moveCamera } from '@/map/cameraCommands';
import { getSpotHref, type DetailHref } from '@/map/sheetLinks';
import { getGeography } from '@/places/geography';
import type { Place } from '@/places/placeIndex';
import { useServices } from '@/platform/services';
import { findSubjectPoint, getSubjectHref } from '@/saved/subject';
import { playSelectionHaptic } from '@/ui/haptics';

import { dismissKeyboard } from '../dismissKeyboard';
import type { Destination } from '../searchResults';

interface Target {
  href: DetailHref;
  point: Coordinates | undefined;
  zoom?: number;
}

/** An island or region that needs a smaller zoom is over about 200 km across. */
const MIN_ZOOM_OF_SPOT_NAME = 7;

/** One point does not stand for all of Java, so that spot takes the title of a tapped one. */
function getSpotName({ kind, name, zoom = Infinity }: Place): string | undefined {
  return kind === 'sea' || zoom >= MIN_ZOOM_OF_SPOT_NAME ? name : undefined;
}

/** Replaces Search with the destination's sheet and moves the camera there. */
export function useOpenDestination() {
  const services = useServices();
  const { data: buoys } = useQuery(getBuoyListQuery(services));

  async function findTarget(destination: Destination): Promise<Target> {
    switch (destination.kind) {
      case 'place': {
        const { place } = destination;
        const point = (await getGeography(services).coastline.findWaterPoint(place)) ?? place;
        return { href: getSpotHref(point, getSpotName(place)), point, zoom: place.zoom };
      }
      case 'coordinates':
        return { href: getSpotHref(destination.point), point: destination.point };
      default:
        return { href: getSubjectHref(destination), point: findSubjectPoint(destination, buoys) };
    }
  }

  const { mutate, isError } = useMutation({
    mutationFn: async (destination: Destination) => {
      const [target] = await Promise.all([findTarget(destination), dismissKeyboard()]);
      return target;
    },
  });

  function openDestination(destination: Destination) {
    playSelectionHaptic();
    // This callback runs only for the last tap, and not after Search has closed.
    mutate(destination, {
      onSuccess({ href, point, zoom }) {
        if (point) moveCamera(point, zoom);
        // On iOS, react-native-screens presents the sheet once the modal's dismissal has ended.
        openFromMap(href);
      },
    });
  }

  return { openDestination, hasFailed: isError };
}
