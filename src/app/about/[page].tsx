import { useLocalSearchParams } from 'expo-router';

import { AboutScreen } from '@/about/components/AboutScreen';

export default function AboutRoute() {
  const { page } = useLocalSearchParams<{ page: string }>();
  return <AboutScreen pageName={page} />;
}
