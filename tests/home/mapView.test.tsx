import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toByteArray } from 'base64-js';
import { Linking } from 'react-native';

import { LOCATION_PRESETS } from '../../dev/preview/controls';
import { createFakePhone, type FakePhone } from '../support/fakePhone';
import { createGrid } from '../support/fixtures';
import { advanceTime, launchApp, setAppState } from '../support/launchApp';

const BOUNDS = { west: -123, south: 36, east: -121, north: 38 };
const HARBOR_CAMERA = { lat: 36.9518, lon: -122.0264, zoom: 12 };

const getMessages = (phone: FakePhone, type: string): any[] =>
  phone.mapPage.messages.filter((message) => message.type === type);

async function launchPhone() {
  const phone = createFakePhone();
  await launchApp(phone);
  return phone;
}

test('a killed page restarts with the same camera and layer', async () => {
  const phone = await launchPhone();
  await phone.mapPage.emit({ type: 'cameraChanged', camera: HARBOR_CAMERA, bounds: BOUNDS });

  await phone.mapPage.terminateProcess();

  const [, restart] = getMessages(phone, 'start');
  expect(restart.camera).toEqual(HARBOR_CAMERA);
  expect(restart.scene.textures.id).toBe(createGrid().heightUrl);
});

test('a phone without WebGL 2 is told so', async () => {
  const phone = await launchPhone();

  await phone.mapPage.emit({ type: 'webglUnavailable' });

  expect(screen.getByText('This phone can’t draw the map')).toBeOnTheScreen();
});

test('a phone without WebGL 2 is offered no map controls', async () => {
  const phone = await launchPhone();

  await phone.mapPage.emit({ type: 'webglUnavailable' });

  expect(screen.queryByRole('switch', { name: 'Wind flow' })).toBeNull();
});

test('the page receives the basemap bytes that it asks for', async () => {
  const phone = await launchPhone();

  await phone.mapPage.emit({ type: 'readBasemap', requestId: 7, offset: 0, length: 7 });
  await act(async () => void (await phone.createServices().assets.readBytes('basemap')));

  const [reply] = getMessages(phone, 'basemapBytes');
  expect(reply.requestId).toBe(7);
  expect(Buffer.from(toByteArray(reply.base64)).toString()).toBe('PMTiles');
});

test('the next launch opens on a coarse copy of the last camera', async () => {
  const phone = await launchPhone();
  await phone.mapPage.emit({ type: 'cameraChanged', camera: HARBOR_CAMERA, bounds: BOUNDS });

  await launchApp(phone);

  expect(getMessages(phone, 'start').at(-1).camera).toEqual({ lat: 37, lon: -122, zoom: 8 });
});

test('the exact camera is not stored', async () => {
  const phone = await launchPhone();

  await phone.mapPage.emit({ type: 'cameraChanged', camera: HARBOR_CAMERA, bounds: BOUNDS });
  await advanceTime(1000);

  expect(await AsyncStorage.getItem('camera')).toContain('"lat":37,');
});

test('locate-me centres the map on the rounded fix', async () => {
  const phone = await launchPhone();

  await fireEvent.press(screen.getByRole('button', { name: 'Show my area' }));
  await advanceTime(200);

  expect(getMessages(phone, 'moveCamera')[0].point).toEqual({ lat: 36.95, lon: -122.03 });
});

test('locate-me without permission offers the system settings', async () => {
  const phone = await launchPhone();
  phone.location = LOCATION_PRESETS.denied;

  await fireEvent.press(screen.getByRole('button', { name: 'Show my area' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(phone.openSystemSettings).toHaveBeenCalled();
});

test('locate-me gives up when no fix arrives', async () => {
  const phone = await launchPhone();
  phone.location = LOCATION_PRESETS.noFix;

  await fireEvent.press(screen.getByRole('button', { name: 'Show my area' }));
  await advanceTime(15_100);

  expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();
});

test('the wind toggle persists across launches', async () => {
  const phone = await launchPhone();
  expect(phone.mapPage.scene?.windMode).toBe('particles');

  await fireEvent.press(screen.getByRole('switch', { name: 'Wind flow' }));
  await launchApp(phone);

  expect(phone.mapPage.scene?.windMode).toBe('off');
});

test('the page pauses in the background', async () => {
  const phone = await launchPhone();

  await setAppState('background');

  expect(phone.mapPage.scene?.isPaused).toBe(true);
});

test('the page resumes in the foreground', async () => {
  const phone = await launchPhone();
  await setAppState('background');

  await setAppState('active');

  expect(phone.mapPage.scene?.isPaused).toBe(false);
});

test('the page pauses under a full-screen route', async () => {
  const phone = await launchPhone();

  await fireEvent.press(screen.getByRole('button', { name: 'Settings and about' }));
  await advanceTime(100);

  expect(phone.mapPage.scene?.isPaused).toBe(true);
});

test('the legend switches to feet', async () => {
  await launchPhone();

  await fireEvent.press(screen.getByRole('radio', { name: 'Feet' }));

  expect(await screen.findByText('33+')).toBeOnTheScreen();
});

test('the disclaimer links to official forecasts', async () => {
  await launchPhone();

  await fireEvent.press(screen.getByRole('link', { name: 'Recreation only – not for navigation' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://wwmiws.wmo.int/');
});

test('an unknown link opens a sheet that leads back to the map', async () => {
  await launchApp(createFakePhone(), '/unknown');

  await fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));

  expect(await screen.findByRole('button', { name: 'Near You' })).toBeOnTheScreen();
});
