import { screen } from '@testing-library/react-native';

import type { Buoy } from '@/api/types';

import { createBuoy } from '../support/fixtures';
import { launchApp } from '../support/launchApp';
import { createPhoneWithBuoys } from './buoyFixtures';

const WAIT_OPTIONS = { timeout: 10_000 };

/** Opens a spot 10 km north of a buoy that reads 2.3 m. */
function openSpot(overrides: Partial<Buoy> = {}) {
  const buoy = createBuoy({ name: 'Monterey Bay', lat: 36.8, lon: -122.07, ...overrides });
  return launchApp(createPhoneWithBuoys([buoy]), '/spot?lat=36.89&lon=-122.07');
}

test.each([
  [1.9, 'Buoy reads 0.4 m higher than the model'],
  [2.6, 'Buoy reads 0.3 m lower than the model'],
  [2.35, 'Buoy and model agree'],
])('with a model height of %d m, the spot says "%s"', async (modelHs, expected) => {
  await openSpot({ modelHs });

  expect(await screen.findByText(expected, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('the water temperature names its buoy and distance', async () => {
  await openSpot();

  const label = 'Water now, 16.1 degrees Celsius, Monterey Bay buoy, 10 kilometers away';
  expect(await screen.findByLabelText(label, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a screen reader hears the unit of the nearest buoy’s distance', async () => {
  await openSpot();

  const label = /^Nearest buoy · 10 kilometers, /;
  expect(await screen.findByLabelText(label, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a spot without a buoy in range says so', async () => {
  await openSpot({ lat: 20 });

  expect(await screen.findByText('None within 500 km', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
