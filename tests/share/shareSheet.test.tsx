import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SnapshotRequest } from '@/map/messages';

import { createProblemResponse } from '../support/fakeApi';
import { createFakePhone, type FakePhone } from '../support/fakePhone';
import {
  createBuoy,
  createCell,
  createGrid,
  createObservation,
  getValidTime,
} from '../support/fixtures';
import { advanceTime, launchApp } from '../support/launchApp';

const SPOT_URL = '/share/spot?lat=36.8123&lon=-122.0456&name=Outer%20Reef';
const BUOY_URL = '/share/buoy?id=46026';
/** Longer than a failed request's one retry. */
const RETRY_DELAY_MS = 2000;

let phone: FakePhone;

beforeEach(() => {
  phone = createFakePhone();
  phone.api.setHandler('GET /buoys', () => ({ buoys: [createBuoy()] }));
});

const findCard = () => screen.findByLabelText(/^Share card/, {}, { timeout: 20_000 });

async function openCard(url: string) {
  await launchApp(phone, url);
  await findCard();
  await advanceTime(RETRY_DELAY_MS);
  return within(await findCard());
}

async function shareCard() {
  await fireEvent(screen.getByTestId('card-map'), 'loadEnd');
  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await advanceTime(100);
}

function getSnapshotRequest(): SnapshotRequest | undefined {
  return phone.mapPage.messages
    .flatMap((message) =>
      message.type === 'request' && message.name === 'snapshot' ? [message.input] : [],
    )
    .at(-1);
}

describe('spot card', () => {
  test('shows the values with their units and valid time', async () => {
    const card = await openCard(SPOT_URL);

    for (const text of [
      'Outer Reef',
      '1.8 m',
      '10 s',
      'from NW',
      'Valid Sat, Feb 20, 06:00 local time',
    ]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  test('marks the model cell instead of the tapped point', async () => {
    await openCard(SPOT_URL);

    const cellCenter = { lat: 36.75, lon: -122 };
    expect(getSnapshotRequest()).toMatchObject({ camera: cellCenter, marker: cellCenter });
  });

  test('draws the waves of the chosen forecast hour', async () => {
    const card = await openCard(`${SPOT_URL}&time=${getValidTime(12)}`);

    expect(card.getByText('Valid Sat, Feb 20, 18:00 local time')).toBeOnTheScreen();
    expect(getSnapshotRequest()?.textures.id).toBe(createGrid(getValidTime(12)).heightUrl);
  });

  test('labels open water without the distance to it', async () => {
    const steps = [createCell({ lat: 36.75, lon: -122.25 })];
    phone.api.setHandler('GET /forecast', () => ({ steps }));

    const card = await openCard('/share/spot?lat=36.93&lon=-122.02');

    expect(await card.findByText('Open-water waves')).toBeOnTheScreen();
    expect(card.queryByText(/\d km\b(?!\/h)/)).toBeNull();
  });

  test('has nothing to share on land', async () => {
    await launchApp(phone, '/share/spot?lat=39.5&lon=-117');

    expect(await screen.findByText('Nothing to share here')).toBeOnTheScreen();
  });

  test('can be shared without a map when its hour fails to load', async () => {
    phone.api.setHandler('GET /grid', ({ url }) =>
      url.searchParams.has('time') ? createProblemResponse(503, 'no_grid') : createGrid(),
    );

    await openCard(`${SPOT_URL}&time=${getValidTime(12)}`);

    expect(screen.getByText('The card’s map couldn’t be drawn.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});

describe('buoy card', () => {
  test('speaks the observation with units and directions', async () => {
    await openCard(BUOY_URL);

    expect(await findCard()).toHaveAccessibleName(
      /San Francisco.*Feb 20, 13:50 UTC.*2\.3 meters.*8 seconds from west-northwest.*16\.1 degrees/,
    );
  });

  test('shows a dash for a missing value', async () => {
    const buoy = createBuoy({ latestObservation: createObservation({ wtmp: null }) });
    phone.api.setHandler('GET /buoys', () => ({ buoys: [buoy] }));

    const card = await openCard(BUOY_URL);

    expect(card.getByText('–')).toBeOnTheScreen();
  });

  test('does not credit simulated values to NOAA', async () => {
    const grid = createGrid(undefined, { isSimulated: true, modelName: 'Simulated ocean' });
    phone.api.setHandler('GET /grid', () => grid);

    const card = await openCard(BUOY_URL);

    expect(card.getByText(/^Simulated ocean/)).toBeOnTheScreen();
    expect(card.queryByText(/NOAA/)).toBeNull();
  });

  test('uses cached data offline and gives its age', async () => {
    await openCard(BUOY_URL);
    await act(async () => phone.setOnline(false));

    const card = await openCard(BUOY_URL);

    expect(card.getByText('2.3 m')).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing data from 14:04')).toBeOnTheScreen();
  });

  test('has nothing to share for an unknown buoy', async () => {
    await launchApp(phone, '/share/buoy?id=00000');

    expect(await screen.findByText('Nothing to share here')).toBeOnTheScreen();
  });
});

describe('map card', () => {
  test('coarsens the camera', async () => {
    await launchApp(phone);
    await phone.mapPage.emit({
      type: 'cameraChanged',
      camera: { lat: 36.95, lon: -122.03, zoom: 11 },
      bounds: { west: -123, south: 36, east: -121, north: 38 },
    });

    await act(async () => router.push('/share/map'));
    await advanceTime(RETRY_DELAY_MS);

    expect(getSnapshotRequest()).toMatchObject({
      camera: { lat: 37, lon: -122, zoom: 8 },
      marker: null,
    });
  });

  test('says that it is offline when nothing is cached', async () => {
    phone.setOnline(false);

    await launchApp(phone, '/share/map');
    await advanceTime(RETRY_DELAY_MS);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('waits until the map image is displayed', async () => {
    await openCard(BUOY_URL);

    expect(screen.getByRole('button', { name: 'Preparing the card…' })).toBeDisabled();
  });

  test('captures the card at 1080 × 1350', async () => {
    await openCard(BUOY_URL);

    await shareCard();

    const sizes = phone.sharing.shareViewImage.mock.calls.map(([, size]) => size);
    expect(sizes).toEqual([{ widthPixels: 1080, heightPixels: 1350 }]);
  });

  test('reports a failure', async () => {
    phone.sharing.shareViewImage.mockRejectedValue(new Error('capture failed'));
    await openCard(BUOY_URL);

    await shareCard();

    expect(screen.getByText('Sharing didn’t work. Try again.')).toBeOnTheScreen();
  });
});
