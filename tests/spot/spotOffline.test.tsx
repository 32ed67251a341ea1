import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getSpotHref } from '@/map/sheetLinks';

import { createFakePhone } from '../support/fakePhone';
import { createCell, NOW } from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';
import {
  createPhoneWithForecast,
  getWaveCard,
  OFF_SANTA_CRUZ,
  openSpot,
  waitUntilLoaded,
} from './openSpot';

const HOUR_MS = 3_600_000;
const TEXTURE_SAMPLE = { point: OFF_SANTA_CRUZ, hs: 2.4, wind: { speed: 5, direction: 270 } };

async function openUncachedSpotOffline() {
  const phone = createPhoneWithForecast();
  phone.mapPage.replies.sampleTextures = TEXTURE_SAMPLE;
  await launchApp(phone);
  await advanceTime(1000);
  await act(async () => phone.setOnline(false));
  await openSpot(phone);
  return phone;
}

async function reopenSpotOffline(elapsedHours: number) {
  const phone = createPhoneWithForecast();
  await openSpot(phone);
  await act(async () => phone.setOnline(false));
  jest.setSystemTime(NOW.getTime() + elapsedHours * HOUR_MS);
  await openSpot(phone);
  await advanceTime(2000);
}

test('a failed request can be retried', async () => {
  const phone = createFakePhone();
  phone.api.setHandler('GET /forecast', () => new Response('', { status: 500 }));
  await openSpot(phone);
  phone.api.setHandler('GET /forecast', () => ({ steps: [createCell()] }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await waitUntilLoaded();

  expect(getWaveCard()).toHaveAccessibleName(/1\.8 meters/);
});

test('offline, a cached forecast shows the current hour and its age', async () => {
  await reopenSpotOffline(5);

  expect(getWaveCard()).toHaveAccessibleName(/1\.5 meters/);
  expect(screen.getByText('Offline – showing data from 14:04')).toBeOnTheScreen();
});

test('a cached forecast whose steps are all past is not shown', async () => {
  await reopenSpotOffline(52);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Wave height, /)).toBeNull();
});

test('offline with no cached forecast, height and wind come from the map', async () => {
  await openUncachedSpotOffline();

  expect(await screen.findByText('Offline – showing the map’s values for 14:00')).toBeOnTheScreen();
  expect(getWaveCard()).toHaveAccessibleName(/2\.4 meters/);
  expect(screen.getByLabelText(/10 knots, from west,/)).toBeOnTheScreen();
});

test('offline with no cached forecast, tide and daylight still work', async () => {
  await openUncachedSpotOffline();

  expect(await screen.findByLabelText(/^Tide, .* meters, (Rising|Falling)/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunset, 17:5\d$/)).toBeOnTheScreen();
});

test('offline without WebGL, a spot with no cached forecast fails without a timeout', async () => {
  const phone = createPhoneWithForecast();
  await launchApp(phone);
  await advanceTime(1000);
  await phone.mapPage.emit({ type: 'webglUnavailable' });
  await act(async () => phone.setOnline(false));

  await act(async () => router.push(getSpotHref(OFF_SANTA_CRUZ)));

  expect(await screen.findByText('You’re offline', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('reconnecting loads the forecast without a tap', async () => {
  const phone = await openUncachedSpotOffline();

  await act(async () => phone.setOnline(true));

  expect(await screen.findByRole('slider', { name: 'Forecast hour' })).toBeOnTheScreen();
});
