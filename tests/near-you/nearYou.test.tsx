import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { LOCATION_PRESETS, type SimulatedLocation } from '../../dev/preview/controls';
import { createPhoneWithBuoys, toTimestamp } from '../buoys/buoyFixtures';
import { createProblemResponse } from '../support/fakeApi';
import { createBuoy, createCell } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';

const BEACH_FIX = LOCATION_PRESETS.beach.fix!;

/** "Station 1" is about 11 km south of the beach, and each further number another 11 km. */
const BUOYS = [6, 2, 1, 4, 3, 5].map((rank) =>
  createBuoy({ id: `S${rank}`, name: `Station ${rank}`, lat: 36.95 - rank / 10, lon: -122.03 }),
);

function createPhone(location: SimulatedLocation = LOCATION_PRESETS.beach, buoys = BUOYS) {
  const phone = createPhoneWithBuoys(buoys);
  phone.location = location;
  phone.api.setHandler('GET /cell', () => createCell({ lat: 36.9, lon: -122 }));
  return phone;
}

function findRow(name: RegExp) {
  return screen.findByRole('button', { name }, { timeout: 10_000 });
}

test('lists the 5 nearest buoys in order', async () => {
  await launchApp(createPhone(), '/near-you');
  await findRow(/^Station 1, 2.3 meters, 11 kilometers, 14 minutes ago$/);

  const names = screen.getAllByText(/^Station/).map((text) => text.children.join(''));
  expect(names).toEqual(['Station 1', 'Station 2', 'Station 3', 'Station 4', 'Station 5']);
});

test('says that no buoy is near when the closest is over 500 km away', async () => {
  await launchApp(createPhone(undefined, [createBuoy({ lat: 30, lon: -122.03 })]), '/near-you');

  expect(await screen.findByText(/^No buoy is near you.* 773 km away/)).toBeOnTheScreen();
});

test('lists a buoy over 500 km away under its own heading, after the near ones', async () => {
  const distantBuoy = createBuoy({ id: 'S9', name: 'Station 9', lat: 30, lon: -122.03 });
  await launchApp(createPhone(undefined, [distantBuoy, ...BUOYS.slice(1, 3)]), '/near-you');
  await findRow(/^Station 9/);

  const texts = screen.getAllByText(/^(Station|Distant|No buoy)/);
  const actual = texts.map((text) => text.children.join(''));
  expect(actual).toEqual(['Station 1', 'Station 2', 'Distant buoys', 'Station 9']);
});

test('lists 5 waters with their current height', async () => {
  await launchApp(createPhone(), '/near-you');
  await findRow(/^Santa Cruz, 1.8 meters, 10 seconds from northwest/);

  expect(screen.getAllByRole('button', { name: /, 1.8 meters, / })).toHaveLength(5);
});

test('a height from a distant cell is labelled as open water', async () => {
  const phone = createPhone();
  phone.api.setHandler('GET /cell', () => createCell({ lat: 36.7, lon: -122 }));
  await launchApp(phone, '/near-you');

  expect(
    await findRow(/^Santa Cruz, 1.8 meters, Open water, \d+ kilometers south/),
  ).toBeOnTheScreen();
});

test('a water outside the model says so', async () => {
  const phone = createPhone();
  phone.api.setHandler('GET /cell', () => createProblemResponse(404, 'no_coverage'));
  await launchApp(phone, '/near-you');

  expect(await findRow(/^Santa Cruz, not available, No model data/)).toBeOnTheScreen();
});

test('a buoy whose observation is over 3 hours old shows Stale instead of a height', async () => {
  const buoy = createBuoy({ lastObsTime: toTimestamp('11:00'), isStale: false });
  await launchApp(createPhone(undefined, [buoy]), '/near-you');

  expect(await findRow(/^San Francisco, Stale, /)).toHaveTextContent(/3 h agoStale$/);
});

test('opening a buoy moves the map to it', async () => {
  const phone = createPhone();
  await launchApp(phone, '/near-you');

  await fireEvent.press(await findRow(/^Station 2/));

  expect(await screen.findByText(/^Buoy S2/)).toBeOnTheScreen();
  expect(phone.mapPage.messages).toContainEqual(
    expect.objectContaining({ type: 'moveCamera', point: { lat: 36.75, lon: -122.03 } }),
  );
});

test('the fix reaches no request, map message or stored value', async () => {
  const phone = createPhone();
  await launchApp(phone, '/near-you');
  await fireEvent.press(await findRow(/^Santa Cruz, 1.8 meters/));
  await advanceTime(1_000);

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const output = JSON.stringify([phone.api.requests, phone.mapPage.messages, storedItems]);
  expect(output).toContain('moveCamera');
  expect(output).not.toContain(BEACH_FIX.lat.toFixed(4));
  expect(output).not.toContain(BEACH_FIX.lon.toFixed(4));
});

test('far inland, it says how far the water is', async () => {
  await launchApp(createPhone(LOCATION_PRESETS.farInland), '/near-you');

  expect(
    await screen.findByText(
      /^You’re far from the coast.* \d,\d{3} km away/,
      {},
      { timeout: 10_000 },
    ),
  ).toBeOnTheScreen();
});

test('offline, heights come from the cached layer and the cached buoys', async () => {
  const phone = createPhone();
  await launchApp(phone);
  await act(async () => phone.setOnline(false));
  phone.mapPage.replies.sampleTextures = { point: { lat: 36.9, lon: -122 }, hs: 1.6, wind: null };

  await launchApp(phone, '/near-you');

  expect(await findRow(/^Santa Cruz, 1.6 meters/)).toBeOnTheScreen();
  expect(await screen.findByText('Offline – wave heights are for 14:00')).toBeOnTheScreen();
  expect(await findRow(/^Station 1, 2.3 meters/)).toBeOnTheScreen();
});

describe('without a fix', () => {
  test('a denial offers the settings', async () => {
    const phone = createPhone(LOCATION_PRESETS.denied);
    await launchApp(phone, '/near-you');

    await fireEvent.press(await findRow(/^Open settings$/));

    expect(phone.openSystemSettings).toHaveBeenCalled();
  });

  test.each([
    ['denied', 'Location is off for Offing'],
    ['servicesOff', 'Location Services are off'],
  ] as const)('%s recovers on return from the settings', async (preset, title) => {
    const phone = createPhone(LOCATION_PRESETS[preset]);
    await launchApp(phone, '/near-you');
    await screen.findByText(title);

    await setAppState('background');
    Object.assign(phone, { location: LOCATION_PRESETS.beach, permission: 'precise' });
    await setAppState('active');

    expect(await findRow(/^Station 1/)).toBeOnTheScreen();
  });

  test('a return to the foreground does not repeat a denied prompt', async () => {
    const phone = createPhone(LOCATION_PRESETS.denied);
    await launchApp(phone, '/near-you');
    await screen.findByText('Location is off for Offing');
    // A second prompt would now be accepted.
    phone.location = LOCATION_PRESETS.beach;

    await setAppState('background');
    await setAppState('active');
    await advanceTime(1_000);

    expect(phone.permission).toBe('denied');
  });

  test('a timeout can be retried', async () => {
    const phone = createPhone(LOCATION_PRESETS.noFix);
    await launchApp(phone, '/near-you');
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    await advanceTime(15_000);
    expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
    phone.location = LOCATION_PRESETS.beach;

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await findRow(/^Station 1/)).toBeOnTheScreen();
  });
});
