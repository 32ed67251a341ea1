import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProblemResponse } from '../support/fakeApi';
import { createFakePhone, type FakePhone } from '../support/fakePhone';
import { createBuoy, createObservation, getValidTime } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { BUOY, CANYON, storeSubjects, THE_LANE } from './subjects';

const HISTORY_REQUEST = 'GET /buoys/46026/obs';

function createPhone(): FakePhone {
  const phone = createFakePhone();
  phone.api.setHandler('GET /buoys', () => ({ buoys: [createBuoy()] }));
  phone.api.setHandler('GET /buoys/:id/obs', () => ({
    observations: [createObservation()],
    modelEstimates: [],
  }));
  return phone;
}

async function launchAndDrawWaves(phone: FakePhone) {
  await launchApp(phone);
  await phone.mapPage.emit({ type: 'texturesDrawn', id: 'first' });
  await advanceTime(100);
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(100);
}

describe('rows', () => {
  test('a saved spot has its current conditions and its forecast peak', async () => {
    await storeSubjects([CANYON]);
    await launchApp(createPhone(), '/search');

    const name =
      'Canyon, 1.8 meters, period 10 seconds, wind 4 knots from the west-northwest, forecast up to 1.8 meters';
    expect(await screen.findByRole('button', { name })).toHaveTextContent(/10 s · 4 kn WNW.*1.8 m/);
  });

  test('a coastal spot with a distant cell has the open-water label', async () => {
    await storeSubjects([THE_LANE]);
    await launchApp(createPhone(), '/search');

    expect(await screen.findByText(/Open water, 22 km S/)).toBeOnTheScreen();
  });

  test('a saved and a recent spot with the same name have their coordinates', async () => {
    await storeSubjects([CANYON], [{ ...CANYON, lat: 36.7 }]);
    await launchApp(createPhone(), '/search');

    expect(await screen.findByRole('button', { name: /^Canyon, 36.80° north/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Canyon, 36.70° north/ })).toBeOnTheScreen();
  });

  test('a spot has no coordinates when its namesake was saved under another name', async () => {
    const namesake = { ...CANYON, lat: 36.7 };
    await storeSubjects([CANYON, { ...namesake, name: 'The Ledge' }], [namesake]);
    await launchApp(createPhone(), '/search');

    expect(await screen.findByRole('button', { name: /^Canyon, 1.8 meters/ })).toBeOnTheScreen();
  });

  test('a saved buoy has its own reading under the name that the user gave it', async () => {
    await storeSubjects([{ ...BUOY, name: 'The Bar' }]);
    await launchApp(createPhone(), '/search');

    const name = /^The Bar, 2.3 meters, Buoy 46026, 14 minutes ago/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('a saved buoy that has left the list has no reading', async () => {
    await storeSubjects([BUOY]);
    await launchApp(createFakePhone(), '/search');

    expect(await screen.findByText('Buoy 46026 · No reading')).toBeOnTheScreen();
  });

  test('a spot without coverage says so', async () => {
    const phone = createPhone();
    phone.api.setHandler('GET /forecast', () => createProblemResponse(404, 'no_coverage'));
    await storeSubjects([CANYON]);
    await launchApp(phone, '/search');

    expect(await screen.findByText('No wave data here')).toBeOnTheScreen();
  });

  test('offline without a stored forecast, a notice says why the rows are empty', async () => {
    const phone = createPhone();
    phone.setOnline(false);
    await storeSubjects([CANYON]);
    await launchApp(phone, '/search');
    await advanceTime(10_000);

    expect(screen.getByText('Offline – forecasts need a connection')).toBeOnTheScreen();
  });

  test('Try again loads the forecasts after the server was unreachable', async () => {
    const phone = createPhone();
    phone.api.isReachable = false;
    await storeSubjects([CANYON]);
    await launchApp(phone, '/search');
    await advanceTime(3000);
    phone.api.isReachable = true;

    await fireEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1)!);

    expect(await screen.findByRole('button', { name: /^Canyon, 1.8 meters/ })).toBeOnTheScreen();
  });

  test('a recent spot that is also saved is listed once', async () => {
    await storeSubjects([CANYON], [CANYON]);
    await launchApp(createPhone(), '/search');

    expect(screen.getAllByText('Canyon')).toHaveLength(1);
  });
});

