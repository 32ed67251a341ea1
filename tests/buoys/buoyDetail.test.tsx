import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { createBuoy, createObservation, NOW } from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';
import { createHistory, createPhoneWithBuoys, createRow, toTimestamp } from './buoyFixtures';

test('shows the latest values with their age', async () => {
  await launchApp(createPhoneWithBuoys(), '/buoy/46026');

  expect(await screen.findByText('Observed 14 min ago')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Wave height, 2.3 meters, 8 seconds from west-northwest, 302 degrees'),
  ).toBeOnTheScreen();
  expect(screen.getByText('NW 320° · gusts 27')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water, 16.1 degrees Celsius')).toBeOnTheScreen();
  expect(screen.getByText('1.4 m at 13 s')).toBeOnTheScreen();
  expect(screen.getByText('1.8 m at 7 s')).toBeOnTheScreen();
});

test('a screen reader hears where the wind comes from', async () => {
  await launchApp(createPhoneWithBuoys(), '/buoy/46026');

  expect(await screen.findByLabelText(/from northwest, 320 degrees, gusts 27/i)).toBeOnTheScreen();
});

test('a link in lower case selects the buoy on the map', async () => {
  const phone = createPhoneWithBuoys([createBuoy({ id: 'LJPC1', name: 'La Jolla' })]);
  await launchApp(phone, '/buoy/ljpc1');

  expect(await screen.findByText('La Jolla')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.selection).toEqual({ kind: 'buoy', id: 'LJPC1' });
});

test('an unknown id says so', async () => {
  await launchApp(createPhoneWithBuoys(), '/buoy/00000');

  expect(await screen.findByText('No buoy with this ID')).toBeOnTheScreen();
});

test('a missing value shows a dash', async () => {
  const history = createHistory({ observations: [createRow('13:50', { wtmp: null })] });
  await launchApp(createPhoneWithBuoys(undefined, history), '/buoy/46026');

  expect(await screen.findByLabelText('Water, not available')).toHaveTextContent('Water–');
});

test('a buoy without a split says so', async () => {
  const history = createHistory({ observations: [createRow('13:50', { swh: null, wwh: null })] });
  await launchApp(createPhoneWithBuoys(undefined, history), '/buoy/46026');

  expect(await screen.findByText(/isn’t reporting swell and wind waves/)).toBeOnTheScreen();
});

test('a buoy that has been silent for longer than the chart keeps its last values', async () => {
  const time = '2027-02-15T13:50:00Z';
  const buoy = createBuoy({
    lastObsTime: time,
    isStale: true,
    latestObservation: createObservation({ time }),
  });
  await launchApp(createPhoneWithBuoys([buoy], createHistory({ observations: [] })), '/buoy/46026');

  expect(await screen.findByText('No readings in the past 3 days')).toBeOnTheScreen();
  expect(screen.getByText('Observed 5 days ago')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wave height, 2.3 meters/)).toBeOnTheScreen();
});

test('cached data turns stale on the badge and the marker', async () => {
  const phone = createPhoneWithBuoys();
  await launchApp(phone, '/buoy/46026');
  await screen.findByRole('slider');
  expect(screen.queryByText('Stale')).toBeNull();
  await act(async () => phone.setOnline(false));
  jest.setSystemTime(NOW.getTime() + 3 * millisecondsInHour);

  await launchApp(phone, '/buoy/46026');

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  expect(phone.mapPage.scene?.buoys[0]?.isStale).toBe(true);
});

test('a buoy that resumes reporting is no longer stale', async () => {
  const buoy = createBuoy({
    lastObsTime: toTimestamp('08:00'),
    isStale: true,
    latestObservation: createRow('08:00'),
  });
  await launchApp(createPhoneWithBuoys([buoy]), '/buoy/46026');

  expect(await screen.findByText('Observed 14 min ago')).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
});

test('shows the distance when location is already granted', async () => {
  const phone = createPhoneWithBuoys();
  phone.permission = 'precise';
  await launchApp(phone, '/buoy/46026');

  expect(await screen.findByText('Buoy 46026 · 115 km away')).toBeOnTheScreen();
});

test('does not ask for location', async () => {
  const phone = createPhoneWithBuoys();
  await launchApp(phone, '/buoy/46026');
  await advanceTime(1_000);

  expect(screen.getByText('Buoy 46026')).toBeOnTheScreen();
  expect(phone.permission).toBe('undetermined');
});

test('with nothing cached and no server, a retry loads the buoy', async () => {
  const phone = createPhoneWithBuoys();
  phone.api.isReachable = false;
  await launchApp(phone, '/buoy/46026');
  await advanceTime(2_000);
  phone.api.isReachable = true;

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('San Francisco')).toBeOnTheScreen();
});

test('a screen reader hears the unit of the distance', async () => {
  const phone = createPhoneWithBuoys();
  phone.permission = 'precise';
  await launchApp(phone, '/buoy/46026');

  expect(await screen.findByLabelText('Buoy 46026, 115 kilometers away')).toBeOnTheScreen();
});
