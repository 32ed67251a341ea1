import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';

import { useRecentSubjects, useSavedSubjects } from '../savedStore';
import { isSameSubject, type Subject } from '../subject';

/** Returns a spot's coordinates when another saved or recent spot has its name, else null. */
export function useNamesakePosition(subject: Subject): Phrase | null {
  const { formatCoordinates } = useFormatter();
  const saved = useSavedSubjects();
  const recent = useRecentSubjects();
  const hasNamesake = [...saved, ...recent].some(
    (other) =>
      other.kind === 'spot' && other.name === subject.name && !isSameSubject(other, subject),
  );
  return subject.kind === 'spot' && hasNamesake ? formatCoordinates(subject) : null;
}
