import type { Buoy, BuoyHistory, BuoyObservation, ModelEstimate } from '@/api/types';

import { createFakePhone } from '../support/fakePhone';
import { createBuoy, createObservation } from '../support/fixtures';

/** `time` is "HH:mm" on the day of `NOW`. */
export function toTimestamp(time: string): string {
  return `2027-02-20T${time}:00Z`;
}

export function createRow(time: string, values: Partial<BuoyObservation> = {}): BuoyObservation {
  return createObservation({ time: toTimestamp(time), ...values });
}

function createEstimate(time: string, hs: number): ModelEstimate {
  return { time: toTimestamp(time), hs, tp: 9, windSpeed: 5 };
}

export function createHistory(overrides: Partial<BuoyHistory> = {}): BuoyHistory {
  return {
    observations: [
      createRow('11:50', { wvht: 1.5 }),
      createRow('12:50', { wvht: 1.9 }),
      createRow('13:50'),
    ],
    modelEstimates: [
      createEstimate('13:00', 2),
      createEstimate('14:00', 2),
      createEstimate('15:00', 2.6),
    ],
    ...overrides,
  };
}

export function createPhoneWithBuoys(buoys: Buoy[] = [createBuoy()], history = createHistory()) {
  const phone = createFakePhone();
  phone.api.setHandler('GET /buoys', () => ({ buoys }));
  phone.api.setHandler('GET /buoys/:id/obs', () => history);
  return phone;
}
