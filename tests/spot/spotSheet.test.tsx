import { fireEvent, screen } from '@testing-library/react-native';

import { createProblemResponse } from '../support/fakeApi';
import { createFakePhone } from '../support/fakePhone';
import { launchApp } from '../support/launchApp';
import {
  createPhoneWithForecast,
  getWaveCard,
  MID_PACIFIC,
  OFF_MANRESA,
  OFF_SANTA_CRUZ,
  openSpot,
  tapMap,
  waitUntilLoaded,
} from './openSpot';

const BEHIND_SANTA_CRUZ = { lat: 36.98, lon: -122.03 };

test('a spot near a town is named after it, with its coordinates', async () => {
  await openSpot(createPhoneWithForecast());

  expect(await screen.findByRole('heading', { name: 'Off Santa Cruz' })).toBeOnTheScreen();
  expect(screen.getByText('36.93° N, 122.03° W')).toBeOnTheScreen();
});

test('a spot in the open ocean is named after the sea', async () => {
  await openSpot(createPhoneWithForecast(), MID_PACIFIC);

  expect(await screen.findByRole('heading', { name: /Pacific Ocean/ })).toBeOnTheScreen();
});

test('a tap on the map clears the name that a link supplied', async () => {
  const phone = createPhoneWithForecast();
  await launchApp(phone, '/spot?lat=36.92&lon=-121.87&name=Home%20break');
  expect(await screen.findByRole('heading', { name: 'Home break' })).toBeOnTheScreen();

  await tapMap(phone, OFF_SANTA_CRUZ);

  expect(await screen.findByRole('heading', { name: 'Off Santa Cruz' })).toBeOnTheScreen();
});

test('a link with invalid coordinates shows the not-found sheet', async () => {
  await launchApp(createFakePhone(), '/spot?lat=136&lon=-122');

  expect(await screen.findByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
});

test('one forecast request serves the sheet', async () => {
  const phone = createPhoneWithForecast();
  await openSpot(phone);

  expect(getWaveCard()).toHaveAccessibleName(
    'Wave height, 1.0 meters, 10 seconds from northwest, 308 degrees',
  );
  expect(phone.api.requests.filter((line) => /forecast|cell/.test(line))).toEqual([
    'GET /forecast?lat=36.93&lon=-122.03',
  ]);
});

test('a flat sea has no period or direction', async () => {
  await openSpot(createPhoneWithForecast({ hs: 0, tp: null, dir: null, partitions: [] }));

  expect(getWaveCard()).toHaveAccessibleName('Wave height, 0.0 meters, Flat');
});

test('every partition is listed and labelled by its period', async () => {
  await openSpot(
    createPhoneWithForecast({
      partitions: [
        { height: 0.4, period: 17, direction: 200, kind: 'swell' },
        { height: 1.2, period: 12, direction: 290, kind: 'swell' },
        { height: 0.8, period: 11, direction: 300, kind: 'swell' },
        { height: 0.5, period: 4, direction: 320, kind: 'windsea' },
      ],
    }),
  );

  const labels = screen
    .getAllByLabelText(/^(Groundswell|Wind sea), /)
    .map((row) => row.props['aria-label'].split(' at ')[0]);
  expect(labels).toEqual([
    'Groundswell, 0.4 meters',
    'Groundswell, 1.2 meters',
    'Wind sea, 0.8 meters',
    'Wind sea, Local wind, 0.5 meters',
  ]);
});

test.each([
  [55, 'Offshore wind'],
  [235, 'Onshore wind'],
  [325, 'Cross-shore wind'],
])('wind from %d° at a beach that faces south-west is labelled "%s"', async (windDir, expected) => {
  await openSpot(createPhoneWithForecast({ windDir }), OFF_MANRESA);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('wind in the open ocean has no relation to a shore', async () => {
  await openSpot(createPhoneWithForecast(), MID_PACIFIC);

  expect(
    screen.getByLabelText('Wind, 0 knots, from west-northwest, 298 degrees'),
  ).toBeOnTheScreen();
});

test('without a tide, the gusts have a tile of their own', async () => {
  await openSpot(createPhoneWithForecast(), MID_PACIFIC);

  expect(screen.getByLabelText('Gusts, 7 knots')).toBeOnTheScreen();
});

test('a missing gust is a dash', async () => {
  await openSpot(createPhoneWithForecast({ windGust: null }));

  expect(screen.getByText(/Gusts –$/)).toBeOnTheScreen();
});

test('the tide names its station and datum', async () => {
  await openSpot(createPhoneWithForecast());

  expect(
    screen.getByText(/^Santa Cruz.* km away\. Heights above MLLW\. Data: NOAA/),
  ).toBeOnTheScreen();
});

test('there is no tide without a station within 50 km', async () => {
  await openSpot(createPhoneWithForecast(), MID_PACIFIC);

  expect(screen.queryByText('Tide', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('No tide station within 50 km')).toBeOnTheScreen();
});

test('sunrise is in the spot’s time zone', async () => {
  await openSpot(createPhoneWithForecast());

  expect(screen.getByLabelText(/^Sunrise, 06:(49|5[01])$/)).toBeOnTheScreen();
});

test('a distant model cell is labelled and marked on the map', async () => {
  const cell = { lat: 36.75, lon: -122.25 };
  const phone = createPhoneWithForecast(cell);
  await openSpot(phone);

  expect(await screen.findByText('Open water, 28 km SW')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.selection).toEqual({
    kind: 'spot',
    point: OFF_SANTA_CRUZ,
    modelPoint: cell,
  });
});

test('land is decided without a request', async () => {
  const phone = createPhoneWithForecast();
  await openSpot(phone, BEHIND_SANTA_CRUZ);

  expect(screen.getByText('No wave data on land')).toBeOnTheScreen();
  expect(phone.api.countRequests('GET /forecast')).toBe(0);
});

test('land near the sea leads to the nearest water', async () => {
  await openSpot(createPhoneWithForecast(), BEHIND_SANTA_CRUZ);

  await fireEvent.press(await screen.findByRole('button', { name: 'Show the nearest water' }));
  await waitUntilLoaded();

  expect(getWaveCard()).toBeOnTheScreen();
});

test('water outside the model says so', async () => {
  const phone = createFakePhone();
  phone.api.setHandler('GET /forecast', () => createProblemResponse(404, 'no_coverage'));
  await openSpot(phone);

  expect(screen.getByText('No wave forecast here')).toBeOnTheScreen();
});
