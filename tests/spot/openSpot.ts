import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';

import type { GridCell } from '@/api/types';
import type { Coordinates } from '@/geo/coordinates';

import { createFakePhone, type FakePhone } from '../support/fakePhone';
import { createCell, getValidTime } from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';

/** Off a beach that faces south-west. It is 06:04 there when the tests start. */
export const OFF_MANRESA = { lat: 36.92, lon: -121.87 };
export const OFF_SANTA_CRUZ = { lat: 36.93, lon: -122.03 };
export const MID_PACIFIC = { lat: 30, lon: -145 };

/** A phone whose 49-hour forecast rises by 0.1 m and 1 m/s an hour from 1.0 m and calm. */
export function createPhoneWithForecast(overrides: Partial<GridCell> = {}): FakePhone {
  const phone = createFakePhone();
  phone.api.setHandler('GET /forecast', ({ url }) => ({
    steps: range(49).map((hour) =>
      createCell({
        lat: Number(url.searchParams.get('lat')),
        lon: Number(url.searchParams.get('lon')),
        validTime: getValidTime(hour),
        hs: 1 + hour / 10,
        windSpeed: hour,
        partitions: [{ height: 0.5 + hour / 10, period: 14, direction: 208, kind: 'swell' }],
        ...overrides,
      }),
    ),
  }));
  return phone;
}

export async function tapMap(phone: FakePhone, point: Coordinates) {
  await phone.mapPage.emit({ type: 'pointTapped', point });
  await waitUntilLoaded();
}

export async function waitUntilLoaded() {
  await advanceTime(100);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull(), { timeout: 20_000 });
}

export async function openSpot(phone: FakePhone, point: Coordinates = OFF_SANTA_CRUZ) {
  await launchApp(phone);
  await tapMap(phone, point);
}

export function getWaveCard() {
  return screen.getByLabelText(/^Wave height, /);
}
