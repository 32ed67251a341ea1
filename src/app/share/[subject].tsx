import { useLocalSearchParams } from 'expo-router';

import { ShareSheet } from '@/share/components/ShareSheet';
import { parseShareSubject } from '@/share/shareSubject';
import { NotFoundSheet } from '@/ui/NotFoundSheet';

export default function ShareRoute() {
  const subject = parseShareSubject(useLocalSearchParams());
  return subject ? <ShareSheet subject={subject} /> : <NotFoundSheet />;
}
