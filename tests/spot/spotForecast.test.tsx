import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { setForecastTime } from '@/map/mapStore';

import { createFakePhone } from '../support/fakePhone';
import { createCell, getValidTime } from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';
import {
  createPhoneWithForecast,
  getWaveCard,
  OFF_MANRESA,
  OFF_SANTA_CRUZ,
  openSpot,
  tapMap,
} from './openSpot';

afterEach(() => jest.restoreAllMocks());

function pickDay(name: RegExp) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

function stepChart(actionName: 'increment' | 'decrement') {
  return fireEvent(screen.getByRole('slider', { name: 'Forecast hour' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('picking a day selects 07:00 at the spot', async () => {
  await openSpot(createPhoneWithForecast());

  await pickDay(/^Tomorrow/);

  expect(screen.getByText('Tomorrow, 07:00 local')).toBeOnTheScreen();
  expect(screen.getByText(/Valid Sun 15:00 UTC$/)).toBeOnTheScreen();
});

test('the chart says how the spot’s time differs from the phone’s', async () => {
  await openSpot(createPhoneWithForecast());

  expect(screen.getByText('Local time, 8 h behind you')).toBeOnTheScreen();
});

test('a step on the chart updates the waves, wind, swell trains and tide', async () => {
  await openSpot(createPhoneWithForecast());
  const previousTideLabel = screen.getByLabelText(/^Tide, /).props['aria-label'];

  await stepChart('increment');

  expect(getWaveCard()).toHaveAccessibleName(/1\.1 meters/);
  expect(screen.getByLabelText(/ind, 2 knots/)).toBeOnTheScreen();
  expect(screen.getByText('0.6 m at 14 s')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tide, /)).not.toHaveAccessibleName(previousTideLabel);
});

test('on a narrow phone, the chart repeats the selected hour’s values', async () => {
  const window = Dimensions.get('window');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, width: 320 });
  await openSpot(createPhoneWithForecast({ tp: 11 }));

  await stepChart('increment');

  expect(screen.getByText('1.1 m at 11 s', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a forecast that ends today has no day buttons', async () => {
  const phone = createFakePhone();
  const steps = [0, 1, 2].map((hour) => createCell({ validTime: getValidTime(hour) }));
  phone.api.setHandler('GET /forecast', () => ({ steps }));

  await openSpot(phone);

  expect(screen.getByRole('slider', { name: 'Forecast hour' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Today/ })).toBeNull();
});

test('stepping past midnight moves to the adjacent day', async () => {
  await openSpot(createPhoneWithForecast());
  await pickDay(/^Tomorrow/);

  for (let stepCount = 0; stepCount < 8; stepCount++) await stepChart('decrement');

  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
  expect(screen.getByText('Today, 23:00')).toBeOnTheScreen();
});

test.each([
  ['button', 'Back to now'],
  ['radio', /^Today/],
] as const)('the %s "%s" returns to the current hour', async (role, name) => {
  await openSpot(createPhoneWithForecast());
  await pickDay(/^Tomorrow/);

  await fireEvent.press(screen.getByRole(role, { name }));

  expect(getWaveCard()).toHaveAccessibleName(/1\.0 meters/);
});

test('the sheet follows the hour as it turns', async () => {
  await openSpot(createPhoneWithForecast());

  await advanceTime(28 * 60_000);

  expect(getWaveCard()).toHaveAccessibleName(/1\.1 meters/);
  expect(screen.getByText(/^Now, 06:3\d$/)).toBeOnTheScreen();
});

test('the sheet opens on the hour of the map’s timeline', async () => {
  const phone = createPhoneWithForecast();
  await launchApp(phone);
  await act(async () => setForecastTime(getValidTime(9)));

  await tapMap(phone, OFF_SANTA_CRUZ);

  expect(screen.getByText('Today, 15:00 local')).toBeOnTheScreen();
});

test('the selected hour carries over to the next tapped spot', async () => {
  const phone = createPhoneWithForecast();
  await openSpot(phone);
  await pickDay(/^Tomorrow/);

  await tapMap(phone, OFF_MANRESA);

  expect(screen.getByText('Tomorrow, 07:00 local')).toBeOnTheScreen();
});

test('Share passes the spot and the selected hour', async () => {
  await openSpot(createPhoneWithForecast());
  await pickDay(/^Tomorrow/);

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(screen).toHavePathname('/share/spot');
  expect(screen).toHaveSearchParams({
    subject: 'spot',
    lat: '36.93',
    lon: '-122.03',
    name: 'Off Santa Cruz',
    time: getValidTime(25),
  });
});
