import { useLocalSearchParams } from 'expo-router';

import { SpotSheet } from '@/spot/components/SpotSheet';
import { parseSpotParams } from '@/spot/spotParams';
import { NotFoundSheet } from '@/ui/NotFoundSheet';

export default function SpotRoute() {
  const spot = parseSpotParams(useLocalSearchParams());
  return spot ? <SpotSheet {...spot} /> : <NotFoundSheet />;
}
