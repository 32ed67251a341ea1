import { useEffect, useEffectEvent } from 'react';

import { recordRecent } from '../savedStore';
import type { Subject } from '../subject';

/** Adds the calling sheet's subject to Recent. Pass null while it loads, and for a point on land. */
export function useRecordRecent(subject: Subject | null): void {
  // Comparing by value lets callers pass a new object on every render.
  const serializedSubject = JSON.stringify(subject);
  const recordSubject = useEffectEvent(() => {
    if (subject) recordRecent(subject);
  });
  useEffect(() => recordSubject(), [serializedSubject]);
}
