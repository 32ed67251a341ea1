import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { CANYON, storeSubjects } from '../saved/subjects';
import { createFakePhone, type FakePhone } from '../support/fakePhone';
import { createBuoy } from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';

const MONTEREY_BOUNDS = { west: -123, south: 36, east: -121, north: 38 };

const getField = () => screen.getByLabelText('Place, buoy or coordinates');

async function openSearch(phone = createFakePhone(), camera = { lat: 36.8, lon: -122, zoom: 8 }) {
  phone.api.setHandler('GET /buoys', () => ({ buoys: [createBuoy()] }));
  await launchApp(phone);
  await phone.mapPage.emit({ type: 'cameraChanged', camera, bounds: MONTEREY_BOUNDS });
  await fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  return phone;
}

async function typeQuery(query: string) {
  await fireEvent.changeText(getField(), query);
  await advanceTime(2000);
}

async function pressReturn() {
  await fireEvent(getField(), 'submitEditing');
  await advanceTime(2000);
}

function getCameraTargets(phone: FakePhone) {
  return phone.mapPage.messages.flatMap((message) =>
    message.type === 'moveCamera' ? [message.point] : [],
  );
}

describe('the empty field', () => {
  test('has the focus on the first run', async () => {
    await openSearch();

    expect(getField()).toHaveProp('autoFocus', true);
  });

  test('leaves the keyboard down when a spot is saved', async () => {
    await storeSubjects([CANYON]);
    await openSearch();

    expect(getField()).toHaveProp('autoFocus', false);
  });

  test('keeps the results’ scroll view mounted, so that iOS insets it for the keyboard', async () => {
    await openSearch();

    const removedViews = screen.container.queryAll(
      ({ props }) => StyleSheet.flatten(props.style)?.display === 'none',
    );
    const removedScrollViews = removedViews.flatMap((view) =>
      view.queryAll(({ props }) => props.automaticallyAdjustKeyboardInsets),
    );
    expect(removedScrollViews.length).toBe(0);
  });

  test.each([
    [/^Nazaré/, /^Nazaré, Leiria, Portugal/],
    [/^46026/, /^San Francisco, 2.3 meters/],
    [/^21.67 N/, /^21.67° north, 158.06° west/],
  ])('offers the example %s, which has a result', async (example, result) => {
    await openSearch();

    await fireEvent.press(screen.getByRole('button', { name: example }));
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: result })).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('towns are found offline, ignoring case and accents', async () => {
    const phone = createFakePhone();
    phone.setOnline(false);
    await openSearch(phone);

    await typeQuery('NAZARE');

    expect(screen.getByRole('button', { name: /^Nazaré, Leiria/ })).toBeOnTheScreen();
  });

  test.each([
    ['Santa Cruz, California, United States', { lat: 36.8, lon: -122, zoom: 8 }],
    ['Santa Cruz, Madeira, Portugal', { lat: 32.7, lon: -16.8, zoom: 8 }],
  ])('%s comes first when the map is centered on it', async (expected, camera) => {
    await openSearch(createFakePhone(), camera);

    await typeQuery('santa cruz');

    expect(screen.getAllByRole('button', { name: /^Santa Cruz/ })[0]).toHaveAccessibleName(
      expected,
    );
  });

  test.each(['san franc', '4602', 'buoy 46026'])('"%s" finds the buoy', async (query) => {
    await openSearch();

    await typeQuery(query);

    expect(screen.getByRole('button', { name: /^San Francisco.*Buoy 46026/ })).toBeOnTheScreen();
  });

  test('a saved spot is found by its name', async () => {
    await storeSubjects([{ ...CANYON, name: 'Dad’s salmon hole' }]);
    await openSearch();

    await typeQuery('salmon h');

    expect(screen.getByRole('button', { name: /^Dad’s salmon hole/ })).toBeOnTheScreen();
  });

  test('a row leaves the list when the query no longer matches it', async () => {
    await openSearch();
    await typeQuery('san franc');

    await typeQuery('taveuni');

    expect(screen.getByRole('button', { name: 'Taveuni, Island · Fiji' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^San Francisco/ })).not.toBeOnTheScreen();
  });

  test('a screen reader cannot reach the saved list behind the results', async () => {
    await storeSubjects([CANYON]);
    await openSearch();

    await typeQuery('taveuni');

    expect(screen.queryByRole('heading', { name: 'Saved' })).not.toBeOnTheScreen();
  });

  test('invalid coordinates get their reason', async () => {
    await openSearch();

    await typeQuery('-122.03, 36.95');

    expect(screen.getByText(/^Latitude comes first/)).toBeOnTheScreen();
  });

  test('a query without a match says so', async () => {
    await openSearch();

    await typeQuery('qqqq');

    expect(screen.getByText('No results for “qqqq”')).toBeOnTheScreen();
  });

  test('a buoy list that has never loaded is named as missing', async () => {
    const phone = createFakePhone();
    phone.setOnline(false);
    await openSearch(phone);

    await typeQuery('46026');

    expect(await screen.findByText(/^Buoys will show up here/)).toBeOnTheScreen();
  });
});

describe('opening', () => {
  test('a town opens the water off it, under its name', async () => {
    await openSearch();
    await typeQuery('santa cruz');

    await fireEvent.press(screen.getByRole('button', { name: /^Santa Cruz, California/ }));

    expect(await screen.findByLabelText(/^Wave height, 1.8 meters/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Santa Cruz' })).toBeOnTheScreen();
  });

  test('a large island zooms the map out, and its spot takes the name of a town', async () => {
    const phone = await openSearch();
    await typeQuery('sardinia');

    await pressReturn();

    const move = phone.mapPage.messages.find((message) => message.type === 'moveCamera');
    expect(move?.zoom).toBeLessThan(7);
    expect(await screen.findByRole('heading', { name: /^Off / })).toBeOnTheScreen();
  });

  test('the sheet replaces Search, so that closing it returns to the map', async () => {
    await openSearch();
    await typeQuery('36.8, -122.1');
    await pressReturn();

    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(100);

    expect(router.canGoBack()).toBe(false);
  });

  test.each([
    ['36°48′N 122°06′W', { lat: 36.8, lon: -122.1 }],
    ['46026', { lat: 37.754, lon: -122.839 }],
  ])('Return after "%s" moves the camera to the first result', async (query, expected) => {
    const phone = await openSearch();
    await typeQuery(query);

    await pressReturn();

    expect(getCameraTargets(phone)).toEqual([expected]);
  });

  test('Return before the place index is built opens the town afterward', async () => {
    await openSearch();
    await fireEvent.changeText(getField(), 'santa cruz');

    await pressReturn();

    expect(await screen.findByRole('heading', { name: 'Santa Cruz' })).toBeOnTheScreen();
  });

  test('Return without a result stays on Search', async () => {
    await openSearch();
    await typeQuery('qqqq');

    await pressReturn();

    expect(getField()).toHaveDisplayValue('qqqq');
  });
});