describe('editing', () => {
  test('the star on Spot Detail adds the spot to Saved', async () => {
    const phone = createPhone();
    await launchApp(phone, '/spot?lat=36.8&lon=-122.02&name=Canyon');
    await pressButton('Save');

    await launchApp(phone, '/search');

    expect(
      await screen.findByRole('button', { name: /^Canyon.*forecast up to/ }),
    ).toBeOnTheScreen();
  });

  test('a new name survives a relaunch without Done', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON]);
    await launchApp(phone, '/search');
    await pressButton('Rename or remove saved spots');
    await fireEvent.changeText(screen.getByLabelText('Name for Canyon'), ' Salmon hole ');

    await launchApp(phone, '/search');

    expect(screen.getByText('Salmon hole')).toBeOnTheScreen();
  });

  test('erasing a name keeps the old one', async () => {
    await storeSubjects([CANYON]);
    await launchApp(createPhone(), '/search');
    await pressButton('Rename or remove saved spots');

    await fireEvent.changeText(screen.getByLabelText('Name for Canyon'), 'C');
    await fireEvent.changeText(screen.getByLabelText('Name for Canyon'), '');
    await pressButton('Done editing');

    expect(screen.getByText('Canyon')).toBeOnTheScreen();
  });

  test('Remove deletes only its own row', async () => {
    await storeSubjects([CANYON, BUOY]);
    await launchApp(createPhone(), '/search');
    await pressButton('Rename or remove saved spots');

    await pressButton('Remove Canyon');

    expect(screen.getAllByLabelText(/^Name for/).map((input) => input.props.value)).toEqual([
      'San Francisco',
    ]);
  });

  test('Clear empties Recent and keeps Saved', async () => {
    await storeSubjects([CANYON], [THE_LANE]);
    await launchApp(createPhone(), '/search');

    await pressButton('Clear recent');

    expect(screen.queryByText('The Lane')).toBeNull();
    expect(screen.getByText('Canyon')).toBeOnTheScreen();
  });
});

describe('background refresh', () => {
  test('nothing is requested before the first wave frame', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON, BUOY]);
    await launchApp(phone);

    expect(phone.api.countRequests('GET /forecast')).toBe(0);
    expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(0);
  });

  test('a return to the foreground refreshes stale forecasts and histories', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON, BUOY]);
    await launchAndDrawWaves(phone);
    await setAppState('background');
    jest.setSystemTime(new Date(getValidTime(1)));
    phone.api.requests = [];

    await setAppState('active');
    await advanceTime(100);

    expect(phone.api.countRequests('GET /forecast?lat=36.8&')).toBe(1);
    expect(phone.api.countRequests(HISTORY_REQUEST)).toBe(1);
  });

  test('a spot that was never opened has its forecast offline, with its age', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON]);
    await launchAndDrawWaves(phone);
    await act(async () => phone.setOnline(false));
    jest.setSystemTime(new Date(getValidTime(6)));

    await launchApp(phone, '/search');

    expect(await screen.findByRole('button', { name: /^Canyon, 1.8 meters/ })).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing data from 14:04')).toBeOnTheScreen();
  });

  test('a phone without WebGL 2 refreshes its saved spots too', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON]);
    await launchApp(phone);

    await phone.mapPage.emit({ type: 'webglUnavailable' });
    await advanceTime(100);

    expect(phone.api.countRequests('GET /forecast')).toBe(1);
  });

  test('saved spots are refreshed when the wave layer fails', async () => {
    const phone = createPhone();
    phone.api.setHandler('GET /grid', () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await storeSubjects([CANYON]);

    await launchApp(phone);
    await advanceTime(2000);
    await advanceTime(100);

    expect(phone.api.countRequests('GET /forecast')).toBe(1);
  });

  test('a full response cache does not evict the forecast of a saved spot', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON]);
    await launchAndDrawWaves(phone);
    await phone.directories.get('responses')!.writeText('browsed', 'x'.repeat(12_000_000));
    // The refresh of the buoy list is the write that starts an eviction.
    await advanceTime(11 * 60_000);

    await act(async () => phone.setOnline(false));
    await launchApp(phone, '/search');

    expect(await screen.findByRole('button', { name: /^Canyon, 1.8 meters/ })).toBeOnTheScreen();
  });

  test('a forecast that has run out is not shown as current', async () => {
    const phone = createPhone();
    await storeSubjects([CANYON]);
    await launchAndDrawWaves(phone);
    await act(async () => phone.setOnline(false));
    jest.setSystemTime(new Date(getValidTime(50)));

    await launchApp(phone, '/search');
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Canyon, Forecast out of date' })).toBeOnTheScreen();
    expect(screen.queryByText('1.8 m')).toBeNull();
  });
});
