import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';

import { createProblemResponse } from '../support/fakeApi';
import { createBuoy } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { createHistory, createPhoneWithBuoys, createRow } from './buoyFixtures';

const ELEVEN_MINUTES_MS = 11 * millisecondsInMinute;
const HISTORY_REQUEST = 'GET /buoys/46026/obs?hours=72';
const NEW_ROW = createRow('14:10', { wvht: 3.1 });
const UPDATED_BUOY = createBuoy({ lastObsTime: NEW_ROW.time, latestObservation: NEW_ROW });

async function openBuoy(phone = createPhoneWithBuoys()) {
  await launchApp(phone, '/buoy/46026');
  await screen.findByRole('slider');
  return phone;
}

function expectTilesAndChartToShowNewRow() {
  expect(screen.getByLabelText(/^Wave height, 3.1 meters/)).toBeOnTheScreen();
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: /06:10 local, Buoy 3.1 meters/,
  });
}

test('a history that is newer than the list updates the tiles and the chart', async () => {
  const phone = await openBuoy();
  phone.api.setHandler('GET /buoys/:id/obs', () => createHistory({ observations: [NEW_ROW] }));

  await advanceTime(ELEVEN_MINUTES_MS);

  expectTilesAndChartToShowNewRow();
});

test('a list that is newer than the history updates the tiles and the chart', async () => {
  const phone = await openBuoy();
  phone.api.setHandler('GET /buoys', () => ({ buoys: [UPDATED_BUOY] }));

  await advanceTime(ELEVEN_MINUTES_MS);

  expectTilesAndChartToShowNewRow();
});

test('opening a buoy with a newer history updates its marker', async () => {
  const phone = createPhoneWithBuoys(undefined, createHistory({ observations: [NEW_ROW] }));
  await launchApp(phone);
  phone.api.setHandler('GET /buoys', () => ({ buoys: [UPDATED_BUOY] }));

  await act(async () => router.push('/buoy/46026'));
  await advanceTime(100);
  await advanceTime(100);

  expect(phone.mapPage.scene?.buoys[0]?.label).toBe('3.1 m');
});

test('refetches once every 10 minutes', async () => {
  const phone = await openBuoy();

  await advanceTime(9 * millisecondsInMinute);
  expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(1);
  await advanceTime(2 * millisecondsInMinute);
  expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(2);
});

test('waits in the background and refetches on return', async () => {
  const phone = await openBuoy();

  await setAppState('background');
  await advanceTime(ELEVEN_MINUTES_MS);
  expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(1);
  await setAppState('active');
  await advanceTime(100);
  expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(2);
});

test('does not refetch under another screen', async () => {
  const phone = await openBuoy();

  await act(async () => router.push('/settings'));
  await advanceTime(ELEVEN_MINUTES_MS);

  expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(1);
});

test('a failed refresh keeps the data and says so', async () => {
  const phone = await openBuoy();
  phone.api.setHandler('GET /buoys/:id/obs', () => createProblemResponse(500, 'internal_error'));

  await advanceTime(ELEVEN_MINUTES_MS);

  expect(screen.getByText('Can’t refresh – showing data from 14:04')).toBeOnTheScreen();
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: /Buoy 2.3 meters/ });
});

test('without a history, the latest values stay and the chart offers a retry', async () => {
  const phone = createPhoneWithBuoys();
  phone.api.setHandler('GET /buoys/:id/obs', () => createProblemResponse(500, 'internal_error'));
  await launchApp(phone, '/buoy/46026');
  await advanceTime(2_000);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wave height, 2.3 meters/)).toBeOnTheScreen();
});
