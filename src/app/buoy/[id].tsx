import { useLocalSearchParams } from 'expo-router';

import { BuoyDetail } from '@/buoys/components/BuoyDetail';

export default function BuoyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BuoyDetail id={id.toUpperCase()} />;
}
