import type { Submission } from '@/logbook/submitEntry';

import { LOCATION_PRESETS } from '../../dev/preview/controls';

export function createSubmission(overrides: Partial<Submission> = {}): Submission {
  return {
    content: { size: 'head', surface: 'glassy', shape: null, crowd: null, note: 'Clean lines' },
    fix: { ...LOCATION_PRESETS.beach.fix!, timestamp: Date.now() },
    isPrivate: false,
    replacedEntry: null,
    formSignal: new AbortController().signal,
    ...overrides,
  };
}
